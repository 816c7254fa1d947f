/** How an event's times follow one another while its host picks them. */
import { untilAfterWeeks, type Schedule } from './recurrence';
import {
  addDays,
  atLocal,
  dayOf,
  daysBetween,
  daySpan,
  HOUR,
  lastDayOf,
  MINUTE,
  msOf,
  plus,
  plusLocalDays,
  timeOf,
  toInstant,
  type Day,
  type Instant,
  type Timed,
} from './time';

export const SERIES_WEEKS = [4, 8, 12] as const;
export type SeriesWeeks = (typeof SERIES_WEEKS)[number];

export interface Timing extends Omit<Schedule, 'skippedDates'> {
  allDay: boolean;
  /** Set where the series' length was chosen, rather than its last date. */
  weeks: SeriesWeeks | null;
}

const EVENING = '19:00';
const NOON = '12:00';
const DAWN = '06:00';
const LEAST_NOTICE = 15 * MINUTE;

/** The evening of `day`; once that is too close or past, the next full hour, but never at night. */
export function suggestedStart(now: Instant, day: Day = dayOf(now)): Instant {
  const nextHour = Math.ceil((msOf(now) + LEAST_NOTICE) / HOUR) * HOUR;
  const start = toInstant(Math.max(nextHour, msOf(atLocal(day, EVENING))));
  return timeOf(start) <= DAWN ? atLocal(dayOf(start), EVENING) : start;
}

export const comingDays = (today: Day): Day[] =>
  Array.from({ length: 7 }, (_, ahead) => addDays(today, ahead));

export const weeksOf = (startAt: Instant, recurrenceUntil: Day | null): SeriesWeeks | null =>
  SERIES_WEEKS.find((weeks) => untilAfterWeeks(startAt, weeks) === recurrenceUntil) ?? null;

function wholeDays(first: Day, last: Day): Timed {
  const { from, to } = daySpan(first, last);
  return { startAt: from, endAt: to };
}

/** An end that is too early keeps its time of day, so that an earlier start can put it right. */
function movedEnd({ startAt, endAt }: Timed, newStart: Instant): Instant | null {
  if (!endAt) return null;
  if (endAt > startAt) return plus(newStart, msOf(endAt) - msOf(startAt));
  return plusLocalDays(endAt, daysBetween(dayOf(startAt), dayOf(newStart)));
}

/** Moves the event, which keeps its length, and a series its number of weeks. */
function withStart(timing: Timing, startAt: Instant): Timing {
  const { allDay, weeks } = timing;
  const day = dayOf(startAt);
  const times = allDay
    ? wholeDays(day, addDays(lastDayOf(timing), daysBetween(dayOf(timing.startAt), day)))
    : { startAt, endAt: movedEnd(timing, startAt) };
  const recurrenceUntil = weeks ? untilAfterWeeks(startAt, weeks) : timing.recurrenceUntil;
  return { ...timing, ...times, recurrenceUntil };
}

export const withStartDay = (timing: Timing, day: Day): Timing =>
  withStart(timing, atLocal(day, timeOf(timing.startAt)));

export const withStartTime = (timing: Timing, time: string): Timing =>
  withStart(timing, atLocal(dayOf(timing.startAt), time));

export function withEndDay(timing: Timing, day: Day): Timing {
  if (timing.allDay) return { ...timing, endAt: daySpan(day).to };
  const time = timeOf(timing.endAt ?? plus(timing.startAt, 2 * HOUR));
  return { ...timing, endAt: atLocal(day, time) };
}

/** An evening that ends in the small hours ends the next morning, unless the end has its own day. */
export function withEndTime(timing: Timing, time: string, isDayPicked = false): Timing {
  const { startAt, endAt } = timing;
  const nearest = (clock: string): Instant =>
    atLocal(addDays(dayOf(startAt), timeOf(startAt) >= NOON && clock <= DAWN ? 1 : 0), clock);
  const hasOwnDay =
    endAt && ((isDayPicked && dayOf(endAt) > dayOf(startAt)) || endAt !== nearest(timeOf(endAt)));
  return { ...timing, endAt: hasOwnDay ? atLocal(dayOf(endAt), time) : nearest(time) };
}

/** A poll starts with its earliest option. */
function withOptions(timing: Timing, starts: Instant[]): Timing {
  const [first] = starts.sort();
  return first ? { ...withStart(timing, first), dateOptions: starts } : timing;
}

const optionsBut = ({ dateOptions = [] }: Timing, day: Day): Instant[] =>
  dateOptions.filter((start) => dayOf(start) !== day);

/** Adds a day to a poll, or gives it another time. */
export const withOption = (timing: Timing, day: Day, time = timeOf(timing.startAt)): Timing =>
  withOptions(timing, [...optionsBut(timing, day), atLocal(day, time)]);

/** The last one stays. */
export const withoutOption = (timing: Timing, day: Day): Timing =>
  withOptions(timing, optionsBut(timing, day));

const withAllOptionsAtStart = (timing: Timing): Timing =>
  withOptions(
    timing,
    (timing.dateOptions ?? []).map((start) => atLocal(dayOf(start), timeOf(timing.startAt))),
  );

/** The small hours belong to the evening before. */
export function asAllDay(timing: Timing): Timing {
  const { startAt, endAt } = timing;
  const first = dayOf(startAt);
  const last = endAt && timeOf(endAt) <= DAWN ? addDays(dayOf(endAt), -1) : lastDayOf(timing);
  return withAllOptionsAtStart({
    ...timing,
    ...wholeDays(first, last > first ? last : first),
    allDay: true,
  });
}

/** Back from all day: to the start time and length that it had `before`, else to the evening. */
export function asTimed(timing: Timing, before: Timed | null): Timing {
  const day = dayOf(timing.startAt);
  const { startAt, endAt } = before ?? {
    startAt: atLocal(day, EVENING),
    endAt: lastDayOf(timing) > day ? atLocal(lastDayOf(timing), EVENING) : null,
  };
  return withAllOptionsAtStart(withStartDay({ ...timing, startAt, endAt, allDay: false }, day));
}

/** For a copy: what has begun moves on by whole weeks, to the next such weekday. */
export function movedAhead(timing: Timing, now: Instant): Timing {
  if (timing.startAt > now) return timing;
  const first = dayOf(timing.startAt);
  const whole = Math.ceil(daysBetween(first, dayOf(now)) / 7) * 7;
  const days = withStartDay(timing, addDays(first, whole)).startAt > now ? whole : whole + 7;
  const recurrenceUntil = timing.recurrenceUntil && addDays(timing.recurrenceUntil, days);
  return withStartDay({ ...timing, recurrenceUntil }, addDays(first, days));
}
