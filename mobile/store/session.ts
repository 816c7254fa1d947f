import type { User } from '@debei/core/schemas/user';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `expired` is every end that the user did not ask for in this app or tab. */
export type SignOutReason = 'requested' | 'expired' | 'deleted';

interface Credentials {
  token: string;
  user: User;
}

export interface SessionState {
  token: string | null;
  user: User | null;
  /** The path to open once sign-in and Setup are done. */
  destination: string | null;
  /** From a change of account until navigation has caught up with it. */
  changing: boolean;
}

const initialState: SessionState = { token: null, user: null, destination: null, changing: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload }: PayloadAction<Credentials & { destination?: string }>) => ({
      token: payload.token,
      user: payload.user,
      destination: payload.destination ?? state.destination,
      changing: true,
    }),
    signedOut: (_state, _action: PayloadAction<SignOutReason>) => ({
      ...initialState,
      changing: true,
    }),
    /** At start. A stored user counts only together with a token. */
    tokenLoaded(state, { payload: token }: PayloadAction<string | null>) {
      if (token && state.user) state.token = token;
      else state.user = null;
    },
    userUpdated(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) state.user = user;
    },
    destinationSet(state, { payload }: PayloadAction<string | null>) {
      state.destination = payload;
    },
    navigationSettled(state) {
      state.changing = false;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
  },
});

export const { signedIn, signedOut, tokenLoaded, userUpdated, destinationSet, navigationSettled } =
  sessionSlice.actions;
export const { selectToken, selectUser } = sessionSlice.selectors;
