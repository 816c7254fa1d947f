import { sql } from 'kysely';
import type { Db } from '../db/database';
import { anyOf, rowsOf } from '../db/sql';
import type { EventRow } from './tables';

export const eventStores = (db: Db) => {
  const all = db.selectFrom('events').selectAll();
  return {
    events: {
      /** Leaves out an event whose `clientKey` is taken. */
      async add(events: readonly EventRow[]): Promise<void> {
        await sql`insert into events ${rowsOf('events', events)} on conflict ("clientKey") do nothing`.execute(
          db,
        );
      },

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
        all.where('id', '=', anyOf(ids)).execute(),

      byKey: (
        column:
          | 'clientKey'
          | 'chatChannelId'
          | 'originalId'
          | 'placeId'
          | 'hostId'
          | 'groupId'
          | 'review',
        values: readonly string[],
      ): Promise<EventRow[]> => all.where(column, '=', anyOf(values)).execute(),

      /** In a transaction: changes to these events and their answers take turns. */
      lock: (ids: readonly string[]): Promise<EventRow[]> =>
        all.where('id', '=', anyOf(ids)).orderBy('id').forNoKeyUpdate().execute(),
    },
  };
};
