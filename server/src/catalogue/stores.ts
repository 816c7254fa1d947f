import type { Place } from '@debei/core/schemas/place';
import type { Db } from '../db/database';
import { anyOf } from '../db/sql';
import type { CatalogueChangeRow } from './tables';

export const catalogueStores = (db: Db) => ({
  catalogue: {
    version: async (): Promise<number> =>
      (await db.selectFrom('catalogue').select('version').executeTakeFirstOrThrow()).version,

    changesSince: (version: number): Promise<CatalogueChangeRow[]> =>
      db.selectFrom('catalogueChanges').selectAll().where('version', '>', version).execute(),

    places: (ids: readonly string[]): Promise<Place[]> =>
      db.selectFrom('places').selectAll().where('id', '=', anyOf(ids)).execute(),
  },
});
