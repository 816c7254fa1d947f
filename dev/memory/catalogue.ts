import { distinct } from '@debei/core/collections';
import type { catalogueStores } from '@debei/server/features/events/catalogue/stores';
import type { MemoryDb } from './memory-db';

export const catalogueVersion = (db: MemoryDb): number =>
  db.table('catalogue').find()[0]?.version ?? 0;

export function memoryCatalogueStores(db: MemoryDb): ReturnType<typeof catalogueStores> {
  const changes = db.table('catalogueChanges');
  db.table('catalogue').insert([{ version: 0 }]);

  function note(row: { id: string } | undefined): void {
    if (!row) return;
    const version = catalogueVersion(db) + 1;
    db.table('catalogue').update({}, { version });
    changes.insert([{ id: row.id, version }]);
  }
  db.table('places').onChange((before, after) => note(before ?? after));
  db.table('events').onChange((...rows) => note(rows.find((row) => row?.visibility === 'public')));

  return {
    catalogue: {
      version: async () => catalogueVersion(db),
      since: async (version) => ({
        version: catalogueVersion(db),
        changedIds: distinct(
          changes.find((change) => change.version > version).map(({ id }) => id),
        ),
      }),
      prune: async () => {},
      ids: async () => distinct(changes.find().map(({ id }) => id)),
      events: async (id) => db.table('events').find({ id, visibility: 'public', paused: false }),
      eventsAround: async () => db.table('events').find({ visibility: 'public', paused: false }),
      places: async (id) => db.table('places').find({ id }),
    },
  };
}
