import {
  addDays,
  atLocal,
  dayOf,
  daysBetween,
  effectiveEnd,
  msOf,
  overlaps,
  plus,
  plusLocalDays,
  spanOf,
  type Day,
  type Instant,
  type Span,
  type Timed,
} from './time';

export const HORIZON_WEEKS = 12;

export interface Schedule extends Timed {
  recurrence: 'none' | 'weekly';
  /** Dates fall before this day. */
  recurrenceUntil: Day | null;
  skippedDates: Day[];
  /** A cancelled series keeps the dates that it had then, and gains no more. */
  cancelledAt?: Instant | null;
}

export interface Occurrence extends Timed {
  occurrenceDate: Day;
}

/** A series has no dates from here on, yet. */
export const horizonOf = (now: Instant): Instant => plusLocalDays(now, HORIZON_WEEKS * 7);

function weeksLater({ startAt: firstStart, endAt: firstEnd }: Timed, weeks: number): Occurrence {
  const startAt = plusLocalDays(firstStart, weeks * 7);
  const occurrenceDate = dayOf(startAt);
  if (!firstEnd) return { occurrenceDate, startAt, endAt: null };
  const endAt = plusLocalDays(firstEnd, weeks * 7);
  if (endAt > startAt) return { occurrenceDate, startAt, endAt };
  // Spring's missing hour can push a start past its end; the date then keeps its length.
  const length = msOf(firstEnd) - msOf(firstStart);
  return { occurrenceDate, startAt, endAt: plus(startAt, length) };
}

function* expand(schedule: Schedule, span: Span, now: Instant): Generator<Occurrence, undefined> {
  if (schedule.recurrence === 'none') {
    if (overlaps(spanOf(schedule), span)) yield weeksLater(schedule, 0);
    return;
  }
  const horizon = horizonOf(schedule.cancelledAt ?? now);
  const weeksOver = Math.floor(daysBetween(dayOf(effectiveEnd(schedule)), dayOf(span.from)) / 7);
  for (let week = Math.max(0, weeksOver); ; week++) {
    const occurrence = weeksLater(schedule, week);
    const { startAt, occurrenceDate } = occurrence;
    // The first date exists however far off it is, as a single event's does.
    if (startAt >= span.to || (week > 0 && startAt >= horizon)) return;
    if (schedule.recurrenceUntil && occurrenceDate >= schedule.recurrenceUntil) return;
    if (schedule.skippedDates.includes(occurrenceDate)) continue;
    if (effectiveEnd(occurrence) > span.from) yield occurrence;
  }
}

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

/** The date that starts on `day`, or null if there is none. */
export const occurrenceOn = (schedule: Schedule, day: Day, now: Instant): Occurrence | null =>
  occurrencesIn(schedule, { from: atLocal(day), to: atLocal(addDays(day, 1)) }, now).find(
    (occurrence) => occurrence.occurrenceDate === day,
  ) ?? null;

/** The date to show when nobody chose one: the next, else the last that took place. */
export const defaultOccurrence = (schedule: Schedule, now: Instant): Occurrence =>
  nextOccurrence(schedule, now) ??
  occurrencesIn(schedule, { from: schedule.startAt, to: now }, now).at(-1) ??
  weeksLater(schedule, 0);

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
