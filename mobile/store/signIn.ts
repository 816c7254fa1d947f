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
  /** The last request sent nothing, so an earlier mail has to do. */
  hadTooManyMails: boolean;
  code: string;
  /** Known once the code for a new password has been found right. */
  hasAccount: boolean | null;
  errand: Errand;
  /** The same until someone is signed in, so that the server knows a repeated proof as this one's. */
  clientId: string | null;
  /** The same for good, so that a stranger's tries never count against a device that has signed in. */
  deviceId: string | null;
  touchedAt: number;
}

export const UNMAILED = { mailedAt: null, hadTooManyMails: false, code: '', hasAccount: null };

const initialState: Progress = {
  ...UNMAILED,
  form: 'welcome',
  email: '',
  displayName: '',
  errand: {},
  clientId: null,
  deviceId: null,
  touchedAt: 0,
};

const afresh = ({ deviceId }: Progress): Progress => ({ ...initialState, deviceId });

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
    builder.addCase(signedIn, afresh).addCase(appStarted, (state, { payload: now }) => {
      if (now - state.touchedAt > DAY) return afresh(state);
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

export const attemptIds =
  () =>
  (
    dispatch: Dispatch,
    getState: () => { signIn: Progress },
  ): { clientId: string; deviceId: string } => {
    const { clientId, deviceId } = getState().signIn;
    const ids = { clientId: clientId ?? nanoid(), deviceId: deviceId ?? nanoid() };
    dispatch(progressed(ids));
    return ids;
  };
