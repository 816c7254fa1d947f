import { groupBy } from '@debei/core/collections';
import { LRUCache } from 'lru-cache';
import type { Stores } from '../stores';
import { MemberNumbers, NOBODY, rollOf, type Roll } from './rolls';

/** In answers, of 8 bytes each. An entry itself takes as much as 25 of them. */
const CAPACITY = 3_000_000;
const ENTRY_SIZE = 25;

type Reading = Promise<ReadonlyMap<string, Roll>>;

interface Attendance {
  rolls: ReadonlyMap<string, Roll>;
  friendIds: ReadonlyMap<string, readonly string[]>;
}

/** Keeps events' answers. Every read first asks the database which have changed, so none is stale. */
export class RollCache {
  /** A reading stands in for its events from its start, so that a change meanwhile is not missed. */
  private readonly kept = new LRUCache<string, Roll | Reading>({
    maxSize: CAPACITY,
    sizeCalculation: () => ENTRY_SIZE,
  });
  readonly numbers = new MemberNumbers();
  private mark: string | null = null;

  constructor(private readonly stores: Stores) {}

  async read(userIds: readonly string[], eventIds: Iterable<string>): Promise<Attendance> {
    const friendIds = await this.catchUp(userIds);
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
      const reading = this.startReading(missing);
      for (const id of missing) awaited.set(id, reading);
    }
    for (const [reading, entries] of groupBy(awaited, ([, itsReading]) => itsReading)) {
      const read = await reading;
      for (const [id] of entries) rolls.set(id, read.get(id) ?? NOBODY);
    }
    return { rolls, friendIds };
  }

  private async catchUp(userIds: readonly string[]): Promise<Attendance['friendIds']> {
    const since = this.mark;
    const { mark, changedEventIds, friends } = await this.stores.rsvps.news(since, userIds);
    for (const id of changedEventIds) this.kept.delete(id);
    // A slower, older query may set the mark back. That only has changes reported twice.
    // One that had no mark to ask from reported nothing, so it must not move it on.
    if (since || !this.mark) this.mark = mark;
    return new Map(friends);
  }

  private startReading(ids: readonly string[]): Reading {
    const isStillValid = (id: string): boolean => this.kept.peek(id) === reading;
    const reading: Reading = this.stores.rsvps.byEvent(ids).then((rows) => {
      const read = new Map<string, Roll>();
      const rsvpsOf = new Map(rows.map(({ eventId, rsvps }) => [eventId, rsvps]));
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
