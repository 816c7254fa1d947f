import type { Instant } from '@debei/core/time';
import type { UserRow } from '../accounts/tables';
import type { Db } from '../db/database';
import { anyOf } from '../db/sql';
import type { ReportRow } from './tables';

export const safetyStores = (db: Db) => ({
  reports: {
    /** Does nothing if its fingerprint is taken. */
    async add(report: ReportRow): Promise<void> {
      await db
        .insertInto('reports')
        .values(report)
        .onConflict((conflict) => conflict.column('fingerprint').doNothing())
        .execute();
    },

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

    async close(ids: readonly string[], state: 'upheld' | 'dismissed'): Promise<void> {
      await db
        .updateTable('reports')
        .set({ state, fingerprint: null })
        .where('id', '=', anyOf(ids))
        .execute();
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
