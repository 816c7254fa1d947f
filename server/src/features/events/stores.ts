import { distinct } from '@debei/core/collections';
import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { anyOf, eachOf, insertRows, rowsOf } from '../../platform/db/sql';
import { eventFromJson } from './from-json';
import { mayLastUntil } from './may-last';
import type { EventRow } from './tables';

type EventKey = 'clientKey' | 'chatChannelId' | 'placeId' | 'hostId' | 'groupId' | 'review';

const lockRows = prepared(
  (ids: readonly string[]) => sql<{ event: EventRow }>`
    select to_json(events) as event from ${eachOf(ids)} id join events using (id)
    order by id for no key update of events`,
);

const lockRowsByChannel = prepared(
  (channelId: string) => sql<{ event: EventRow }>`
    select to_json(events) as event from events where "chatChannelId" = ${channelId} for no key update`,
);

const eventsIn = (rows: { event: EventRow }[]): EventRow[] =>
  rows.map(({ event }) => eventFromJson(event));

const lock = async (db: Db, ids: readonly string[]): Promise<EventRow[]> =>
  ids.length > 0 ? eventsIn(await lockRows(db, ids)) : [];

const all = (db: Db) => db.selectFrom('events').selectAll();

/** Addresses that were passed on, and unsent messages, may name an event or chat that was merged. */
const successorOf = async (db: Db, formerId: string): Promise<string | undefined> =>
  (await db.selectFrom('formerIds').select('eventId').where('id', '=', formerId).executeTakeFirst())
    ?.eventId;

export const eventStores = (db: Db) => ({
  events: {
    add: (events: readonly EventRow[]): Promise<void> => insertRows(db, 'events', events),
    /** Writes whole rows over those with the same ids. */
    async replace(events: readonly EventRow[]): Promise<void> {
      if (!events[0]) return;
      const assignments = Object.keys(events[0]).map(
        (column) => sql`${sql.id(column)} = ${sql.id('saved', column)}`,
      );
      await sql`update events set ${sql.join(assignments)}
        from (${rowsOf('events', events)}) saved where events.id = saved.id`.execute(db);
    },
    async remove(ids: readonly string[]): Promise<void> {
      await db.deleteFrom('events').where('id', '=', anyOf(ids)).execute();
    },
    byIds: (ids: readonly string[]): Promise<EventRow[]> =>
      all(db).where('id', '=', anyOf(ids)).execute(),
    /** With `from`, it may leave out those that were over by then. */
    byKey: (column: EventKey, values: readonly string[], from?: Instant): Promise<EventRow[]> =>
      (from ? all(db).where(mayLastUntil(from)) : all(db))
        .where(column, '=', anyOf(values))
        .execute(),
    /** Those that have a single date at one of these places. */
    withDatesAt: (placeIds: readonly string[]): Promise<EventRow[]> =>
      all(db)
        .where(
          sql<boolean>`"ownDates" <> '[]' and exists(
            select from jsonb_array_elements("ownDates") own where own #>> '{where,placeId}' = ${anyOf(placeIds)})`,
        )
        .execute(),
    /** At least those that are not over at `now`. */
    answeredBy: (userId: string, now: Instant): Promise<EventRow[]> =>
      all(db)
        .where('id', 'in', db.selectFrom('answers').select('eventId').where('userId', '=', userId))
        .where(mayLastUntil(now))
        .execute(),
    /** Changes to these events, their answers and their chats take turns. */
    lock: (ids: readonly string[]): Promise<EventRow[]> => lock(db, distinct(ids)),
    async lockByChannel(channelId: string): Promise<EventRow[]> {
      const found = eventsIn(await lockRowsByChannel(db, channelId));
      return found.length > 0 ? found : lock(db, distinct([await successorOf(db, channelId)]));
    },

    successorOf: (formerId: string): Promise<string | undefined> => successorOf(db, formerId),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof eventStores> {}
}
