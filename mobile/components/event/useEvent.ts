import type { EventDetail } from '@debei/core/schemas/event';
import type { Day } from '@debei/core/time';
import { useMemo } from 'react';
import { useGetEventQuery } from '@/api/events';

/** A date from an address may be cut short or made up; the event then opens at its next one. */
const asDay = (text?: string): Day | undefined =>
  text && new Date(text).toJSON()?.slice(0, 10) === text && text.startsWith('20')
    ? text
    : undefined;

/** Another date of a series, from what is known of it already: all but the names. */
function atDate(event: EventDetail, day?: Day): EventDetail {
  const date = event.occurrences.find(({ occurrenceDate }) => occurrenceDate === day);
  if (!date || event.occurrence.occurrenceDate === day) return event;
  const { counts, myAnswer, ...occurrence } = date;
  const names = { attendees: [], friendsGoing: [], friendsGoingCount: 0 };
  return { ...event, ...names, occurrence, counts, myAnswer };
}

/** The event at one date. Switching dates shows at once, offline too. */
export function useEvent(id: string, date?: string) {
  const day = asDay(date);
  const query = useGetEventQuery({ id, occurrenceDate: day });
  const event = useMemo(() => query.data && atDate(query.data, day), [day, query.data]);
  return { ...query, data: event, currentData: event };
}
