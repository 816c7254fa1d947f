import type { Instant } from '@debei/core/time';
import type { Db } from '../../platform/db/database';
import { mayLastUntil } from '../events/may-last';
import type { EventRow } from '../events/tables';

export const curationStores = (db: Db) => ({
  curation: {
    /** The public ones. May leave out those that were over before `from`. */
    cancelledEvents: (from: Instant): Promise<EventRow[]> =>
      db
        .selectFrom('events')
        .selectAll()
        .where('status', '=', 'cancelled')
        .where('visibility', '=', 'public')
        .where(mayLastUntil(from))
        .execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof curationStores> {}
}
