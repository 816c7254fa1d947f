import type { Db } from '../../platform/db/database';
import { anyOf, insertRows, putRows } from '../../platform/db/sql';
import type { GuestRow } from './tables';

export const guestStores = (db: Db) => ({
  guests: {
    put: (rows: readonly GuestRow[]): Promise<void> =>
      putRows(db, 'guests', ['eventId', 'userId'], rows),
    /** Those who are on the list already, or were removed from it, stay as they are. */
    add: (rows: readonly GuestRow[]): Promise<void> =>
      insertRows(db, 'guests', rows, { skipTaken: true }),
    ofEvents: (eventIds: readonly string[]): Promise<GuestRow[]> =>
      db.selectFrom('guests').selectAll().where('eventId', '=', anyOf(eventIds)).execute(),
    async remove(userId: string, eventIds: readonly string[]): Promise<void> {
      await db
        .deleteFrom('guests')
        .where('userId', '=', userId)
        .where('eventId', '=', anyOf(eventIds))
        .execute();
    },
    ofEvent: (eventId: string): Promise<GuestRow[]> =>
      db.selectFrom('guests').selectAll().where('eventId', '=', eventId).execute(),
    /** Without those who were removed. */
    current: (eventIds: readonly string[]): Promise<GuestRow[]> =>
      db
        .selectFrom('guests')
        .selectAll()
        .where('eventId', '=', anyOf(eventIds))
        .where('status', '<>', 'removed')
        .execute(),
    ofUser: (userId: string): Promise<GuestRow[]> =>
      db.selectFrom('guests').selectAll().where('userId', '=', userId).execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof guestStores> {}
}
