/** An event with all that filtering and ranking need, worked out once. */
import { ensure } from '../collections';
import type { MaybePositioned } from '../distance';
import { occurrencesIn, type Occurrence, type Schedule } from '../recurrence';
import type { Scorable } from '../score';
import {
  DAY,
  dayOf,
  effectiveEnd,
  lastDayOf,
  msOf,
  type Day,
  type Instant,
  type Span,
} from '../time';
import { CATEGORIES, type Category } from '../vocabulary';

export interface Listable extends Schedule, Scorable, MaybePositioned {
  id: string;
  title: string;
  status: 'active' | 'cancelled';
  placeId: string | null;
  freeAddress: string | null;
  town: string | null;
  organiser: string | null;
  free: boolean;
}

/** One date of an event. Times are in milliseconds, days are `dayNumber`s. */
export interface ListedDate<Event> {
  /** With the date's own place, if it has one. */
  event: Event;
  occurrence: Occurrence;
  /** Its number in the search index. */
  entry: number;
  pin: string;
  categoryBit: number;
  start: number;
  end: number;
  /** The series' date before this one. */
  previous: ListedDate<Event> | null;
  firstDay: number;
  lastDay: number;
}

/** An event's dates, in order. */
export type Listing<Event> = readonly ListedDate<Event>[];

export const dayNumber = (day: Day): number => Math.round(Date.parse(day) / DAY);

export const FINGERPRINTS = 2 ** 16;
/** Tells most events apart without reading them, since ids are random. */
export const fingerprintOf = (id: string): number => parseInt(id.slice(-4), 16) || 0;

/** Empty for an unknown position. */
export const pinIdOf = ({ lat, lng }: MaybePositioned): string =>
  lat === null || lng === null ? '' : `${lat},${lng}`;

/** Each category has a bit for its free events, and a lower one for all others. */
export const FREE_BITS = -1 << CATEGORIES.length;
const BOTH_BITS = 1 | (1 << CATEGORIES.length);

/** A set of categories as one number. */
export const categoryBits = (categories: readonly Category[]): number =>
  categories.reduce((bits, category) => bits | (BOTH_BITS << CATEGORIES.indexOf(category)), 0);

export const ALL_CATEGORIES = categoryBits(CATEGORIES);

export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

export const compareDates = (a: ListedDate<Listable>, b: ListedDate<Listable>): number =>
  a.start - b.start || compareText(a.event.id, b.event.id);

/**
 * Series are listed a little beyond their horizon, so that a listing lasts a while. A date exists
 * once the horizon lies after this.
 */
export const dueAt = ({ start, event, occurrence }: ListedDate<Listable>): number =>
  occurrence.startAt === event.startAt ? -Infinity : start;

type Slot = Pick<ListedDate<never>, 'occurrence' | 'start' | 'end' | 'firstDay' | 'lastDay'>;

const slotOf = (occurrence: Occurrence): Slot => ({
  occurrence,
  start: msOf(occurrence.startAt),
  end: msOf(effectiveEnd(occurrence)),
  firstDay: dayNumber(dayOf(occurrence.startAt)),
  lastDay: dayNumber(lastDayOf(occurrence)),
});

type Lister = <Event extends Listable>(
  event: Event,
  addToSearch?: (at: Event) => number,
) => Listing<Event>;

/** Lists events with their dates in `span`, as they are known at `now`. A cancelled one has none. */
export function createLister(span: Span, now: Instant): Lister {
  // Many events have their times or position in common, and so share the work and the memory.
  const slotsBySchedule = new Map<string, Slot[]>();
  const pins = new Map<string, string>();
  return <Event extends Listable>(event: Event, addToSearch?: (at: Event) => number) => {
    if (event.status === 'cancelled') return [];
    const { startAt, endAt, recurrence, recurrenceUntil, skippedDates } = event;
    const schedule = event.ownDates?.length
      ? event.id
      : [startAt, endAt, recurrence, recurrenceUntil, ...skippedDates].join();
    const slots = ensure(slotsBySchedule, schedule, () =>
      occurrencesIn(event, span, now).map(slotOf),
    );
    const placed = (at: Event): Pick<ListedDate<Event>, 'event' | 'pin' | 'entry'> => ({
      event: at,
      pin: ensure(pins, pinIdOf(at), (id) => id),
      entry: addToSearch?.(at) ?? 0,
    });
    const usually = placed(event);
    const categoryBit = categoryBits([event.category]) & (event.free ? FREE_BITS : ~FREE_BITS);
    let previous: ListedDate<Event> | null = null;
    return slots.map(({ occurrence, start, end, firstDay, lastDay }) => {
      const where =
        occurrence.placeId === undefined
          ? usually
          : placed({ ...event, ...occurrence, startAt, endAt });
      previous = {
        start,
        end,
        previous,
        categoryBit,
        firstDay,
        pin: where.pin,
        event: where.event,
        entry: where.entry,
        lastDay,
        occurrence,
      };
      return previous;
    });
  };
}
