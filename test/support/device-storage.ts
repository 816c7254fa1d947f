import type { KeyValueStorage } from '@debei/core/chat/outbox-storage';

/** A phone's storage, which outlasts the app that a test restarts. */
export const deviceStorage = (items = new Map<string, string>()): KeyValueStorage => ({
  getAllKeys: async () => [...items.keys()],
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, value) => void items.set(key, value),
  removeItem: async (key) => void items.delete(key),
});
