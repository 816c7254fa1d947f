import type { Availability } from '@debei/core/schemas/availability';
import type { Db } from '../db/database';

export const availabilityStores = (db: Db) => ({
  availability: {
    /** Writes over the person's earlier one. */
    async put(row: Availability): Promise<void> {
      await db
        .insertInto('availability')
        .values(row)
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
        .execute();
    },

    async remove(userId: string): Promise<void> {
      await db.deleteFrom('availability').where('userId', '=', userId).execute();
    },

    /** It may have ended. */
    ofUser: (userId: string): Promise<Availability | undefined> =>
      db.selectFrom('availability').selectAll().where('userId', '=', userId).executeTakeFirst(),
  },
});
