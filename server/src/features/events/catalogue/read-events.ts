import { chunksOf, ensure } from '@debei/core/collections';
import type { Instant } from '@debei/core/time';
import type { Stores } from '../../../platform/context';
import { paced } from '../../../platform/paced';
import type { EventFacts, EventRow } from '../tables';

/** Rows are parsed in one go, so other requests wait no longer than for so many. */
const ROWS_AT_ONCE = 500;
const NO_ITEMS = Object.freeze([]);

/** Empty lists and equal short texts, such as towns and times, share one copy. */
function slimmed(row: EventRow, texts: Map<string, string>): EventFacts {
  row.description = null;
  for (const column in row) {
    const value = row[column as keyof EventRow];
    if (typeof value === 'string' && value.length < 60)
      Reflect.set(row, column, ensure(texts, value, String));
    else if (Array.isArray(value) && value.length === 0) Reflect.set(row, column, NO_ITEMS);
  }
  return row;
}

/** The public events among `ids`. A description is given beside its event, so that it is not kept. */
export async function* readEvents(
  stores: Stores,
  ids: readonly string[],
  from: Instant,
): AsyncGenerator<{ event: EventFacts; description: string | null }> {
  const texts = new Map<string, string>();
  for (const chunk of chunksOf(ids, ROWS_AT_ONCE))
    for await (const row of paced(await stores.catalogue.events(chunk, from)))
      yield { description: row.description, event: slimmed(row, texts) };
}
