import type { weatherStores } from '@debei/server/features/weather/stores';
import type { MemoryDb } from './memory-db';

export function memoryWeatherStores(db: MemoryDb): ReturnType<typeof weatherStores> {
  const snapshots = db.table('weatherSnapshots');
  return {
    weatherSnapshots: {
      byKeys: async (eventKey) => snapshots.find({ eventKey }),
      put: async (rows) => snapshots.put(rows, 'eventKey'),
      removeFetchedUntil: async (instant) =>
        void snapshots.remove(({ fetchedAt }) => fetchedAt <= instant),
    },
  };
}
