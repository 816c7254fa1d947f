import { byId, distinct } from '@debei/core/collections';
import type { Instant } from '@debei/core/time';
import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Viewer } from '../../platform/context';
import type { Database, Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { anyOf, eachOf, insertRows, type Operand } from '../../platform/db/sql';
import { together } from '../../platform/db/together';
import type { AvatarRow, PersonRow, SessionRow, UserRow } from './tables';

/** Someone as a `PersonRow` for use inside other queries, or null if their account is deleted. */
export const personJson = (id: Operand<string | null>): RawBuilder<PersonRow | null> => sql`(
  select json_build_object('id', person.id, 'username', username, 'displayName', "displayName",
    'avatarId', "avatarId", 'suspendedAt', "suspendedAt")
  from users person where person.id = ${id} and "deletionRequestedAt" is null)`;

type ViewerRow = Pick<
  UserRow,
  'id' | 'role' | 'interests' | 'personalise' | 'locationMode' | 'homeLat' | 'homeLng'
> & {
  tokenHash: string;
  sessionId: string;
  catalogueVersion: number;
  blocks: Viewer['blocks'];
};

const viewers = prepared(
  (tokenHashes: readonly string[]) => sql<ViewerRow>`
    select "tokenHash", sessions.id as "sessionId", users.id, role, to_json(interests) as interests,
      personalise, "locationMode", "homeLat", "homeLng",
      (select version from catalogue) as "catalogueVersion",
      (select json_agg(blocks) from blocks where users.id in ("blockerId", "blockedId")) as blocks
    from ${eachOf(tokenHashes, 'text')} "tokenHash"
    join sessions using ("tokenHash") join users on users.id = "userId"`,
);

const viewer = together(100, async (db, hashes: readonly string[]) => {
  const byHash = new Map((await viewers(db, hashes)).map((row) => [row.tokenHash, row]));
  return hashes.map((hash) => byHash.get(hash));
});

const peopleWith = prepared(
  (ids: readonly string[]) => sql<PersonRow>`
    select id, username, "displayName", "avatarId", "suspendedAt"
    from ${eachOf(ids)} id join users using (id) where "deletionRequestedAt" is null`,
);

const people = together(30, async (db, lists: readonly (readonly string[])[]) => {
  const found = byId(await peopleWith(db, distinct(lists.flat())));
  return lists.map((ids) => distinct(ids.map((id) => found.get(id))));
});

const lockUsers = prepared(
  (ids: readonly string[]) => sql<UserRow>`
    select users.* from ${eachOf(ids)} id join users using (id) order by id for no key update of users`,
);

export const accountStores = (db: Db) => ({
  users: {
    add: (users: readonly UserRow[]): Promise<void> => insertRows(db, 'users', users),

    /** Does nothing if the e-mail address or the username is taken. */
    async addIfNew(user: UserRow): Promise<void> {
      await db
        .insertInto('users')
        .values(user)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    async remove(id: string): Promise<void> {
      await db.deleteFrom('users').where('id', '=', id).execute();
    },

    deletedBefore: (instant: Instant): Promise<UserRow[]> =>
      db.selectFrom('users').selectAll().where('deletionRequestedAt', '<=', instant).execute(),

    /** The rows of any table that name this user in `column`. */
    async rowsIn<Table extends keyof Database>(
      table: Table,
      column: keyof Database[Table] & string,
      id: string,
    ): Promise<Database[Table][]> {
      const query = sql<
        Database[Table]
      >`select * from ${sql.table(table)} where ${sql.ref(column)} = ${id}`;
      return (await query.execute(db)).rows;
    },

    byIds: (ids: readonly string[]): Promise<UserRow[]> =>
      db.selectFrom('users').selectAll().where('id', '=', anyOf(ids)).execute(),

    byEmail: (email: string): Promise<UserRow | undefined> =>
      db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst(),

    byUsername: (username: string): Promise<UserRow | undefined> =>
      db.selectFrom('users').selectAll().where('username', '=', username).executeTakeFirst(),

    /** Leaves out deleted accounts. */
    people: (ids: readonly string[]): Promise<PersonRow[]> => people(db, ids),

    update: (id: string, changes: Partial<UserRow>): Promise<UserRow | undefined> =>
      db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirst(),

    /** Holds the rows until the write ends. */
    lock: (ids: readonly string[]): Promise<UserRow[]> => lockUsers(db, ids),

    /** False if someone else has the name, which also spoils a surrounding transaction. */
    async rename(id: string, username: string): Promise<boolean> {
      try {
        await db.updateTable('users').set({ username }).where('id', '=', id).execute();
        return true;
      } catch (error) {
        if (error instanceof pg.DatabaseError && error.constraint === 'users_username_key')
          return false;
        throw error;
      }
    },
  },

  sessions: {
    add: (sessions: readonly SessionRow[]): Promise<void> => insertRows(db, 'sessions', sessions),

    /** All that a request needs to know before it starts, in one query. */
    viewer: (tokenHash: string): Promise<ViewerRow | undefined> => viewer(db, tokenHash),

    async idsOfUsers(userIds: readonly string[]): Promise<string[]> {
      const rows = await db
        .selectFrom('sessions')
        .select('id')
        .where('userId', '=', anyOf(userIds))
        .execute();
      return rows.map(({ id }) => id);
    },

    async remove(ids: readonly string[]): Promise<void> {
      await db.deleteFrom('sessions').where('id', '=', anyOf(ids)).execute();
    },
  },

  avatars: {
    async add(avatar: AvatarRow): Promise<void> {
      await db.insertInto('avatars').values(avatar).execute();
    },

    byId: (id: string): Promise<AvatarRow | undefined> =>
      db.selectFrom('avatars').selectAll().where('id', '=', id).executeTakeFirst(),

    async removeOfUser(userId: string): Promise<void> {
      await db.deleteFrom('avatars').where('userId', '=', userId).execute();
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof accountStores> {}
}
