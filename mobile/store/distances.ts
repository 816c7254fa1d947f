/**
 * Three distances tell where the device was, and so does an order by distance. Replies are stored
 * without either, and get both back from wherever the member is when they are read.
 */
import { distanceKm, type MaybePositioned, type Position } from '@debei/core/distance';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { itemsOf, type Cursor, type SortedPage } from '@/api/paging';

type Card = { distanceKm: number | null } & ({ startAt: string } | { name: string });
type List = InfiniteData<SortedPage<Card>, Cursor>;

const FIELD = 'distanceKm';

const isNearestFirst = (reply: unknown): reply is List =>
  (reply as Partial<List> | null)?.pages?.[0]?.sort === 'nearest';

/** As one page, because a cursor names the farthest item of its own. */
const sorted = ({ pages }: List, compare: (a: Card, b: Card) => number): List => ({
  pages: [{ items: itemsOf(pages).sort(compare), nextCursor: null, sort: 'nearest' }],
  pageParams: [null],
});

const tieBreakerOf = (card: Card): string => ('startAt' in card ? card.startAt : card.name);
const kmOf = (card: Card): number => card.distanceKm ?? Number.MAX_VALUE;

export const holdsDistances = (json: string): boolean => json.includes(`"${FIELD}":`);

/** What lies within a radius gives its middle away, in whatever order it is stored. */
export const asksForRadius = (args: unknown): boolean => Object(args).maxKm !== undefined;

export function stringifyUnmeasured(reply: unknown): string {
  return JSON.stringify(
    isNearestFirst(reply)
      ? sorted(reply, (a, b) => tieBreakerOf(a).localeCompare(tieBreakerOf(b)))
      : reply,
    (key, value: unknown) => (key === FIELD ? null : value),
  );
}

export function parseMeasured(json: string, origin: Position | null): unknown {
  const reply: unknown = JSON.parse(json, function (this: MaybePositioned, key, value: unknown) {
    return key === FIELD ? distanceKm(origin, this) : value;
  });
  return isNearestFirst(reply) ? sorted(reply, (a, b) => kmOf(a) - kmOf(b)) : reply;
}
