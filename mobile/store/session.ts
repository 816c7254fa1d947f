import type { User } from '@debei/core/schemas/user';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `expired` is every end that the user did not ask for in this app or tab. */
export type SignOutReason = 'requested' | 'expired' | 'deleted';

interface Credentials {
  token: string;
  user: User;
}

export type Whereabouts = Pick<User, 'locationMode' | 'homeTown'>;

/** With the time, once what the device has kept is read. */
export const appStarted = createAction<number>('appStarted');

export interface SessionState {
  token: string | null;
  user: User | null;
  /** The path to open once sign-in and Setup are done. */
  destination: string | null;
  /** From a change of account until navigation has caught up with it. */
  changing: boolean;
  /** Someone without an account is looking at the catalogue. */
  isLooking: boolean;
  /** Theirs, until an account has its own. */
  whereabouts: Whereabouts;
}

const initialState: SessionState = {
  token: null,
  user: null,
  destination: null,
  changing: false,
  isLooking: false,
  whereabouts: { locationMode: 'home', homeTown: null },
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload }: PayloadAction<Credentials & { destination?: string }>) => ({
      ...initialState,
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
    lookedAround(state) {
      state.isLooking = true;
    },
    whereaboutsChosen(state, { payload }: PayloadAction<Partial<Whereabouts>>) {
      Object.assign(state.whereabouts, payload);
    },
    navigationSettled(state) {
      state.changing = false;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectWhereabouts: (state): Whereabouts => state.user ?? state.whereabouts,
  },
});

export const {
  signedIn,
  signedOut,
  tokenLoaded,
  userUpdated,
  destinationSet,
  navigationSettled,
  lookedAround,
  whereaboutsChosen,
} = sessionSlice.actions;
export const { selectToken, selectUser, selectWhereabouts } = sessionSlice.selectors;
