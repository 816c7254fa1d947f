import { isCurrent } from '@debei/core/availability';
import type { Availability, AvailabilityInput } from '@debei/core/schemas/availability';
import type { Context } from '../context';
import { invalidInput } from '../refusal';

async function tellFriends({ stores, live }: Context, userId: string): Promise<void> {
  const friendIds = await stores.friendships.friendIds(userId);
  await live.markStale([userId, ...friendIds], { topic: 'friends' });
}

export async function currentAvailability(
  { stores, clock }: Context,
  userId: string,
): Promise<Availability | null> {
  const [stored] = await stores.availability.ofUsers([userId]);
  return stored && isCurrent(stored, clock.now()) ? stored : null;
}

export async function setAvailability(
  ctx: Context,
  userId: string,
  input: AvailabilityInput,
): Promise<Availability> {
  if (!isCurrent(input, ctx.clock.now())) throw invalidInput({ to: 'in_the_past' });
  const availability = { userId, ...input };
  await ctx.stores.availability.put(availability);
  await tellFriends(ctx, userId);
  return availability;
}

export async function clearAvailability(ctx: Context, userId: string): Promise<void> {
  await ctx.stores.availability.remove(userId);
  await tellFriends(ctx, userId);
}
