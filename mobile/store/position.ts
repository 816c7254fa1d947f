import type { Position } from '@debei/core/distance';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** The device's fix. It travels as a header, and is never stored or part of a cache key. */
export const positionSlice = createSlice({
  name: 'position',
  initialState: null as Position | null,
  reducers: {
    positionChanged: (_state, { payload }: PayloadAction<Position | null>) => payload,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => null),
  selectors: { selectPosition: (position) => position },
});

export const { positionChanged } = positionSlice.actions;
export const { selectPosition } = positionSlice.selectors;
