import type { safetyStores } from '@debei/server/safety/stores';
import type { MemoryDb } from './memory-db';

export function memorySafetyStores(db: MemoryDb): ReturnType<typeof safetyStores> {
  const users = db.table('users');
  const reports = db
    .table('reports')
    .references('reporterId', users)
    .references('subjectId', users);
  return {
    reports: {
      add: async (row) => void reports.insertUnique(row, ['fingerprint']),
      async cases() {
        const newestFirst = reports.find({ state: 'open' }).reverse();
        const oldest = new Map(newestFirst.map((row) => [row.targetId, row.createdAt]));
        return [...oldest].map(([targetId, since]) => ({ targetId, since }));
      },
      byKey: async (column, values, state) => reports.find({ [column]: values, state }),
      close: async (id, state) => void reports.update({ id }, { state, fingerprint: null }),
      removeClosed: async (madeBefore) =>
        void reports.remove(({ state, createdAt }) => state !== 'open' && createdAt < madeBefore),
    },
    suspensions: {
      users: async () => users.find(({ suspendedAt }) => suspendedAt !== null),
    },
  };
}
