/** Which events a filter lets through, and at which of their dates. */
import { distanceKm, type MaybePositioned, type Position } from '../distance';
import { matchesSearch, searchWords } from '../text';
import { DAY, msOf, type Day, type Instant } from '../time';
import type { Category } from '../vocabulary';
import type { Scope } from './lane';
import { pinIdOf, type Listable, type ListedDate, type Listing } from './listing';
import { classesOf } from './sieve';

/** Discover shows what has not ended and starts within so many days. */
export const WINDOW_DAYS = 60;

export interface Filter {
  q?: string;
  /** None means all. */
  categories?: readonly Category[];
  /** Dates match by overlap. */
  from?: Instant;
  to?: Instant;
  origin: Position | null;
  maxKm?: number;
  pin?: string;
  /** A place lists all that is coming, also beyond the window. */
  placeId?: string;
  /** Only these events, by id, and of each only the dates that pass its test. */
  only?: ReadonlyMap<string, (day: Day) => boolean>;
}

/** An unknown distance fails any limit. */
export const isWithin = (
  maxKm: number | undefined,
  origin: Position | null,
  target: MaybePositioned,
): boolean => maxKm === undefined || (distanceKm(origin, target) ?? Infinity) <= maxKm;

export class Selection<Event extends Listable> implements Scope {
  readonly from: number;
  readonly to: number;
  readonly wordClasses: readonly number[];
  private readonly words: readonly string[];

  /** Dates that were over at `asOf` are left out. */
  constructor(
    readonly filter: Filter,
    now: number,
    asOf = now,
  ) {
    const { q, from, to, placeId } = filter;
    const pastWindow = placeId ? Infinity : now + WINDOW_DAYS * DAY + 1;
    this.from = from ? Math.max(asOf, msOf(from)) : asOf;
    this.to = to ? Math.min(pastWindow, msOf(to)) : pastWindow;
    this.words = q ? searchWords(q) : [];
    this.wordClasses = classesOf(this.words);
  }

  /** Whether a list shows the event at this date: a series appears at its first that matches. */
  shows(date: ListedDate<Event>): boolean {
    if (!this.admitsDate(date)) return false;
    for (let other = date.previous; other && other.end > this.from; other = other.previous) {
      if (this.admitsDate(other)) return false;
    }
    return this.admitsEvent(date);
  }

  dateOf(listing: Listing<Event> | undefined): ListedDate<Event> | undefined {
    return listing?.find((date) => this.shows(date));
  }

  private admitsDate({ start, end, event, occurrence }: ListedDate<Event>): boolean {
    const { only } = this.filter;
    if (end <= this.from || start >= this.to) return false;
    return !only || (only.get(event.id)?.(occurrence.occurrenceDate) ?? false);
  }

  private admitsEvent({ event, text }: ListedDate<Event>): boolean {
    const { categories, maxKm, origin, pin, placeId } = this.filter;
    return (
      (!categories?.length || categories.includes(event.category)) &&
      (!placeId || event.placeId === placeId) &&
      (!pin || pinIdOf(event) === pin) &&
      isWithin(maxKm, origin, event) &&
      matchesSearch(text, this.words)
    );
  }
}
