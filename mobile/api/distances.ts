/**
 * Three distances tell where the device was, and so does an order by distance. Replies are stored
 * without either, and get both back from wherever the member is when they are read.
 */
import { distanceKm, type MaybePositioned, type Position } from '@debei/core/distance';
import type { Page } from '@debei/core/schemas/fields';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { itemsOf, type Cursor } from './paging';

type Card = MaybePositioned & { distanceKm: number | null } & (
    { startAt: string } | { name: string }
  );

const tieBreakerOf = (card: Card): string => ('startAt' in card ? card.startAt : card.name);
const kmOf = (card: Card): number => card.distanceKm ?? Number.MAX_VALUE;

/** What lies within a radius gives its middle away, in whatever order it is stored. */
export const asksForRadius = ({ maxKm }: { maxKm?: number }): boolean => maxKm !== undefined;

export const measureCard = <Item extends Card>(card: Item, origin: Position | null): Item => ({
  ...card,
  distanceKm: distanceKm(origin, card),
});

export const measureCards = <Item extends Card>(cards: Item[], origin: Position | null): Item[] =>
  cards.map((card) => measureCard(card, origin));

export const measurePage = <List extends Page<Card>>(
  page: List,
  origin: Position | null,
): List => ({
  ...page,
  items: measureCards(page.items, origin),
});

/** A list by distance becomes one page, because a cursor names the farthest item of its own. */
export function measurePages<List extends Page<Card> & { sort?: string }>(
  { pages: stored, pageParams }: InfiniteData<List, Cursor>,
  origin: Position | null,
): InfiniteData<List, Cursor> {
  const pages = stored.map((page) => measurePage(page, origin));
  if (pages[0]?.sort !== 'nearest') return { pages, pageParams };
  const items = itemsOf(pages).sort(
    (a, b) => kmOf(a) - kmOf(b) || tieBreakerOf(a).localeCompare(tieBreakerOf(b)),
  );
  return { pages: [{ ...pages[0], items, nextCursor: null }], pageParams: [null] };
}
