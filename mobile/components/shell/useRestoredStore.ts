import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Persistor } from 'redux-persist';
import type { Services } from '@/services/types';
import { createStore, type AppStore } from '@/store/createStore';
import { adoptToken, restoreStore } from '@/store/restore';
import { askAhead } from './headStart';

/** The store, once it holds what the device has kept. */
export function useRestoredStore(services: Services): AppStore | null {
  const [store] = useState(() => createStore(services));
  const [persistor, setPersistor] = useState<Persistor>();
  const { tokenStorage } = services;

  useEffect(() => {
    void restoreStore(store, tokenStorage).then((restored) => {
      askAhead(store);
      setPersistor(restored);
    });
    return tokenStorage.onChange?.((token) => void adoptToken(store, token));
  }, [store, tokenStorage]);

  useEffect(() => {
    // In the background the app can be ended without warning.
    const subscription = AppState.addEventListener('change', () => void persistor?.flush());
    return () => subscription.remove();
  }, [persistor]);

  return persistor ? store : null;
}
