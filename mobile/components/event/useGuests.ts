import { byId } from '@debei/core/collections';
import type { EventDetail } from '@debei/core/schemas/event';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLaterGuestsInfiniteQuery } from '@/api/events';

/** The event with as many of its guests as are loaded, and the way to load more. */
export function useGuests(
  event: EventDetail,
): [EventDetail, loadMore: () => void, hasMore: boolean] {
  const { id, occurrence, guestsCursor: after } = event;
  const later = useLaterGuestsInfiniteQuery(
    after ? { id, occurrenceDate: occurrence.occurrenceDate, after } : skipToken,
  );
  const pages = [event, ...(later.currentData?.pages ?? [])];
  // An answer between two pages moves the others by one.
  const attendees = [...byId(pages.flatMap((page) => page.attendees)).values()];
  const unanswered = [...byId(pages.flatMap((page) => page.unanswered)).values()];
  const guestsCursor = pages.at(-1)?.guestsCursor ?? null;
  return [
    { ...event, attendees, unanswered, guestsCursor },
    () => void (later.hasNextPage && !later.isFetching && later.fetchNextPage()),
    guestsCursor !== null && !later.isError,
  ];
}
