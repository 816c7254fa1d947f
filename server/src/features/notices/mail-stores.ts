import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { anyOf } from '../../platform/db/sql';
import type { MailRow } from './news-tables';

export const mailStores = (db: Db) => ({
  mails: {
    async add(
      rows: readonly Pick<MailRow, 'token' | 'userId' | 'notice' | 'bundle' | 'plannedAt'>[],
    ): Promise<void> {
      await sql`insert into mails (token, "userId", notice, bundle, "plannedAt", "dueAt")
        select token, "userId", notice, bundle, "plannedAt", "plannedAt"
        from json_populate_recordset(null::mails, ${JSON.stringify(rows)})`.execute(db);
    },
    byToken: (token: string): Promise<MailRow | undefined> =>
      db.selectFrom('mails').selectAll().where('token', '=', token).executeTakeFirst(),
    /** These members' mails that were planned for, or sent, after `since`. */
    recent: (userIds: readonly string[], since: Instant): Promise<MailRow[]> =>
      db
        .selectFrom('mails')
        .selectAll()
        .where('userId', '=', anyOf(userIds))
        .where(sql`greatest("plannedAt", "sentAt")`, '>', since)
        .execute(),
    /**
     * All that is due for a few members, with the earlier parts of its bundles that wait for another
     * try: sent after it, they would undo it. No other process gets them before `until`.
     */
    async claim(now: Instant, until: Instant, limit: number): Promise<MailRow[]> {
      const { rows } = await sql<MailRow>`
        with due as (
          select token, "userId", bundle, seq from mails
          where "dueAt" <= ${now} and "userId" = any(array(
            select "userId" from mails where "dueAt" <= ${now} order by "dueAt" limit ${limit}))
          order by seq for update)
        update mails set "dueAt" = ${until}, attempts = attempts + 1
        where "dueAt" is not null and token = any(array(
          select token from due
          union select earlier.token from due join mails earlier using ("userId", bundle)
          where earlier.seq < due.seq))
        returning *`.execute(db);
      return rows;
    },
    async save(rows: readonly MailRow[]): Promise<void> {
      await sql`update mails set notice = changed.notice, "dueAt" = changed."dueAt", "sentAt" = changed."sentAt"
        from json_populate_recordset(null::mails, ${JSON.stringify(rows)}) changed
        where mails.token = changed.token`.execute(db);
    },
    async nextDue(): Promise<Instant | null> {
      const { first } = await db
        .selectFrom('mails')
        .select((eb) => eb.fn.min('dueAt').as('first'))
        .executeTakeFirstOrThrow();
      return first;
    },
    async remove(tokens: readonly string[]): Promise<void> {
      await db.deleteFrom('mails').where('token', '=', anyOf(tokens)).execute();
    },
    async removeBefore(instant: Instant): Promise<void> {
      await db.deleteFrom('mails').where('plannedAt', '<', instant).execute();
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof mailStores> {}
}
