/** Which events a filter lets through, and at which of their dates. */
import type { Position } from '../distance';
import { horizonOf } from '../recurrence';
import { EntrySet } from '../search/entry-set';
import type { Matches } from '../search/search-index';
import { DAY, msOf, toInstant, type Day, type Instant } from '../time';
import type { Category } from '../vocabulary';
import type { Scope } from './date-index';
import {
  ALL_CATEGORIES,
  categoryBits,
  dueAt,
  fingerprintOf,
  FINGERPRINTS,
  FREE_BITS,
  type Listable,
  type ListedDate,
  type Listing,
} from './listing';
import { reachOf, type Reach } from './reach';
import { isOngoing, ONGOING_AFTER, WINDOW_DAYS } from './window';

export interface Filter {
  /** What a search has found. */
  matches?: Matches;
  /** None means all. */
  categories?: readonly Category[];
  free?: boolean;
  ongoing?: 'only' | 'exclude' | 'unlessPicked';
  /** Dates match by overlap. */
  from?: Instant;
  to?: Instant;
  origin: Position | null;
  maxKm?: number;
  /** From `pinIdOf`. */
  pin?: string;
  /** A place lists all that is coming, also beyond the window. */
  placeId?: string;
  /** The ids of events that this viewer must not see. */
  hidden?: readonly string[];
  /** Only these events, by id, and of each only the dates that pass its test. */
  only?: ReadonlyMap<string, (day: Day) => boolean>;
}

export class Selection<Event extends Listable> implements Scope {
  readonly from: number;
  readonly to: number;
  readonly firstAfter: number;
  readonly categories: number;
  readonly reach: Reach | null;
  readonly matches: Matches | undefined;
  readonly fingerprints: EntrySet | undefined;
  /** Only a place's list reaches as far as the horizon of a series. */
  readonly horizon: number;

  /** Dates that were over at `asOf` are left out. What is ongoing is settled at `firstAsked`. */
  constructor(
    private readonly filter: Filter,
    now: number,
    asOf = now,
    private readonly firstAsked = asOf,
  ) {
    const { matches, categories, free, ongoing, from, to, origin, maxKm, placeId } = filter;

    this.from = from ? Math.max(asOf, msOf(from)) : asOf;
    this.to = Math.min(
      placeId ? Infinity : now + WINDOW_DAYS * DAY + 1,
      to ? msOf(to) : Infinity,
      ongoing === 'only' ? firstAsked - ONGOING_AFTER : Infinity,
    );
    this.horizon = placeId ? msOf(horizonOf(toInstant(now))) : Infinity;
    this.firstAfter = filter.only ? Infinity : this.from;
    this.categories = categories?.length ? categoryBits(categories) : ALL_CATEGORIES;
    if (free) this.categories &= FREE_BITS;
    this.reach = reachOf(origin, maxKm);
    this.matches = matches;
    this.fingerprints = filter.only && new EntrySet(FINGERPRINTS);
    for (const id of filter.only?.keys() ?? []) this.fingerprints?.add(fingerprintOf(id));
  }

  /** Whether a list shows the event at this date: a series appears at its first that matches. */
  shows(date: ListedDate<Event>): boolean {
    if (!this.admitsDate(date)) return false;
    if (date.start >= this.horizon && dueAt(date) >= this.horizon) return false;
    for (let other = date.previous; other && other.end > this.from; other = other.previous) {
      if (this.admitsDate(other)) return false;
    }
    return this.admitsEvent(date);
  }

  dateOf(listing: Listing<Event> | undefined): ListedDate<Event> | undefined {
    return listing?.find((date) => this.shows(date));
  }

  private admitsDate({ start, end, event, occurrence }: ListedDate<Event>): boolean {
    const { only, placeId } = this.filter;
    if (end <= this.from || start >= this.to) return false;
    if (placeId && event.placeId !== placeId) return false;
    return !only || (only.get(event.id)?.(occurrence.occurrenceDate) ?? false);
  }

  private admitsEvent(date: ListedDate<Event>): boolean {
    const { pin, ongoing, hidden } = this.filter;
    return (
      !hidden?.includes(date.event.id) &&
      (date.categoryBit & this.categories) !== 0 &&
      (pin === undefined || date.pin === pin) &&
      (!this.matches || this.matches.has(date.entry)) &&
      (!ongoing || this.foldsAway(date) === (ongoing === 'only')) &&
      (!this.reach || this.reach.holds(date.event))
    );
  }

  private foldsAway({ start, end, event }: ListedDate<Event>): boolean {
    return (
      isOngoing(start, end, this.firstAsked) &&
      !(this.filter.ongoing === 'unlessPicked' && event.recommended)
    );
  }
}
