/** Changes who is in a group, in a transaction that locked it. */
import { distinct } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import type { Instant } from '@debei/core/time';
import { Refusal } from '../refusal';
import type { Stores } from '../stores';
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

export async function lockRoster(stores: Stores, id: string): Promise<Roster | undefined> {
  const group = await stores.groups.lock(id);
  return group && rosterOf(group, await stores.groupMembers.ofGroups([id]));
}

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
export async function takeOut(stores: Stores, roster: Roster, userId: string): Promise<void> {
  const ownerId = roster.memberIds.find((id) => id !== userId);
  if (!ownerId) return stores.groups.remove(roster.id);
  await stores.groupMembers.remove(roster.id, userId);
  if (ownerId !== roster.ownerId) await stores.groups.update(roster.id, { ownerId });
}
