import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import type { CameraService, Permission } from '@/services/types';

type CameraState =
  | { status: 'starting' | 'broken' | Exclude<Permission, 'granted'> }
  | { status: 'ready'; Viewfinder: Awaited<ReturnType<CameraService['viewfinder']>> };

async function start(camera: CameraService, how: 'permission' | 'request'): Promise<CameraState> {
  try {
    const status = await camera[how]();
    return status === 'granted'
      ? { status: 'ready', Viewfinder: await camera.viewfinder() }
      : { status };
  } catch {
    return { status: 'broken' };
  }
}

/** Starts the camera if that is allowed. Only `ask` ever prompts. */
export function useCamera(): { state: CameraState; ask: () => void; fail: () => void } {
  const { camera } = useServices();
  const [state, setState] = useState<CameraState>({ status: 'starting' });

  useEffect(() => {
    void start(camera, 'permission').then(setState);
    // People come back from the system's settings, where they may have allowed it.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      void start(camera, 'permission').then((next) => next.status === 'ready' && setState(next));
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    state,
    ask: () => void start(camera, 'request').then(setState),
    fail: useCallback(() => setState({ status: 'broken' }), []),
  };
}
