import type { answerStores } from '@debei/server/answers/stores';
import { friendIdsIn } from './friends';
import type { MemoryDb } from './memory-db';

export function memoryAnswerStores(db: MemoryDb): ReturnType<typeof answerStores> {
  const rsvps = db
    .table('rsvps')
    .references('eventId', db.table('events'))
    .references('userId', db.table('users'));
  return {
    rsvps: {
      add: async (rows) => rsvps.insert(rows),
      async replace(scope, rows) {
        rsvps.remove(scope);
        rsvps.insert(rows);
      },
      ofEvents: async (eventId) => rsvps.find({ eventId }),
      ofFriends: async (userId) => rsvps.find({ userId: friendIdsIn(db, userId) }),
      ofUser: async (userId, eventId) => rsvps.find({ userId, eventId }),
    },
  };
}
