import { distinct } from '@debei/core/collections';
import type { Person } from '@debei/core/schemas/user';
import type { Parts } from '../../platform/context';
import type { PersonRow } from './tables';

export const presentPerson = (
  { settings }: Pick<Parts, 'settings'>,
  { id, username, displayName, avatarId }: Omit<PersonRow, 'suspendedAt'>,
): Person => ({
  id,
  username,
  displayName,
  avatarUrl: avatarId && `${settings.PUBLIC_URL}/api/avatars/${avatarId}`,
});

/** People by id. Deleted accounts are missing from the result. */
export async function loadPeople(
  ctx: Pick<Parts, 'settings' | 'stores'>,
  ids: Iterable<string | null | undefined>,
): Promise<Map<string, Person>> {
  const wanted = distinct(ids);
  const rows = wanted.length > 0 ? await ctx.stores.users.people(wanted) : [];
  return new Map(rows.map((row) => [row.id, presentPerson(ctx, row)]));
}
