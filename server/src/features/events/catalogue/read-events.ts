import { chunksOf, ensure } from '@debei/core/collections';
import type { Instant } from '@debei/core/time';
import type { Stores } from '../../../platform/context';
import type { EventRow } from '../tables';

/** Rows are parsed in one go, so other requests wait no longer than for so many. */
const ROWS_AT_ONCE = 500;

/** Public events by id. Equal short texts, such as towns and times, share one copy in memory. */
export async function readEvents(
  stores: Stores,
  ids: readonly string[],
  from: Instant,
): Promise<Map<string, EventRow>> {
  const events = new Map<string, EventRow>();
  const texts = new Map<string, string>();
  for (const chunk of chunksOf(ids, ROWS_AT_ONCE)) {
    for (const event of await stores.catalogue.events(chunk, from)) {
      for (const [column, value] of Object.entries(event)) {
        if (typeof value === 'string' && value.length < 60)
          Reflect.set(
            event,
            column,
            ensure(texts, value, () => value),
          );
      }
      events.set(event.id, event);
    }
  }
  return events;
}
