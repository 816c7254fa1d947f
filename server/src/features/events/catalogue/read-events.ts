import { chunksOf, ensure } from '@debei/core/collections';
import type { Instant } from '@debei/core/time';
import type { Stores } from '../../../platform/context';
import type { EventRow } from '../tables';

/** Rows are parsed in one go, so other requests wait no longer than for so many. */
const ROWS_AT_ONCE = 500;
const NO_ITEMS = Object.freeze([]);

const UTF8 = Symbol('description');
const UNPACKED: PropertyDescriptor = {
  enumerable: true,
  get(this: { [UTF8]: string | null }): string | null {
    return this[UTF8] && Buffer.from(this[UTF8], 'latin1').toString();
  },
};

/**
 * Descriptions are most of the catalogue, and a single dash or quotation mark makes V8 spend two
 * bytes on each of their characters. As UTF-8 they take about half.
 */
function packed({ description, ...others }: EventRow): EventRow {
  return Object.defineProperties(others, {
    [UTF8]: { value: description && Buffer.from(description).toString('latin1') },
    description: UNPACKED,
  }) as EventRow;
}

/** Public events by id. Empty lists and equal short texts, such as towns and times, share one copy. */
export async function readEvents(
  stores: Stores,
  ids: readonly string[],
  from: Instant,
): Promise<Map<string, EventRow>> {
  const events = new Map<string, EventRow>();
  const texts = new Map<string, string>();
  for (const chunk of chunksOf(ids, ROWS_AT_ONCE)) {
    for (const row of await stores.catalogue.events(chunk, from)) {
      for (const column in row) {
        const value = row[column as keyof EventRow];
        if (typeof value === 'string' && value.length < 60)
          Reflect.set(row, column, ensure(texts, value, String));
        else if (Array.isArray(value) && value.length === 0) Reflect.set(row, column, NO_ITEMS);
      }
      events.set(row.id, packed(row));
    }
  }
  return events;
}
