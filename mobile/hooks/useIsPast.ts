import { MINUTE, msOf, type Instant } from '@debei/core/time';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchFor(deadline: number, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Timers rest while the app or the device does, so no wait is longer than a minute.
  function check(): void {
    clearTimeout(timer);
    const left = deadline - Date.now();
    if (left > 0) timer = setTimeout(check, Math.min(left, MINUTE));
    else onChange();
  }
  check();
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Whether a moment has come. Unlike `useNow`, it renders again only then, and on the dot. */
export function useIsPast(moment: Instant | null): boolean {
  const subscribe = useCallback(
    (onChange: () => void) => (moment ? watchFor(msOf(moment), onChange) : () => undefined),
    [moment],
  );
  return useSyncExternalStore(subscribe, () => moment !== null && Date.now() >= msOf(moment));
}
