import type { EventDetail } from '@debei/core/schemas/event';
import type { Day } from '@debei/core/time';
import { useMemo } from 'react';
import { isGone, isRequestError, type RequestError } from '@/api/errors';
import { useGetEventQuery } from '@/api/events';
import { useWatch } from './useWatch';

const NOT_FOUND: RequestError = { status: 404, code: 'not_found' };

/** A date from an address may be cut short or made up; the event then opens at its next one. */
const asDay = (text?: string): Day | undefined =>
  text && new Date(text).toJSON()?.slice(0, 10) === text && text.startsWith('20')
    ? text
    : undefined;

const UNKNOWN_PLACE = {
  usual: null,
  place: null,
  placeId: null,
  placeName: null,
  freeAddress: null,
  town: null,
  lat: null,
  lng: null,
  distanceKm: null,
};

/** Another date of a series, from what is known of it already: all but the names. */
function atDate(event: EventDetail, day?: Day): EventDetail {
  const date = event.occurrences.find(({ occurrenceDate }) => occurrenceDate === day);
  if (!date || event.occurrence.occurrenceDate === day) return event;
  const { occurrenceDate, startAt, endAt, isApart, ...turnout } = date;
  const names = {
    attendees: [],
    unanswered: [],
    friendsGoing: [],
    friendsGoingCount: 0,
    openToMeet: false,
    openToMeetCount: 0,
  };
  // Better no place than that of another date.
  const place = (isApart || event.usual) && UNKNOWN_PLACE;
  return {
    ...event,
    ...names,
    ...place,
    ...turnout,
    occurrence: { occurrenceDate, startAt, endAt },
  };
}

/** The event at one date, kept current. Switching dates shows at once, offline too. */
export function useEvent(id: string, date?: string) {
  const day = asDay(date);
  const query = useGetEventQuery({ id, occurrenceDate: day });
  useWatch(id);
  // The id is the only input left to be wrong, and an address with a broken one leads nowhere.
  const error = isRequestError(query.error) && query.error.status === 400 ? NOT_FOUND : query.error;
  const known = isGone(error) ? undefined : query.data;
  const event = useMemo(() => known && atDate(known, day), [day, known]);
  return { ...query, error, data: event, currentData: event };
}
