import type { Availability } from '@debei/core/schemas/availability';
import type { Db } from '../../platform/db/database';
import { anyOf, putRows } from '../../platform/db/sql';

declare module '../../platform/db/database' {
  interface Database {
    availability: Availability;
  }
}

export const availabilityStores = (db: Db) => ({
  availability: {
    /** Writes over the person's earlier one. */
    put: (row: Availability): Promise<void> => putRows(db, 'availability', ['userId'], [row]),

    async remove(userId: string): Promise<void> {
      await db.deleteFrom('availability').where('userId', '=', userId).execute();
    },

    /** They may have ended. */
    ofUsers: (userIds: readonly string[]): Promise<Availability[]> =>
      db.selectFrom('availability').selectAll().where('userId', '=', anyOf(userIds)).execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof availabilityStores> {}
}
