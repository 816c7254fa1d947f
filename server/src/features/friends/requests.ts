import { byId } from '@debei/core/collections';
import { usernameIn } from '@debei/core/friend-link';
import { afterAsking, afterClosing, isOpenFor, otherSideOf } from '@debei/core/friendship';
import type { FriendRequest, Friendship } from '@debei/core/schemas/friend';
import type { Person } from '@debei/core/schemas/user';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { markStale, type Write } from '../../platform/write';
import { presentPerson } from '../accounts/people';
import { write } from '../accounts/write';
import { notify } from '../notices/notify';
import { announceTies } from './announce';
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

export async function findPerson(ctx: Context, typed: string): Promise<Person> {
  const user = await ctx.stores.users.byUsername(usernameIn(typed, ctx.settings.PUBLIC_URL));
  if (!user || user.deletionRequestedAt || user.suspendedAt) throw new Refusal('unknown_username');
  return presentPerson(ctx, user);
}

/** Newest first. */
export async function listRequests(ctx: Context, userId: string): Promise<FriendRequest[]> {
  const open = (await ctx.stores.friendships.involving(userId))
    .filter((row) => isOpenFor(row, userId))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt) || a.id.localeCompare(b.id));
  if (open.length === 0) return [];
  const hiddenIds = await ctx.stores.blocks.hiddenFrom(userId);
  const others = open
    .map((row) => otherSideOf(row, userId))
    .filter((id) => !hiddenIds.includes(id));
  const people = byId(await ctx.stores.users.people(others));
  return open.flatMap((row) => {
    const person = people.get(otherSideOf(row, userId));
    if (!person || person.suspendedAt) return [];
    const direction = row.requesterId === userId ? 'outgoing' : 'incoming';
    return { id: row.id, direction, person: presentPerson(ctx, person), createdAt: row.createdAt };
  });
}

/** Only those for whom something looks different hear of it, or the signal would betray a decline. */
function announceRequest(tx: Write, before: FriendshipRow | undefined, after: FriendshipRow): void {
  const pair = [after.requesterId, after.addresseeId];
  if (after.status === 'accepted' && before?.status !== 'accepted') {
    if (tx.actorId) notify(tx, pair, { kind: 'friendAccepted', actorId: tx.actorId });
    return announceTies(tx, 'friends', pair);
  }
  const affected = pair.filter(
    (id) => isOpenFor(after, id) !== Boolean(before && isOpenFor(before, id)),
  );
  markStale(tx, affected, { topic: 'friends' });
}

export async function requestFriendship(
  ctx: Context,
  requesterId: string,
  username: string,
): Promise<Friendship> {
  const { id: addresseeId } = await findPerson(ctx, username);
  if (addresseeId === requesterId) throw new Refusal('thats_you');
  const pair = [requesterId, addresseeId] as const;

  return write(ctx, { id: requesterId, with: [addresseeId] }, async (tx) => {
    const { stores, now } = tx;
    const [addressee] = await stores.users.people([addresseeId]);
    const blocks = await stores.blocks.among(pair);
    if (blocks.some(({ blockerId }) => blockerId === requesterId))
      throw new Refusal('person_blocked');
    if (!addressee || blocks.length > 0) throw new Refusal('unknown_username');
    const earlier = await stores.friendships.between(pair);
    const saved: FriendshipRow = {
      ...afterAsking(earlier, { requesterId, addresseeId }),
      id: earlier?.id ?? randomUUID(),
      createdAt: earlier && standsFor(earlier, requesterId) ? earlier.createdAt : now,
    };
    await stores.friendships.put(saved);
    if (saved.status === 'pending' && earlier?.requesterId !== requesterId)
      notify(tx, [addresseeId], { kind: 'friendRequest', actorId: requesterId });
    announceRequest(tx, earlier, saved);
    return presentFriendship(saved);
  });
}

const settle =
  (action: 'accept' | 'decline' | 'withdraw') =>
  async (ctx: Context, userId: string, id: string): Promise<Friendship> => {
    const side = action === 'withdraw' ? 'requesterId' : 'addresseeId';
    const found = await ctx.stores.friendships.byId(id);
    if (found?.[side] !== userId) throw new Refusal('not_found');
    return write(ctx, { id: userId, with: [otherSideOf(found, userId)] }, async (tx) => {
      const request = await tx.stores.friendships.byId(id);
      if (request?.[side] !== userId) throw new Refusal('not_found');
      if (action === 'accept' && !standsFor(request, userId)) throw new Refusal('not_found');
      const saved: FriendshipRow = {
        ...request,
        status: action === 'accept' ? 'accepted' : afterClosing(request, userId),
      };
      await tx.stores.friendships.put(saved);
      announceRequest(tx, request, saved);
      return presentFriendship(saved);
    });
  };

export const acceptRequest = settle('accept');
export const declineRequest = settle('decline');
export const withdrawRequest = settle('withdraw');

/** Takes a decline back. The one who asked never knew of it. */
export async function restoreRequest(ctx: Context, userId: string, id: string): Promise<void> {
  const found = await ctx.stores.friendships.byId(id);
  if (found?.addresseeId !== userId) throw new Refusal('not_found');
  await write(ctx, { id: userId, with: [found.requesterId] }, async (tx) => {
    const { friendships, blocks } = tx.stores;
    const request = await friendships.byId(id);
    const areApart = (await blocks.among([userId, found.requesterId])).length > 0;
    if (request?.addresseeId !== userId || areApart || !isOpenFor(request, request.requesterId))
      throw new Refusal('not_found');
    const saved: FriendshipRow = { ...request, status: 'pending' };
    await friendships.put(saved);
    announceRequest(tx, request, saved);
  });
}
