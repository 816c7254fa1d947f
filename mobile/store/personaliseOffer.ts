import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSlice } from './rootReducer';
import { signedOut } from './session';

const initialState: { declinedBy: string | null } = { declinedBy: null };

const offerSlice = createSlice({
  name: 'personaliseOffer',
  initialState,
  reducers: {
    offerDeclined: (_state, { payload: userId }: PayloadAction<string>) => ({ declinedBy: userId }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { offerDeclined } = offerSlice.actions;
export const selectOffer = addSlice(offerSlice, { version: 1 });
