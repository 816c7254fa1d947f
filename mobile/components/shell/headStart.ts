import type { AppStore } from '@/store/createStore';

/** A phone draws its first screen quickly enough for that to ask by itself. */
export const askAhead: (store: AppStore) => void = () => {};
