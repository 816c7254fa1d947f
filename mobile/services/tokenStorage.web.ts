import type { TokenStorage } from './types';

const KEY = 'debei.token';

export const tokenStorage: TokenStorage = {
  load: async () => localStorage.getItem(KEY),
  save: async (token) => (token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY)),
  onChange(listener) {
    const report = (event: StorageEvent): void => {
      if (event.key === KEY) listener(event.newValue);
    };
    window.addEventListener('storage', report);
    return () => window.removeEventListener('storage', report);
  },
};
