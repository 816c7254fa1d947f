import type { Availability } from '@debei/core/schemas/availability';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { anyOf, insertRows, type Operand } from '../../platform/db/sql';
import type { PersonRow } from '../accounts/tables';
import type { BlockRow, FriendshipRow } from './tables';

/** The ids of someone's accepted friends, for use inside other queries. */
export const friendIdsOf = (userId: Operand): RawBuilder<{ id: string }> => sql`
  select "addresseeId" as id from friendships where "requesterId" = ${userId} and status = 'accepted'
  union all
  select "requesterId" from friendships where "addresseeId" = ${userId} and status = 'accepted'`;

/** The ids of those whom someone blocked, and of those who blocked them. */
export const hiddenFrom = (userId: Operand<string | null>): RawBuilder<{ id: string }> => sql`
  select "blockedId" as id from blocks where "blockerId" = ${userId}
  union all
  select "blockerId" from blocks where "blockedId" = ${userId}`;

// Without the offset, PostgreSQL reads all friendships into a hash when it expects to be asked often.
export const areFriends = (one: Operand, other: Operand): RawBuilder<boolean> => sql`exists(
  select from friendships
  where least("requesterId", "addresseeId") = least(${one}, ${other})
    and greatest("requesterId", "addresseeId") = greatest(${one}, ${other})
    and friendships.status = 'accepted' offset 0)`;

interface FriendRow {
  person: Omit<PersonRow, 'suspendedAt'>;
  /** It may have ended. */
  availability: Availability | null;
}

const friends = prepared(
  (userId: string) => sql<FriendRow['person'] & (Availability | { userId: null })>`
    select id, username, "displayName", "avatarId", availability.*
    from (${friendIdsOf(userId)}) friend join users using (id)
    left join availability on "userId" = id
    where "suspendedAt" is null and "deletionRequestedAt" is null`,
);

const friendshipsAmong = (db: Db, ids: readonly string[]) =>
  db
    .selectFrom('friendships')
    .selectAll()
    .where('requesterId', '=', anyOf(ids))
    .where('addresseeId', '=', anyOf(ids));

export const friendStores = (db: Db) => ({
  friendships: {
    add: (friendships: readonly FriendshipRow[]): Promise<void> =>
      insertRows(db, 'friendships', friendships),

    friendIds: async (userId: string): Promise<string[]> =>
      (await friendIdsOf(userId).execute(db)).rows.map(({ id }) => id),
    /** Leaves out suspended accounts. */
    friends: async (userId: string): Promise<FriendRow[]> =>
      (await friends(db, userId)).map((row) => ({
        person: row,
        availability: row.userId === null ? null : row,
      })),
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
      friendshipsAmong(db, pair).executeTakeFirst(),

    /** Those between any two of these people. */
    among: (ids: readonly string[]): Promise<FriendshipRow[]> =>
      friendshipsAmong(db, ids).execute(),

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

    hiddenFrom: async (userId: string): Promise<string[]> =>
      (await hiddenFrom(userId).execute(db)).rows.map(({ id }) => id),

    among: (userIds: readonly string[]): Promise<BlockRow[]> =>
      db
        .selectFrom('blocks')
        .selectAll()
        .where('blockerId', '=', anyOf(userIds))
        .where('blockedId', '=', anyOf(userIds))
        .execute(),

    /** Those that someone made, and those against them. */
    involving: (userId: string): Promise<BlockRow[]> =>
      db
        .selectFrom('blocks')
        .selectAll()
        .where((eb) => eb.or({ blockerId: userId, blockedId: userId }))
        .execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof friendStores> {}
}
