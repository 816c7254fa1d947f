import pg from 'pg';
import type { Db } from '../db/database';
import { anyOf, insertRows } from '../db/sql';
import type { PersonRow, SessionRow, UserRow } from './tables';

export const accountStores = (db: Db) => ({
  users: {
    add: (users: readonly UserRow[]): Promise<void> => insertRows(db, 'users', users),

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
        .select(['id', 'username', 'displayName', 'avatarId'])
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
    viewers: (tokenHashes: readonly string[]) =>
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
        .where('tokenHash', '=', anyOf(tokenHashes))
        .execute(),

    async idsOfUsers(userIds: readonly string[]): Promise<string[]> {
      const rows = await db
        .selectFrom('sessions')
        .select('id')
        .where('userId', '=', anyOf(userIds))
        .execute();
      return rows.map(({ id }) => id);
    },
  },
});
