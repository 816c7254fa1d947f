import type { Instant } from '@debei/core/time';
import type { Db } from '../../platform/db/database';
import { insertRows, putRows } from '../../platform/db/sql';
import type { SignInCodeRow, SignInRequestRow } from './tables';

export const signInStores = (db: Db) => ({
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
    put: (code: SignInCodeRow): Promise<void> => putRows(db, 'signInCodes', ['email'], [code]),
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
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof signInStores> {}
}
