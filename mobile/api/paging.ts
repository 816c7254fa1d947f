import type { Page } from '@debei/core/schemas/fields';
import type { FetchArgs } from '@reduxjs/toolkit/query';
import type { RequestError } from './errors';

/** Null asks for the first page. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of a list that the server pages with `nextCursor`. */
export const byCursor = {
  initialPageParam: null as Cursor,
  getNextPageParam: ({ nextCursor }: { nextCursor: Cursor }): Cursor => nextCursor,
};

export const pageRequest = (url: string, cursor: Cursor, params?: object): FetchArgs => ({
  url,
  params: { ...params, cursor: cursor ?? undefined },
});

/** A page knows its order, because it stays on screen while another order loads. */
export type Sorted<List> = List & { sort: string };

/** The `transformResponse` of a list that comes in the `usual` order unless it asks for another. */
export const notingSort =
  <List>(usual: string) =>
  (page: List, _meta: unknown, { queryArg }: { queryArg: { sort?: string } }): Sorted<List> => ({
    ...page,
    sort: queryArg.sort ?? usual,
  });

/** The `transformResponse` of a list that always comes whole. */
export const bareItems = <Item>({ items }: Page<Item>): Item[] => items;

export const itemsOf = <Item>(pages: readonly Page<Item>[] | undefined): Item[] =>
  pages?.flatMap(({ items }) => items) ?? [];

type Fetched<Data> = { data: Data; error?: undefined } | { data?: undefined; error: RequestError };

type Send = (request: FetchArgs) => Fetched<unknown> | PromiseLike<Fetched<unknown>>;

export async function fetchAllPages<Item>(url: string, send: Send): Promise<Fetched<Item[]>> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const reply: Fetched<unknown> = await send(cursor ? pageRequest(url, cursor) : { url });
    if (reply.error) return reply;
    const page = reply.data as Page<Item>;
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: items };
}

/** The `queryFn` of a list that the app needs whole, and that seldom has a second page. */
export const allPages =
  <Item>(url: string) =>
  (_args: void, _context: unknown, _options: unknown, send: Send): Promise<Fetched<Item[]>> =>
    fetchAllPages(url, send);
