import { byId } from '@debei/core/collections';
import { afterAsking, afterClosing, isOpenFor, otherSideOf } from '@debei/core/friendship';
import type { FriendRequest, Friendship } from '@debei/core/schemas/friend';
import type { Person } from '@debei/core/schemas/user';
import { randomUUID } from 'node:crypto';
import { presentPerson } from '../accounts/people';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import { Refusal } from '../refusal';
import { announceTies } from './lost-sight';
import type { FriendshipRow } from './tables';

const presentFriendship = ({
  id,
  requesterId,
  addresseeId,
  status,
}: FriendshipRow): Friendship => ({
  id,
  requesterId,
  addresseeId,
  status: status === 'accepted' ? status : 'pending',
});

const standsFor = (row: FriendshipRow, userId: string): boolean =>
  row.status === 'accepted' || isOpenFor(row, userId);

export async function findPerson(ctx: Context, username: string): Promise<Person> {
  const user = await ctx.stores.users.byUsername(username);
  if (!user || user.deletionRequestedAt || user.suspendedAt) throw new Refusal('unknown_username');
  return presentPerson(ctx, user);
}

/** Newest first. */
export async function listRequests(ctx: Context, userId: string): Promise<FriendRequest[]> {
  const open = (await ctx.stores.friendships.involving(userId))
    .filter((row) => isOpenFor(row, userId))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt) || a.id.localeCompare(b.id));
  const people = byId(await ctx.stores.users.people(open.map((row) => otherSideOf(row, userId))));
  return open.flatMap((row) => {
    const person = people.get(otherSideOf(row, userId));
    if (!person || person.suspendedAt) return [];
    const direction = row.requesterId === userId ? 'outgoing' : 'incoming';
    return { id: row.id, direction, person: presentPerson(ctx, person), createdAt: row.createdAt };
  });
}

/** Only those for whom something looks different hear of it, or the signal would betray a decline. */
async function announceRequest(
  ctx: Context,
  before: FriendshipRow | undefined,
  after: FriendshipRow,
): Promise<void> {
  const pair = [after.requesterId, after.addresseeId];
  if (after.status === 'accepted' && before?.status !== 'accepted')
    return announceTies(ctx, 'friends', pair);
  const affected = pair.filter(
    (id) => isOpenFor(after, id) !== Boolean(before && isOpenFor(before, id)),
  );
  await ctx.live.markStale(affected, { topic: 'friends' });
}

export async function requestFriendship(
  ctx: Context,
  requesterId: string,
  username: string,
): Promise<Friendship> {
  const { id: addresseeId } = await findPerson(ctx, username);
  if (addresseeId === requesterId) throw new Refusal('thats_you');
  const pair = [requesterId, addresseeId] as const;

  const [before, after] = await ctx.stores.transaction(async (stores) => {
    await stores.friendships.lockPeople(pair);
    const blocks = await stores.blocks.involving(requesterId);
    if (blocks.some(({ blockedId }) => blockedId === addresseeId))
      throw new Refusal('person_blocked');
    const isBlocked = blocks.some(({ blockerId }) => blockerId === addresseeId);
    const earlier = await stores.friendships.between(pair);
    const saved: FriendshipRow = {
      ...afterAsking(earlier, { requesterId, addresseeId }, isBlocked),
      id: earlier?.id ?? randomUUID(),
      createdAt: earlier && standsFor(earlier, requesterId) ? earlier.createdAt : ctx.clock.now(),
    };
    await stores.friendships.put(saved);
    return [earlier, saved] as const;
  });

  if (after.status === 'pending' && before?.requesterId !== requesterId)
    await notify(ctx, [addresseeId], { kind: 'friendRequest', actorId: requesterId });
  await announceRequest(ctx, before, after);
  return presentFriendship(after);
}

const settle =
  (action: 'accept' | 'decline' | 'withdraw') =>
  async (ctx: Context, userId: string, id: string): Promise<Friendship> => {
    const side = action === 'withdraw' ? 'requesterId' : 'addresseeId';
    const [before, after] = await ctx.stores.transaction(async (stores) => {
      const found = await stores.friendships.byId(id);
      if (found?.[side] !== userId) throw new Refusal('not_found');
      await stores.friendships.lockPeople([found.requesterId, found.addresseeId]);
      const request = await stores.friendships.byId(id);
      if (request?.[side] !== userId) throw new Refusal('not_found');
      if (action === 'accept' && !standsFor(request, userId)) throw new Refusal('not_found');
      const saved: FriendshipRow = {
        ...request,
        status: action === 'accept' ? 'accepted' : afterClosing(request, userId),
      };
      await stores.friendships.put(saved);
      return [request, saved] as const;
    });
    await announceRequest(ctx, before, after);
    return presentFriendship(after);
  };

export const acceptRequest = settle('accept');
export const declineRequest = settle('decline');
export const withdrawRequest = settle('withdraw');
