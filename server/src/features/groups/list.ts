import { LIMITS } from '@debei/core/limits';
import { alphabetically } from '@debei/core/name-order';
import type { OffsetQuery, Page } from '@debei/core/schemas/fields';
import type { Group } from '@debei/core/schemas/group';
import type { Context } from '../../platform/context';
import { slicePage } from '../../platform/http/paging';
import { Refusal } from '../../platform/refusal';
import { loadPeople } from '../accounts/people';
import { loadRosters } from './members';
import type { GroupRow } from './tables';

const MEMBERS_IN_LIST = 5;

export async function presentGroups(
  ctx: Context,
  rows: readonly GroupRow[],
  membersShown = Infinity,
): Promise<Group[]> {
  const rosters = await loadRosters(ctx.stores, rows);
  const people = await loadPeople(
    ctx,
    rosters.flatMap(({ memberIds }) => memberIds.slice(0, membersShown)),
  );
  return rosters.map(({ id, name, ownerId, color, memberIds }) => {
    const members = memberIds.slice(0, membersShown).flatMap((userId) => people.get(userId) ?? []);
    return { id, name, ownerId, color, memberIds, members };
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
  return { items: await presentGroups(ctx, items, MEMBERS_IN_LIST), nextCursor };
}

export async function getGroup(ctx: Context, userId: string, id: string): Promise<Group> {
  const rows = (await ctx.stores.groups.ofMember(userId)).filter((row) => row.id === id);
  const [group] = await presentGroups(ctx, rows);
  if (!group) throw new Refusal('not_found');
  return group;
}
