/** What deleting an account means for the people around it. */
import { distinct } from '@debei/core/collections';
import { otherSideOf } from '@debei/core/friendship';
import type { Context } from '../context';
import { lockRoster, takeOut } from '../groups/members';
import type { Stores } from '../stores';
import { announceTies } from './lost-sight';

/**
 * In a transaction: ends someone's friendships, requests, blocks and availability, and passes their
 * groups on. Gives the people to hand to `announceDeparture` after the commit.
 */
export async function cutAllTies(stores: Stores, userId: string): Promise<string[]> {
  await stores.friendships.lockPeople([userId]);
  const bonds = await stores.friendships.involving(userId);
  await stores.friendships.remove(bonds.map(({ id }) => id));
  await stores.blocks.remove({ blockerId: userId });
  await stores.blocks.remove({ blockedId: userId });
  await stores.availability.remove(userId);

  const affected = bonds.map((bond) => otherSideOf(bond, userId));
  const groupIds = (await stores.groups.ofMember(userId)).map(({ id }) => id).sort();
  for (const groupId of groupIds) {
    const roster = await lockRoster(stores, groupId);
    if (!roster) continue;
    await takeOut(stores, roster, userId);
    affected.push(...roster.memberIds);
  }
  return distinct(affected);
}

export async function announceDeparture(ctx: Context, affected: readonly string[]): Promise<void> {
  await announceTies(ctx, 'friends', affected);
  await ctx.live.markStale(affected, { topic: 'groups' });
}
