import type { NotificationService } from './types';

const nothingToUndo = (): void => {};

/** Pushes reach phones only. */
export const notifications: NotificationService = {
  permission: async () => 'unsupported',
  request: async () => 'unsupported',
  pushToken: async () => null,
  onPushToken: () => nothingToUndo,
  unregister: nothingToUndo,
  onTap: () => nothingToUndo,
  silence: () => nothingToUndo,
  dismissAll: async () => {},
};
