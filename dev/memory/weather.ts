import type { weatherStores } from '@debei/server/weather/stores';
import type { MemoryDb } from './memory-db';

export function memoryWeatherStores(db: MemoryDb): ReturnType<typeof weatherStores> {
  const snapshots = db.table('weatherSnapshots');
  return {
    weatherSnapshots: {
      byKeys: async (eventKey) => snapshots.find({ eventKey }),
      async put(rows) {
        snapshots.remove({ eventKey: rows.map((row) => row.eventKey) });
        snapshots.insert(rows);
      },
      removeFetchedUntil: async (instant) =>
        void snapshots.remove(({ fetchedAt }) => fetchedAt <= instant),
    },
  };
}
