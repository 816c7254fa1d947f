import type { Place } from '@debei/core/schemas/place';
import type { Instant } from '@debei/core/time';
import { mayLastUntil } from '../catalogue/may-last';
import type { Db } from '../db/database';
import { insertRows } from '../db/sql';
import type { EventRow } from '../events/tables';

/** Places are read through the catalogue. */
export const placeStores = (db: Db) => ({
  places: {
    add: (places: readonly Place[]): Promise<void> => insertRows(db, 'places', places),

    update: (id: string, changes: Partial<Place>): Promise<Place | undefined> =>
      db.updateTable('places').set(changes).where('id', '=', id).returningAll().executeTakeFirst(),

    /** In a transaction: no event comes to the place, and nobody else changes it. */
    lock: (id: string): Promise<Place | undefined> =>
      db.selectFrom('places').selectAll().where('id', '=', id).forUpdate().executeTakeFirst(),

    /** At least those that are not over at `now`. */
    memberEvents: (placeId: string, now: Instant): Promise<EventRow[]> =>
      db
        .selectFrom('events')
        .selectAll()
        .where('placeId', '=', placeId)
        .where('hostId', 'is not', null)
        .where(mayLastUntil(now))
        .execute(),

    async remove(id: string): Promise<void> {
      await db.deleteFrom('places').where('id', '=', id).execute();
    },
  },
});
