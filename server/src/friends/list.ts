import { isCurrent } from '@debei/core/availability';
import { byName } from '@debei/core/name-order';
import type { Friend } from '@debei/core/schemas/friend';
import { presentPerson } from '../accounts/people';
import { catchUpFor, crowdOf, type Onlooker } from '../catalogue/crowd';
import type { Context } from '../context';

/** Those who are free first, then by name. A suspended friend returns with their account. */
export async function listFriends(ctx: Context, viewer: Onlooker): Promise<Friend[]> {
  const ids = await catchUpFor(ctx.stores, viewer);
  const { profiles } = crowdOf(ctx.stores);
  const now = ctx.clock.now();
  const friends: Friend[] = [];
  for (const { person, availability } of await Promise.all(ids.map((id) => profiles.load(id)))) {
    if (!person || person.suspendedAt) continue;
    const { id, username, displayName, avatarUrl } = presentPerson(ctx, person);
    const current = availability && isCurrent(availability, now) ? availability : null;
    friends.push({ id, username, displayName, avatarUrl, availability: current });
  }
  return friends.sort((a, b) => Number(!a.availability) - Number(!b.availability) || byName(a, b));
}
