/** How Discover and Places are set, so that a reload finds them as they were. */
import { HOUR } from '@debei/core/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSlice, type RootState } from './rootReducer';
import { signedOut } from './session';

export type BrowseTab = 'discover' | 'places';
export type Setting = BrowseTab | `${BrowseTab}View`;

interface Browsing {
  changedAt: number;
  settings: Partial<Record<Setting, object>>;
}

const initialState: Browsing = { changedAt: 0, settings: {} };

/** Yesterday's filters would hide today's recommendations, so a later start begins without them. */
const KEPT_SINCE = Date.now() - 2 * HOUR;
const stillValid = ({ changedAt, settings }: Browsing): Browsing['settings'] =>
  changedAt > KEPT_SINCE ? settings : initialState.settings;

const browsingSlice = createSlice({
  name: 'browsing',
  initialState,
  reducers: {
    browsingChanged: {
      prepare: (setting: Setting, changes: object) => ({
        payload: { setting, changes, at: Date.now() },
      }),
      reducer(
        state,
        { payload }: PayloadAction<{ setting: Setting; changes: object; at: number }>,
      ) {
        const { setting, changes, at } = payload;
        const settings = stillValid(state);
        return {
          changedAt: at,
          settings: { ...settings, [setting]: { ...settings[setting], ...changes } },
        };
      },
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { browsingChanged } = browsingSlice.actions;
const selectBrowsing = addSlice(browsingSlice, { version: 1 });

export const selectSetting = (state: RootState, setting: Setting): object | undefined =>
  stillValid(selectBrowsing(state))[setting];
