import type { availabilityStores } from '@debei/server/features/availability/stores';
import type { MemoryDb } from './memory-db';

export function memoryAvailabilityStores(db: MemoryDb): ReturnType<typeof availabilityStores> {
  const availability = db.table('availability').references('userId', db.table('users'));
  return {
    availability: {
      put: async (row) => availability.put([row], 'userId'),
      remove: async (userId) => void availability.remove({ userId }),
      ofUsers: async (userId) => availability.find({ userId }),
    },
  };
}
