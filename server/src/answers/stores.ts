import type { Db } from '../db/database';
import { anyOf, insertRows } from '../db/sql';
import { selectFriendIds } from '../friends/stores';
import type { RsvpRow } from './tables';

export const answerStores = (db: Db) => {
  const all = db.selectFrom('rsvps').selectAll();
  return {
    rsvps: {
      add: (rsvps: readonly RsvpRow[]): Promise<void> => insertRows(db, 'rsvps', rsvps),

      /** In a transaction that locked the event: replaces its answers, or one person's. */
      async replace(
        scope: { eventId: string; userId?: string },
        rsvps: readonly RsvpRow[],
      ): Promise<void> {
        await db
          .deleteFrom('rsvps')
          .where((eb) => eb.and(scope))
          .execute();
        await insertRows(db, 'rsvps', rsvps);
      },

      ofEvents: (eventIds: readonly string[]): Promise<RsvpRow[]> =>
        all.where('eventId', '=', anyOf(eventIds)).execute(),

      ofFriends: (userId: string): Promise<Omit<RsvpRow, 'updatedAt'>[]> =>
        db
          .selectFrom('rsvps')
          .select(['eventId', 'userId', 'occurrenceDate', 'answer'])
          .where('userId', 'in', selectFriendIds(db, userId))
          .execute(),

      /** For the given events, or for all. */
      ofUser: (userId: string, eventIds?: readonly string[]): Promise<RsvpRow[]> =>
        (eventIds ? all.where('eventId', '=', anyOf(eventIds)) : all)
          .where('userId', '=', userId)
          .execute(),
    },
  };
};
