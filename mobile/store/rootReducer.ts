import { combineSlices, type Slice } from '@reduxjs/toolkit';
import { api } from '@/api/base';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { CACHE_VERSION, offlineCacheSlice } from './offlineCache';
import { persisted, type PersistOptions } from './persisted';
import { positionSlice } from './position';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';
import { signInSlice } from './signIn';

type AnySlice = Pick<Slice, 'reducerPath' | 'reducer'>;

/** The slices that features have added, each ready to be built for a store. */
const addedSlices = new Map<string, () => AnySlice>();
let injectAddedSlice: ((slice: AnySlice) => void) | undefined;
let restoreAddedSlice: (() => void) | undefined;

/** A persisted reducer holds its pending writes, so no two stores share one. */
export function createRootReducer() {
  const reducer = combineSlices(
    api,
    connectionSlice,
    positionSlice,
    persisted(preferencesSlice, { version: 1 }),
    // The token belongs in secure storage.
    persisted(sessionSlice, {
      version: 1,
      whitelist: ['user', 'destination', 'isLooking', 'whereabouts'],
    }),
    persisted(signInSlice, { version: 1 }),
    persisted(draftsSlice, { version: 1 }),
    persisted(offlineCacheSlice, { version: CACHE_VERSION, throttle: 500 }),
  );
  injectAddedSlice = reducer.inject;
  for (const build of addedSlices.values()) reducer.inject(build());
  return reducer;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

/** Lets the running store restore slices whose screens load after it has started. */
export function onPersistedSliceAdded(restore: () => void): void {
  restoreAddedSlice = restore;
}

/** Adds a feature's slice to the store, optionally kept on the device, and gives its selector. */
export function addSlice<State extends object>(
  slice: Pick<Slice<State>, 'reducerPath' | 'reducer' | 'getInitialState'>,
  persist?: PersistOptions,
): (state: RootState) => State {
  const build = () => (persist ? persisted(slice, persist) : slice);
  addedSlices.set(slice.reducerPath, build);
  injectAddedSlice?.(build());
  // A screen's module can load during a render, when nothing may be dispatched.
  if (persist && restoreAddedSlice) void Promise.resolve().then(restoreAddedSlice);
  const initialState = slice.getInitialState();
  return (state) => (Reflect.get(state, slice.reducerPath) as State | undefined) ?? initialState;
}
