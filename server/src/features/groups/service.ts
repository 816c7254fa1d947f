import type { Group, GroupLook, NewGroup } from '@debei/core/schemas/group';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { idFor } from '../../platform/tokens';
import { markStale, type Write } from '../../platform/write';
import { write } from '../accounts/write';
import { announceTies } from '../friends/announce';
import { membersJoined, membersLeft } from './hooks';
import { getGroup } from './list';
import { dismiss, lockRosters, rosterOf, takeIn, type Roster } from './members';
import type { GroupRow } from './tables';

/** Null if a request with the same `clientId` has made it already. */
export async function foundGroup(
  { stores, now }: Write,
  fields: Omit<GroupRow, 'createdAt'>,
): Promise<Roster | null> {
  if ((await stores.groups.lock([fields.id])).length > 0) return null;
  const group = { ...fields, createdAt: now };
  await stores.groups.put([group]);
  await stores.groupMembers.add([{ groupId: group.id, userId: group.ownerId, joinedAt: now }]);
  return rosterOf(group, []);
}

export async function createGroup(
  ctx: Context,
  ownerId: string,
  { memberIds, clientId, ...look }: NewGroup,
): Promise<Group> {
  const id = idFor('group', ownerId, clientId);
  await write(ctx, { id: ownerId, with: memberIds }, async (tx) => {
    const roster = await foundGroup(tx, { ...look, id, ownerId });
    if (!roster) return;
    const added = await takeIn(tx.stores, roster, memberIds, tx.now);
    markStale(tx, [ownerId, ...added], { topic: 'groups' });
  });
  return getGroup(ctx, ownerId, id);
}

/** A group that someone is not in answers like a missing one. */
export async function lockAs(
  { stores }: Write,
  role: 'owner' | 'member',
  userId: string,
  id: string,
): Promise<Roster> {
  const [roster] = await lockRosters(stores, [id]);
  if (!roster?.memberIds.includes(userId)) throw new Refusal('not_found');
  if (role === 'owner' && roster.ownerId !== userId) throw new Refusal('forbidden');
  return roster;
}

export async function editGroup(
  ctx: Context,
  userId: string,
  id: string,
  changes: Partial<GroupLook>,
): Promise<Group> {
  await write(ctx, { id: userId }, async (tx) => {
    const { memberIds, ...group } = await lockAs(tx, 'owner', userId, id);
    await tx.stores.groups.put([{ ...group, ...changes }]);
    announceTies(tx, 'groups', memberIds);
  });
  return getGroup(ctx, userId, id);
}

export async function addMembers(
  ctx: Context,
  userId: string,
  id: string,
  memberIds: readonly string[],
): Promise<Group> {
  await write(ctx, { id: userId, with: memberIds }, async (tx) => {
    const roster = await lockAs(tx, 'owner', userId, id);
    const added = await takeIn(tx.stores, roster, memberIds, tx.now);
    await tx.raise(membersJoined, { groupId: id, userIds: added });
    announceTies(tx, 'groups', [...roster.memberIds, ...added]);
  });
  return getGroup(ctx, userId, id);
}

/** The owner removes anyone, and anyone removes themselves. */
export const removeMember = (
  ctx: Context,
  userId: string,
  id: string,
  memberId: string,
): Promise<void> =>
  write(ctx, { id: userId, with: [memberId] }, async (tx) => {
    const roster = await lockAs(tx, memberId === userId ? 'member' : 'owner', userId, id);
    if (roster.memberIds.includes(memberId)) await dismiss(tx, [roster], memberId);
  });

/** Its events stay, without the group. */
export const deleteGroup = (ctx: Context, userId: string, id: string): Promise<void> =>
  write(ctx, { id: userId }, async (tx) => {
    const { memberIds } = await lockAs(tx, 'owner', userId, id);
    announceTies(tx, 'groups', memberIds);
    await tx.stores.groupMembers.remove([id], memberIds);
    await tx.raise(membersLeft, { groupIds: [id], userIds: memberIds, isDissolved: true });
    await tx.stores.groups.remove([id]);
  });
