import type { curationStores } from '@debei/server/features/curation/stores';
import type { MemoryDb } from './memory-db';

export function memoryCurationStores(db: MemoryDb): ReturnType<typeof curationStores> {
  const events = db.table('events');
  const publications = db
    .table('publications')
    .references('eventId', events)
    .references('authorId', db.table('users'));
  return {
    publications: {
      add: async (row) => publications.insert([row]),
      find: async (key) => publications.find(key),
    },
    curation: {
      cancelledEvents: async () => events.find({ status: 'cancelled', visibility: 'public' }),
    },
  };
}
