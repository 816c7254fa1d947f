import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { mayLastUntil } from '../events/may-last';
import type { EventRow } from '../events/tables';

export const planStores = (db: Db) => ({
  plans: {
    /** At least the series whose guests confirm each date, and that go on after `now`. */
    toConfirm: (now: Instant): Promise<EventRow[]> =>
      db
        .selectFrom('events')
        .selectAll()
        .where(sql<boolean>`"confirmEachDate" and status = 'active'`)
        .where(mayLastUntil(now))
        .execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof planStores> {}
}
