import type { Availability } from '@debei/core/schemas/availability';
import type { Db } from '../db/database';
import { anyOf } from '../db/sql';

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

    /** They may have ended. */
    ofUsers: (userIds: readonly string[]): Promise<Availability[]> =>
      db.selectFrom('availability').selectAll().where('userId', '=', anyOf(userIds)).execute(),
  },
});
