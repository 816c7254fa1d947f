import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { api, refreshEverything } from '@/api/base';
import { sessionApi } from '@/api/session';
import type { Services } from '@/services/types';
import { selectOnline } from './connection';
import { offlineCacheCleared, offlineCacheMiddleware } from './offlineCache';
import { createRootReducer, type RootState } from './rootReducer';
import { selectToken, selectUser, signedIn, signedOut, userUpdated } from './session';

function listeners({ tokenStorage, notifications, outbox }: Services) {
  const { middleware, startListening } = createListenerMiddleware<RootState>();

  startListening({
    predicate: (_action, state, before) => selectUser(state)?.id !== selectUser(before)?.id,
    effect(action, { dispatch, getOriginalState }) {
      const previous = selectUser(getOriginalState());
      // A user who appears without signing in was restored along with their cache.
      if (!previous && !signedIn.match(action)) return;
      // The reset also aborts every request in flight.
      dispatch(api.util.resetApiState());
      dispatch(offlineCacheCleared());
      return previous ? notifications.dismissAll() : undefined;
    },
  });

  startListening({
    matcher: isAnyOf(signedIn, signedOut),
    effect: (_action, { getState }) => tokenStorage.save(selectToken(getState())),
  });

  startListening({
    actionCreator: signedOut,
    // After a session has expired, unsent messages wait for their author to sign in again.
    effect: ({ payload: reason }) => (reason === 'expired' ? undefined : outbox.clear()),
  });

  startListening({
    matcher: sessionApi.endpoints.sessionUser.matchFulfilled,
    effect({ payload: user }, { dispatch, getState }) {
      const { token, user: known } = getState().session;
      // Token and user are stored apart, so a crash between the two writes can part them.
      dispatch(token && known?.id !== user.id ? signedIn({ token, user }) : userUpdated(user));
    },
  });

  startListening({
    predicate: (_action, state, before) => selectOnline(state) && !selectOnline(before),
    effect: (_action, { dispatch }) => void dispatch(refreshEverything()),
  });

  return middleware;
}

export function createStore(services: Services) {
  return configureStore({
    reducer: createRootReducer(),
    // The state holds the session token.
    devTools: false,
    middleware: (defaults) =>
      // The two checks would walk every cached reply on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners(services))
        .concat(offlineCacheMiddleware, api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
