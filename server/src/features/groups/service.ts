import type { Group, GroupLook, NewGroup } from '@debei/core/schemas/group';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { idFor } from '../../platform/tokens';
import { markStale, type Write } from '../../platform/write';
import { write } from '../accounts/write';
import { announceTies } from '../friends/announce';
import { membersLeft } from './hooks';
import { getGroup } from './list';
import { lockRosters, rosterOf, takeIn, takeOut, type Roster } from './members';

export async function createGroup(
  ctx: Context,
  ownerId: string,
  { memberIds, clientId, ...look }: NewGroup,
): Promise<Group> {
  const id = idFor('group', ownerId, clientId);
  await write(ctx, { id: ownerId, with: memberIds }, async (tx) => {
    const { stores, now } = tx;
    if ((await stores.groups.lock([id])).length > 0) return;
    const group = { ...look, id, ownerId, createdAt: now };
    await stores.groups.put([group]);
    await stores.groupMembers.add([{ groupId: id, userId: ownerId, joinedAt: now }]);
    const added = await takeIn(stores, rosterOf(group, []), memberIds, now);
    markStale(tx, [ownerId, ...added], { topic: 'groups' });
  });
  return getGroup(ctx, ownerId, id);
}

/** A group that someone is not in answers like a missing one. */
async function lockAs(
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
    announceTies(tx, 'groups', roster.memberIds);
    await tx.stores.groupMembers.remove([id], [memberId]);
    await tx.raise(membersLeft, { groupId: id, userIds: [memberId] });
    await takeOut(tx.stores, [roster], memberId);
  });

/** Its events stay, without the group. */
export const deleteGroup = (ctx: Context, userId: string, id: string): Promise<void> =>
  write(ctx, { id: userId }, async (tx) => {
    const { memberIds } = await lockAs(tx, 'owner', userId, id);
    announceTies(tx, 'groups', memberIds);
    await tx.stores.groupMembers.remove([id], memberIds);
    await tx.raise(membersLeft, { groupId: id, userIds: memberIds });
    await tx.stores.groups.remove([id]);
  });
