import { isAmongStrangers } from '@debei/core/visibility';
import type { companyStores } from '@debei/server/features/company/stores';
import { standingIn } from './chat';
import type { MemoryDb } from './memory-db';

export function memoryCompanyStores(db: MemoryDb): ReturnType<typeof companyStores> {
  const [users, events] = [db.table('users'), db.table('events')];
  const passedOver = db
    .table('passedOver')
    .references('userId', users)
    .references('personId', users);
  const warnings = db
    .table('blockWarnings')
    .references('eventId', events)
    .references('blockerId', users)
    .references('blockedId', users);

  return {
    company: {
      passOver: async (row) => passedOver.put([row], 'userId', 'personId'),
      claimWarnings: async (newcomers) =>
        newcomers.flatMap(({ eventId, userId: blockedId }) => {
          const [event] = events.find({ id: eventId });
          if (!event || isAmongStrangers(event)) return [];
          return db
            .table('blocks')
            .find({ blockedId })
            .filter(({ blockerId }) => standingIn(db, event, blockerId).attends)
            .map(({ blockerId }) => ({ eventId, blockerId, blockedId }))
            .filter((row) => warnings.insertUnique(row, ['eventId', 'blockerId', 'blockedId']));
        }),
    },
  };
}
