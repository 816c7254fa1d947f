/** Turns a schedule into iCalendar times that every calendar reads as we do. */
import { TZDate } from '@date-fns/tz';
import {
  countDates,
  END_OF_TIME,
  hasSeveralDates,
  isPoll,
  isWeeklyDay,
  occurrencesIn,
  START_OF_TIME,
  statusOn,
  whereOn,
  type Occurrence,
} from '@debei/core/recurrence';
import {
  DAY,
  effectiveEnd,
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
import type { Whereabouts } from '@debei/core/whereabouts';
import { ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { Choice } from './calendar-choice';
import type { EventRow } from './tables';

type Times = Pick<ICalEventData, 'start' | 'end' | 'allDay' | 'timezone' | 'repeating'>;
type Entry = Times & { id: string; status: ICalEventStatus; where: Whereabouts };

const LOOK_AHEAD = 366 * DAY;

/** Calendars disagree about local times around a clock change, so such a date is written in UTC. */
const meetsClockChange = (date: Timed): boolean =>
  offsetAt(msOf(date.startAt) - HOUR) !== offsetAt(msOf(effectiveEnd(date)) + HOUR);

const needsUtc = (event: EventRow, date: Occurrence): boolean =>
  !(date.allDay ?? event.allDay) && meetsClockChange(date);

/** A date with no end gets the assumed one, since a calendar would draw it as a line. */
function timesOf(event: EventRow, date: Occurrence): Times {
  const [start, end] = [date.startAt, effectiveEnd(date)];
  if (needsUtc(event, date)) return { start, end };
  // ical-generator reads a plain Date in the process's zone.
  return {
    allDay: date.allDay ?? event.allDay,
    timezone: REGION_ZONE,
    start: new TZDate(start, REGION_ZONE),
    end: new TZDate(end, REGION_ZONE),
  };
}

/** Written out, since a date to leave out may be at a time that spring skips, which no Date holds. */
function weeklyRule(event: EventRow, first: Occurrence, without: Day[]): string {
  const count = event.recurrenceUntil && countDates(first.startAt, event.recurrenceUntil);
  const kind = event.allDay ? 'VALUE=DATE' : `TZID=${REGION_ZONE}`;
  const time = event.allDay ? '' : wallClockOf(first.startAt).slice(10, 19);
  const exceptions = [...new Set(without)]
    .filter((day) => day > first.occurrenceDate && isWeeklyDay(event, day))
    .sort()
    .map((day) => `EXDATE;${kind}:${(day + time).replace(/[-:]/g, '')}`);
  return [`RRULE:FREQ=WEEKLY${count ? `;COUNT=${count}` : ''}`, ...exceptions].join('\n');
}

/**
 * The chosen dates. Those of a series that are all alike make one repeating entry under the event's
 * id. Any other stands alone under the id and its day, which it keeps when it is moved.
 */
export function calendarEntries(event: EventRow, choice: Choice, now: Instant): Entry[] {
  function statusOf(date: Occurrence | null): ICalEventStatus | null {
    const chosen = choice(date && date.occurrenceDate);
    if (!chosen) return null;
    if ((date ? statusOn(event, date) : event.status) === 'cancelled')
      return ICalEventStatus.CANCELLED;
    return chosen === 'firm' && !isPoll(event)
      ? ICalEventStatus.CONFIRMED
      : ICalEventStatus.TENTATIVE;
  }
  const usual = event.recurrence === 'weekly' ? statusOf(null) : null;
  // Only a date with a time or place of its own has `allDay`.
  const isUsual = (date: Occurrence): boolean =>
    usual !== null &&
    statusOf(date) === usual &&
    date.allDay === undefined &&
    !needsUtc(event, date);

  const farAhead = plus(now > event.startAt ? now : event.startAt, LOOK_AHEAD);
  const dates = occurrencesIn(event, { from: START_OF_TIME, to: END_OF_TIME }, farAhead);
  const unusual = dates.filter((date) => !isUsual(date));
  const singles = unusual.flatMap((date) => {
    const id = hasSeveralDates(event) ? `${event.id}-${date.occurrenceDate}` : event.id;
    const status = statusOf(date);
    return status ? { ...timesOf(event, date), id, status, where: whereOn(event, date) } : [];
  });
  const first = dates.find(isUsual);
  if (!usual || !first) return singles;
  const without = [...unusual, ...event.ownDates].map((date) => date.occurrenceDate);
  const repeating = weeklyRule(event, first, [...event.skippedDates, ...without]);
  return [
    { ...timesOf(event, first), repeating, id: event.id, status: usual, where: event },
    ...singles,
  ];
}
