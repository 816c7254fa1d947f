import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { anyOf } from '../../platform/db/sql';
import type { PushKeys } from '../../platform/push/web-protocol';
import type { DeviceRow } from './tables';

export const deviceStores = (db: Db) => ({
  devices: {
    /** Takes the token from whoever had it, in place of the session's last. Not if that has ended. */
    async put({ token, platform, userId, sessionId, keys }: DeviceRow): Promise<void> {
      await sql`
        with replaced as (delete from devices where "sessionId" = ${sessionId} and token <> ${token})
        insert into devices
        select ${token}, ${platform}, ${userId}, id, ${keys ? JSON.stringify(keys) : null}::jsonb
        from sessions where id = ${sessionId} for key share
        on conflict (token) do update
        set platform = ${platform}, "userId" = ${userId}, "sessionId" = ${sessionId},
          keys = excluded.keys`.execute(db);
    },

    ofUsers: (userIds: readonly string[]): Promise<DeviceRow[]> =>
      db.selectFrom('devices').selectAll().where('userId', '=', anyOf(userIds)).execute(),

    async remove(tokens: readonly string[]): Promise<void> {
      await db.deleteFrom('devices').where('token', '=', anyOf(tokens)).execute();
    },
  },

  pushKeys: {
    get: (): Promise<PushKeys | undefined> =>
      db.selectFrom('pushKeys').selectAll().executeTakeFirst(),
    /** Gives the pair that stands: this one, unless another process was quicker. */
    async offer(keys: PushKeys): Promise<PushKeys> {
      await db
        .insertInto('pushKeys')
        .values(keys)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return db.selectFrom('pushKeys').selectAll().executeTakeFirstOrThrow();
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof deviceStores> {}
}
