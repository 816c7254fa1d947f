/** To the other person a block looks like an unfriending, or like nothing at all. */
import { afterClosing } from '@debei/core/friendship';
import { byName } from '@debei/core/name-order';
import type { Person } from '@debei/core/schemas/user';
import { loadPeople } from '../accounts/people';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { Stores } from '../stores';
import { announceTies } from './lost-sight';
import { dropFromEachOthersEvents } from './service';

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

/** Takes back the invitations that have no answer, and says whether there were any. */
async function endInvitations(stores: Stores, inviterId: string, userId: string): Promise<boolean> {
  const invitedTo = (await stores.guests.ofUser(userId))
    .filter((guest) => guest.status === 'invited' && guest.inviterId === inviterId)
    .map(({ eventId }) => eventId);
  const answers = await stores.rsvps.ofUser(userId, invitedTo);
  const answered = new Set(answers.map(({ eventId }) => eventId));
  const pending = invitedTo.filter((eventId) => !answered.has(eventId));
  await stores.guests.remove(userId, pending);
  return pending.length > 0;
}

export async function block(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockedId === blockerId) throw new Refusal('thats_you');
  const [person] = await ctx.stores.users.people([blockedId]);
  if (!person) throw new Refusal('not_found');
  const pair = [blockerId, blockedId];
  const now = ctx.clock.now();

  const { events, affected } = await ctx.stores.transaction(async (stores) => {
    await stores.friendships.lockPeople(pair);
    await stores.blocks.add({ blockerId, blockedId, createdAt: now });
    const lostBond = await endBond(stores, blockerId, blockedId);
    const left = await dropFromEachOthersEvents(stores, pair, now);
    await endInvitations(stores, blockedId, blockerId);
    const lostInvitation = await endInvitations(stores, blockerId, blockedId);
    return {
      events: left,
      affected: lostBond || lostInvitation || left.length > 0 ? pair : [blockerId],
    };
  });
  await announceTies(ctx, 'friends', affected, events);
}

export async function unblock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  await ctx.stores.blocks.remove({ blockerId, blockedId });
  await announceTies(ctx, 'friends', [blockerId]);
}
