import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';

export interface NamedReducer<Path extends string, State> {
  reducerPath: Path;
  reducer: Reducer<State>;
}

export type PersistOptions = Pick<PersistConfig<unknown>, 'whitelist' | 'throttle'> & {
  /** Raise it when the state's shape changes: what another version stored is dropped. */
  version: number;
};

/** Keeps a slice on the device, under a key of its own. */
export function persisted<Path extends string, State extends object>(
  { reducerPath, reducer }: NamedReducer<Path, State>,
  options: PersistOptions,
): NamedReducer<Path, State> {
  const config: PersistConfig<State> = {
    ...options,
    key: reducerPath,
    keyPrefix: 'debei.',
    storage: AsyncStorage,
    // After a timeout the empty state would overwrite the stored one.
    timeout: 0,
    migrate: async (stored, version) => (stored?._persist.version === version ? stored : undefined),
  };
  // The wrapper only adds its `_persist` bookkeeping, which is of no use to selectors.
  const wrapped = persistReducer(config, reducer) as unknown as Reducer<State>;
  // A slice that is added late may get the order to restore as its first action, and would
  // then start from an empty object.
  const initialState = reducer(undefined, { type: 'init' });
  return { reducerPath, reducer: (state = initialState, action) => wrapped(state, action) };
}
