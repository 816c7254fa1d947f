import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Database, Db } from '../../../platform/db/database';
import { anyOf, putRows } from '../../../platform/db/sql';
import type { Window } from '../../../platform/http/paging';
import { comingListings } from '../listings/stores';
import type { SourceRow } from '../tables';

type Rules = Omit<Database['openRules'], 'sourceId'>;

export const sourceStores = (db: Db) => ({
  sources: {
    all: (): Promise<SourceRow[]> => db.selectFrom('sources').selectAll().execute(),
    byName: ({ offset, limit }: Window): Promise<SourceRow[]> =>
      db
        .selectFrom('sources')
        .selectAll()
        // Not every database has a German collation.
        .orderBy(sql`lower(translate(name, 'ÄÖÜäöüß', 'AOUaous')), id`)
        .offset(offset)
        .limit(limit)
        .execute(),
    find: (id: string): Promise<SourceRow | undefined> =>
      db.selectFrom('sources').selectAll().where('id', '=', id).executeTakeFirst(),
    put: (source: SourceRow): Promise<void> => putRows(db, 'sources', ['id'], [source]),
    async update(id: string, changes: Partial<SourceRow>): Promise<void> {
      await db.updateTable('sources').set(changes).where('id', '=', id).execute();
    },
    async remove(id: string): Promise<void> {
      await db.deleteFrom('sources').where('id', '=', id).execute();
    },

    /** Takes some of those that are due, so that no other process fetches them before `dueAt`. */
    async claim(now: Instant, dueAt: Instant, limit: number): Promise<SourceRow[]> {
      const { rows } = await sql<SourceRow>`
        with due as (select id from sources where "dueAt" <= ${now} order by "dueAt" limit ${limit} for no key update skip locked)
        update sources set "dueAt" = ${dueAt} from due where sources.id = due.id returning sources.*`.execute(
        db,
      );
      return rows;
    },

    /** Of each of these that has any: its coming events, and how many of those wait to be withdrawn. */
    counts: (
      ids: readonly string[],
      now: Instant,
    ): Promise<{ id: string; eventCount: number; heldCount: number }[]> =>
      comingListings(db, now)
        .select([
          'sourceId as id',
          sql<number>`count(*)::int`.as('eventCount'),
          sql<number>`(count(*) filter (where state = 'held'))::int`.as('heldCount'),
        ])
        .where('sourceId', '=', anyOf(ids))
        .where('state', '<>', 'withdrawn')
        .groupBy('sourceId')
        .execute(),

    rulesOf: (sourceId: string): Promise<Rules | undefined> =>
      db.selectFrom('openRules').selectAll().where('sourceId', '=', sourceId).executeTakeFirst(),
    async keepRules(sourceId: string, rules: Rules | null): Promise<void> {
      if (rules) await putRows(db, 'openRules', ['sourceId'], [{ sourceId, ...rules }]);
      else await db.deleteFrom('openRules').where('sourceId', '=', sourceId).execute();
    },
  },
});

declare module '../../../platform/context' {
  interface Stores extends ReturnType<typeof sourceStores> {}
}
