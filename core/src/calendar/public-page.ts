import { readCursor, readNumber, writeCursor } from '../discovery/cursor';
import { compareKeys, type DateKey } from '../discovery/date-key';
import { dayNumber, type ListedDate } from '../discovery/listing';
import { Shortlist } from '../discovery/shortlist';
import type { Page, PageQuery } from '../schemas/fields';
import { msOf, type Day, type Instant } from '../time';

function readPlace(cursor: string, day: Day): DateKey & { asOf: number } {
  const [asOf, rank, start, id = ''] = readCursor(cursor, day, 4);
  return { asOf: readNumber(asOf), rank: readNumber(rank), start: readNumber(start), id };
}

/**
 * A folded list shows only its first few, so those are what starts that day; then comes what runs
 * on from earlier days, and last what is over. The cursor keeps the first page's clock, so that an
 * event which ends between two pages is not listed twice. `dates` come by start and id.
 */
export function pageOfDay<Event extends { id: string }>(
  dates: Iterable<ListedDate<Event>>,
  day: Day,
  { cursor, limit }: PageQuery,
  now: Instant,
): Page<ListedDate<Event>> {
  const after = cursor ? readPlace(cursor, day) : null;
  const asOf = after?.asOf ?? msOf(now);
  const thisDay = dayNumber(day);
  const shortlist = new Shortlist<DateKey, DateKey & { date: ListedDate<Event> }>(
    compareKeys,
    limit,
    after,
  );
  for (const date of dates) {
    const rank = (date.end <= asOf ? 2 : 0) + (date.firstDay < thisDay ? 1 : 0);
    const [start, id] = [date.start, date.event.id];
    if (shortlist.isFullBefore({ rank: after?.rank ?? 0, start, id })) break;
    shortlist.offer({ rank, start, id, date });
  }
  const page = shortlist.page(({ rank, start, id }) => writeCursor(day, asOf, rank, start, id));
  return { items: page.items.map(({ date }) => date), nextCursor: page.nextCursor };
}
