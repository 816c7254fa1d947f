import { byId } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import { alphabetically } from '@debei/core/name-order';
import type { OffsetQuery, Page } from '@debei/core/schemas/fields';
import type { Group } from '@debei/core/schemas/group';
import type { Context } from '../../platform/context';
import { slicePage } from '../../platform/http/paging';
import { Refusal } from '../../platform/refusal';
import { presentPerson } from '../accounts/people';
import { loadRosters } from './members';
import type { GroupRow } from './tables';

const MEMBERS_IN_LIST = 5;

/** Leaves out members who are hidden from the viewer or suspended, and a suspended owner's groups. */
export async function presentGroups(
  ctx: Context,
  viewerId: string,
  rows: readonly GroupRow[],
  membersShown = Infinity,
): Promise<Group[]> {
  if (rows.length === 0) return [];
  const { stores } = ctx;
  const [rosters, hiddenIds] = await Promise.all([
    loadRosters(stores, rows),
    stores.blocks.hiddenFrom(viewerId),
  ]);
  for (const roster of rosters)
    roster.memberIds = roster.memberIds.filter((id) => !hiddenIds.includes(id));
  const named = await stores.users.people(
    rosters.flatMap(({ memberIds }) => memberIds.slice(0, membersShown)),
  );
  const people = byId(
    named.filter(({ suspendedAt }) => !suspendedAt).map((row) => presentPerson(ctx, row)),
  );
  return rosters.flatMap(({ id, name, ownerId, color, memberIds }) => {
    const members = memberIds.slice(0, membersShown).flatMap((userId) => people.get(userId) ?? []);
    return people.has(ownerId) ? { id, name, ownerId, color, memberIds, members } : [];
  });
}

export const groupsByName = async ({ stores }: Context, userId: string): Promise<GroupRow[]> =>
  (await stores.groups.ofMember(userId)).sort(
    (a, b) => alphabetically(a.name, b.name) || a.id.localeCompare(b.id),
  );

export async function listGroups(
  ctx: Context,
  userId: string,
  query: OffsetQuery,
): Promise<Page<Group>> {
  const { items, nextCursor } = slicePage(await groupsByName(ctx, userId), query, LIMITS.groupPage);
  return { items: await presentGroups(ctx, userId, items, MEMBERS_IN_LIST), nextCursor };
}

export async function getGroup(ctx: Context, userId: string, id: string): Promise<Group> {
  const rows = (await ctx.stores.groups.ofMember(userId)).filter((row) => row.id === id);
  const [group] = await presentGroups(ctx, userId, rows);
  if (!group) throw new Refusal('not_found');
  return group;
}
