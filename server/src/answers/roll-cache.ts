import { distinct, groupBy } from '@debei/core/collections';
import { LRUCache } from 'lru-cache';
import { batched } from '../db/batched';
import type { Stores } from '../stores';
import { MemberNumbers, NOBODY, rollOf, type Roll } from './rolls';

/** In answers, of 8 bytes each. An entry itself takes as much as 25 of them. */
const CAPACITY = 3_000_000;
const ENTRY_SIZE = 25;

type Reading = Promise<ReadonlyMap<string, Roll>>;

const readAnswers = batched(async (stores, lists: readonly (readonly string[])[]) => {
  const rows = await stores.rsvps.byEvent(lists.flat());
  return new Map(rows.map(({ eventId, rsvps }) => [eventId, rsvps]));
});

/** Keeps events' answers until it is told that they have changed. */
export class RollCache {
  /** A reading stands in for its events from its start, so that a change meanwhile is not missed. */
  private readonly kept = new LRUCache<string, Roll | Reading>({
    maxSize: CAPACITY,
    sizeCalculation: () => ENTRY_SIZE,
  });
  readonly numbers = new MemberNumbers();

  constructor(private readonly stores: Stores) {}

  async read(eventIds: Iterable<string>): Reading {
    const rolls = new Map<string, Roll>();
    const awaited = new Map<string, Reading>();
    const missing: string[] = [];
    for (const id of eventIds) {
      const kept = this.kept.get(id);
      if (!kept) missing.push(id);
      else if (kept instanceof Promise) awaited.set(id, kept);
      else rolls.set(id, kept);
    }
    if (missing.length > 0) {
      const reading = this.startReading(distinct(missing));
      for (const id of missing) awaited.set(id, reading);
    }
    for (const [reading, entries] of groupBy(awaited, ([, itsReading]) => itsReading)) {
      const read = await reading;
      for (const [id] of entries) rolls.set(id, read.get(id) ?? NOBODY);
    }
    return rolls;
  }

  forget(eventIds: readonly string[]): void {
    for (const id of eventIds) this.kept.delete(id);
  }

  private startReading(ids: readonly string[]): Reading {
    const isStillValid = (id: string): boolean => this.kept.peek(id) === reading;
    const reading: Reading = readAnswers(this.stores, ids).then((rsvpsOf) => {
      const read = new Map<string, Roll>();
      for (const id of ids) {
        const rsvps = rsvpsOf.get(id) ?? [];
        const roll = rollOf(rsvps, this.numbers);
        read.set(id, roll);
        const size = (ENTRY_SIZE + roll.members.length) * (1 + (roll.dated?.size ?? 0));
        if (isStillValid(id)) this.kept.set(id, roll, { size });
      }
      return read;
    });
    for (const id of ids) this.kept.set(id, reading);
    reading.catch(() => ids.filter(isStillValid).forEach((id) => this.kept.delete(id)));
    return reading;
  }
}
