import type { Errand } from '@debei/core/schemas/auth';
import { SIGN_IN_MINUTES } from '@debei/core/sign-in';
import { DAY, MINUTE } from '@debei/core/time';
import { createSlice, nanoid, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';
import { appStarted, signedIn } from './session';

/** Where someone is in signing in. It is kept on the device for the trip to the mailbox; no password is. */
export interface Progress {
  form: 'welcome' | 'logIn' | 'signUp' | 'reset';
  email: string;
  displayName: string;
  mailedAt: number | null;
  code: string;
  /** The code was right, but the account is not as the form took it to be. */
  surprise: 'account_exists' | 'no_account' | null;
  errand: Errand;
  clientId: string | null;
  touchedAt: number;
}

export const UNMAILED = { mailedAt: null, code: '', surprise: null };

const initialState: Progress = {
  ...UNMAILED,
  form: 'welcome',
  email: '',
  displayName: '',
  errand: {},
  clientId: null,
  touchedAt: 0,
};

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    progressed: {
      prepare: (changes: Partial<Progress>) => ({ payload: { ...changes, touchedAt: Date.now() } }),
      reducer: (state, { payload }: PayloadAction<Partial<Progress>>) => ({ ...state, ...payload }),
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, () => initialState)
      .addCase(appStarted, (state, { payload: now }) => {
        if (now - state.touchedAt > DAY) return initialState;
        const hasLapsed = now - (state.mailedAt ?? now) > SIGN_IN_MINUTES * MINUTE;
        return hasLapsed ? { ...state, ...UNMAILED } : state;
      }),
  selectors: { selectProgress: (state) => state },
});

export const { progressed } = signInSlice.actions;
export const { selectProgress } = signInSlice.selectors;

/** An invitation stays until another answer takes its place, or it is put aside. */
export function combineErrands(kept: Errand, given: Errand): Errand {
  if (given.inviteToken || given.eventId) return given;
  if (!given.next) return kept;
  return { ...(kept.inviteToken && kept), next: given.next === '/' ? undefined : given.next };
}

/** The same until someone is signed in, so that the server knows a repeated proof as this device's. */
export const attemptId =
  () =>
  (dispatch: Dispatch, getState: () => { signIn: Progress }): string => {
    const clientId = getState().signIn.clientId ?? nanoid();
    dispatch(progressed({ clientId }));
    return clientId;
  };
