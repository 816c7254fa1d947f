import { useEffect } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { loadScript } from '@/hooks/useScript';
import { offlineScripts } from './offlineScripts';

const AFTER_FIRST_SCREEN_MS = 3000;

/** The browser fetches a screen's script on first use, which is too late when it is offline. */
export function useScriptPreload(): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    const timer = setTimeout(async () => {
      // What fails now is tried again on the next return online.
      for (const load of offlineScripts) await loadScript(load).catch(() => undefined);
    }, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [online]);
}
