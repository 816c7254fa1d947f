import type { chatPushStores } from '@debei/server/features/chat/push-stores';
import { standingIn } from './chat';
import { hiddenIn } from './friends';
import type { MemoryDb } from './memory-db';

export function memoryChatPushStores(db: MemoryDb): ReturnType<typeof chatPushStores> {
  const [events, users] = [db.table('events'), db.table('users')];
  const marks = db.table('pushMarks').references('eventId', events);
  const windows = db.table('pushWindows').references('eventId', events).references('userId', users);
  return {
    pushWindows: {
      async lock(eventId) {
        if (db.table('events').find({ id: eventId }).length === 0) return undefined;
        marks.insertUnique({ eventId, seenSeq: 0 }, ['eventId']);
        return marks.find({ eventId })[0]?.seenSeq ?? 0;
      },
      markSeen: async (eventId, seenSeq) => void marks.update({ eventId }, { seenSeq }),
      listeners: async (eventId) =>
        db
          .table('chatMembers')
          .find({ eventId, muted: false })
          .flatMap(({ userId, readSeq }) => {
            const [[event], [user]] = [events.find({ id: eventId }), users.find({ id: userId })];
            if (
              !event ||
              !user?.notifications.chat ||
              !user.notifications.push ||
              db.table('devices').find({ userId }).length === 0
            )
              return [];
            const { nextAt = null, heldAfter = null } = windows.find({ eventId, userId })[0] ?? {};
            return {
              ...user,
              ...standingIn(db, event, userId),
              blockedIds: hiddenIn(db, userId),
              readSeq,
              nextAt,
              heldAfter,
            };
          }),
      removeEnded: async (eventId, now) =>
        void windows.remove((window) => window.eventId === eventId && window.nextAt <= now),
      put: async (rows) => windows.put(rows, 'eventId', 'userId'),
      nextDue: async (eventId) =>
        windows
          .find({ eventId })
          .flatMap(({ heldAfter, nextAt }) => (heldAfter === null ? [] : nextAt))
          .sort()[0],
    },
  };
}
