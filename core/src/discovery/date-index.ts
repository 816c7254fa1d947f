import { compareDates, dueAt, type Listable, type ListedDate } from './listing';
import type { Reach } from './reach';
import { TextIndex } from './text-index';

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
  /** From `classesOf`. */
  wordClasses: readonly number[];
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
const LAT = 3;
const LNG = 4;
const PREVIOUS_END = 5;
/** The latest end of this date and all before it. */
const LATEST_END = 6;
const DUE_AT = 7;
const FACTS = 8;

/** By bisection: how many dates at the index's head are all over at `time`. */
function countOver(facts: Float64Array, time: number): number {
  let [low, high] = [0, facts.length / FACTS];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((facts[middle * FACTS + LATEST_END] ?? 0) <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Dates with something in common, such as their day. Sorted and indexed when first read. */
export class DateIndex<Event extends Listable> implements Scannable<Event> {
  private dates: ListedDate<Event>[] = [];
  private facts: Float64Array | null = null;
  private textIndex: TextIndex | null = null;

  get size(): number {
    return this.dates.length;
  }

  add(date: ListedDate<Event>): void {
    this.dates.push(date);
    this.facts = this.textIndex = null;
  }

  remove(dates: ReadonlySet<ListedDate<Event>>): void {
    this.dates = this.dates.filter((date) => !dates.has(date));
    this.facts = this.textIndex = null;
  }

  inOrder(): readonly ListedDate<Event>[] {
    this.facts ??= this.index();
    return this.dates;
  }

  scan(scope: Scope, visit: Visitor<Event>): boolean {
    const { from, to, firstAfter, horizon, categories, reach, wordClasses } = scope;
    const facts = (this.facts ??= this.index());
    const { dates } = this;
    const textIndex =
      wordClasses.length > 0 && (this.textIndex ??= new TextIndex(dates.map(({ text }) => text)));
    for (let index = textIndex ? 0 : countOver(facts, from); index < dates.length; index++) {
      if (textIndex && (index = textIndex.next(wordClasses, index)) >= dates.length) break;
      const row = index * FACTS;
      if ((facts[row + START] ?? 0) >= to) return false;
      if ((facts[row + END] ?? 0) <= from || !((facts[row + CATEGORY] ?? 0) & categories)) continue;
      if ((facts[row + PREVIOUS_END] ?? 0) > firstAfter) continue;
      if ((facts[row + DUE_AT] ?? 0) >= horizon) continue;
      if (reach && !reach.mayHold(facts[row + LAT] ?? NaN, facts[row + LNG] ?? NaN)) continue;
      const date = dates[index];
      if (date !== undefined && !visit(date)) return false;
    }
    return true;
  }

  private index(): Float64Array {
    const facts = new Float64Array(this.dates.length * FACTS);
    let latestEnd = -Infinity;
    this.dates.sort(compareDates).forEach((date, index) => {
      const { start, end, previous, categoryBit, event } = date;
      const row = index * FACTS;
      facts[row + START] = start;
      facts[row + END] = end;
      facts[row + CATEGORY] = categoryBit;
      facts[row + LAT] = event.lat ?? NaN;
      facts[row + LNG] = event.lng ?? NaN;
      facts[row + PREVIOUS_END] = previous?.end ?? -Infinity;
      facts[row + LATEST_END] = latestEnd = Math.max(latestEnd, end);
      facts[row + DUE_AT] = dueAt(date);
    });
    return facts;
  }
}
