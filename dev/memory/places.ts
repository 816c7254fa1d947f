import type { placeStores } from '@debei/server/features/places/stores';
import type { MemoryDb } from './memory-db';

export function memoryPlaceStores(db: MemoryDb): ReturnType<typeof placeStores> {
  const places = db.table('places');
  return {
    places: {
      add: async (rows) => rows.forEach((row) => places.insertUnique(row, ['id'])),
      put: async (rows) => places.put(rows, 'id'),
      lock: async (id) => places.find({ id }),
      memberEventIds: async (placeId) =>
        db
          .table('events')
          .find((event) => event.placeId === placeId && event.hostId !== null)
          .map(({ id }) => id),
      remove: async (id) => void places.remove({ id }),
    },
  };
}
