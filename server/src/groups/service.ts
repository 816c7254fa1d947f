import { groupBy } from '@debei/core/collections';
import { alphabetically } from '@debei/core/name-order';
import type { Group, GroupLook, NewGroup } from '@debei/core/schemas/group';
import { randomUUID } from 'node:crypto';
import { loadPeople } from '../accounts/people';
import type { Context } from '../context';
import { announceTies, dropFromHiddenEvents } from '../friends/lost-sight';
import { Refusal } from '../refusal';
import type { Stores } from '../stores';
import { rosterOf, lockRoster, takeIn, takeOut, type Roster } from './members';
import type { GroupRow } from './tables';

async function presentGroups(ctx: Context, rows: readonly GroupRow[]): Promise<Group[]> {
  const memberships = await ctx.stores.groupMembers.ofGroups(rows.map(({ id }) => id));
  const people = await loadPeople(
    ctx,
    memberships.map(({ userId }) => userId),
  );
  const byGroup = groupBy(memberships, ({ groupId }) => groupId);
  return rows.map((row) => {
    const { id, name, ownerId, color, memberIds } = rosterOf(row, byGroup.get(row.id) ?? []);
    const members = memberIds.flatMap((userId) => people.get(userId) ?? []);
    return { id, name, ownerId, color, memberIds, members };
  });
}

export async function listGroups(ctx: Context, userId: string): Promise<Group[]> {
  const rows = await ctx.stores.groups.ofMember(userId);
  rows.sort((a, b) => alphabetically(a.name, b.name) || a.id.localeCompare(b.id));
  return presentGroups(ctx, rows);
}

export async function getGroup(ctx: Context, userId: string, id: string): Promise<Group> {
  const rows = (await ctx.stores.groups.ofMember(userId)).filter((row) => row.id === id);
  const [group] = await presentGroups(ctx, rows);
  if (!group) throw new Refusal('not_found');
  return group;
}

export async function createGroup(
  ctx: Context,
  ownerId: string,
  { memberIds, ...look }: NewGroup,
): Promise<Group> {
  const now = ctx.clock.now();
  const group = { ...look, id: randomUUID(), ownerId, createdAt: now };
  const added = await ctx.stores.transaction(async (stores) => {
    await stores.groups.add([group]);
    await stores.groupMembers.add([{ groupId: group.id, userId: ownerId, joinedAt: now }]);
    return takeIn(stores, rosterOf(group, []), memberIds, now);
  });
  await ctx.live.markStale([ownerId, ...added], { topic: 'groups' });
  return getGroup(ctx, ownerId, group.id);
}

/** A group that someone is not in answers like a missing one. */
async function lockAs(
  stores: Stores,
  role: 'owner' | 'member',
  userId: string,
  id: string,
): Promise<Roster> {
  const roster = await lockRoster(stores, id);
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
  await ctx.stores.transaction(async (stores) => {
    const { name, color } = await lockAs(stores, 'owner', userId, id);
    await stores.groups.update(id, { name, color, ...changes });
  });
  return announceGroup(ctx, userId, id);
}

export async function addMembers(
  ctx: Context,
  userId: string,
  id: string,
  memberIds: readonly string[],
): Promise<Group> {
  await ctx.stores.transaction(async (stores) =>
    takeIn(stores, await lockAs(stores, 'owner', userId, id), memberIds, ctx.clock.now()),
  );
  return announceGroup(ctx, userId, id);
}

async function announceGroup(ctx: Context, userId: string, id: string): Promise<Group> {
  const group = await getGroup(ctx, userId, id);
  await announceTies(ctx, 'groups', group.memberIds);
  return group;
}

/** The owner removes anyone, and anyone removes themselves. */
export async function removeMember(
  ctx: Context,
  userId: string,
  id: string,
  memberId: string,
): Promise<void> {
  const { memberIds, left } = await ctx.stores.transaction(async (stores) => {
    const roster = await lockAs(stores, memberId === userId ? 'member' : 'owner', userId, id);
    const events = await stores.events.byKey('groupId', [id]);
    await takeOut(stores, roster, memberId);
    return {
      ...roster,
      left: await dropFromHiddenEvents(stores, [memberId], events, ctx.clock.now()),
    };
  });
  await announceTies(ctx, 'groups', memberIds, left);
}

/** Its events stay, without the group. */
export async function deleteGroup(ctx: Context, userId: string, id: string): Promise<void> {
  const { memberIds, left } = await ctx.stores.transaction(async (stores) => {
    const roster = await lockAs(stores, 'owner', userId, id);
    const events = await stores.events.byKey('groupId', [id]);
    await stores.groups.remove(id);
    return {
      ...roster,
      left: await dropFromHiddenEvents(stores, roster.memberIds, events, ctx.clock.now()),
    };
  });
  await announceTies(ctx, 'groups', memberIds, left);
}
