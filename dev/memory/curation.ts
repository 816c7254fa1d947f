import type { curationStores } from '@debei/server/features/curation/stores';
import type { MemoryDb } from './memory-db';

export function memoryCurationStores(db: MemoryDb): ReturnType<typeof curationStores> {
  const events = db.table('events');
  return {
    curation: {
      cancelledEvents: async () => events.find({ status: 'cancelled', visibility: 'public' }),
    },
  };
}
