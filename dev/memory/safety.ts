import type { safetyStores } from '@debei/server/safety/stores';
import type { MemoryDb } from './memory-db';

export const memorySafetyStores = (_db: MemoryDb): ReturnType<typeof safetyStores> => ({});
