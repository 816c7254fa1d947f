import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import pg from 'pg';
import { hasNews } from '../answers/stores';
import { compiledOnce } from '../db/compiled-once';
import type { Database, Db } from '../db/database';
import { anyOf, insertRows } from '../db/sql';
import { selectFriendIds } from '../friends/stores';
import type {
  AvatarRow,
  PersonRow,
  SessionRow,
  SignInCodeRow,
  SignInRequestRow,
  UserRow,
} from './tables';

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
    people: (ids: readonly string[]): Promise<PersonRow[]> =>
      db
        .selectFrom('users')
        .select(['id', 'username', 'displayName', 'avatarId', 'suspendedAt'])
        .where('id', '=', anyOf(ids))
        .where('deletionRequestedAt', 'is', null)
        .execute(),

    update: (id: string, changes: Partial<UserRow>): Promise<UserRow | undefined> =>
      db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirst(),

    /** Holds the row until the transaction ends. */
    lock: (id: string): Promise<UserRow | undefined> =>
      db.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),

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
    viewers: compiledOnce(db, (tokenHashes: readonly string[], mark: string | null) =>
      db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .select([
          'tokenHash',
          'sessions.id as sessionId',
          'users.id',
          'role',
          'interests',
          'personalise',
        ])
        .select(['locationMode', 'homeLat', 'homeLng'])
        .select((eb) =>
          eb
            .selectFrom('catalogue')
            .select('version')
            .$asScalar()
            .$notNull()
            .as('catalogueVersion'),
        )
        .select([
          hasNews(mark).as('hasNews'),
          sql<string[]>`to_json(array${selectFriendIds(db, sql.ref<string>('users.id'))})`.as(
            'friendIds',
          ),
        ])
        .where('tokenHash', '=', anyOf(tokenHashes)),
    ),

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

  signInRequests: {
    add: (request: SignInRequestRow): Promise<void> => insertRows(db, 'signInRequests', [request]),

    /** Removes and gives them, so that of two callers at once only one gets a request. */
    take: (
      key: { id: string } | { tokenHash: string } | { email: string },
    ): Promise<SignInRequestRow[]> =>
      db
        .deleteFrom('signInRequests')
        .where((eb) => eb.and(key))
        .returningAll()
        .execute(),

    async removeExpired(now: Instant): Promise<void> {
      await db.deleteFrom('signInRequests').where('expiresAt', '<=', now).execute();
    },
  },

  signInCodes: {
    async put(code: SignInCodeRow): Promise<void> {
      await db
        .insertInto('signInCodes')
        .values(code)
        .onConflict((conflict) => conflict.column('email').doUpdateSet(code))
        .execute();
    },

    /** Gives the address's code at the cost of one try, while it has any. */
    spendTry: (email: string): Promise<SignInCodeRow | undefined> =>
      db
        .updateTable('signInCodes')
        .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
        .where('email', '=', email)
        .where('triesLeft', '>', 0)
        .returningAll()
        .executeTakeFirst(),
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
