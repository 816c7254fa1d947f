import type { noticeStores } from '@debei/server/notices/stores';
import type { MemoryDb } from './memory-db';

export function memoryNoticeStores(db: MemoryDb): ReturnType<typeof noticeStores> {
  const events = db.table('events');
  const users = db.table('users');
  const sessions = db.table('sessions');
  const blocks = db.table('blocks');
  const devices = db.table('devices').references('sessionId', sessions);
  const marks = db.table('pushMarks').references('eventId', events);
  const windows = db.table('pushWindows').references('eventId', events).references('userId', users);
  const reminders = db.table('reminders').references('eventId', events).references('userId', users);

  return {
    devices: {
      async put(device) {
        if (sessions.find({ id: device.sessionId }).length === 0) return;
        devices.remove({ token: device.token });
        devices.remove({ sessionId: device.sessionId });
        devices.insert([device]);
      },
      ofUsers: async (userId) => devices.find({ userId }),
      remove: async (token) => void devices.remove({ token }),
    },
    recipients: {
      byIds: async (id) =>
        users.find({ id, deletionRequestedAt: null }).map((user) => ({
          ...user,
          blockedIds: blocks.find({ blockerId: user.id }).map(({ blockedId }) => blockedId),
          hasDevice: devices.find({ userId: user.id }).length > 0,
        })),
    },
    pushWindows: {
      async lock(eventId) {
        marks.insertUnique({ eventId, seenSeq: 0 }, ['eventId']);
        const seenSeq = marks.find({ eventId })[0]?.seenSeq ?? 0;
        return { seenSeq, windows: windows.find({ eventId }) };
      },
      markSeen: async (eventId, seenSeq) => void marks.update({ eventId }, { seenSeq }),
      async replace(eventId, rows) {
        windows.remove({ eventId });
        windows.insert(rows);
      },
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
