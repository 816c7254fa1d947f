import { REGION_ZONE, type Day, type Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database';
import { anyOf, putRows } from '../../../platform/db/sql';
import { mayLastUntil } from '../../events/may-last';
import type { EventRow } from '../../events/tables';
import type { ListingRow } from '../tables';

/** Events on these days that are in one of the towns or in none, or have one of the starts. */
interface Surroundings {
  days: Day[];
  towns: string[];
  starts: Instant[];
}

type Attribution = Pick<ListingRow, 'id' | 'eventId' | 'sourceId'> & { name: string };

export const comingListings = (db: Db, now: Instant) =>
  db.selectFrom('importedEvents').where(sql<boolean>`coalesce("lastsUntil" > ${now}, true)`);

export const listingStores = (db: Db) => ({
  listings: {
    put: (rows: readonly ListingRow[]): Promise<void> =>
      putRows(db, 'importedEvents', ['id'], rows),
    byIds: (ids: readonly string[]): Promise<ListingRow[]> =>
      db
        .selectFrom('importedEvents')
        .selectAll()
        .where('id', '=', anyOf(ids))
        .orderBy('id')
        .execute(),

    async comingIds(
      sourceId: string,
      now: Instant,
      state?: ListingRow['state'],
    ): Promise<string[]> {
      const rows = await comingListings(db, now)
        .select('id')
        .where((eb) => eb.and({ sourceId, state }))
        .orderBy('id')
        .execute();
      return rows.map(({ id }) => id);
    },

    async eventIdsOf(sourceId: string): Promise<string[]> {
      const rows = await db
        .selectFrom('importedEvents')
        .select('eventId')
        .where('sourceId', '=', sourceId)
        .execute();
      return rows.map(({ eventId }) => eventId);
    },

    /** Which sources name these events. */
    ofEvents: (eventIds: readonly string[]): Promise<Attribution[]> =>
      db
        .selectFrom('importedEvents')
        .innerJoin('sources', 'sources.id', 'sourceId')
        .select(['importedEvents.id', 'eventId', 'sourceId', 'name'])
        .where('eventId', '=', anyOf(eventIds))
        .orderBy('name')
        .execute(),

    /** Those of the events that another source still lists. */
    async listedByOthers(sourceId: string, eventIds: readonly string[]): Promise<string[]> {
      const rows = await db
        .selectFrom('importedEvents')
        .select('eventId')
        .where('eventId', '=', anyOf(eventIds))
        .where('sourceId', '<>', sourceId)
        .where('state', '<>', 'withdrawn')
        .execute();
      return rows.map(({ eventId }) => eventId);
    },

    /** Events for everyone that this source does not list. Series are given whatever their days. */
    othersAround: (
      sourceId: string,
      now: Instant,
      { days, towns, starts }: Surroundings,
    ): Promise<Pick<EventRow, 'id' | 'title' | 'startAt' | 'recurrence'>[]> =>
      db
        .selectFrom('events')
        .select(['id', 'title', 'startAt', 'recurrence'])
        .where('visibility', '=', 'public')
        .where('hostId', 'is', null)
        .where(sql<boolean>`(town is null or town = any(${towns}) or "startAt" = any(${starts}))`)
        .where(
          sql<boolean>`(recurrence = 'weekly' or ("startAt" at time zone ${REGION_ZONE})::date = any(${days}))`,
        )
        .where(mayLastUntil(now))
        .where(
          sql<boolean>`not exists(select from "importedEvents" where "eventId" = events.id and "sourceId" = ${sourceId})`,
        )
        .execute(),

    /** One for each title at these places whose category somebody chose. */
    categoriesAt: (
      placeIds: readonly string[],
    ): Promise<Pick<EventRow, 'placeId' | 'category'>[]> =>
      db
        .selectFrom('events')
        .select(['placeId', 'category'])
        .where('placeId', '=', anyOf(placeIds))
        .where((eb) => eb.and({ visibility: 'public', categoryInferred: false }))
        .groupBy(['placeId', 'category', 'title'])
        .execute(),

    /** The coming listings of uploaded files that have one of these titles. */
    uploadedWithTitles: (
      titles: readonly string[],
      now: Instant,
    ): Promise<{ sourceId: string; title: string; startAt: Instant }[]> =>
      comingListings(db, now)
        .select([
          'sourceId',
          sql<string>`"values"->>'title'`.as('title'),
          sql<Instant>`"values"->>'startAt'`.as('startAt'),
        ])
        .where('sourceId', 'in', db.selectFrom('sources').select('id').where('address', 'is', null))
        .where(sql<boolean>`"values"->>'title' = any(${titles})`)
        .execute(),

    /** Those whose picture is not the one last fetched. Unless `areAllowed`, that is any fetched one. */
    withOutdatedPicture: (
      sourceId: string,
      areAllowed: boolean,
      now: Instant,
      limit: number,
    ): Promise<ListingRow[]> =>
      (areAllowed ? comingListings(db, now) : db.selectFrom('importedEvents'))
        .selectAll()
        .where('sourceId', '=', sourceId)
        .where(
          sql<boolean>`fetched->>'url' is distinct from case when ${areAllowed} then picture->>'url' end`,
        )
        .orderBy('slot')
        .limit(limit)
        .execute(),
  },
});

declare module '../../../platform/context' {
  interface Stores extends ReturnType<typeof listingStores> {}
}
