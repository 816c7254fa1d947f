import type { placeStores } from '@debei/server/places/stores';
import type { MemoryDb } from './memory-db';

export function memoryPlaceStores(db: MemoryDb): ReturnType<typeof placeStores> {
  const places = db.table('places');
  return {
    places: {
      add: async (rows) => places.insert(rows),
      update: async (id, changes) => places.update({ id }, changes)[0],
      lock: async (id) => places.find({ id })[0],
      memberEvents: async (placeId) =>
        db.table('events').find((event) => event.placeId === placeId && event.hostId !== null),
      remove: async (id) => void places.remove({ id }),
    },
  };
}
