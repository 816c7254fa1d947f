import type { Instant } from '@debei/core/time';
import type { Db } from '../../platform/db/database';
import { insertRows } from '../../platform/db/sql';
import { mayLastUntil } from '../events/may-last';
import type { EventRow } from '../events/tables';
import type { PublicationRow } from './tables';

export const curationStores = (db: Db) => ({
  publications: {
    add: (row: PublicationRow): Promise<void> => insertRows(db, 'publications', [row]),

    find: (key: { eventId: string } | { authorId: string }): Promise<PublicationRow[]> =>
      db
        .selectFrom('publications')
        .selectAll()
        .where((eb) => eb.and(key))
        .execute(),
  },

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
