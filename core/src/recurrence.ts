/** The one way to an event's dates: a single one, a series' weeks, or a poll's options. */
import {
  addDays,
  atLocal,
  dayOf,
  daysBetween,
  effectiveEnd,
  endsAfter,
  msOf,
  plus,
  plusLocalDays,
  type Day,
  type Instant,
  type Span,
  type Timed,
} from './time';
import type { Whereabouts } from './whereabouts';

export const HORIZON_WEEKS = 12;

/**
 * A date of a series with a time or place of its own. It takes the place of the weekly date with
 * the same `occurrenceDate`, or stands beside the weekly ones, as those before a change do.
 */
export interface OwnDate extends Timed {
  occurrenceDate: Day;
  allDay: boolean;
  /** Null for wherever the series is. */
  where: Whereabouts | null;
  /** Stands for so many weeks in a row, so that years of history stay one entry. */
  weeks?: number;
}

/** In a series, `startAt` and `endAt` are the first date since its time or place last changed. */
export interface Schedule extends Timed {
  recurrence: 'none' | 'weekly';
  /** Dates fall before this day. */
  recurrenceUntil: Day | null;
  skippedDates: Day[];
  ownDates?: OwnDate[];
  /** While guests vote on a single event's day: the starts on offer, in order, from `startAt`. */
  dateOptions?: Instant[];
  /** A cancelled series keeps the dates that it had then, and gains no more. */
  cancelledAt?: Instant | null;
}

/** It has `allDay` and a place only where they are its own, so `{ ...event, ...date }` is right. */
export interface Occurrence extends Timed, Partial<Whereabouts> {
  /** Names the date in answers and addresses. A date that is moved to another day keeps it. */
  occurrenceDate: Day;
  allDay?: boolean;
}

/** Whether a date has a time or place of its own. */
export const isApart = (date: Occurrence): boolean => date.allDay !== undefined;

/** Where one date takes place. */
export const whereOn = (event: Whereabouts, date: Occurrence): Whereabouts =>
  date.placeId === undefined ? event : (date as Whereabouts);

export const isPoll = ({ dateOptions }: Pick<Schedule, 'dateOptions'>): boolean =>
  dateOptions !== undefined && dateOptions.length > 0;

/** Whether answers can be for single dates. */
export const hasSeveralDates = (schedule: Pick<Schedule, 'recurrence' | 'dateOptions'>): boolean =>
  schedule.recurrence === 'weekly' || isPoll(schedule);

/** Cancelling a series does not undo the weeks that took place. */
export const statusOn = (
  { status, recurrence, cancelledAt }: Schedule & { status: 'active' | 'cancelled' },
  date: Timed,
): 'active' | 'cancelled' =>
  recurrence === 'weekly' && cancelledAt && effectiveEnd(date) <= cancelledAt ? 'active' : status;

/** A series has no dates from here on, yet. */
export const horizonOf = (now: Instant): Instant => plusLocalDays(now, HORIZON_WEEKS * 7);

/** The same times of day, some days later. */
export function daysLater(
  { startAt: firstStart, endAt: firstEnd }: Timed,
  days: number,
): Occurrence {
  const startAt = plusLocalDays(firstStart, days);
  const occurrenceDate = dayOf(startAt);
  if (!firstEnd) return { occurrenceDate, startAt, endAt: null };
  const endAt = plusLocalDays(firstEnd, days);
  if (endAt > startAt) return { occurrenceDate, startAt, endAt };
  // Spring's missing hour can push a start past its end; the date then keeps its length.
  const length = msOf(firstEnd) - msOf(firstStart);
  return { occurrenceDate, startAt, endAt: plus(startAt, length) };
}

/** Whether the weekly pattern has a date of that name, skipped or not and however far ahead. */
export function isWeeklyDay({ startAt, recurrenceUntil }: Schedule, day: Day): boolean {
  const days = daysBetween(dayOf(startAt), day);
  return days >= 0 && days % 7 === 0 && (!recurrenceUntil || day < recurrenceUntil);
}

function standsFor({ occurrenceDate, weeks = 1 }: OwnDate, day: Day): boolean {
  if (weeks === 1 || day < occurrenceDate) return day === occurrenceDate;
  const days = daysBetween(occurrenceDate, day);
  return days % 7 === 0 && days < weeks * 7;
}

/** Whether a schedule has a date of that name, skipped or not and however far ahead. */
export function fallsOn(schedule: Schedule, day: Day): boolean {
  if (schedule.recurrence === 'none')
    return singleDates(schedule).some(({ occurrenceDate }) => occurrenceDate === day);
  return isWeeklyDay(schedule, day) || (schedule.ownDates ?? []).some((own) => standsFor(own, day));
}

/** A single event's date, or its options. Each lasts as long as the first. */
function singleDates(schedule: Schedule): Occurrence[] {
  const { startAt: first, dateOptions = [] } = schedule;
  if (dateOptions.length === 0) return [daysLater(schedule, 0)];
  return dateOptions.map((startAt) => {
    if (!schedule.endAt) return { occurrenceDate: dayOf(startAt), startAt, endAt: null };
    const date = daysLater(schedule, daysBetween(dayOf(first), dayOf(startAt)));
    const endAt = date.endAt && plus(date.endAt, msOf(startAt) - msOf(date.startAt));
    return { occurrenceDate: date.occurrenceDate, startAt, endAt };
  });
}

const weeksOverBy = (first: Timed, from: Instant): number =>
  Math.max(0, Math.floor(daysBetween(dayOf(effectiveEnd(first)), dayOf(from)) / 7));

/** One of the weeks that an entry stands for. */
export const ownWeek = (own: OwnDate, week: number): Occurrence => ({
  ...daysLater(own, week * 7),
  ...own.where,
  occurrenceDate: addDays(own.occurrenceDate, week * 7),
  allDay: own.allDay,
});

function ownDatesIn(
  { ownDates = [], skippedDates }: Schedule,
  span: Span,
  horizon: Instant,
): Occurrence[] {
  const dates: Occurrence[] = [];
  for (const own of ownDates) {
    for (let week = weeksOverBy(own, span.from); week < (own.weeks ?? 1); week++) {
      const date = ownWeek(own, week);
      if (date.startAt >= span.to || date.startAt >= horizon) break;
      if (endsAfter(date, span.from) && !skippedDates.includes(date.occurrenceDate))
        dates.push(date);
    }
  }
  return dates.sort((a, b) => msOf(a.startAt) - msOf(b.startAt));
}

function* expand(schedule: Schedule, span: Span, now: Instant): Generator<Occurrence, undefined> {
  if (schedule.recurrence === 'none') {
    yield* singleDates(schedule).filter(
      (date) => date.startAt < span.to && endsAfter(date, span.from),
    );
    return;
  }
  const { recurrenceUntil, skippedDates, ownDates = [] } = schedule;
  const horizon = horizonOf(schedule.cancelledAt ?? now);
  // The first date exists however far off it is, as a single event's does.
  const own = ownDatesIn(schedule, span, schedule.startAt < horizon ? horizon : END_OF_TIME);
  for (let week = weeksOverBy(schedule, span.from); ; week++) {
    const date = daysLater(schedule, week * 7);
    const { startAt, occurrenceDate: day } = date;
    if (startAt >= span.to || (week > 0 && startAt >= horizon)) break;
    if (recurrenceUntil && day >= recurrenceUntil) break;
    if (skippedDates.includes(day) || ownDates.some((each) => standsFor(each, day))) continue;
    while (own[0] && own[0].startAt < startAt) yield* own.splice(0, 1);
    if (endsAfter(date, span.from)) yield date;
  }
  yield* own;
}

export const START_OF_TIME = '1970-01-01T00:00:00.000Z';
export const END_OF_TIME = '9999-01-01T00:00:00.000Z';

/** The dates that overlap `span`, in order. */
export const occurrencesIn = (schedule: Schedule, span: Span, now: Instant): Occurrence[] => [
  ...expand(schedule, span, now),
];

/** The dates that have not ended. */
export const comingOccurrences = (schedule: Schedule, now: Instant): Occurrence[] =>
  occurrencesIn(schedule, { from: now, to: END_OF_TIME }, now);

export const nextOccurrence = (schedule: Schedule, now: Instant): Occurrence | null =>
  expand(schedule, { from: now, to: END_OF_TIME }, now).next().value ?? null;

/** True too for a series that has not begun, even if none of its dates is in sight yet. */
export const isComing = (schedule: Schedule, now: Instant): boolean =>
  schedule.startAt > now || nextOccurrence(schedule, now) !== null;

/** The date whose `occurrenceDate` is `day`, wherever it was moved, or null if there is none. */
export function occurrenceOn(schedule: Schedule, day: Day, now: Instant): Occurrence | null {
  const own = schedule.ownDates?.find((each) => standsFor(each, day));
  const startsOn = own ? addDays(dayOf(own.startAt), daysBetween(own.occurrenceDate, day)) : day;
  const span = { from: atLocal(startsOn), to: atLocal(addDays(startsOn, 1)) };
  return occurrencesIn(schedule, span, now).find((date) => date.occurrenceDate === day) ?? null;
}

/** The date to show when nobody chose one: the next, else the last that took place. */
export const defaultOccurrence = (schedule: Schedule, now: Instant): Occurrence =>
  nextOccurrence(schedule, now) ??
  occurrencesIn(schedule, { from: START_OF_TIME, to: now }, now).at(-1) ??
  daysLater(schedule, 0);

/** `recurrenceUntil` for "4 weeks" and the like. */
export const untilAfterWeeks = (startAt: Instant, weeks: number): Day =>
  addDays(dayOf(startAt), weeks * 7);

/** `recurrenceUntil` for a last date, which is included. */
export const untilAfterLastDate = (lastDate: Day): Day => addDays(lastDate, 1);

/** How many dates a bounded series has, skipped ones included. */
export const countDates = (startAt: Instant, recurrenceUntil: Day): number =>
  Math.max(0, Math.ceil(daysBetween(dayOf(startAt), recurrenceUntil) / 7));

/** The bound as people see it: the series' last date. */
export const lastDateOf = (startAt: Instant, recurrenceUntil: Day): Day =>
  addDays(dayOf(startAt), (countDates(startAt, recurrenceUntil) - 1) * 7);
