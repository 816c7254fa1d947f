import type { Place } from '@debei/core/schemas/place';
import { REGION_ZONE, type Instant } from '@debei/core/time';
import type { Whereabouts } from '@debei/core/whereabouts';
import ical, { type ICalCalendarData, type ICalEventData, type ICalLocation } from 'ical-generator';
import type { Choice } from './calendar-choice';
import { calendarEntries } from './calendar-entries';
import type { EventRow } from './tables';

export const CALENDAR_TYPE = 'text/calendar; charset=utf-8';

export type CalendarEntry = ICalEventData & { id: string };

/** A calendar takes an entry with a higher `sequence` as an update. */
export interface Revision {
  sequence: number;
  stamp: Instant;
}

interface Surroundings {
  places: ReadonlyMap<string, Place>;
  publicUrl: string;
  now: Instant;
}

const REGION_RULES = `BEGIN:VTIMEZONE
TZID:${REGION_ZONE}
BEGIN:DAYLIGHT
TZNAME:CEST
TZOFFSETFROM:+0100
TZOFFSETTO:+0200
DTSTART:19810329T020000
RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU
END:DAYLIGHT
BEGIN:STANDARD
TZNAME:CET
TZOFFSETFROM:+0200
TZOFFSETTO:+0100
DTSTART:19961027T030000
RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=-1SU
END:STANDARD
END:VTIMEZONE`;

/** iCalendar allows no control characters in text, other than tabs and line breaks. */
const asText = (text: string): string => text.replace(/[^\P{Cc}\t\r\n]/gu, ' ');

function locationOf(where: Whereabouts, place?: Place): ICalLocation | null {
  const { freeAddress, lat, lng, approximate } = where;
  const title = place ? [place.name, place.address].filter(Boolean).join(', ') : freeAddress;
  if (!title) return null;
  const isExact = lat !== null && lng !== null && !approximate;
  return { title: asText(title), ...(isExact && { geo: { lat, lon: lng } }) };
}

/** An event's chosen dates with their texts, and the address that leads back to it. */
export function describeEntries(
  event: EventRow,
  choice: Choice,
  { places, publicUrl, now }: Surroundings,
): CalendarEntry[] {
  const url = `${publicUrl}/events/${event.id}`;
  return calendarEntries(event, choice, now).map(({ where, ...entry }) => ({
    ...entry,
    summary: asText(event.title),
    description: asText([event.description, url].filter(Boolean).join('\n\n')),
    location: locationOf(where, places.get(where.placeId ?? '')),
    url,
  }));
}

export function calendarFile(
  events: (CalendarEntry & Revision)[],
  subscription?: Pick<ICalCalendarData, 'name' | 'ttl'>,
): string {
  const calendar = ical({
    ...subscription,
    prodId: { company: 'Debei', product: 'Debei' },
    // With a zone named for the whole file, its stamps would no longer be in UTC.
    timezone: { name: null, generator: () => REGION_RULES },
    events,
  });
  return `${calendar.toString()}\r\n`;
}
