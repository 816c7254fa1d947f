import type { Instant } from '@debei/core/time';
import type { Db } from '../../platform/db/database';
import { anyOf, insertRows, putRows } from '../../platform/db/sql';
import type { KnownCallerRow, SignInRequestRow } from './tables';

export const signInStores = (db: Db) => ({
  signInRequests: {
    add: (request: SignInRequestRow): Promise<void> => insertRows(db, 'signInRequests', [request]),

    of: (email: string): Promise<SignInRequestRow[]> =>
      db.selectFrom('signInRequests').selectAll().where('email', '=', email).execute(),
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

  knownCallers: {
    put: (callers: readonly KnownCallerRow[]): Promise<void> =>
      putRows(db, 'knownCallers', ['hash'], callers),
    among: (hashes: readonly string[], now: Instant): Promise<KnownCallerRow[]> =>
      db
        .selectFrom('knownCallers')
        .selectAll()
        .where('hash', '=', anyOf(hashes))
        .where('expiresAt', '>', now)
        .execute(),
    async removeOf(userId: string, keptSessionId?: string): Promise<void> {
      const all = db.deleteFrom('knownCallers').where('userId', '=', userId);
      await (keptSessionId ? all.where('sessionId', '<>', keptSessionId) : all).execute();
    },
    async removeExpired(now: Instant): Promise<void> {
      await db.deleteFrom('knownCallers').where('expiresAt', '<=', now).execute();
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof signInStores> {}
}
