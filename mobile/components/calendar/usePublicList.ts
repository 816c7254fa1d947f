import type { Day } from '@debei/core/time';
import { useState } from 'react';
import { usePublicDayInfiniteQuery } from '@/api/calendar';
import { itemsOf } from '@/api/paging';

const SHOWN_WHILE_FOLDED = 3;

/** A day's `count` public events: a few at first, and page after page once unfolded. */
export function usePublicList(day: Day, count: number) {
  const [unfoldedDay, setUnfoldedDay] = useState<Day | null>(null);
  const query = usePublicDayInfiniteQuery(day, { skip: count === 0 });
  const pages = count > 0 ? query.currentData?.pages : undefined;
  const loaded = itemsOf(pages);
  // The month's count can be older than a list that has been read to its end.
  const total = pages && !query.hasNextPage ? loaded.length : Math.max(count, loaded.length);
  // A line that hides a single row would take that row's room.
  const isFoldable = total > SHOWN_WHILE_FOLDED + 1;
  const isFolded = isFoldable && unfoldedDay !== day;
  const items = isFolded ? loaded.slice(0, SHOWN_WHILE_FOLDED) : loaded;
  const isLoaded = count === 0 || pages !== undefined;

  return {
    query,
    pages,
    items,
    isFoldable,
    isFolded,
    unseen: total - items.length,
    /** Rows that should be on screen have not arrived. */
    isWaiting: !isLoaded || (count > 0 && !isFolded && query.hasNextPage),
    load: (): void => void (isLoaded ? query.fetchNextPage() : query.refetch()),
    toggle: (): void => setUnfoldedDay(isFolded ? day : null),
  };
}

export type PublicList = ReturnType<typeof usePublicList>;
