/** Changes who is in a group, in a write that locked it. */
import { distinct, groupBy } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import type { Instant } from '@debei/core/time';
import type { Stores } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import type { Write } from '../../platform/write';
import { announceTies } from '../friends/announce';
import { membersLeft } from './hooks';
import type { GroupMemberRow, GroupRow } from './tables';

export interface Roster extends GroupRow {
  /** The owner first, then the longest-standing. */
  memberIds: string[];
}

export function rosterOf(group: GroupRow, members: readonly GroupMemberRow[]): Roster {
  const byStanding = [...members]
    .sort((a, b) => a.joinedAt.localeCompare(b.joinedAt) || a.userId.localeCompare(b.userId))
    .map(({ userId }) => userId);
  return { ...group, memberIds: distinct([group.ownerId, ...byStanding]) };
}

export async function loadRosters(stores: Stores, groups: readonly GroupRow[]): Promise<Roster[]> {
  if (groups.length === 0) return [];
  const members = groupBy(
    await stores.groupMembers.ofGroups(groups.map(({ id }) => id)),
    ({ groupId }) => groupId,
  );
  return groups.map((group) => rosterOf(group, members.get(group.id) ?? []));
}

export const lockRosters = async (stores: Stores, ids: readonly string[]): Promise<Roster[]> =>
  loadRosters(stores, await stores.groups.lock(ids));

/** Gives those who are new. All of them must be the owner's friends. */
export async function takeIn(
  stores: Stores,
  { id: groupId, ownerId, memberIds }: Roster,
  userIds: readonly string[],
  joinedAt: Instant,
): Promise<string[]> {
  const fresh = distinct(userIds).filter((id) => !memberIds.includes(id));
  if (memberIds.length + fresh.length > LIMITS.groupMembers) throw new Refusal('group_full');
  const friends = new Set(await stores.friendships.friendIds(ownerId));
  if (!fresh.every((id) => friends.has(id))) throw new Refusal('not_friends');
  await stores.groupMembers.add(fresh.map((userId) => ({ groupId, userId, joinedAt })));
  return fresh;
}

/**
 * An owner's group passes to its longest-standing member, and ends with its last one. Nobody stays
 * under an owner whom a block parts them from, so such a member inherits only if nobody else can.
 */
export async function takeOut(
  tx: Write,
  rosters: readonly Roster[],
  userId: string,
): Promise<void> {
  const { groups, groupMembers } = tx.stores;
  const owned = rosters.filter(({ ownerId }) => ownerId === userId);
  const blocks =
    owned.length > 0
      ? await tx.stores.blocks.among(owned.flatMap(({ memberIds }) => memberIds))
      : [];
  const areApart = (...pair: string[]): boolean =>
    blocks.some(({ blockerId, blockedId }) => pair.includes(blockerId) && pair.includes(blockedId));

  const ended: string[] = [];
  const passedOn: GroupRow[] = [];
  for (const { memberIds, ...group } of owned) {
    const others = memberIds.filter((id) => id !== userId);
    const ownerId = others.find((id) => !others.some((other) => areApart(id, other))) ?? others[0];
    if (ownerId) passedOn.push({ ...group, ownerId });
    else ended.push(group.id);

    const userIds = others.filter((id) => ownerId && areApart(id, ownerId));
    if (userIds.length === 0) continue;
    await groupMembers.remove([group.id], userIds);
    await tx.raise(membersLeft, { groupIds: [group.id], userIds });
  }
  await groupMembers.remove(
    rosters.map(({ id }) => id),
    [userId],
  );
  await groups.put(passedOn);
  await groups.remove(ended);
}

/** Someone leaves or is removed. Whoever is removed knows the group's link, so that ends too. */
export async function dismiss(
  tx: Write,
  rosters: readonly Roster[],
  userId: string,
): Promise<void> {
  if (rosters.length === 0) return;
  const { groupMembers, groupLinks, groupInvitations } = tx.stores;
  const groupIds = rosters.map(({ id }) => id);
  announceTies(tx, 'groups', distinct(rosters.flatMap(({ memberIds }) => memberIds)));
  await groupMembers.remove(groupIds, [userId]);
  await groupInvitations.take(userId, groupIds);
  if (userId !== tx.actorId) await groupLinks.remove(groupIds);
  await tx.raise(membersLeft, { groupIds, userIds: [userId] });
  await takeOut(tx, rosters, userId);
}
