import { isCurrent } from '@debei/core/availability';
import { byId } from '@debei/core/collections';
import { byName } from '@debei/core/name-order';
import type { Availability } from '@debei/core/schemas/availability';
import type { Friend } from '@debei/core/schemas/friend';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { presentPerson } from '../accounts/people';
import type { PersonRow } from '../accounts/tables';
import type { Context } from '../context';
import { batched, perStores } from '../db/batched';
import type { Stores } from '../stores';

const PEOPLE_KEPT = 50_000;

/** What friends see of someone. The availability may have ended. */
interface Profile {
  person?: PersonRow;
  availability?: Availability;
}

async function readProfiles(stores: Stores, ids: readonly string[]): Promise<Profile[]> {
  const [people, signals] = await Promise.all([
    stores.users.people(ids).then(byId),
    stores.availability.ofUsers(ids),
  ]);
  const signalOf = new Map(signals.map((signal) => [signal.userId, signal]));
  return ids.map((id) => ({ person: people.get(id), availability: signalOf.get(id) }));
}

const cacheOf = perStores((stores) => ({
  mark: null as string | null,
  profiles: new DataLoader((ids: readonly string[]) => readProfiles(stores, ids), {
    cacheMap: new LRUCache<string, Promise<Profile>>({ max: PEOPLE_KEPT }),
  }),
}));

/** The query that finds people's friends also says whose profile changed, so none is ever stale. */
const readFriendIds = batched(async (stores, userIds: readonly string[]) => {
  const cache = cacheOf(stores);
  const since = cache.mark;
  const { mark, changedUserIds, friends } = await stores.friendships.news(since, userIds);
  for (const id of changedUserIds) cache.profiles.clear(id);
  // A query without a mark reports no changes, so it must not move one that was set meanwhile.
  if (since || !cache.mark) cache.mark = mark;
  return new Map(friends);
});

/** Those who are free first, then by name. */
export async function listFriends(ctx: Context, userId: string): Promise<Friend[]> {
  const ids = (await readFriendIds(ctx.stores, userId)).get(userId) ?? [];
  const { profiles } = cacheOf(ctx.stores);
  const now = ctx.clock.now();
  const friends: Friend[] = [];
  for (const { person, availability } of await Promise.all(ids.map((id) => profiles.load(id)))) {
    if (!person) continue;
    const { id, username, displayName, avatarUrl } = presentPerson(ctx, person);
    const current = availability && isCurrent(availability, now) ? availability : null;
    friends.push({ id, username, displayName, avatarUrl, availability: current });
  }
  return friends.sort((a, b) => Number(!a.availability) - Number(!b.availability) || byName(a, b));
}
