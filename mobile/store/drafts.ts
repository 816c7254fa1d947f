import { DAY } from '@debei/core/time';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appStarted, signedIn, signedOut } from './session';

const KEPT_MS = 7 * DAY;

interface Kept {
  key: string;
  ownerId: string;
  value: unknown;
  keptAt: number;
}

/** The newest first. */
const initialState: { all: Kept[] } = { all: [] };

/** Input that is not saved yet. After a session has expired, it waits for its author. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged(state, { payload: draft }: PayloadAction<Kept>) {
      const others = state.all.filter(({ key }) => key !== draft.key);
      state.all = draft.value === undefined ? others : [draft, ...others];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(appStarted, (state, { payload: now }) => {
        state.all = state.all.filter(({ keptAt }) => now - keptAt < KEPT_MS);
      })
      .addCase(signedIn, (state, { payload: { user } }) => {
        state.all = state.all.filter(({ ownerId }) => ownerId === user.id);
      })
      .addCase(signedOut, (state, { payload }) => (payload === 'expired' ? state : initialState)),
  selectors: { selectDrafts: (state) => state.all },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDrafts } = draftsSlice.selectors;
