import type { chatAlertStores } from '@debei/server/features/chat/alert-stores';
import { standingIn } from './chat';
import { hiddenIn } from './friends';
import type { MemoryDb } from './memory-db';

export function memoryChatAlertStores(db: MemoryDb): ReturnType<typeof chatAlertStores> {
  const [events, messages] = [db.table('events'), db.table('chatMessages')];
  const alerts = db
    .table('chatAlerts')
    .references('eventId', events)
    .references('userId', db.table('users'));
  const NONE = { toldSeq: 0, mailedSeq: null, mailedAt: null };
  return {
    chatAlerts: {
      notePushed: async (eventId, userIds, toldSeq) =>
        alerts.put(
          userIds.map((userId) => ({
            ...NONE,
            ...alerts.find({ eventId, userId })[0],
            eventId,
            userId,
            toldSeq,
          })),
          'eventId',
          'userId',
        ),
      put: async (rows) => alerts.put(rows, 'eventId', 'userId'),
      overdue: async ({ sentAfter, sentBy, mailedBy }) =>
        db
          .table('chatMembers')
          .find({ muted: false })
          .flatMap(({ eventId, userId, readSeq, joinedAt }) => {
            const { toldSeq, mailedSeq, mailedAt } = alerts.find({ eventId, userId })[0] ?? NONE;
            if (mailedAt && mailedAt > mailedBy && readSeq < (mailedSeq ?? 0)) return [];
            const all = messages.find({ eventId });
            const hasNews = all.some(
              ({ seq, sentAt, authorId, removed }) =>
                seq > Math.max(readSeq, toldSeq) &&
                !removed &&
                sentAt > sentAfter &&
                sentAt >= joinedAt &&
                sentAt <= sentBy &&
                authorId &&
                ![userId, ...hiddenIn(db, userId)].includes(authorId),
            );
            const [event] = hasNews ? events.find({ id: eventId }) : [];
            const takesPart =
              event?.hostId && (event.hostId === userId || standingIn(db, event, userId).attends);
            return takesPart ? { eventId, userId, lastSeq: all.at(-1)?.seq ?? 0 } : [];
          }),
    },
  };
}
