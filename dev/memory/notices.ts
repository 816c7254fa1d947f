import type { noticeStores } from '@debei/server/features/notices/stores';
import type { reminderStores } from '@debei/server/features/reminders/stores';
import { hiddenIn } from './friends';
import type { MemoryDb } from './memory-db';

export function memoryNoticeStores(
  db: MemoryDb,
): ReturnType<typeof noticeStores> & ReturnType<typeof reminderStores> {
  const events = db.table('events');
  const users = db.table('users');
  const reminders = db.table('reminders').references('eventId', events).references('userId', users);

  return {
    recipients: {
      curatorIds: async () => users.find({ role: 'curator' }).map(({ id }) => id),
      byIds: async (id) =>
        users.find({ id, deletionRequestedAt: null }).map((user) => ({
          ...user,
          blockedIds: hiddenIn(db, user.id),
        })),
    },
    reminders: {
      candidates: async ({ from, to }) =>
        events
          .find({ status: 'active' })
          .filter(
            ({ startAt, recurrence }) =>
              startAt <= to && (startAt > from || recurrence === 'weekly'),
          ),
      claim: async (rows) =>
        rows.filter((row) => {
          const key = { eventId: row.eventId, userId: row.userId };
          if (reminders.find(key).some(({ startAt }) => startAt <= row.dueAt))
            reminders.remove(key);
          return reminders.insertUnique(row, ['eventId', 'userId']);
        }),
      removeStartedBefore: async (instant) =>
        void reminders.remove(({ startAt }) => startAt < instant),
    },
  };
}
