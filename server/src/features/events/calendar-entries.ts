/** Turns a schedule into iCalendar times that every calendar reads as we do. */
import { TZDate } from '@date-fns/tz';
import {
  countDates,
  fallsOn,
  occurrencesIn,
  type Occurrence,
  type Schedule,
} from '@debei/core/recurrence';
import {
  DAY,
  HOUR,
  msOf,
  offsetAt,
  plus,
  REGION_ZONE,
  wallClockOf,
  type Day,
  type Instant,
  type Timed,
} from '@debei/core/time';
import type { ICalEventData } from 'ical-generator';

type Scheduled = Schedule & { id: string; allDay: boolean };
type Entry = Pick<ICalEventData, 'id' | 'start' | 'end' | 'allDay' | 'timezone' | 'repeating'>;

const LOOK_AHEAD = 366 * DAY;

/** Calendars disagree about local times around a clock change, so such a date is written in UTC. */
const meetsClockChange = ({ startAt, endAt }: Timed): boolean =>
  offsetAt(msOf(startAt) - HOUR) !== offsetAt(msOf(endAt ?? startAt) + HOUR);

const inUtc = (id: string, { startAt, endAt }: Timed): Entry => ({
  id,
  start: startAt,
  end: endAt,
});

// ical-generator reads a plain Date in the process's zone.
const onRegionClock = ({ id, allDay }: Scheduled, { startAt, endAt }: Timed): Entry => ({
  id,
  allDay,
  timezone: REGION_ZONE,
  start: new TZDate(startAt, REGION_ZONE),
  end: endAt && new TZDate(endAt, REGION_ZONE),
});

/** Written out, since a date to leave out may be at a time that spring skips, which no Date holds. */
function weeklyRule(event: Scheduled, first: Occurrence, without: Day[]): string {
  const count = event.recurrenceUntil && countDates(first.startAt, event.recurrenceUntil);
  const kind = event.allDay ? 'VALUE=DATE' : `TZID=${REGION_ZONE}`;
  const time = event.allDay ? '' : wallClockOf(first.startAt).slice(10, 19);
  const exceptions = without
    .filter((day) => day > first.occurrenceDate && fallsOn(event, day))
    .sort()
    .map((day) => `EXDATE;${kind}:${(day + time).replace(/[-:]/g, '')}`);
  return [`RRULE:FREQ=WEEKLY${count ? `;COUNT=${count}` : ''}`, ...exceptions].join('\n');
}

export function calendarEntries(event: Scheduled, now: Instant): Entry[] {
  const standsAlone = (date: Timed): boolean => !event.allDay && meetsClockChange(date);
  if (event.recurrence === 'none')
    return [standsAlone(event) ? inUtc(event.id, event) : onRegionClock(event, event)];

  const to = plus(now > event.startAt ? now : event.startAt, LOOK_AHEAD);
  const dates = occurrencesIn(event, { from: event.startAt, to }, to);
  const alone = dates.filter(standsAlone);
  const singles = alone.map((date) => inUtc(`${event.id}-${date.occurrenceDate}`, date));
  const first = dates.find((date) => !alone.includes(date));
  if (!first) return singles;
  const without = [...event.skippedDates, ...alone.map((date) => date.occurrenceDate)];
  return [
    { ...onRegionClock(event, first), repeating: weeklyRule(event, first, without) },
    ...singles,
  ];
}
