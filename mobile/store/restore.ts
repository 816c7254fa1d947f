import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { sessionApi } from '@/api/session';
import type { TokenStorage } from '@/services/types';
import type { AppStore } from './createStore';
import { onPersistedSliceAdded } from './rootReducer';
import {
  appStarted,
  navigationSettled,
  selectToken,
  signedIn,
  signedOut,
  tokenLoaded,
} from './session';

/** Follows a token that this store did not save: another tab's, or one whose user is not stored. */
export async function adoptToken(
  { dispatch, getState }: AppStore,
  token: string | null,
): Promise<void> {
  const current = selectToken(getState());
  if (token === current) return;
  if (!token) return void dispatch(signedOut('expired'));
  const { data: user } = await dispatch(
    sessionApi.endpoints.identify.initiate(token, { track: false }),
  );
  if (user && selectToken(getState()) === current) dispatch(signedIn({ token, user }));
}

/** Fills the store from the device, and from then on writes its changes back. */
export async function restoreStore(
  store: AppStore,
  tokenStorage: TokenStorage,
): Promise<Persistor> {
  const persistor = await new Promise<Persistor>((resolve) => {
    const starting: Persistor = persistStore(store, null, () => resolve(starting));
  });
  onPersistedSliceAdded(persistor.persist);
  // A slice may have been added while the others were read.
  persistor.persist();
  store.dispatch(
    addListener({ matcher: isAnyOf(signedIn, signedOut), effect: () => persistor.flush() }),
  );

  const token = await tokenStorage.load().catch(() => null);
  store.dispatch(appStarted(Date.now()));
  store.dispatch(tokenLoaded(token));
  await adoptToken(store, token);
  // Resuming a session is no change of account.
  store.dispatch(navigationSettled());
  return persistor;
}
