/** A block hides each from the other. To the one who is blocked it looks like a deleted account. */
import { afterClosing } from '@debei/core/friendship';
import { byName } from '@debei/core/name-order';
import type { Person } from '@debei/core/schemas/user';
import type { Context, Stores } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { loadPeople } from '../accounts/people';
import { write } from '../accounts/write';
import { announceTies } from './announce';
import { peopleParted, personBlocked } from './hooks';

export async function listBlocked(ctx: Context, userId: string): Promise<Person[]> {
  const blocks = await ctx.stores.blocks.involving(userId);
  const people = await loadPeople(
    ctx,
    blocks.filter(({ blockerId }) => blockerId === userId).map(({ blockedId }) => blockedId),
  );
  return [...people.values()].sort(byName);
}

/** Ends the friendship or closes the request, and says whether the other person can tell. */
async function endBond(stores: Stores, blockerId: string, blockedId: string): Promise<boolean> {
  const bond = await stores.friendships.between([blockerId, blockedId]);
  if (!bond) return false;
  if (bond.status === 'accepted') {
    await stores.friendships.remove([bond.id]);
    return true;
  }
  await stores.friendships.put({ ...bond, status: afterClosing(bond, blockerId) });
  return bond.status === 'pending' && bond.requesterId === blockerId;
}

export async function block(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockedId === blockerId) throw new Refusal('thats_you');
  const pair = [blockerId, blockedId] as const;
  await write(ctx, { id: blockerId, with: [blockedId] }, async (tx) => {
    const { stores, now } = tx;
    const [person] = await stores.users.people([blockedId]);
    if (!person) throw new Refusal('not_found');
    await stores.blocks.add({ blockerId, blockedId, createdAt: now });
    announceTies(tx, 'friends', (await endBond(stores, blockerId, blockedId)) ? pair : [blockerId]);
    await tx.raise(peopleParted, { pair });
    await tx.raise(personBlocked, { pair });
  });
}

export const unblock = (ctx: Context, blockerId: string, blockedId: string): Promise<void> =>
  write(ctx, { id: blockerId }, async (tx) => {
    const { blocks, friendships } = tx.stores;
    const standing = await blocks.among([blockerId, blockedId]);
    if (!standing.some((each) => each.blockerId === blockerId)) return;
    await blocks.remove({ blockerId, blockedId });
    // What is left of their last request would swallow the next one.
    const bond = await friendships.between([blockerId, blockedId]);
    if (bond?.requesterId === blockedId) await friendships.remove([bond.id]);
    announceTies(tx, 'friends', [blockerId]);
  });
