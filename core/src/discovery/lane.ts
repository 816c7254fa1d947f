import { compareText, type Listable, type ListedDate } from './listing';
import { Sieve } from './sieve';

/** Narrows a scan to the dates that overlap a span and may hold some words. */
export interface Scope {
  from: number;
  to: number;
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

/** Dates with something in common, such as their day. Sorted and indexed when first read. */
export class Lane<Event extends Listable> implements Scannable<Event> {
  private dates: ListedDate<Event>[] = [];
  private ends: number[] | null = null;
  private sieve: Sieve | null = null;

  get size(): number {
    return this.dates.length;
  }

  add(date: ListedDate<Event>): void {
    this.dates.push(date);
    this.ends = this.sieve = null;
  }

  remove(dates: ReadonlySet<ListedDate<Event>>): void {
    this.dates = this.dates.filter((date) => !dates.has(date));
    this.ends = this.sieve = null;
  }

  inOrder(): readonly ListedDate<Event>[] {
    this.ends ??= this.sort();
    return this.dates;
  }

  scan({ from, to, wordClasses }: Scope, visit: Visitor<Event>): boolean {
    const ends = (this.ends ??= this.sort());
    const sieve =
      wordClasses.length > 0 && (this.sieve ??= new Sieve(this.dates.map(({ text }) => text)));
    for (let index = 0; index < ends.length; index++) {
      if (sieve) index = sieve.next(wordClasses, index);
      const date = index < ends.length && (ends[index] ?? 0) > from && this.dates[index];
      if (date && (date.start >= to || !visit(date))) return false;
    }
    return true;
  }

  private sort(): number[] {
    this.dates.sort((a, b) => a.start - b.start || compareText(a.event.id, b.event.id));
    return this.dates.map(({ end }) => end);
  }
}
