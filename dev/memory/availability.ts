import type { availabilityStores } from '@debei/server/availability/stores';
import type { MemoryDb } from './memory-db';

export function memoryAvailabilityStores(db: MemoryDb): ReturnType<typeof availabilityStores> {
  const availability = db.table('availability').references('userId', db.table('users'));
  return {
    availability: {
      async put(row) {
        availability.remove({ userId: row.userId });
        availability.insert([row]);
      },
      remove: async (userId) => void availability.remove({ userId }),
      ofUsers: async (userId) => availability.find({ userId }),
    },
  };
}
