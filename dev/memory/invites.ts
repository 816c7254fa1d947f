import type { inviteStores } from '@debei/server/invites/stores';
import type { MemoryDb } from './memory-db';

export function memoryInviteStores(db: MemoryDb): ReturnType<typeof inviteStores> {
  const [events, users] = [db.table('events'), db.table('users')];
  const guests = db
    .table('guests')
    .references('eventId', events)
    .references('userId', users)
    .references('inviterId', users, 'set null');
  const links = db.table('links').references('eventId', events).references('inviterId', users);
  const uses = db.table('linkUses').references('userId', users);
  return {
    guests: {
      async put(rows) {
        for (const { eventId, userId } of rows) guests.remove({ eventId, userId });
        guests.insert(rows);
      },
      remove: async (userId, eventId) => void guests.remove({ userId, eventId }),
      ofEvent: async (eventId) => guests.find({ eventId }),
      ofUser: async (userId, eventId) => guests.find({ userId, eventId }),
    },
    links: {
      add: async (link) => links.insert([link]),
      find: async (key) => links.find(key),
      revoke: async (key) => void links.update(key, { revoked: true }),
      addUse: async (token, userId) =>
        void uses.insertUnique({ token, userId }, ['token', 'userId']),
      countUses: async (token) => uses.find({ token }).length,
    },
  };
}
