import { isCurrent } from '@debei/core/availability';
import { byName } from '@debei/core/name-order';
import type { Friend } from '@debei/core/schemas/friend';
import type { Instant } from '@debei/core/time';
import { presentPerson } from '../accounts/people';
import type { Context } from '../context';
import { batched } from '../db/batched';
import type { EventRow } from '../events/tables';
import type { Stores } from '../stores';
import { announceTies, dropUnsighted } from './lost-sight';

const readFriends = batched((stores, userIds: readonly string[]) =>
  stores.friendships.friendsOf(userIds),
);

/** Those who are free first, then by name. */
export async function listFriends(ctx: Context, userId: string): Promise<Friend[]> {
  const now = ctx.clock.now();
  const rows = (await readFriends(ctx.stores, userId)).get(userId) ?? [];
  return rows
    .map((row): Friend => {
      const { id, username, displayName, avatarUrl } = presentPerson(ctx, row);
      const availability =
        row.availability && isCurrent(row.availability, now) ? row.availability : null;
      return { id, username, displayName, avatarUrl, availability };
    })
    .sort((a, b) => Number(!a.availability) - Number(!b.availability) || byName(a, b));
}

/** In the transaction that parted two people: takes each out of the other's hidden events. */
export const dropFromEachOthersEvents = async (
  stores: Stores,
  pair: readonly string[],
  now: Instant,
): Promise<EventRow[]> =>
  dropUnsighted(stores, pair, await stores.events.byKey('hostId', pair), now);

export async function unfriend(ctx: Context, userId: string, friendId: string): Promise<void> {
  const pair = [userId, friendId] as const;
  const events = await ctx.stores.transaction(async (stores) => {
    await stores.friendships.lockPeople(pair);
    const friendship = await stores.friendships.between(pair);
    if (friendship?.status !== 'accepted') return null;
    await stores.friendships.remove([friendship.id]);
    return dropFromEachOthersEvents(stores, pair, ctx.clock.now());
  });
  if (events) await announceTies(ctx, 'friends', pair, events);
}
