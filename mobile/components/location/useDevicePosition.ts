import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOptionalMe } from '@/hooks/useMe';
import { useAppDispatch } from '@/store/hooks';
import { locate } from '@/store/locating';

/** Looks where the device is at the start, on a change of mode and on each return to the app. */
export function useDevicePosition(): void {
  const dispatch = useAppDispatch();
  const mode = useOptionalMe()?.locationMode;
  useEffect(() => {
    void dispatch(locate());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void dispatch(locate());
    });
    return () => subscription.remove();
  }, [dispatch, mode]);
}
