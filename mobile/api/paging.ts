import type { Page } from '@debei/core/schemas/fields';
import type { FetchArgs } from '@reduxjs/toolkit/query';

/** Null asks for the first page. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of a list that the server pages with `nextCursor`. */
export const byCursor = {
  initialPageParam: null as Cursor,
  getNextPageParam: ({ nextCursor }: Page<unknown>): Cursor => nextCursor,
};

export const pageRequest = (url: string, cursor: Cursor, params?: object): FetchArgs => ({
  url,
  params: { ...params, cursor: cursor ?? undefined },
});

export const itemsOf = <Item>(pages: readonly Page<Item>[] | undefined): Item[] =>
  pages?.flatMap(({ items }) => items) ?? [];
