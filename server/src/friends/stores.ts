import type { Db } from '../db/database';
import { insertRows } from '../db/sql';
import type { BlockRow, FriendshipRow } from './tables';

/** The ids of someone's accepted friends, for use inside other queries. */
export const selectFriendIds = (db: Db, userId: string) => {
  const accepted = db.selectFrom('friendships').where('status', '=', 'accepted');
  return accepted
    .select('addresseeId as id')
    .where('requesterId', '=', userId)
    .unionAll(accepted.select('requesterId as id').where('addresseeId', '=', userId));
};

export const friendStores = (db: Db) => ({
  friendships: {
    add: (friendships: readonly FriendshipRow[]): Promise<void> =>
      insertRows(db, 'friendships', friendships),

    friendIds: async (userId: string): Promise<string[]> =>
      (await selectFriendIds(db, userId).execute()).map(({ id }) => id),
  },

  blocks: {
    async add(block: BlockRow): Promise<void> {
      await db
        .insertInto('blocks')
        .values(block)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    /** Those that someone made, and those against them. */
    involving: (userId: string): Promise<BlockRow[]> =>
      db
        .selectFrom('blocks')
        .selectAll()
        .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
        .execute(),
  },
});
