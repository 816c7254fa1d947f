import type { DeskTasks } from '@debei/core/schemas/desk';
import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Database, Db } from '../../../platform/db/database';
import { anyOf, putRows } from '../../../platform/db/sql';
import { isFirstRowOfPerson } from '../../events/first-row';
import { comingListings } from '../listings/stores';
import type { DoubleRow, ListingRow } from '../tables';

export const deskStores = (db: Db) => ({
  doubles: {
    /** A pair that is there already, either way round, is not added again. */
    async add(rows: readonly DoubleRow[]): Promise<void> {
      if (rows.length > 0)
        await db
          .insertInto('doubles')
          .values(rows)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
    },
    async remove(id: string): Promise<void> {
      await db.deleteFrom('doubles').where('id', '=', id).execute();
    },
    /** Those of two coming events, soonest first. */
    open: (now: Instant): Promise<DoubleRow[]> =>
      db
        .selectFrom('doubles')
        .innerJoin('events as second', 'second.id', 'eventId')
        .innerJoin('events as first', 'first.id', 'otherId')
        .selectAll('doubles')
        .where((eb) => eb.and({ 'first.status': 'active', 'second.status': 'active' }))
        .where('eventId', 'in', comingListings(db, now).select('eventId'))
        .orderBy('second.startAt')
        .execute(),
  },

  venueNames: {
    all: (): Promise<Database['venueNames'][]> => db.selectFrom('venueNames').selectAll().execute(),
    put: (key: string, placeId: string): Promise<void> =>
      putRows(db, 'venueNames', ['key'], [{ key, placeId }]),
    /** Of coming imported events that have no exact position. Those with none at all come first. */
    unknown: (now: Instant): Promise<DeskTasks['venues']> =>
      db
        .selectFrom('events')
        .select([
          sql<string>`"freeAddress"`.as('name'),
          'town',
          sql<number>`count(*)::int`.as('eventCount'),
        ])
        .where(
          sql<boolean>`status = 'active' and "placeId" is null and "freeAddress" is not null and (lat is null or approximate)`,
        )
        .where('id', 'in', comingListings(db, now).select('eventId'))
        .groupBy(['freeAddress', 'town'])
        .orderBy(sql`town is not null, count(*) desc, "freeAddress"`)
        .execute(),
    listingsAt: (locations: readonly string[], now: Instant): Promise<ListingRow[]> =>
      comingListings(db, now).selectAll().where('location', '=', anyOf(locations)).execute(),
  },

  conflicts: {
    all: (now: Instant): Promise<ListingRow[]> =>
      comingListings(db, now)
        .selectAll()
        .where(sql<boolean>`conflicts <> '{}'`)
        .orderBy('slot')
        .execute(),
  },

  eventMerges: {
    /** Links, invitations and meetups that led to the other events lead to the kept one, as do their ids. */
    async redirect(keptId: string, goneIds: readonly string[]): Promise<void> {
      const gone = anyOf(goneIds);
      await sql`
        with links as (update links set "eventId" = ${keptId} where "eventId" = ${gone}),
        earlier as (update "formerIds" set "eventId" = ${keptId} where "eventId" = ${gone}),
        meetups as (update events set "leadsToId" = ${keptId} where "leadsToId" = ${gone}),
        invited as (
          update guests set "eventId" = ${keptId} where ${isFirstRowOfPerson('guests', keptId, goneIds)})
        insert into "formerIds" (id, "eventId")
        select unnest(array[id, "chatChannelId"]), ${keptId} from events where id = ${gone}`.execute(
        db,
      );
    },
  },
});

declare module '../../../platform/context' {
  interface Stores extends ReturnType<typeof deskStores> {}
}
