/** Changes who is in a group, in a write that locked it. */
import { distinct, groupBy } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import type { Instant } from '@debei/core/time';
import type { Stores } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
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

/** An owner's group passes to its longest-standing member, and ends with its last one. */
export async function takeOut(
  stores: Stores,
  rosters: readonly Roster[],
  userId: string,
): Promise<void> {
  const ended: string[] = [];
  const passedOn: GroupRow[] = [];
  for (const { memberIds, ...group } of rosters) {
    const ownerId = memberIds.find((id) => id !== userId);
    if (!ownerId) ended.push(group.id);
    else if (ownerId !== group.ownerId) passedOn.push({ ...group, ownerId });
  }
  await stores.groupMembers.remove(
    rosters.map(({ id }) => id),
    [userId],
  );
  await stores.groups.put(passedOn);
  await stores.groups.remove(ended);
}
