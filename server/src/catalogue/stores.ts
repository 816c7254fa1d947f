import type { Place } from '@debei/core/schemas/place';
import type { Span } from '@debei/core/time';
import type { Db } from '../db/database';
import { anyOf } from '../db/sql';
import type { EventRow } from '../events/tables';
import { mayLastUntil } from './may-last';
import type { CatalogueChangeRow } from './tables';

export const catalogueStores = (db: Db) => {
  const publicEvents = db.selectFrom('events').selectAll().where('visibility', '=', 'public');
  return {
    catalogue: {
      version: async (): Promise<number> =>
        (await db.selectFrom('catalogue').select('version').executeTakeFirstOrThrow()).version,

      changesSince: (version: number): Promise<CatalogueChangeRow[]> =>
        db.selectFrom('catalogueChanges').selectAll().where('version', '>', version).execute(),

      places: (ids: readonly string[]): Promise<Place[]> =>
        db.selectFrom('places').selectAll().where('id', '=', anyOf(ids)).execute(),

      /** May leave out those that were over before `from`. */
      events: (ids: readonly string[], from: Span['from']): Promise<EventRow[]> =>
        publicEvents.where('id', '=', anyOf(ids)).where(mayLastUntil(from)).execute(),

      /** At least those with a date in the span. */
      eventsAround: ({ from, to }: Span): Promise<EventRow[]> =>
        publicEvents.where('startAt', '<', to).where(mayLastUntil(from)).execute(),
    },
  };
};
