import type { Source } from '@debei/core/calendar/days';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSlice } from './rootReducer';
import { signedOut } from './session';

const initialState: Record<Source, boolean> = { own: true, friends: true, public: true };

const sourcesSlice = createSlice({
  name: 'calendarSources',
  initialState,
  reducers: {
    sourceToggled(state, { payload: source }: PayloadAction<Source>) {
      state[source] = !state[source];
    },
    allSourcesShown: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { sourceToggled, allSourcesShown } = sourcesSlice.actions;
export const selectSources = addSlice(sourcesSlice, { version: 1 });
