/** The two ways into a group that need no friendship: its link, and an invitation. */
import { byId, distinct } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import { groupLinkPath } from '@debei/core/links/addresses';
import type { Group, GroupLink, GroupPreview } from '@debei/core/schemas/group';
import { firstName } from '@debei/core/text';
import type { Context, Stores } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { newLinkToken } from '../../platform/tokens';
import { markStale, type Write } from '../../platform/write';
import { write } from '../accounts/write';
import { announceTies } from '../friends/announce';
import { membersJoined } from './hooks';
import { getGroup } from './list';
import { loadRosters, lockRosters, type Roster } from './members';
import { lockAs } from './service';

/** Leaves out the groups of a suspended owner. */
async function previewGroups(stores: Stores, ids: readonly string[]): Promise<GroupPreview[]> {
  if (ids.length === 0) return [];
  const rosters = await loadRosters(stores, await stores.groups.byIds(ids));
  const owners = byId(await stores.users.people(rosters.map(({ ownerId }) => ownerId)));
  return rosters.flatMap(({ id, name, color, ownerId, memberIds }) => {
    const owner = owners.get(ownerId);
    if (!owner || owner.suspendedAt) return [];
    return {
      id,
      name,
      color,
      ownerFirstName: firstName(owner.displayName),
      memberCount: memberIds.length,
    };
  });
}

/** For a locked group. A second time it does nothing. */
async function enter(tx: Write, roster: Roster | undefined, userId: string): Promise<void> {
  const { stores, now } = tx;
  const [owner] = await stores.users.people(distinct([roster?.ownerId]));
  if (
    !roster ||
    !owner ||
    owner.suspendedAt ||
    (await stores.blocks.among([owner.id, userId])).length > 0
  )
    throw new Refusal('not_found');
  const { id: groupId, memberIds } = roster;
  if (memberIds.includes(userId)) return;
  if (memberIds.length >= LIMITS.groupMembers) throw new Refusal('group_full');

  await stores.groupMembers.add([{ groupId, userId, joinedAt: now }]);
  await tx.raise(membersJoined, { groupId, userIds: [userId] });
  announceTies(tx, 'groups', [...memberIds, userId]);
}

/** Any member may pass the link on. */
export const shareGroupLink = (ctx: Context, userId: string, groupId: string): Promise<GroupLink> =>
  write(ctx, { id: userId }, async (tx) => {
    await lockAs(tx, 'member', userId, groupId);
    let link = await tx.stores.groupLinks.find({ groupId });
    if (!link) await tx.stores.groupLinks.add((link = { groupId, token: newLinkToken() }));
    return { token: link.token, url: ctx.settings.PUBLIC_URL + groupLinkPath(link.token) };
  });

export const resetGroupLink = (ctx: Context, userId: string, groupId: string): Promise<void> =>
  write(ctx, { id: userId }, async (tx) => {
    await lockAs(tx, 'owner', userId, groupId);
    await tx.stores.groupLinks.remove([groupId]);
  });

export async function previewGroupLink({ stores }: Context, token: string): Promise<GroupPreview> {
  const link = await stores.groupLinks.find({ token });
  const [preview] = await previewGroups(stores, distinct([link?.groupId]));
  if (!preview) throw new Refusal('not_found');
  return preview;
}

export async function joinByLink(ctx: Context, userId: string, token: string): Promise<Group> {
  const { id } = await previewGroupLink(ctx, token);
  await write(ctx, { id: userId, at: id }, async (tx) => {
    const [roster] = await lockRosters(tx.stores, [id]);
    if (!(await tx.stores.groupLinks.find({ token }))) throw new Refusal('not_found');
    await tx.stores.groupInvitations.take(userId, [id]);
    await enter(tx, roster, userId);
  });
  return getGroup(ctx, userId, id);
}

export const invitedGroupIds = async (stores: Stores, userId: string): Promise<string[]> =>
  (await stores.users.rowsIn('groupInvitations', 'userId', userId)).map(({ groupId }) => groupId);

export async function listGroupInvitations(
  { stores }: Context,
  userId: string,
): Promise<GroupPreview[]> {
  const ids = await invitedGroupIds(stores, userId);
  const joined = byId(ids.length > 0 ? await stores.groups.ofMember(userId) : []);
  return previewGroups(
    stores,
    ids.filter((id) => !joined.has(id)),
  );
}

export async function acceptGroupInvitation(
  ctx: Context,
  userId: string,
  id: string,
): Promise<Group> {
  await write(ctx, { id: userId }, async (tx) => {
    const [roster] = await lockRosters(tx.stores, [id]);
    if ((await tx.stores.groupInvitations.take(userId, [id])).length > 0)
      await enter(tx, roster, userId);
  });
  return getGroup(ctx, userId, id);
}

/** The owner is not told. */
export const declineGroupInvitation = (ctx: Context, userId: string, id: string): Promise<void> =>
  write(ctx, { id: userId }, async (tx) => {
    await tx.stores.groupInvitations.take(userId, [id]);
    markStale(tx, [userId], { topic: 'groups' });
  });
