import type { Place } from '@debei/core/schemas/place';
import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { anyOf, insertRows, putRows } from '../../platform/db/sql';
import { mayLastUntil } from '../events/may-last';

declare module '../../platform/db/database' {
  interface Database {
    places: Place;
  }
}

const memberEventIds = prepared(
  (placeId: string, now: Instant) => sql<{ id: string }>`
    select id from events where "placeId" = ${placeId} and "hostId" is not null and ${mayLastUntil(now)}`,
);

/** Places are read through the catalogue. */
export const placeStores = (db: Db) => ({
  places: {
    add: (places: readonly Place[]): Promise<void> =>
      insertRows(db, 'places', places, { skipTaken: true }),
    put: (places: readonly Place[]): Promise<void> => putRows(db, 'places', ['id'], places),

    /** No event comes to these places, and nobody else changes them. */
    lock: (ids: readonly string[]): Promise<Place[]> =>
      db
        .selectFrom('places')
        .selectAll()
        .where('id', '=', anyOf(ids))
        .orderBy('id')
        .forUpdate()
        .execute(),

    /** At least those that are not over at `now`. */
    memberEventIds: async (placeId: string, now: Instant): Promise<string[]> =>
      (await memberEventIds(db, placeId, now)).map(({ id }) => id),

    async remove(id: string): Promise<void> {
      await db.deleteFrom('places').where('id', '=', id).execute();
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof placeStores> {}
}
