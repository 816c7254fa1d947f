import { groupBy } from '@debei/core/collections';
import { compareText } from '@debei/core/discovery/listing';
import { LIMITS } from '@debei/core/limits';
import type { voteStores } from '@debei/server/features/events/answers/vote-stores';
import type { planStores } from '@debei/server/features/plans/stores';
import { personIn } from './accounts';
import { blockedIn } from './friends';
import type { MemoryDb } from './memory-db';

export const memoryPlanStores = (
  db: MemoryDb,
): ReturnType<typeof planStores> & ReturnType<typeof voteStores> => ({
  plans: {
    toConfirm: async () => db.table('events').find({ confirmEachDate: true, status: 'active' }),
  },
  votes: {
    of: async (viewerId, eventId) =>
      [...groupBy(db.table('answers').find({ eventId }), ({ userId }) => userId)]
        .filter(
          ([id]) => !blockedIn(db, viewerId).includes(id) && !blockedIn(db, id).includes(viewerId),
        )
        .sort(([a], [b]) => Number(b === viewerId) - Number(a === viewerId) || compareText(a, b))
        .slice(0, LIMITS.guestPage)
        .flatMap(([id, answers]) => {
          const person = personIn(db, id);
          const votes = Object.fromEntries(
            answers.map((row) => [row.occurrenceDate ?? 'all', row.answer]),
          );
          return person ? { ...person, votes } : [];
        }),
  },
});
