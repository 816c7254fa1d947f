import { dayOf, type Instant, type Span } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { rowsOf } from '../../platform/db/sql';
import type { EventRow } from '../events/tables';
import type { ReminderRow } from './tables';

export const reminderStores = (db: Db) => ({
  reminders: {
    /** The active events that start within the span, and the series that are running. */
    candidates: ({ from, to }: Span): Promise<EventRow[]> =>
      db
        .selectFrom('events')
        .selectAll()
        .where('status', '=', 'active')
        .where(
          sql<boolean>`("ownDates" <> '[]' or "startAt" <= ${to}
            and ("startAt" > ${from} or recurrence = 'weekly') and coalesce("recurrenceUntil" > ${dayOf(from)}, true))`,
        )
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

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof reminderStores> {}
}
