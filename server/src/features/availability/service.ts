import { isCurrent } from '@debei/core/availability';
import type { Availability, AvailabilityInput } from '@debei/core/schemas/availability';
import type { Context } from '../../platform/context';
import { invalidInput } from '../../platform/refusal';
import { markStale, type Write } from '../../platform/write';
import { write } from '../accounts/write';

async function tellFriends(tx: Write, userId: string): Promise<void> {
  const friendIds = await tx.stores.friendships.friendIds(userId);
  markStale(tx, [userId, ...friendIds], { topic: 'friends' });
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
  await write(ctx, { id: userId }, async (tx) => {
    await tx.stores.availability.put(availability);
    await tellFriends(tx, userId);
  });
  return availability;
}

export async function clearAvailability(ctx: Context, userId: string): Promise<void> {
  await write(ctx, { id: userId }, async (tx) => {
    await tx.stores.availability.remove(userId);
    await tellFriends(tx, userId);
  });
}
