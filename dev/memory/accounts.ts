import type { accountStores } from '@debei/server/accounts/stores';
import { catalogueVersion } from './catalogue';
import type { MemoryDb } from './memory-db';

export function memoryAccountStores(db: MemoryDb): ReturnType<typeof accountStores> {
  const users = db.table('users');
  const sessions = db.table('sessions').references('userId', users);
  return {
    users: {
      add: async (rows) => users.insert(rows),
      byIds: async (id) => users.find({ id }),
      byEmail: async (email) => users.find({ email })[0],
      byUsername: async (username) => users.find({ username })[0],
      people: async (id) => users.find({ id, deletionRequestedAt: null }),
      update: async (id, changes) => users.update({ id }, changes)[0],
      lock: async (id) => users.find({ id })[0],
      rename: async (id, username) =>
        users.find({ username }).every((holder) => holder.id === id) &&
        users.update({ id }, { username }).length > 0,
    },
    sessions: {
      add: async (rows) => sessions.insert(rows),
      viewers: async (tokenHashes) =>
        sessions.find({ tokenHash: tokenHashes }).flatMap(({ id: sessionId, tokenHash, userId }) =>
          users.find({ id: userId }).map((user) => ({
            ...user,
            sessionId,
            tokenHash,
            catalogueVersion: catalogueVersion(db),
          })),
        ),
      idsOfUsers: async (userId) => sessions.find({ userId }).map(({ id }) => id),
    },
  };
}
