import { dayOf, type Instant, type Span } from '@debei/core/time';
import { sql } from 'kysely';
import type { UserRow } from '../accounts/tables';
import type { Db } from '../db/database';
import { anyOf, insertRows, rowsOf } from '../db/sql';
import type { EventRow } from '../events/tables';
import type { DeviceRow, PushWindowRow, ReminderRow } from './tables';

export interface Recipient extends Pick<UserRow, 'id' | 'email' | 'locale' | 'notifications'> {
  blockedIds: string[];
  hasDevice: boolean;
}

export const noticeStores = (db: Db) => ({
  devices: {
    /** Takes the token from whoever had it, in place of the session's last. Not if that has ended. */
    async put({ token, platform, userId, sessionId }: DeviceRow): Promise<void> {
      await sql`
        with replaced as (delete from devices where "sessionId" = ${sessionId} and token <> ${token})
        insert into devices
        select ${token}, ${platform}, ${userId}, id from sessions where id = ${sessionId} for key share
        on conflict (token) do update
        set platform = ${platform}, "userId" = ${userId}, "sessionId" = ${sessionId}`.execute(db);
    },

    ofUsers: (userIds: readonly string[]): Promise<DeviceRow[]> =>
      db.selectFrom('devices').selectAll().where('userId', '=', anyOf(userIds)).execute(),

    async remove(tokens: readonly string[]): Promise<void> {
      await db.deleteFrom('devices').where('token', '=', anyOf(tokens)).execute();
    },
  },

  recipients: {
    /** Leaves out deleted accounts. */
    byIds: (ids: readonly string[]): Promise<Recipient[]> =>
      db
        .selectFrom('users')
        .select([
          'id',
          'email',
          'locale',
          'notifications',
          sql<string[]>`array(select "blockedId" from blocks where "blockerId" = users.id)`.as(
            'blockedIds',
          ),
          sql<boolean>`exists(select from devices where "userId" = users.id)`.as('hasDevice'),
        ])
        .where('id', '=', anyOf(ids))
        .where('deletionRequestedAt', 'is', null)
        .execute(),
  },

  pushWindows: {
    /** In a transaction: processes take turns at a chat's pushes. */
    async lock(eventId: string): Promise<{ seenSeq: number; windows: PushWindowRow[] }> {
      const { seenSeq } = await db
        .insertInto('pushMarks')
        .values({ eventId, seenSeq: 0 })
        .onConflict((conflict) => conflict.column('eventId').doUpdateSet({ eventId }))
        .returning('seenSeq')
        .executeTakeFirstOrThrow();
      const windows = db.selectFrom('pushWindows').selectAll().where('eventId', '=', eventId);
      return { seenSeq, windows: await windows.execute() };
    },

    async markSeen(eventId: string, seenSeq: number): Promise<void> {
      await db.updateTable('pushMarks').set({ seenSeq }).where('eventId', '=', eventId).execute();
    },

    async replace(eventId: string, windows: readonly PushWindowRow[]): Promise<void> {
      await db.deleteFrom('pushWindows').where('eventId', '=', eventId).execute();
      await insertRows(db, 'pushWindows', windows);
    },
  },

  reminders: {
    /** The active events that start within the span, and the series that are running. */
    candidates: ({ from, to }: Span): Promise<EventRow[]> =>
      db
        .selectFrom('events')
        .selectAll()
        .where('status', '=', 'active')
        .where('startAt', '<=', to)
        .where((eb) => eb('startAt', '>', from).or('recurrence', '=', 'weekly'))
        .where((eb) => eb('recurrenceUntil', 'is', null).or('recurrenceUntil', '>', dayOf(from)))
        .execute(),

    /** Saves and gives those that were not due before the start that the last one announced. */
    async claim(reminders: readonly ReminderRow[]): Promise<ReminderRow[]> {
      const { rows } = await sql<ReminderRow>`
        insert into reminders ${rowsOf('reminders', reminders)} order by "eventId", "userId"
        on conflict ("eventId", "userId") do update
        set "dueAt" = excluded."dueAt", "startAt" = excluded."startAt"
        where reminders."startAt" <= excluded."dueAt"
        returning *`.execute(db);
      return rows;
    },

    async removeStartedBefore(instant: Instant): Promise<void> {
      await db.deleteFrom('reminders').where('startAt', '<', instant).execute();
    },
  },
});
