import type { importStores } from '@debei/server/features/imports/stores';
import type { MemoryDb } from './memory-db';

export function memoryImportStores(db: MemoryDb): ReturnType<typeof importStores> {
  const places = db.table('importedPlaces');
  const runs = db.table('importRuns').references('curatorId', db.table('users'));
  return {
    imported: {
      // Transactions in memory take turns anyway.
      takeTurn: () => Promise.resolve(),

      places: async () => places.find(),
      putPlaces: async (rows) => places.put(rows, 'id'),
      currentPlaces: async () => db.table('places').find(),
    },
    importRuns: {
      add: async (run) => void runs.insertUnique(run, ['id']),
      find: async (id, curatorId) =>
        runs
          .find({ id, curatorId })
          .map(({ state, percent, report }) => ({ id, state, percent, report }))[0],
      withFile: async (id) => runs.find({ id })[0],
      update: async (id, state, changes) => void runs.update({ id, state }, changes),
      removeBefore: async (createdAt) => void runs.remove((run) => run.createdAt < createdAt),
    },
  };
}
