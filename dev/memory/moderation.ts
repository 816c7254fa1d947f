import type { moderationStores } from '@debei/server/features/moderation/stores';
import type { MemoryDb } from './memory-db';

export function memoryModerationStores(db: MemoryDb): ReturnType<typeof moderationStores> {
  const users = db.table('users');
  const reports = db
    .table('reports')
    .references('reporterId', users)
    .references('subjectId', users);
  return {
    reports: {
      async add(row) {
        if (reports.find({ id: row.id }).length === 0) reports.insertUnique(row, ['fingerprint']);
      },
      async cases() {
        const newestFirst = reports.find({ state: 'open' }).reverse();
        const oldest = new Map(newestFirst.map((row) => [row.targetId, row.createdAt]));
        return [...oldest].map(([targetId, since]) => ({ targetId, since }));
      },
      byKey: async (column, values, state) => reports.find({ [column]: values, state }),
      close: async (targetId, state) =>
        reports.update({ targetId, state: 'open' }, { state, fingerprint: null }).length > 0,
      removeClosed: async (madeBefore) =>
        void reports.remove(({ state, createdAt }) => state !== 'open' && createdAt < madeBefore),
    },
    suspensions: {
      users: async () => users.find(({ suspendedAt }) => suspendedAt !== null),
    },
  };
}
