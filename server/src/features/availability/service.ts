import { isCurrent } from '@debei/core/availability';
import type {
  Availability,
  AvailabilityChanges,
  AvailabilityInput,
} from '@debei/core/schemas/availability';
import type { Context } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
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

async function store(tx: Write, availability: Availability): Promise<Availability> {
  if (!isCurrent(availability, tx.now)) throw invalidInput({ to: 'in_the_past' });
  await tx.stores.availability.put(availability);
  await tellFriends(tx, availability.userId);
  return availability;
}

export const setAvailability = (
  ctx: Context,
  userId: string,
  input: AvailabilityInput,
): Promise<Availability> => write(ctx, { id: userId }, (tx) => store(tx, { userId, ...input }));

/** One that has ended or was cleared does not come back by a change. */
export function changeAvailability(
  ctx: Context,
  userId: string,
  changes: AvailabilityChanges,
): Promise<Availability> {
  return write(ctx, { id: userId }, async (tx) => {
    const [stored] = await tx.stores.availability.ofUsers([userId]);
    if (!stored || !isCurrent(stored, tx.now)) throw new Refusal('conflict');
    const changed = { ...stored, ...changes };
    if (changed.to <= changed.from) throw invalidInput({ to: 'end_before_start' });
    return store(tx, changed);
  });
}

export async function clearAvailability(ctx: Context, userId: string): Promise<void> {
  await write(ctx, { id: userId }, async (tx) => {
    await tx.stores.availability.remove(userId);
    await tellFriends(tx, userId);
  });
}
