import type { chatStores } from '@debei/server/chat/stores';
import type { MemoryDb } from './memory-db';

export function memoryChatStores(db: MemoryDb): ReturnType<typeof chatStores> {
  const members = db
    .table('chatMembers')
    .references('eventId', db.table('events'))
    .references('userId', db.table('users'));
  return {
    chatMembers: {
      join: async (eventId, userId) =>
        void members.insertUnique({ eventId, userId, muted: false }, ['eventId', 'userId']),
      leave: async (eventId, userId) => void members.remove({ eventId, userId }),
    },
  };
}
