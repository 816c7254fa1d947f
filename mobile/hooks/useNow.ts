import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The current time in milliseconds, for what expires while a screen is open. */
export function useNow(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, intervalMs);
    // Timers rest while the app is in the background.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && tick(),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
