import { judgeAmong, weigh } from '@debei/core/categories/infer';
import { distinct, groupBy } from '@debei/core/collections';
import type { Category } from '@debei/core/vocabulary';
import type { Stores } from '../../../platform/context';
import { paced } from '../../../platform/paced';
import type { FileEvent } from '../rows';
import type { Venue } from '../venues';

/** A guess for each row, from its words and from the other events of its source and its venue. */
export async function guessCategories(
  stores: Stores,
  rows: FileEvent[],
  venueOf: (row: FileEvent) => Venue,
): Promise<Map<FileEvent, Category>> {
  const guesses = new Map<FileEvent, Category>();
  if (rows.every(({ category }) => category)) return guesses;

  const productions = [];
  const alike = groupBy(rows, (row) => JSON.stringify([row.location, row.category, row.title]));
  for await (const showings of paced(alike.values())) {
    const [row] = showings as [FileEvent];
    const { place } = venueOf(row);
    const { title, label, description, category } = row;
    const at = { placeId: place?.id, venue: place?.name ?? row.location, venueType: place?.type };
    productions.push(weigh({ showings, title, label, description, category, ...at }));
  }
  const listed = groupBy(
    await stores.listings.categoriesAt(distinct(productions.map(({ event }) => event.placeId))),
    ({ placeId }) => placeId,
  );
  const judge = judgeAmong(
    productions,
    ({ placeId }) => listed.get(placeId ?? '')?.map(({ category }) => category) ?? [],
  );
  for await (const production of paced(productions)) {
    const category = judge(production);
    for (const row of production.event.showings) guesses.set(row, category);
  }
  return guesses;
}
