import type { Db } from '../../platform/db/database';
import { anyOf, putRows } from '../../platform/db/sql';
import type { GuestRow } from './tables';

export const guestStores = (db: Db) => ({
  guests: {
    put: (rows: readonly GuestRow[]): Promise<void> =>
      putRows(db, 'guests', ['eventId', 'userId'], rows),
    async remove(userId: string, eventIds: readonly string[]): Promise<void> {
      await db
        .deleteFrom('guests')
        .where('userId', '=', userId)
        .where('eventId', '=', anyOf(eventIds))
        .execute();
    },
    ofEvent: (eventId: string): Promise<GuestRow[]> =>
      db.selectFrom('guests').selectAll().where('eventId', '=', eventId).execute(),
    ofUser: (userId: string): Promise<GuestRow[]> =>
      db.selectFrom('guests').selectAll().where('userId', '=', userId).execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof guestStores> {}
}
