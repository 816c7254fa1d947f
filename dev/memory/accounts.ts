import type { accountStores } from '@debei/server/features/accounts/stores';
import type { PersonRow } from '@debei/server/features/accounts/tables';
import { catalogueVersion } from './catalogue';
import type { MemoryDb } from './memory-db';

export const personIn = (db: MemoryDb, id: string | null | undefined): PersonRow | null =>
  db.table('users').find({ id: id ?? [], deletionRequestedAt: null })[0] ?? null;

export function memoryAccountStores(db: MemoryDb): ReturnType<typeof accountStores> {
  const users = db.table('users');
  const sessions = db.table('sessions').references('userId', users);
  const avatars = db.table('avatars').references('userId', users);
  return {
    users: {
      add: async (rows) => users.insert(rows),
      async addIfNew(user) {
        if (users.find({ username: user.username }).length === 0)
          users.insertUnique(user, ['email']);
      },
      remove: async (id) => void users.remove({ id }),
      deletedBefore: async (instant) =>
        users.find(({ deletionRequestedAt: at }) => at !== null && at <= instant),
      rowsIn: async (table, column, id) => db.table(table).find((row) => row[column] === id),
      byIds: async (id) => users.find({ id }),
      byEmail: async (email) => users.find({ email })[0],
      byUsername: async (username) => users.find({ username })[0],
      people: async (id) => users.find({ id, deletionRequestedAt: null }),
      update: async (id, changes) => users.update({ id }, changes)[0],
      lock: async (id) => users.find({ id }),
      rename: async (id, username) =>
        users.find({ username }).every((holder) => holder.id === id) &&
        users.update({ id }, { username }).length > 0,
    },
    sessions: {
      add: async (rows) => sessions.insert(rows),
      viewer: async (tokenHash) =>
        sessions.find({ tokenHash }).flatMap(({ id: sessionId, userId }) =>
          users.find({ id: userId }).map((user) => ({
            ...user,
            sessionId,
            tokenHash,
            catalogueVersion: catalogueVersion(db),
            blocks: db
              .table('blocks')
              .find((block) => [block.blockerId, block.blockedId].includes(userId)),
          })),
        )[0],
      idsOfUsers: async (userId) => sessions.find({ userId }).map(({ id }) => id),
      remove: async (id) => void sessions.remove({ id }),
    },
    avatars: {
      add: async (row) => avatars.insert([row]),
      byId: async (id) => avatars.find({ id })[0],
      removeOfUser: async (userId) => void avatars.remove({ userId }),
    },
  };
}
