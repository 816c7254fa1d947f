import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { anyOf } from '../../platform/db/sql';
import type { UserRow } from '../accounts/tables';
import type { DeviceRow } from './tables';

export interface Recipient extends Pick<UserRow, 'id' | 'email' | 'locale' | 'notifications'> {
  blockedIds: string[];
}

export const noticeStores = (db: Db) => ({
  devices: {
    /** Takes the token from whoever had it, in place of the session's last. Not if that has ended. */
    async put({ token, platform, userId, sessionId }: DeviceRow): Promise<void> {
      await sql`
        with replaced as (delete from devices where "sessionId" = ${sessionId} and token <> ${token})
        insert into devices
        select ${token}, ${platform}, ${userId}, id from sessions where id = ${sessionId} for key share
        on conflict (token) do update
        set platform = ${platform}, "userId" = ${userId}, "sessionId" = ${sessionId}`.execute(db);
    },

    ofUsers: (userIds: readonly string[]): Promise<DeviceRow[]> =>
      db.selectFrom('devices').selectAll().where('userId', '=', anyOf(userIds)).execute(),

    async remove(tokens: readonly string[]): Promise<void> {
      await db.deleteFrom('devices').where('token', '=', anyOf(tokens)).execute();
    },
  },

  recipients: {
    /** Leaves out deleted accounts. */
    byIds: (ids: readonly string[]): Promise<Recipient[]> =>
      db
        .selectFrom('users')
        .select([
          'id',
          'email',
          'locale',
          'notifications',
          sql<string[]>`array(select "blockedId" from blocks where "blockerId" = users.id)`.as(
            'blockedIds',
          ),
        ])
        .where('id', '=', anyOf(ids))
        .where('deletionRequestedAt', 'is', null)
        .execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof noticeStores> {}
}
