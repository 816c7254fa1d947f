import { isAttending } from '@debei/core/answers';
import { gridOf } from '@debei/core/calendar/days';
import type { CalendarItem } from '@debei/core/schemas/calendar';
import { dayOf, overlaps, spanOf, type Timed } from '@debei/core/time';
import { useCalendarQuery } from '@/api/calendar';

/** What else the member has said yes or maybe to on a date's day. It shares the Calendar's months. */
export function useOtherPlans(eventId: string, date: Timed): CalendarItem[] {
  const day = dayOf(date.startAt);
  const { currentData } = useCalendarQuery(gridOf(day));
  return (currentData?.items ?? [])
    .filter(
      (item) =>
        item.eventId !== eventId &&
        item.status === 'active' &&
        !item.tentative &&
        isAttending(item.myAnswer),
    )
    .filter((item) => dayOf(item.startAt) === day || overlaps(spanOf(item), spanOf(date)));
}
