import type { availabilityStores } from '@debei/server/availability/stores';
import type { MemoryDb } from './memory-db';

export const memoryAvailabilityStores = (
  _db: MemoryDb,
): ReturnType<typeof availabilityStores> => ({});
