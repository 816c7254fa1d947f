import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushStanding } from '@/services/types';
import { addSlice } from './rootReducer';
import { signedOut } from './session';

/** Null until the device has been asked. */
export type PushPermission = PushStanding | null;

interface PushState {
  permission: PushPermission;
  /** How the last try to tell the server of this device ended. */
  registration: 'done' | 'failed' | null;
  isOfferDeclined: boolean;
}

const initialState: PushState = { permission: null, registration: null, isOfferDeclined: false };

const slice = createSlice({
  name: 'pushPermission',
  initialState,
  reducers: {
    pushPermissionLearnt(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
    pushRegistrationEnded(state, { payload }: PayloadAction<'done' | 'failed'>) {
      state.registration = payload;
    },
    pushOfferDeclined(state) {
      state.isOfferDeclined = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, ({ permission }) => ({ ...initialState, permission })),
});

export const { pushPermissionLearnt, pushRegistrationEnded, pushOfferDeclined } = slice.actions;
export const selectPushPermission = addSlice(slice, { version: 1, whitelist: ['isOfferDeclined'] });
