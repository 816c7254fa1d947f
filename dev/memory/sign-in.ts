import type { deletedSessionStores } from '@debei/server/features/privacy/deleted-sessions';
import type { signInStores } from '@debei/server/features/sign-in/stores';
import type { MemoryDb } from './memory-db';

export function memorySignInStores(
  db: MemoryDb,
): ReturnType<typeof signInStores> & ReturnType<typeof deletedSessionStores> {
  const sessions = db.table('sessions');
  const requests = db.table('signInRequests').references('sessionId', sessions);
  const deleted = db.table('deletedSessions');
  const callers = db.table('knownCallers').references('userId', db.table('users'));
  return {
    signInRequests: {
      add: async (row) => requests.insert([row]),
      of: async (email) => requests.find({ email }),
      take: async (key) => requests.remove(key),
      removeExpired: async (now) => void requests.remove(({ expiresAt }) => expiresAt <= now),
    },
    knownCallers: {
      put: async (rows) => callers.put(rows, 'hash'),
      among: async (hash, now) => callers.find({ hash }).filter(({ expiresAt }) => expiresAt > now),
      removeOf: async (userId, keptSessionId) =>
        void callers.remove((row) => row.userId === userId && row.sessionId !== keptSessionId),
      removeExpired: async (now) => void callers.remove(({ expiresAt }) => expiresAt <= now),
    },
    deletedSessions: {
      addAllOf: async (userId, deletedAt) =>
        deleted.insert(
          sessions.find({ userId }).map(({ tokenHash }) => ({ tokenHash, deletedAt })),
        ),
      has: async (tokenHash) => deleted.find({ tokenHash }).length > 0,
      removeUntil: async (instant) => void deleted.remove(({ deletedAt }) => deletedAt <= instant),
    },
  };
}
