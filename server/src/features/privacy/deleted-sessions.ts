/** Lets a device learn that its session ended because the account was deleted. */
import { DAY, plus, type Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Stores } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';
import { chore } from '../accounts/write';

const KEPT_MS = 7 * DAY;

export const deletedSessionStores = (db: Db) => ({
  deletedSessions: {
    async addAllOf(userId: string, now: Instant): Promise<void> {
      await sql`insert into "deletedSessions"
        select "tokenHash", ${now} from sessions where "userId" = ${userId}`.execute(db);
    },
    has: async (tokenHash: string): Promise<boolean> =>
      Boolean(
        await db
          .selectFrom('deletedSessions')
          .selectAll()
          .where('tokenHash', '=', tokenHash)
          .executeTakeFirst(),
      ),
    async removeUntil(instant: Instant): Promise<void> {
      await db.deleteFrom('deletedSessions').where('deletedAt', '<=', instant).execute();
    },
  },
});

export const forgetDeletedSessions = chore('forget-deleted-sessions', 60, ({ stores, now }) =>
  stores.deletedSessions.removeUntil(plus(now, -KEPT_MS)),
);

/** Throws the error of a failed session look-up, with its reason if that is known. */
export async function explainRefusal(
  stores: Stores,
  token: string,
  error: unknown,
): Promise<never> {
  const isUnknown = token && error instanceof Refusal && error.code === 'unauthorized';
  throw isUnknown && (await stores.deletedSessions.has(hashToken(token)))
    ? new Refusal('unauthorized', { message: 'This account was deleted', endedBy: 'deletion' })
    : error;
}

declare module '../../platform/db/database' {
  interface Database {
    deletedSessions: { tokenHash: string; deletedAt: Instant };
  }
}

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof deletedSessionStores> {}
}
