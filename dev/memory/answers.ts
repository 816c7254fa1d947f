import { distinct, groupBy } from '@debei/core/collections';
import type { answerStores } from '@debei/server/answers/stores';
import { friendIdsIn } from './friends';
import type { MemoryDb } from './memory-db';

export function memoryAnswerStores(db: MemoryDb): ReturnType<typeof answerStores> {
  const rsvps = db
    .table('rsvps')
    .references('eventId', db.table('events'))
    .references('userId', db.table('users'));
  const changes: { eventId?: string; userId?: string }[] = [];
  rsvps.onChange((...rows) => changes.push(...rows.map((row) => ({ eventId: row?.eventId }))));
  db.table('users').onChange((before) => changes.push({ userId: before?.id }));
  db.table('availability').onChange((before, after) =>
    changes.push({ userId: (before ?? after)?.userId }),
  );
  const changedSince = (mark: string | null, key: 'eventId' | 'userId'): string[] =>
    mark ? distinct(changes.slice(Number(mark)).map((change) => change[key])) : [];
  return {
    rsvps: {
      add: async (rows) => rsvps.insert(rows),
      async replace(scope, rows) {
        rsvps.remove(scope);
        rsvps.insert(rows);
      },
      ofEvents: async (eventId) => rsvps.find({ eventId }),
      byEvent: async (ids) =>
        [...groupBy(rsvps.find({ eventId: ids }), (rsvp) => rsvp.eventId)].map(
          ([eventId, rows]) => ({ eventId, rsvps: rows }),
        ),
      // Waits its turn, because a transaction under way may yet be undone.
      news: (mark, userIds) =>
        db.transaction(async () => ({
          mark: String(changes.length),
          changedEventIds: changedSince(mark, 'eventId'),
          changedUserIds: changedSince(mark, 'userId'),
          friends: userIds.map((id) => [id, friendIdsIn(db, id)]),
        })),
      invitations: async (pairs) =>
        pairs.flatMap((pair) => db.table('guests').find({ ...pair, status: 'invited' })),
      eventIdsOfFriendsGoing: async (userId) =>
        distinct(
          rsvps
            .find({ userId: friendIdsIn(db, userId), answer: 'going' })
            .map((rsvp) => rsvp.eventId),
        ),
      ofUser: async (userId, eventId) => rsvps.find({ userId, eventId }),
    },
  };
}
