import { plainUsername } from '@debei/core/friend-link';
import type { Person } from '@debei/core/schemas/user';
import { matchesSearch, searchText, searchWords } from '@debei/core/text';

/** A shorter list is quicker to read than to search. */
export const SEARCHABLE_FROM = 9;

export function searchPeople<Someone extends Person>(
  people: readonly Someone[],
  query: string,
): Someone[] {
  const words = searchWords(plainUsername(query));
  if (words.length === 0) return [...people];
  return people.filter(({ displayName, username }) =>
    matchesSearch(searchText(displayName, username), words),
  );
}
