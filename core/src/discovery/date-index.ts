import type { EntrySet } from '../search/entry-set';
import type { Matches } from '../search/search-index';
import {
  ALL_CATEGORIES,
  compareDates,
  dueAt,
  fingerprintOf,
  type Listable,
  type ListedDate,
} from './listing';
import type { Reach } from './reach';

/** Lets a scan pass over dates that cannot match, without reading them. */
export interface Scope {
  from: number;
  to: number;
  /** Leaves out a series' date if the one before it ends after this. */
  firstAfter: number;
  /** Compared with `dueAt`. */
  horizon: number;
  /** From `categoryBits`. */
  categories: number;
  reach: Reach | null;
  matches: Matches | undefined;
  /** From `fingerprintOf`, if only some events are wanted. */
  fingerprints: EntrySet | undefined;
}

/** Gives false to end the scan. */
export type Visitor<Event> = (date: ListedDate<Event>) => boolean;

/** Dates that can be visited by start, then id. */
export interface Scannable<Event> {
  /** Gives false if it ended before the last date. */
  scan(scope: Scope, visit: Visitor<Event>): boolean;
}

// What a scope is checked against lies in columns of one table, while the dates are scattered.
const START = 0;
const END = 1;
const CATEGORY = 2;
const ENTRY = 3;
const FINGERPRINT = 4;
const LAT = 5;
const LNG = 6;
const PREVIOUS_END = 7;
// Running totals over the dates, by which a scan or a count skips ahead.
/** The latest end of this date and all before it. */
const LATEST_END = 8;
/** The earliest `PREVIOUS_END` that this date or a later one has. */
const EARLIEST_PREVIOUS_END = 9;
/** How many dates from this one on are their event's first. */
const FIRSTS_TO_COME = 10;
const COLUMNS = 11;

class Facts {
  private readonly cells: Float64Array;

  constructor(private readonly rows: number) {
    this.cells = new Float64Array(rows * COLUMNS);
  }

  at(column: number, row: number): number {
    return this.cells[column * this.rows + row] ?? NaN;
  }

  set(column: number, row: number, value: number): void {
    this.cells[column * this.rows + row] = value;
  }

  /** By bisection: in how many rows a column that never falls is at most `value`. */
  countUpTo(column: number, value: number): number {
    let [low, high] = [0, this.at(column, 0) > value ? 0 : this.rows];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.at(column, middle) <= value) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** Dates with something in common, such as their day. Sorted and indexed when first read. */
export class DateIndex<Event extends Listable> implements Scannable<Event> {
  private dates: ListedDate<Event>[] = [];
  private facts: Facts | null = null;

  get size(): number {
    return this.dates.length;
  }

  add(date: ListedDate<Event>): void {
    this.dates.push(date);
    this.changed();
  }

  remove(dates: ReadonlySet<ListedDate<Event>>): void {
    this.dates = this.dates.filter((date) => !dates.has(date));
    this.changed();
  }

  inOrder(): readonly ListedDate<Event>[] {
    this.facts ??= this.index();
    return this.dates;
  }

  scan(scope: Scope, visit: Visitor<Event>): boolean {
    const { from, to, firstAfter, horizon, categories, reach, matches, fingerprints } = scope;
    const facts = (this.facts ??= this.index());
    const { dates } = this;
    for (let row = facts.countUpTo(LATEST_END, from); row < dates.length; row++) {
      const start = facts.at(START, row);
      if (start >= to) return false;
      if (matches && !matches.has(facts.at(ENTRY, row))) continue;
      if (fingerprints && !fingerprints.has(facts.at(FINGERPRINT, row))) continue;
      if (categories !== ALL_CATEGORIES && !(facts.at(CATEGORY, row) & categories)) continue;
      if (reach && !reach.mayHold(facts.at(LAT, row), facts.at(LNG, row))) continue;
      if (start <= from && facts.at(END, row) <= from) continue;
      if (facts.at(PREVIOUS_END, row) > firstAfter) continue;

      const date = dates[row];
      if (date === undefined || (start >= horizon && dueAt(date) >= horizon)) continue;
      if (!visit(date)) return false;
    }
    return true;
  }

  /** How many dates a scan would visit, and the first. All dates must share their position. */
  tally(scope: Scope): { count: number; soonest?: ListedDate<Event> } {
    const { from, to, firstAfter, horizon, categories, matches } = scope;
    const facts = (this.facts ??= this.index());
    // Once every series under way has had its date, all first dates count and no others do.
    const underWay = facts.countUpTo(EARLIEST_PREVIOUS_END, firstAfter);
    const plainFrom = underWay > 0 ? Math.max(from, facts.at(START, underWay - 1) + 1) : from;
    const skipsAhead =
      categories === ALL_CATEGORIES && !matches && horizon === Infinity && plainFrom < to;

    let count = 0;
    let soonest: ListedDate<Event> | undefined;
    this.scan(scope, (date) => {
      soonest ??= date;
      if (skipsAhead && date.start >= plainFrom) return false;
      count++;
      return true;
    });
    const firstsFrom = (time: number): number => {
      const row = facts.countUpTo(START, time - 1);
      return row < this.size ? facts.at(FIRSTS_TO_COME, row) : 0;
    };
    if (skipsAhead && soonest) count += firstsFrom(plainFrom) - firstsFrom(to);
    return { count, soonest };
  }

  protected changed(): void {
    this.facts = null;
  }

  /** The date that a list would show instead of this one, until it is over. */
  protected previousOf(date: ListedDate<Event>): ListedDate<Event> | null {
    return date.previous;
  }

  private index(): Facts {
    const facts = new Facts(this.dates.length);
    let latestEnd = -Infinity;
    this.dates.sort(compareDates).forEach((date, row) => {
      const { start, end, categoryBit, entry, event } = date;
      facts.set(START, row, start);
      facts.set(END, row, end);
      facts.set(CATEGORY, row, categoryBit);
      facts.set(ENTRY, row, entry);
      facts.set(FINGERPRINT, row, fingerprintOf(event.id));
      facts.set(LAT, row, event.lat ?? NaN);
      facts.set(LNG, row, event.lng ?? NaN);
      facts.set(PREVIOUS_END, row, this.previousOf(date)?.end ?? -Infinity);
      facts.set(LATEST_END, row, (latestEnd = Math.max(latestEnd, end)));
    });
    let [earliest, firsts] = [Infinity, 0];
    for (let row = this.dates.length - 1; row >= 0; row--) {
      const previousEnd = facts.at(PREVIOUS_END, row);
      if (previousEnd === -Infinity) firsts++;
      else earliest = Math.min(earliest, previousEnd);
      facts.set(EARLIEST_PREVIOUS_END, row, earliest);
      facts.set(FIRSTS_TO_COME, row, firsts);
    }
    return facts;
  }
}
