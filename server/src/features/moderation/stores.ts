import type { Instant } from '@debei/core/time';
import type { Db } from '../../platform/db/database';
import { anyOf, insertRows } from '../../platform/db/sql';
import type { UserRow } from '../accounts/tables';
import type { ReportRow } from './tables';

export const moderationStores = (db: Db) => ({
  reports: {
    /** Does nothing if its id or fingerprint is taken. */
    add: (report: ReportRow): Promise<void> =>
      insertRows(db, 'reports', [report], { skipTaken: true }),

    /** What has open reports, and since when. */
    cases: (): Promise<{ targetId: string; since: Instant }[]> =>
      db
        .selectFrom('reports')
        .select((eb) => ['targetId', eb.fn.min('createdAt').as('since')])
        .where('state', '=', 'open')
        .groupBy('targetId')
        .execute(),

    /** Oldest first. */
    byKey: (
      column: 'targetId' | 'subjectId',
      values: readonly string[],
      state: ReportRow['state'],
    ): Promise<ReportRow[]> =>
      db
        .selectFrom('reports')
        .selectAll()
        .where(column, '=', anyOf(values))
        .where('state', '=', state)
        .orderBy('createdAt')
        .execute(),

    /** False if no report about it was open. */
    async close(targetId: string, state: 'upheld' | 'dismissed'): Promise<boolean> {
      const { numUpdatedRows } = await db
        .updateTable('reports')
        .set({ state, fingerprint: null })
        .where((eb) => eb.and({ targetId, state: 'open' }))
        .executeTakeFirst();
      return numUpdatedRows > 0;
    },

    async removeClosed(madeBefore: Instant): Promise<void> {
      await db
        .deleteFrom('reports')
        .where('state', '!=', 'open')
        .where('createdAt', '<', madeBefore)
        .execute();
    },
  },

  suspensions: {
    users: (): Promise<UserRow[]> =>
      db.selectFrom('users').selectAll().where('suspendedAt', 'is not', null).execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof moderationStores> {}
}
