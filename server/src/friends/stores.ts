import type { Instant } from '@debei/core/time';
import type { Mood } from '@debei/core/vocabulary';
import { sql, type Expression } from 'kysely';
import type { Db } from '../db/database';
import { anyOf, insertRows } from '../db/sql';
import type { BlockRow, FriendRow, FriendshipRow } from './tables';

/** The ids of someone's accepted friends, for use inside other queries. */
export const selectFriendIds = (db: Db, userId: string | Expression<string>) => {
  const accepted = db.selectFrom('friendships').where('status', '=', 'accepted');
  return accepted
    .select('addresseeId as id')
    .where('requesterId', '=', userId)
    .unionAll(accepted.select('requesterId as id').where('addresseeId', '=', userId));
};

const instantIn = (column: string) =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

type FreeJson = [from: Instant, to: Instant, mood: Mood | null, note: string | null];
type FriendJson = [string, string, string, string | null, FreeJson | null];

const readFriend = ([id, username, displayName, avatarId, free]: FriendJson): FriendRow => ({
  id,
  username,
  displayName,
  avatarId,
  availability: free && { userId: id, from: free[0], to: free[1], mood: free[2], note: free[3] },
});

export const friendStores = (db: Db) => ({
  friendships: {
    add: (friendships: readonly FriendshipRow[]): Promise<void> =>
      insertRows(db, 'friendships', friendships),

    friendIds: async (userId: string): Promise<string[]> =>
      (await selectFriendIds(db, userId).execute()).map(({ id }) => id),

    /** Each person's friends arrive as one JSON value, which is far cheaper to read than rows. */
    async friendsOf(userIds: readonly string[]): Promise<Map<string, FriendRow[]>> {
      const { rows } = await sql<{ id: string; friends: FriendJson[] | null }>`
        select asking.id, (
          select json_agg(json_build_array(
            users.id, username, "displayName", "avatarId",
            (select json_build_array(${instantIn('from')}, ${instantIn('to')}, mood, note)
              from availability where "userId" = users.id)
          ))
          from ${selectFriendIds(db, sql.ref<string>('asking.id'))} friends join users using (id)
        ) as friends
        from unnest(${userIds}::uuid[]) asking (id)`.execute(db);
      return new Map(rows.map(({ id, friends }) => [id, friends?.map(readFriend) ?? []]));
    },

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
