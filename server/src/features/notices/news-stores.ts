import { byId } from '@debei/core/collections';
import type { NewsMark } from '@debei/core/schemas/news';
import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import type { NewsRow } from './news-tables';

const add = prepared(
  (rows: string) => sql<Pick<NewsRow, 'id' | 'repeats'>>`
    insert into news (id, "userId", "causedBy", notice, "createdAt", "marksEvent")
    select id, "userId", "causedBy", notice, "createdAt", "marksEvent"
    from json_populate_recordset(null::news, ${rows})
    on conflict (id) do update set seq = excluded.seq, "createdAt" = excluded."createdAt", read = false,
      notice = case when news.read then excluded.notice else news.notice end,
      repeats = case when news."createdAt" <= excluded."createdAt" - interval '1 hour' then 0 else news.repeats + 1 end
    returning id, repeats`,
);

const before = prepared(
  (userId: string, seq: number, limit: number) => sql<NewsRow>`
    select * from news where "userId" = ${userId} and seq < ${seq}
    order by seq desc limit (select ${limit}::int)`,
);

const unseen = prepared(
  (userId: string, limit: number) => sql<NewsRow>`
    select * from news where "userId" = ${userId} and (not read or "marksEvent")
    order by seq desc limit (select ${limit}::int)`,
);

export const newsStores = (db: Db) => ({
  news: {
    /**
     * An item whose id is taken moves to the top, and keeps its notice while it is unread. Gives
     * the ids of those that are new, or had not moved for an hour.
     */
    async add(rows: readonly Omit<NewsRow, 'seq' | 'read' | 'repeats'>[]): Promise<string[]> {
      const saved = await add(db, JSON.stringify([...byId(rows).values()]));
      return saved.filter(({ repeats }) => repeats === 0).map(({ id }) => id);
    },
    /** The newest first. */
    before: (userId: string, seq: number, limit: number): Promise<NewsRow[]> =>
      before(db, userId, seq, limit),
    /** The newest first. */
    unseen: (userId: string, limit: number): Promise<NewsRow[]> => unseen(db, userId, limit),
    async markRead(userId: string, { upTo, eventId }: NewsMark): Promise<void> {
      const theirs = db.updateTable('news').where('userId', '=', userId).where('seq', '<=', upTo);
      await (
        eventId
          ? theirs
              .set({ read: true, marksEvent: false })
              .where(sql`notice ->> 'eventId'`, '=', eventId)
          : theirs.set({ read: true }).where('read', '=', false)
      ).execute();
    },
    async removeBefore(instant: Instant): Promise<void> {
      await db.deleteFrom('news').where('createdAt', '<', instant).execute();
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof newsStores> {}
}
