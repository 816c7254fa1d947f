import { InvalidCursor, readCursor, readNumber, writeCursor } from '@debei/core/discovery/cursor';
import { compareText } from '@debei/core/discovery/listing';
import { Shortlist } from '@debei/core/discovery/shortlist';
import { LIMITS } from '@debei/core/limits';
import type { OffsetQuery, Page, PageQuery } from '@debei/core/schemas/fields';
import { invalidInput } from '../refusal';

export function refusingBadCursor<Result>(makePage: () => Result): Result {
  try {
    return makePage();
  } catch (error) {
    throw error instanceof InvalidCursor ? invalidInput({ cursor: 'invalid' }) : error;
  }
}

const pageFrom = <Item>(rest: readonly Item[], cursor: number, size: number): Page<Item> => ({
  items: rest.slice(0, size),
  nextCursor: rest.length > size ? String(cursor + size) : null,
});

/** One page of a list that nearly always fits on the first. */
export const slicePage = <Item>(
  items: readonly Item[],
  { cursor }: OffsetQuery,
  size: number = LIMITS.peoplePage,
): Page<Item> => pageFrom(items.slice(cursor), cursor, size);

export interface Window {
  offset: number;
  limit: number;
}

/** Reads one row more than the page holds, which tells whether another page follows. */
export async function readPage<Item>(
  { cursor }: OffsetQuery,
  size: number,
  read: (window: Window) => Promise<Item[]>,
): Promise<Page<Item>> {
  return pageFrom(await read({ offset: cursor, limit: size + 1 }), cursor, size);
}

const ORDER = 'rank';

export interface Ranked {
  id: string;
  rank: number;
}

const compare = (a: Ranked, b: Ranked): number => a.rank - b.rank || compareText(a.id, b.id);

function readKey(cursor: string): Ranked {
  const [rank, id = ''] = readCursor(cursor, ORDER, 2);
  return { rank: readNumber(rank), id };
}

/** One page of items that come in any order, lowest rank first. */
export function rankedPage<Item extends Ranked>(
  items: Iterable<Item>,
  { cursor, limit }: PageQuery,
): Page<Item> {
  const after = cursor ? refusingBadCursor(() => readKey(cursor)) : null;
  const shortlist = new Shortlist<Ranked, Item>(compare, limit, after);
  for (const item of items) shortlist.offer(item);
  return shortlist.page(({ rank, id }) => writeCursor(ORDER, rank, id));
}
