import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { anyOf } from '../../platform/db/sql';
import type { UserRow } from '../accounts/tables';

export interface Recipient extends Pick<
  UserRow,
  'id' | 'email' | 'locale' | 'notifications' | 'suspendedAt'
> {
  /** Those whom they blocked, and those who blocked them. */
  blockedIds: string[];
}

export const noticeStores = (db: Db) => ({
  recipients: {
    async curatorIds(): Promise<string[]> {
      const curators = await db
        .selectFrom('users')
        .select('id')
        .where('role', '=', 'curator')
        .execute();
      return curators.map(({ id }) => id);
    },
    /** Leaves out deleted accounts. */
    byIds: (ids: readonly string[]): Promise<Recipient[]> =>
      db
        .selectFrom('users')
        .select([
          'id',
          'email',
          'locale',
          'notifications',
          'suspendedAt',
          sql<string[]>`array(select "blockedId" from blocks where "blockerId" = users.id
            union select "blockerId" from blocks where "blockedId" = users.id)`.as('blockedIds'),
        ])
        .where('id', '=', anyOf(ids))
        .where('deletionRequestedAt', 'is', null)
        .execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof noticeStores> {}
}
