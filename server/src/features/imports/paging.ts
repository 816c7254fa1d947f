import type { OffsetQuery, Page } from '@debei/core/schemas/fields';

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
  const rows = await read({ offset: cursor, limit: size + 1 });
  return {
    items: rows.slice(0, size),
    nextCursor: rows.length > size ? String(cursor + size) : null,
  };
}
