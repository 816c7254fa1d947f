import { sql, type Expression } from 'kysely';
import type { Db } from '../db/database';
import { anyOf, insertRows } from '../db/sql';
import type { BlockRow, FriendshipRow } from './tables';

/** The ids of someone's accepted friends, for use inside other queries. */
export const selectFriendIds = (db: Db, userId: string | Expression<string>) => {
  const accepted = db.selectFrom('friendships').where('status', '=', 'accepted');
  return accepted
    .select('addresseeId as id')
    .where('requesterId', '=', userId)
    .unionAll(accepted.select('requesterId as id').where('addresseeId', '=', userId));
};

/** Pairs of a person's id and their friends' ids, for use inside JSON. */
export const friendIdsOfEach = (db: Db, userIds: readonly string[]): Expression<unknown> =>
  sql`array(
    select json_build_array(person, array${selectFriendIds(db, sql.ref<string>('person'))})
    from unnest(${userIds}::uuid[]) person
  )`;

export const friendStores = (db: Db) => ({
  friendships: {
    add: (friendships: readonly FriendshipRow[]): Promise<void> =>
      insertRows(db, 'friendships', friendships),

    friendIds: async (userId: string): Promise<string[]> =>
      (await selectFriendIds(db, userId).execute()).map(({ id }) => id),

    /** In a transaction: whatever changes between these people takes turns. */
    async lockPeople(userIds: readonly string[]): Promise<void> {
      await db
        .selectFrom('users')
        .select('id')
        .where('id', '=', anyOf(userIds))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
    },

    /** Adds it, or writes over the one with its id. */
    async put(friendship: FriendshipRow): Promise<void> {
      await db
        .insertInto('friendships')
        .values(friendship)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(friendship))
        .execute();
    },

    async remove(ids: readonly string[]): Promise<void> {
      await db.deleteFrom('friendships').where('id', '=', anyOf(ids)).execute();
    },

    byId: (id: string): Promise<FriendshipRow | undefined> =>
      db.selectFrom('friendships').selectAll().where('id', '=', id).executeTakeFirst(),

    between: (pair: readonly [string, string]): Promise<FriendshipRow | undefined> =>
      db
        .selectFrom('friendships')
        .selectAll()
        .where('requesterId', '=', anyOf(pair))
        .where('addresseeId', '=', anyOf(pair))
        .executeTakeFirst(),

    /** In either direction and with any status. */
    involving: (userId: string): Promise<FriendshipRow[]> =>
      db
        .selectFrom('friendships')
        .selectAll()
        .where((eb) => eb.or({ requesterId: userId, addresseeId: userId }))
        .execute(),
  },

  blocks: {
    async add(block: BlockRow): Promise<void> {
      await db
        .insertInto('blocks')
        .values(block)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    async remove(key: Pick<BlockRow, 'blockerId'> | Pick<BlockRow, 'blockedId'>): Promise<void> {
      await db
        .deleteFrom('blocks')
        .where((eb) => eb.and(key))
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
