import type { ConnectivityService } from './types';

export const connectivity: ConnectivityService = {
  onChange(listener) {
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => listening.abort();
  },
};
