import type { TokenStorage } from './types';

export const tokenStorageAt = (key: string): TokenStorage => ({
  load: async () => localStorage.getItem(key),
  save: async (token) => (token ? localStorage.setItem(key, token) : localStorage.removeItem(key)),
  onChange(listener) {
    const report = (event: StorageEvent): void => {
      if (event.key === key) listener(event.newValue);
    };
    window.addEventListener('storage', report);
    return () => window.removeEventListener('storage', report);
  },
});
