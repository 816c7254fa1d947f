import { fold, matchesSearch } from '../text';
import postcodes from './data/postcodes.json' with { type: 'json' };
import { LOCALITIES } from './localities';
import { nameKey, TOWNS, wordsOf, type Town } from './towns';

export interface FoundTown extends Town {
  /** The localities or postcodes by which it was found, if not by its name. */
  by: string[];
}

// "Sank" is on its way to "Sankt", which only as a whole word becomes "st".
const formsOf = (name: string): string[] => [nameKey(name), fold(name.replace('St.', 'Sankt'))];

const PARTS = [...LOCALITIES, ...postcodes.map(({ code, town }) => ({ name: code, town }))].map(
  ({ name, town }) => ({
    name,
    town,
    key: nameKey(name),
    withTown: ` ${nameKey(`${town} ${name} ${town}`)}`,
  }),
);

/**
 * For a list that narrows while typing: first the towns whose names start with the query, then
 * those whose names hold it, then those with such a locality or postcode.
 */
export function searchTowns(query: string): FoundTown[] {
  const words = wordsOf(query);
  const typed = words.join(' ');
  const leads = ({ name }: Town): number =>
    Number(formsOf(name).some((form) => form.startsWith(typed)));
  const named = TOWNS.filter(({ name }) => matchesSearch(formsOf(name).join(' '), words)).sort(
    (a, b) => leads(b) - leads(a),
  );
  const parts = PARTS.filter(
    ({ key, withTown }) => withTown.includes(` ${typed}`) || ` ${typed} `.includes(` ${key} `),
  );
  const others = TOWNS.filter((town) => !named.includes(town)).map((town) => ({
    ...town,
    by: parts.filter((part) => part.town === town.name).map(({ name }) => name),
  }));
  return [
    ...named.map((town) => ({ ...town, by: [] })),
    ...others.filter(({ by }) => by.length > 0),
  ];
}
