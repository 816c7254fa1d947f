import type { Span } from '@debei/core/time';
import { mayLastUntil } from '../catalogue/may-last';
import type { Db } from '../db/database';
import { anyOf } from '../db/sql';
import type { EventRow } from '../events/tables';

type EventKeys = Record<'ids' | 'hostIds' | 'groupIds', readonly string[]>;

export const calendarStores = (db: Db) => ({
  calendar: {
    /** Of the events that match any key, at least those with a date in the span. */
    eventsAround: ({ ids, hostIds, groupIds }: EventKeys, span: Span): Promise<EventRow[]> =>
      db
        .selectFrom('events')
        .selectAll()
        .where((eb) =>
          eb.or([
            eb('id', '=', anyOf(ids)),
            eb('hostId', '=', anyOf(hostIds)),
            eb('groupId', '=', anyOf(groupIds)),
          ]),
        )
        .where('startAt', '<', span.to)
        .where(mayLastUntil(span.from))
        .execute(),
  },
});
