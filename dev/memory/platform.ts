import type { platformStores } from '@debei/server/platform/context';
import type { MemoryJobs } from './jobs';
import type { MemoryDb } from './memory-db';

export function memoryPlatformStores(
  db: MemoryDb,
  jobs: MemoryJobs,
): ReturnType<typeof platformStores> {
  const presence = db.table('presence').references('sessionId', db.table('sessions'));
  return {
    jobs: { add: async (queued) => jobs.add(queued) },
    database: { ping: async () => {} },
    presence: {
      async renew(id) {
        const sessions = db.table('sessions').find({ id });
        presence.put(
          sessions.map(({ id, userId, createdAt }) => ({
            sessionId: id,
            userId,
            seenAt: createdAt,
            sockets: 1,
          })),
          'sessionId',
        );
      },
      leave: async () => {},
      removeLapsed: async () => {},
      ofUsers: async (userId) => presence.find({ userId }),
    },
  };
}
