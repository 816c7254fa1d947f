import { isCurrent } from '@debei/core/availability';
import { byName } from '@debei/core/name-order';
import type { Friend } from '@debei/core/schemas/friend';
import type { Context } from '../../platform/context';
import { presentPerson } from '../accounts/people';

/** Those who are free first, then by name. A suspended friend returns with their account. */
export async function listFriends(ctx: Context, userId: string): Promise<Friend[]> {
  const now = ctx.clock.now();
  return (await ctx.stores.friendships.friends(userId))
    .map(({ person, availability }) =>
      Object.assign(presentPerson(ctx, person), {
        availability: availability && isCurrent(availability, now) ? availability : null,
      }),
    )
    .sort((a, b) => Number(!a.availability) - Number(!b.availability) || byName(a, b));
}
