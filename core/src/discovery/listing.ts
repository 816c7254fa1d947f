/** An event with all that filtering and ranking need, worked out once. */
import type { MaybePositioned } from '../distance';
import { occurrencesIn, type Occurrence, type Schedule } from '../recurrence';
import type { Scorable } from '../score';
import { searchText } from '../text';
import { DAY, effectiveEnd, lastDayOf, msOf, type Day, type Instant, type Span } from '../time';

export interface Listable extends Schedule, Scorable, MaybePositioned {
  id: string;
  title: string;
  status: 'active' | 'cancelled';
  placeId: string | null;
  freeAddress: string | null;
  town: string | null;
  organiser: string | null;
}

/** One date of an event. Times are in milliseconds, days are `dayNumber`s. */
export interface ListedDate<Event> {
  event: Event;
  occurrence: Occurrence;
  text: string;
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

/** Empty for an unknown position. */
export const pinIdOf = ({ lat, lng }: MaybePositioned): string =>
  lat === null || lng === null ? '' : `${lat},${lng}`;

export const compareText = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/** The dates in `span`, as they are known at `now`. A cancelled event has none. */
export function listingOf<Event extends Listable>(
  event: Event,
  placeName: string | undefined,
  span: Span,
  now: Instant,
): Listing<Event> {
  if (event.status === 'cancelled') return [];
  const text = searchText(event.title, placeName ?? event.freeAddress, event.town, event.organiser);
  let previous: ListedDate<Event> | null = null;
  return occurrencesIn(event, span, now).map(
    (occurrence) =>
      (previous = {
        event,
        occurrence,
        text,
        start: msOf(occurrence.startAt),
        end: msOf(effectiveEnd(occurrence)),
        previous,
        firstDay: dayNumber(occurrence.occurrenceDate),
        lastDay: dayNumber(lastDayOf(occurrence)),
      }),
  );
}
