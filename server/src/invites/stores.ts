import type { Db } from '../db/database';
import { anyOf, insertRows } from '../db/sql';
import type { GuestRow, LinkRow } from './tables';

export const inviteStores = (db: Db) => {
  const guests = db.selectFrom('guests').selectAll();
  return {
    guests: {
      /** Adds them, or writes over their earlier rows. */
      async put(rows: readonly GuestRow[]): Promise<void> {
        if (rows.length === 0) return;
        await db
          .insertInto('guests')
          .values(rows)
          .onConflict((conflict) =>
            conflict.columns(['eventId', 'userId']).doUpdateSet((eb) => ({
              status: eb.ref('excluded.status'),
              inviterId: eb.ref('excluded.inviterId'),
              occurrenceDate: eb.ref('excluded.occurrenceDate'),
              createdAt: eb.ref('excluded.createdAt'),
            })),
          )
          .execute();
      },

      async remove(userId: string, eventIds: readonly string[]): Promise<void> {
        await db
          .deleteFrom('guests')
          .where('userId', '=', userId)
          .where('eventId', '=', anyOf(eventIds))
          .execute();
      },

      ofEvent: (eventId: string): Promise<GuestRow[]> =>
        guests.where('eventId', '=', eventId).execute(),

      /** For the given events, or for all. */
      ofUser: (userId: string, eventIds?: readonly string[]): Promise<GuestRow[]> =>
        (eventIds ? guests.where('eventId', '=', anyOf(eventIds)) : guests)
          .where('userId', '=', userId)
          .execute(),
    },

    links: {
      add: (link: LinkRow): Promise<void> => insertRows(db, 'links', [link]),

      find: (key: Partial<LinkRow>): Promise<LinkRow[]> =>
        db
          .selectFrom('links')
          .selectAll()
          .where((eb) => eb.and(key))
          .execute(),

      async revoke(
        key: { eventId: string; inviterId?: string } | { inviterId: string },
      ): Promise<void> {
        await db
          .updateTable('links')
          .set({ revoked: true })
          .where((eb) => eb.and(key))
          .execute();
      },

      async addUse(token: string, userId: string): Promise<void> {
        await db
          .insertInto('linkUses')
          .values({ token, userId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      },

      countUses: async (token: string): Promise<number> =>
        (await db.selectFrom('linkUses').select('userId').where('token', '=', token).execute())
          .length,
    },
  };
};
