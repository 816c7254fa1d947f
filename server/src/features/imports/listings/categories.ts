import { inferCategories } from '@debei/core/categories/infer';
import { chunksOf, distinct, groupBy } from '@debei/core/collections';
import type { Category } from '@debei/core/vocabulary';
import type { Stores } from '../../../platform/context';
import { paced } from '../../../platform/paced';
import type { FileEvent } from '../rows';
import type { Venue } from '../venues';

/** So many speak for each other. More at once would hold up requests. */
const INFERRED_TOGETHER = 250;

/** A guess for each row, from its words and from the other events of its source and its venue. */
export async function guessCategories(
  stores: Stores,
  rows: FileEvent[],
  venueOf: (row: FileEvent) => Venue,
): Promise<Map<FileEvent, Category>> {
  const guesses = new Map<FileEvent, Category>();
  if (rows.every(({ category }) => category)) return guesses;
  const productions = [...groupBy(rows, ({ location }) => location).values()].flatMap((here) =>
    [...groupBy(here, ({ title, category }) => `${category} ${title}`).values()].map((showings) => {
      const [row] = showings as [FileEvent];
      const { place } = venueOf(row);
      const { title, label, description, category } = row;
      return {
        showings,
        title,
        label,
        description,
        category,
        placeId: place?.id,
        venue: place?.name ?? row.location,
        venueType: place?.type,
      };
    }),
  );
  const listed = groupBy(
    await stores.listings.categoriesAt(distinct(productions.map(({ placeId }) => placeId))),
    ({ placeId }) => placeId,
  );
  for await (const some of paced(chunksOf(productions, INFERRED_TOGETHER))) {
    const categories = inferCategories(
      some,
      ({ placeId }) => listed.get(placeId ?? '')?.map(({ category }) => category) ?? [],
    );
    for (const [index, { showings }] of some.entries())
      for (const row of showings) guesses.set(row, categories[index] ?? 'other');
  }
  return guesses;
}
