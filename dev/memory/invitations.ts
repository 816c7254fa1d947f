import type { linkStores } from '@debei/server/features/invitations/stores';
import type { MemoryDb } from './memory-db';

export function memoryLinkStores(db: MemoryDb): ReturnType<typeof linkStores> {
  const [events, users] = [db.table('events'), db.table('users')];

  const links = db.table('links').references('eventId', events).references('inviterId', users);
  const uses = db.table('linkUses').references('userId', users);
  return {
    links: {
      add: async (link) => links.insert([link]),
      find: async (key) => links.find(key),
      revoke: async (key) => void links.update(key, { revoked: true }),
      revokeUsedBy: async (people) =>
        people.flatMap(({ eventId, userId }) =>
          links.update(
            { eventId, revoked: false, token: uses.find({ userId }).map(({ token }) => token) },
            { revoked: true },
          ),
        ).length > 0,
      addUse: async (token, userId) =>
        void uses.insertUnique({ token, userId }, ['token', 'userId']),
      countUses: async (token) => uses.find({ token }).length,
    },
  };
}
