import type { Instant } from '@debei/core/time';
import { CATEGORIES } from '@debei/core/vocabulary';
import type { EventRow } from '../events/tables';
import type { Stores } from '../stores';
import { createInterner, type Intern } from './interner';

/** Rows are parsed in one go, so other requests wait no longer than for so many. */
const ROWS_AT_ONCE = 500;

/**
 * The driver builds its rows key by key, which leaves them large and several times slower to read
 * than a literal. What filters look at comes first.
 */
const compact = (row: EventRow, intern: Intern): EventRow => ({
  category: intern(row.category),
  recommended: row.recommended,
  lat: row.lat,
  lng: row.lng,
  id: row.id,
  placeId: row.placeId && intern(row.placeId),
  originalId: row.originalId,
  title: row.title,
  allDay: row.allDay,
  recurrence: intern(row.recurrence),
  status: intern(row.status),
  visibility: intern(row.visibility),
  freeAddress: row.freeAddress && intern(row.freeAddress),
  town: row.town && intern(row.town),
  approximate: row.approximate,
  startAt: intern(row.startAt),
  endAt: row.endAt && intern(row.endAt),
  recurrenceUntil: row.recurrenceUntil,
  skippedDates: row.skippedDates,
  description: row.description,
  organiser: row.organiser && intern(row.organiser),
  link: row.link,
  review: row.review,
  hostId: row.hostId,
  groupId: row.groupId,
  chatChannelId: row.chatChannelId,
  clientKey: row.clientKey,
  cancelledAt: row.cancelledAt,
  createdAt: intern(row.createdAt),
});

/** Public events by id, in a form that is fit to be kept for long. */
export async function readEvents(
  stores: Stores,
  ids: readonly string[],
  from: Instant,
): Promise<Map<string, EventRow>> {
  const events = new Map<string, EventRow>();
  const intern = createInterner(CATEGORIES);
  for (let start = 0; start < ids.length; start += ROWS_AT_ONCE) {
    const rows = await stores.catalogue.events(ids.slice(start, start + ROWS_AT_ONCE), from);
    for (const row of rows) events.set(row.id, compact(row, intern));
  }
  return events;
}
