import { haversineKm, type Position } from '@debei/core/distance';
import { isFarFromRegion } from '@debei/core/region/towns';
import {
  createSlice,
  type PayloadAction,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from '@/api/base';
import type { Permission, Services } from '@/services/types';
import { positionChanged, selectPosition } from './position';
import { addSlice, type RootState } from './rootReducer';
import { selectWhereabouts, signedOut } from './session';

const FIX_TIMEOUT_MS = 10_000;
/** A phone's fix wanders about this much while it lies on a table. */
const JITTER_KM = 0.1;

/** Why the device gives no position to measure from. */
export type LocatingTrouble = Exclude<Permission, 'granted'> | 'noFix' | 'farAway';
type Status = 'idle' | 'searching' | 'found' | LocatingTrouble;

const locatingSlice = createSlice({
  name: 'locating',
  initialState: { status: 'idle' as Status, attempt: 0 },
  reducers: {
    attemptStarted: (state) => ({ ...state, attempt: state.attempt + 1 }),
    statusChanged: (state, { payload }: PayloadAction<Status>) => ({ ...state, status: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, ({ attempt }) => ({
      status: 'idle' as const,
      attempt: attempt + 1,
    })),
});

const { attemptStarted, statusChanged } = locatingSlice.actions;
export const selectLocating = addSlice(locatingSlice);

type Thunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;

const conclude =
  (status: Status, position: Position | null = null): Thunk<void> =>
  (dispatch, getState) => {
    const before = selectPosition(getState());
    const hasMoved =
      before && position ? haversineKm(before, position) > JITTER_KM : before !== position;
    dispatch(statusChanged(status));
    if (!hasMoved) return;
    dispatch(positionChanged(position));
    dispatch(api.util.invalidateTags(['EventList', 'Place', 'Event']));
  };

/** From far away every event is equally out of reach, so the home town serves better. */
const takeFix = (fix: Position): Thunk<void> =>
  isFarFromRegion(fix) ? conclude('farAway') : conclude('found', fix);

/** Brings the position in line with location mode, permission and device. It never prompts. */
export const locate =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { location }) => {
    dispatch(attemptStarted());
    const { attempt } = selectLocating(getState());
    // A slow fix must not outlive a change of mode or account.
    function report(outcome: Thunk<void>): void {
      if (selectLocating(getState()).attempt === attempt) dispatch(outcome);
    }

    if (selectWhereabouts(getState()).locationMode !== 'device') return report(conclude('idle'));
    const permission = await location.permission();
    if (permission !== 'granted') return report(conclude(permission));

    const recent = await location.recentFix();
    report(recent ? takeFix(recent) : conclude('searching', selectPosition(getState())));
    const fresh = (await location.freshFix(FIX_TIMEOUT_MS)) ?? recent;
    report(fresh ? takeFix(fresh) : conclude('noFix'));
  };
