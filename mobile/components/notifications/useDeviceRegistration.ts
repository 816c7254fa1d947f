import { useEffect } from 'react';
import { pushApi } from '@/api/push';
import { useServices } from '@/context/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import type { PushAddress } from '@/services/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pushRegistrationEnded } from '@/store/pushPermission';
import { selectToken } from '@/store/session';
import { usePushPermission } from './usePushPermission';

const RETRY_MS = 60_000;

/** Keeps the server told where to push to, for as long as that is permitted. */
export function useDeviceRegistration(): void {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const { permission } = usePushPermission();
  const online = useOnline();
  // A registration ends with its session, so each session makes its own.
  const session = useAppSelector(selectToken);

  useEffect(() => {
    if (!session || !online || permission !== 'granted') return undefined;
    let isCurrent = true;
    let registered: string | null = null;

    async function register(device: PushAddress | null): Promise<void> {
      if (!isCurrent) return;
      if (!device) return void dispatch(pushRegistrationEnded('failed'));
      const address = 'endpoint' in device ? device.endpoint : device.token;
      if (address === registered) return;
      registered = address;
      const { error } = await dispatch(
        pushApi.endpoints.registerDevice.initiate(device, { track: false }),
      );
      if (error) registered = null;
      dispatch(pushRegistrationEnded(error ? 'failed' : 'done'));
    }
    const serverKey = (): Promise<string> =>
      dispatch(pushApi.endpoints.pushKey.initiate(undefined, { track: false })).unwrap();
    function attempt(): void {
      if (!registered) void notifications.pushToken(serverKey).then(register);
    }

    const stopListening = notifications.onPushToken((device) => void register(device));
    const retrying = setInterval(attempt, RETRY_MS);
    attempt();
    return () => {
      isCurrent = false;
      clearInterval(retrying);
      stopListening();
    };
  }, [dispatch, notifications, online, permission, session]);
}
