import type { Instant } from '@debei/core/time';
import type { Context } from '../context';
import type { EventRow } from '../events/tables';
import type { Stores } from '../stores';
import { announceTies, dropFromHiddenEvents } from './lost-sight';

/** In the transaction that parted two people: takes each out of the other's hidden events. */
export const dropFromEachOthersEvents = async (
  stores: Stores,
  pair: readonly string[],
  now: Instant,
): Promise<EventRow[]> =>
  dropFromHiddenEvents(stores, pair, await stores.events.byKey('hostId', pair), now);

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
