/** Which events a filter lets through, and at which of their dates. */
import type { Position } from '../distance';
import { horizonOf } from '../recurrence';
import { matchesSearch, searchWords } from '../text';
import { DAY, msOf, toInstant, type Day, type Instant } from '../time';
import { CATEGORIES, type Category } from '../vocabulary';
import type { Scope } from './date-index';
import { categoryBits, dueAt, type Listable, type ListedDate, type Listing } from './listing';
import { reachOf, type Reach } from './reach';
import { classesOf } from './text-index';
import { WINDOW_DAYS } from './window';

const ALL_CATEGORIES = categoryBits(CATEGORIES);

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

export class Selection<Event extends Listable> implements Scope {
  readonly from: number;
  readonly to: number;
  readonly firstAfter: number;
  readonly categories: number;
  readonly reach: Reach | null;
  readonly wordClasses: readonly number[];
  /** Only a place's list reaches as far as the horizon of a series. */
  readonly horizon: number;
  private readonly words: readonly string[];

  /** Dates that were over at `asOf` are left out. */
  constructor(
    private readonly filter: Filter,
    now: number,
    asOf = now,
  ) {
    const { q, categories, from, to, origin, maxKm, placeId } = filter;
    const pastWindow = placeId ? Infinity : now + WINDOW_DAYS * DAY + 1;
    this.from = from ? Math.max(asOf, msOf(from)) : asOf;
    this.to = to ? Math.min(pastWindow, msOf(to)) : pastWindow;
    this.horizon = placeId ? msOf(horizonOf(toInstant(now))) : Infinity;
    this.firstAfter = filter.only ? Infinity : this.from;
    this.categories = categories?.length ? categoryBits(categories) : ALL_CATEGORIES;
    this.reach = reachOf(origin, maxKm);
    this.words = q ? searchWords(q) : [];
    this.wordClasses = classesOf(this.words);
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
    const { only } = this.filter;
    if (end <= this.from || start >= this.to) return false;
    return !only || (only.get(event.id)?.(occurrence.occurrenceDate) ?? false);
  }

  private admitsEvent(date: ListedDate<Event>): boolean {
    const { pin, placeId } = this.filter;
    return (
      (date.categoryBit & this.categories) !== 0 &&
      (!pin || date.pin === pin) &&
      (!placeId || date.event.placeId === placeId) &&
      (!this.reach || this.reach.holds(date.event)) &&
      (this.words.length === 0 || matchesSearch(date.text, this.words))
    );
  }
}
