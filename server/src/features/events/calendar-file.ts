import type { Place } from '@debei/core/schemas/place';
import { MINUTE, msOf, REGION_ZONE, type Instant } from '@debei/core/time';
import ical, { ICalEventStatus, type ICalLocation } from 'ical-generator';
import { calendarEntries } from './calendar-entries';
import type { EventRow } from './tables';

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

function locationOf(event: EventRow, place?: Place): ICalLocation | null {
  const { freeAddress, lat, lng, approximate } = event;
  const title = place ? [place.name, place.address].filter(Boolean).join(', ') : freeAddress;
  if (!title) return null;
  const isExact = lat !== null && lng !== null && !approximate;
  return { title: asText(title), ...(isExact && { geo: { lat, lon: lng } }) };
}

/** An event with all its dates as an iCalendar file. `url` leads back to it. */
export function calendarFile(
  event: EventRow,
  { place, url, now }: { place?: Place; url: string; now: Instant },
): string {
  const calendar = ical({
    prodId: { company: 'Debei', product: 'Debei' },
    // With a zone named for the whole file, its stamps would no longer be in UTC.
    timezone: { name: null, generator: () => REGION_RULES },
    events: calendarEntries(event, now).map((entry) => ({
      ...entry,
      summary: asText(event.title),
      description: asText([event.description, url].filter(Boolean).join('\n\n')),
      location: locationOf(event, place),
      url,
      status: event.status === 'active' ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
      stamp: now,
      // Rises with time, so that a calendar takes a later download as an update.
      sequence: Math.max(0, Math.floor((msOf(now) - msOf(event.createdAt)) / MINUTE)),
    })),
  });
  return `${calendar.toString()}\r\n`;
}
