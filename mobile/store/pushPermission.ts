import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Permission } from '@/services/types';
import { addSlice } from './rootReducer';

/** Null until the device has been asked. */
export type PushPermission = Permission | 'unsupported' | null;

const slice = createSlice({
  name: 'pushPermission',
  initialState: { permission: null as PushPermission },
  reducers: {
    pushPermissionLearnt(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
  },
});

export const { pushPermissionLearnt } = slice.actions;
export const selectPushPermission = addSlice(slice);
