import { adjacentMonth, agendas, gridOf } from '@debei/core/calendar/days';
import type { CalendarItem } from '@debei/core/schemas/calendar';
import { distinct } from '@debei/core/collections';
import { mondayOf, type Day } from '@debei/core/time';
import { useMemo } from 'react';
import { useCalendarQuery, useCalendarSubscription } from '@/api/calendar';
import { selectSources } from '@/store/calendarSources';
import { useAppSelector } from '@/store/hooks';

/** What one day holds, of the sources that are switched on. */
export interface DayContent {
  items: CalendarItem[];
  /** The public events beyond `items`. */
  publicCount: number;
  hidesSome: boolean;
  /** The titles of the series that will have a date in this week, once it is near enough. */
  goingOn: string[];
}

/** The grid around a day. Its days are missing until it has loaded. */
export function useMonth(day: Day) {
  const sources = useAppSelector(selectSources);
  const query = useCalendarQuery(gridOf(day));
  // `data` stays the month before until a request succeeds, even if this one is kept on the device.
  const data = query.currentData ?? query.data;

  // Fetched ahead, so that the coming weeks open at once, and offline too.
  useCalendarSubscription(gridOf(adjacentMonth(day, 1)), { skip: !query.currentData });

  const days = useMemo(() => {
    const contents = new Map<Day, DayContent>();
    for (const [each, all] of data ? agendas(data.items, data) : []) {
      const items = all.filter(({ source }) => sources[source]);
      const allPublic = data?.publicCounts[each] ?? 0;
      const publicCount = sources.public ? allPublic : 0;
      const hidesSome = items.length + publicCount < all.length + allPublic;
      const later = (data?.laterDates ?? []).filter(
        ({ source, occurrenceDate }) =>
          sources[source] && mondayOf(occurrenceDate) === mondayOf(each),
      );
      contents.set(each, {
        items,
        publicCount,
        hidesSome,
        goingOn: distinct(later.map(({ title }) => title)),
      });
    }
    return contents;
  }, [data, sources]);

  // The month before bridges a wait only for the days that it shares with this one.
  const content = days.get(day);
  return { days, dayQuery: { ...query, data: content, currentData: content } };
}

export type DayQuery = ReturnType<typeof useMonth>['dayQuery'];
