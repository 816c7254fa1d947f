import type { Instant } from '@debei/core/time';
import type { EventRow } from '../events/tables';
import type { Stores } from '../stores';
import { createInterner } from './interner';

/** Rows are parsed in one go, so other requests wait no longer than for so many. */
const ROWS_AT_ONCE = 1000;

/** Public events by id, sharing the strings that they have in common, since they are kept for long. */
export async function readEvents(
  stores: Stores,
  ids: readonly string[],
  from: Instant,
): Promise<Map<string, EventRow>> {
  const events = new Map<string, EventRow>();
  const intern = createInterner();
  for (let start = 0; start < ids.length; start += ROWS_AT_ONCE) {
    for (const event of await stores.catalogue.events(
      ids.slice(start, start + ROWS_AT_ONCE),
      from,
    )) {
      event.category = intern(event.category);
      event.recurrence = intern(event.recurrence);
      event.visibility = intern(event.visibility);
      event.status = intern(event.status);
      event.createdAt = intern(event.createdAt);
      event.startAt = intern(event.startAt);
      event.endAt &&= intern(event.endAt);
      event.placeId &&= intern(event.placeId);
      event.town &&= intern(event.town);
      event.organiser &&= intern(event.organiser);
      events.set(event.id, event);
    }
  }
  return events;
}
