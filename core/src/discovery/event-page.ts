/**
 * Paging never repeats or skips an event. Each keeps the place that it had when the first page was
 * made, even if it has been edited since or a series has moved on, and is shown as it is now.
 */
import type { Page } from '../schemas/fields';
import { DAY, msOf, type Instant } from '../time';
import { readCursor, readNumber, writeCursor } from './cursor';
import type { Scannable } from './date-index';
import { compareKeys, type DateKey } from './date-key';
import { type Listable, type ListedDate, type Listing } from './listing';
import type { Order } from './orders';
import type { Programme } from './programme';
import { Selection, type Filter } from './selection';
import { Shortlist } from './shortlist';
import { narrowSources } from './sources';
import { WINDOW_DAYS } from './window';

export interface PageRequest<Event> {
  filter: Filter;
  order: Order;
  limit: number;
  cursor?: string;
  /** Lists a production once, by the showing that comes first in the order. */
  firstShowings?: boolean;
  /** Events from outside the programme, to be listed among its own. */
  extras?: readonly Listing<Event>[];
}

/** `event` and `start` are what gave the place. */
interface Placed<Event extends Listable> extends DateKey {
  event: Event;
  shown: ListedDate<Event>;
}

/** The time and the programme's version at the first page, and where the last page ended. */
interface Progress {
  asOf: number;
  version: number;
  after: DateKey | null;
}

function readProgress(cursor: string, order: Order, now: number): Progress {
  const [asOf, version, mark = '', start, id = ''] = readCursor(cursor, order.name, 5);
  return {
    asOf: Math.max(readNumber(asOf), now - WINDOW_DAYS * DAY),
    version: readNumber(version),
    after: { rank: order.rankAt(mark), start: readNumber(start), id },
  };
}

/** Throws `InvalidCursor`. */
export function pageOfEvents<Event extends Listable>(
  programme: Programme<Event>,
  { filter, order, limit, cursor, firstShowings, extras = [] }: PageRequest<Event>,
  instant: Instant,
): Page<ListedDate<Event>> {
  const now = msOf(instant);
  const { asOf, version, after } = cursor
    ? readProgress(cursor, order, now)
    : { asOf: now, version: programme.version, after: null };
  const present = new Selection<Event>(filter, now, now, asOf);
  const initial = asOf === now ? present : new Selection<Event>(filter, now, asOf);
  const changed = programme.listingsBefore(version);
  const shortlist = new Shortlist<DateKey, Placed<Event>>(compareKeys, limit, after);

  function comesBefore(date: ListedDate<Event>, key: DateKey): boolean {
    const rank = date.event.id !== key.id && initial.shows(date) ? order.rankOf(date.event) : null;
    return rank !== null && compareKeys({ rank, start: date.start, id: date.event.id }, key) < 0;
  }

  function offer(
    { event, start, pin }: ListedDate<Event>,
    shown: ListedDate<Event> | undefined,
  ): void {
    const rank = order.rankOf(event);
    if (!shown || rank === null) return;
    const placed = { rank, start, id: event.id, event, shown };
    if (firstShowings && programme.showingsOf(event, pin).some((date) => comesBefore(date, placed)))
      return;
    shortlist.offer(placed);
  }

  const wants = (rank: number): boolean =>
    !shortlist.isFullBefore({ rank, start: -Infinity, id: '' });
  function read(source: Scannable<Event>, sharedRank = order.onlyRank): void {
    const reached = after?.rank ?? 0;
    // No event of the source that is still to come has a better rank than this.
    const rank = sharedRank ?? reached;
    if (rank < reached || !wants(rank)) return;
    const { to, firstAfter, horizon, categories, reach, matches, fingerprints } = initial;
    const from =
      after && sharedRank === reached ? Math.max(initial.from, after.start) : initial.from;
    source.scan(
      { from, to, firstAfter, horizon, categories, reach, matches, fingerprints },
      (date) => {
        if (!initial.shows(date)) return true;
        const { id } = date.event;
        if (shortlist.isFullBefore({ rank, start: date.start, id })) return false;
        if (changed.size === 0 || !changed.has(id)) {
          offer(date, date.end > now ? date : present.dateOf(programme.listings.get(id)));
        }
        return true;
      },
    );
  }

  const sources = narrowSources(programme, filter);
  if (sources) for (const source of sources) read(source);
  else order.divide(programme, { read, wants }, initial);

  function offerListing(then: Listing<Event>, listing: Listing<Event> | undefined): void {
    const [placed, shown] = [initial.dateOf(then), present.dateOf(listing)];
    if (placed && shown && order.rankOf(shown.event) !== null) offer(placed, shown);
  }
  for (const [id, then] of changed) offerListing(then, programme.listings.get(id));
  for (const listing of extras) offerListing(listing, listing);

  const { items, nextCursor } = shortlist.page(({ event, start }) =>
    writeCursor(order.name, asOf, version, order.markOf(event), start, event.id),
  );
  return { items: items.map(({ shown }) => shown), nextCursor };
}
