import type { Place } from '@debei/core/schemas/place';
import type { Db } from '../db/database';
import { insertRows } from '../db/sql';

/** Places are read through the catalogue. */
export const placeStores = (db: Db) => ({
  places: {
    add: (places: readonly Place[]): Promise<void> => insertRows(db, 'places', places),

    update: (id: string, changes: Partial<Place>): Promise<Place | undefined> =>
      db.updateTable('places').set(changes).where('id', '=', id).returningAll().executeTakeFirst(),

    async remove(id: string): Promise<void> {
      await db.deleteFrom('places').where('id', '=', id).execute();
    },
  },
});
