import type { planStores } from '@debei/server/features/plans/stores';
import type { MemoryDb } from './memory-db';

export const memoryPlanStores = (db: MemoryDb): ReturnType<typeof planStores> => ({
  plans: {
    toConfirm: async () => db.table('events').find({ confirmEachDate: true, status: 'active' }),
  },
});
