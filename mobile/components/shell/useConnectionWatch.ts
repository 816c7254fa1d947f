import { addListener } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshEverything } from '@/api/base';
import { useServices } from '@/context/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import { checkConnection, connectionChanged, selectOnline } from '@/store/connection';
import { useAppStore } from '@/store/hooks';

const PROBE_MS = 3000;

/** Follows the device's network and the app's return to the front; offline, looks for the server. */
export function useConnectionWatch(): void {
  const { dispatch, getState } = useAppStore();
  const { connectivity } = useServices();
  const online = useOnline();

  useEffect(
    () =>
      connectivity.onChange((connected) => {
        if (!connected) dispatch(connectionChanged(false));
        else if (!selectOnline(getState())) void dispatch(checkConnection());
      }),
    [connectivity, dispatch, getState],
  );

  useEffect(() => {
    if (online) return undefined;
    const probing = setInterval(() => void dispatch(checkConnection()), PROBE_MS);
    return () => clearInterval(probing);
  }, [dispatch, online]);

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline }) => {
        const subscription = AppState.addEventListener('change', (state) =>
          dispatch(state === 'active' ? onFocus() : onFocusLost()),
        );
        const stopListening = dispatch(
          addListener({
            actionCreator: refreshEverything,
            effect: () => void dispatch(onOnline()),
          }),
        );
        return () => {
          subscription.remove();
          stopListening();
        };
      }),
    [dispatch],
  );
}
