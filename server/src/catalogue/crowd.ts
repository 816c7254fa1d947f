import { byId, distinct } from '@debei/core/collections';
import type { Availability } from '@debei/core/schemas/availability';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type { PersonRow } from '../accounts/tables';
import { RollCache } from '../answers/roll-cache';
import { batched, perStores } from '../db/batched';
import type { Stores } from '../stores';

const PEOPLE_KEPT = 50_000;
/** Few enough that requests hardly wait for their answers to be parsed. */
const EVENTS_AT_ONCE = 100;

/** What friends see of someone. A deleted account has no person; the availability may have ended. */
interface Profile {
  person?: PersonRow;
  availability?: Availability;
}

/** This process's copy of who answered what, and of profiles. Read it after `catchUpFor`. */
export class Crowd {
  readonly rolls: RollCache;
  readonly profiles = new DataLoader((ids: readonly string[]) => this.readProfiles(ids), {
    cacheMap: new LRUCache<string, Promise<Profile>>({ max: PEOPLE_KEPT }),
  });
  private mark: string | null = null;

  constructor(private readonly stores: Stores) {
    this.rolls = new RollCache(stores);
  }

  /** Stands for the moment that all which is kept is current for. */
  async lastMark(): Promise<string | null> {
    if (!this.mark) await this.catchUp([]);
    return this.mark;
  }

  /** Forgets what has changed, so that nothing is stale. The same query finds people's friends. */
  async catchUp(userIds: readonly string[]): Promise<Map<string, string[]>> {
    const since = this.mark;
    const news = await this.stores.rsvps.news(since, userIds);
    this.rolls.forget(news.changedEventIds);
    for (const id of news.changedUserIds) this.profiles.clear(id);
    // A slower, older query may set the mark back. That only has changes reported twice.
    // One that had no mark to ask from reported nothing, so it must not move it on.
    if (since || !this.mark) this.mark = news.mark;
    return new Map(news.friends);
  }

  /** Reads ahead what lists of these events will need, so that a new process is soon quick. */
  async warmUp(eventIds: readonly string[], stop: AbortSignal): Promise<void> {
    await this.lastMark();
    const { ids } = this.rolls.numbers;
    for (let start = 0; start < eventIds.length && !stop.aborted; start += EVENTS_AT_ONCE) {
      const known = ids.length;
      await this.rolls.read(eventIds.slice(start, start + EVENTS_AT_ONCE));
      await this.profiles.loadMany(ids.slice(known, PEOPLE_KEPT));
    }
  }

  private async readProfiles(ids: readonly string[]): Promise<Profile[]> {
    const [people, signals] = await Promise.all([
      this.stores.users.people(ids).then(byId),
      this.stores.availability.ofUsers(ids),
    ]);
    const signalOf = new Map(signals.map((signal) => [signal.userId, signal]));
    return ids.map((id) => ({ person: people.get(id), availability: signalOf.get(id) }));
  }
}

export const crowdOf = perStores((stores) => new Crowd(stores));

export interface Onlooker {
  id: string;
  /** Set if the request changes nothing, and its session look-up found nothing to catch up with. */
  currentFriendIds?: readonly string[];
}

const catchUpTogether = batched((stores, userIds: readonly string[]) =>
  crowdOf(stores).catchUp(distinct(userIds)),
);

/** Makes sure that the crowd is current for a request, and gives the ids of the member's friends. */
export const catchUpFor = async (
  stores: Stores,
  { id, currentFriendIds }: Onlooker,
): Promise<readonly string[]> =>
  currentFriendIds ?? (await catchUpTogether(stores, id)).get(id) ?? [];
