import type { Db } from '../db/database';

export const chatStores = (db: Db) => ({
  chatMembers: {
    async join(eventId: string, userId: string): Promise<void> {
      await db
        .insertInto('chatMembers')
        .values({ eventId, userId, muted: false })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    async leave(eventId: string, userId: string): Promise<void> {
      await db
        .deleteFrom('chatMembers')
        .where((eb) => eb.and({ eventId, userId }))
        .execute();
    },
  },
});
