import type { Locale } from '@debei/core/vocabulary';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Choices that belong to the device, and so outlast a sign-out. */
export interface Preferences {
  /** Null follows the device. */
  language: Locale | null;
  appearance: 'system' | 'light' | 'dark';
}

const initialState: Preferences = { language: null, appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Locale>) {
      state.language = payload;
    },
    appearanceChosen(state, { payload }: PayloadAction<Preferences['appearance']>) {
      state.appearance = payload;
    },
  },
});

export const { languageChosen, appearanceChosen } = preferencesSlice.actions;
