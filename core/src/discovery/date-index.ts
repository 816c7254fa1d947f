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

// What a scope is checked against lies side by side in memory, while the dates are scattered.
const START = 0;
const END = 1;
const CATEGORY = 2;
const ENTRY = 3;
const FINGERPRINT = 4;
const LAT = 5;
const LNG = 6;
const PREVIOUS_END = 7;
const FACTS = 8;

// Running totals over the dates, by which a scan or a count skips ahead.
/** The latest end of this date and all before it. */
const LATEST_END = 1;
/** The earliest `PREVIOUS_END` that this date or a later one has. */
const EARLIEST_PREVIOUS_END = 2;
/** How many dates from this one on are their event's first. */
const FIRSTS_TO_COME = 3;
const TOTALS = 4;

/** By bisection: for how many dates a column that never falls is at most `value`. */
function countUpTo(totals: Float64Array, column: number, value: number): number {
  let [low, high] = [0, totals.length / TOTALS];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((totals[middle * TOTALS + column] ?? 0) <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Dates with something in common, such as their day. Sorted and indexed when first read. */
export class DateIndex<Event extends Listable> implements Scannable<Event> {
  private dates: ListedDate<Event>[] = [];
  private facts: Float64Array | null = null;
  private totals = new Float64Array();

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
    for (let index = countUpTo(this.totals, LATEST_END, from); index < dates.length; index++) {
      const row = index * FACTS;
      const start = facts[row + START] ?? 0;
      if (start >= to) return false;
      if (matches && !matches.has(facts[row + ENTRY] ?? 0)) continue;
      if (fingerprints && !fingerprints.has(facts[row + FINGERPRINT] ?? 0)) continue;
      if ((facts[row + END] ?? 0) <= from || !((facts[row + CATEGORY] ?? 0) & categories)) continue;
      if ((facts[row + PREVIOUS_END] ?? 0) > firstAfter) continue;

      if (reach && !reach.mayHold(facts[row + LAT] ?? NaN, facts[row + LNG] ?? NaN)) continue;
      const date = dates[index];
      if (date === undefined || (start >= horizon && dueAt(date) >= horizon)) continue;
      if (!visit(date)) return false;
    }
    return true;
  }

  /** How many dates a scan would visit, and the first. All dates must share their position. */
  tally(scope: Scope): { count: number; soonest?: ListedDate<Event> } {
    const { from, to, firstAfter, horizon, categories, matches } = scope;
    this.facts ??= this.index();
    const { totals } = this;
    // Once every series under way has had its date, all first dates count and no others do.
    const underWay = countUpTo(totals, EARLIEST_PREVIOUS_END, firstAfter);
    const plainFrom = Math.max(from, (totals[(underWay - 1) * TOTALS + START] ?? 0) + 1);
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
    const firstsFrom = (time: number): number =>
      totals[countUpTo(totals, START, time - 1) * TOTALS + FIRSTS_TO_COME] ?? 0;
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

  private index(): Float64Array {
    const facts = new Float64Array(this.dates.length * FACTS);
    const totals = (this.totals = new Float64Array(this.dates.length * TOTALS));
    let latestEnd = -Infinity;
    this.dates.sort(compareDates).forEach((date, index) => {
      const { start, end, categoryBit, entry, event } = date;
      const row = index * FACTS;
      facts[row + START] = start;
      facts[row + END] = end;
      facts[row + CATEGORY] = categoryBit;
      facts[row + ENTRY] = entry;
      facts[row + FINGERPRINT] = fingerprintOf(event.id);
      facts[row + LAT] = event.lat ?? NaN;
      facts[row + LNG] = event.lng ?? NaN;
      facts[row + PREVIOUS_END] = this.previousOf(date)?.end ?? -Infinity;
      totals[index * TOTALS + START] = start;
      totals[index * TOTALS + LATEST_END] = latestEnd = Math.max(latestEnd, end);
    });
    let [earliest, firsts] = [Infinity, 0];
    for (let index = this.dates.length - 1; index >= 0; index--) {
      const previousEnd = facts[index * FACTS + PREVIOUS_END] ?? 0;
      if (previousEnd === -Infinity) firsts++;
      else earliest = Math.min(earliest, previousEnd);
      totals[index * TOTALS + EARLIEST_PREVIOUS_END] = earliest;
      totals[index * TOTALS + FIRSTS_TO_COME] = firsts;
    }
    return facts;
  }
}
