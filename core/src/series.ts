/** Changes to a series that leave its past as it was: to one date, or to all that are to come. */
import {
  daysLater,
  fallsOn,
  isWeeklyDay,
  lastDateOf,
  ownWeek,
  untilAfterLastDate,
  type OwnDate,
  type Schedule,
} from './recurrence';
import { addDays, dayOf, daysBetween, mondayOf, type Day, type Instant, type Timed } from './time';
import { isSamePlace, whereaboutsOf, type Whereabouts } from './whereabouts';

export type Series = Schedule & Whereabouts & { allDay: boolean };
type Times = Timed & { allDay: boolean };

export const isSameTime = (a: Timed, b: Timed): boolean =>
  a.startAt === b.startAt && a.endAt === b.endAt;

/** A date as the weekly pattern has it. */
function usualDate(series: Series, day: Day): OwnDate {
  const { startAt, endAt } = daysLater(series, daysBetween(dayOf(series.startAt), day));
  return { occurrenceDate: day, startAt, endAt, allDay: series.allDay, where: null };
}

/** An entry for each date. */
export const eachOwnDate = ({ ownDates = [] }: Pick<Schedule, 'ownDates'>): OwnDate[] =>
  ownDates.flatMap((own) =>
    Array.from({ length: own.weeks ?? 1 }, (_, week) => {
      const { occurrenceDate, startAt, endAt } = ownWeek(own, week);
      return { occurrenceDate, startAt, endAt, allDay: own.allDay, where: own.where };
    }),
  );

function continues(run: OwnDate, date: OwnDate): boolean {
  const next = ownWeek(run, run.weeks ?? 1);
  const staysPut =
    run.where && date.where ? isSamePlace(run.where, date.where) : run.where === date.where;
  return (
    next.occurrenceDate === date.occurrenceDate &&
    isSameTime(next, date) &&
    run.allDay === date.allDay &&
    staysPut
  );
}

/** In order, with weeks that are alike as one entry. */
function packed(dates: OwnDate[]): OwnDate[] {
  const runs: OwnDate[] = [];
  for (const date of dates.sort((a, b) => daysBetween(b.occurrenceDate, a.occurrenceDate))) {
    const run = runs.at(-1);
    if (run && continues(run, date)) run.weeks = (run.weeks ?? 1) + 1;
    else runs.push({ ...date });
  }
  return runs;
}

/** Gives one date a time and place. With the series' own, it is an ordinary date again. */
export function withDate<Event extends Series>(
  series: Event,
  day: Day,
  wanted: Times & Whereabouts,
): Event {
  const { startAt, endAt, allDay } = wanted;
  const where = isSamePlace(series, wanted) ? null : whereaboutsOf(wanted);
  const dates = eachOwnDate(series).filter(({ occurrenceDate }) => occurrenceDate !== day);
  const hasUsualTime = allDay === series.allDay && isSameTime(wanted, usualDate(series, day));
  if (where || !hasUsualTime || !isWeeklyDay(series, day))
    dates.push({ occurrenceDate: day, startAt, endAt, allDay, where });
  return { ...series, ownDates: packed(dates) };
}

/** The first day of the weekly pattern after all dates that have begun. It may lie past the series' end. */
export function firstDayToCome(series: Schedule, now: Instant): Day {
  const first = dayOf(series.startAt);
  const begun = eachOwnDate(series).filter(({ startAt }) => startAt <= now);
  for (let week = Math.max(0, Math.floor(daysBetween(first, dayOf(now)) / 7)); ; week++) {
    const { startAt, occurrenceDate: day } = daysLater(series, week * 7);
    if (startAt > now && begun.every(({ occurrenceDate }) => occurrenceDate < day)) return day;
  }
}

const NEAR_DAYS = 3;
const weekdayOf = (day: Day): number => daysBetween(mondayOf(day), day);

/**
 * By how many days each date moves when a series gets a new start: by as many as the start does, if
 * that is near, or else to the new weekday of its own week.
 */
export function weekdayShift(before: Schedule, newStart: Instant, now: Instant): number {
  const [from, to] = [
    newStart > now ? firstDayToCome(before, now) : dayOf(before.startAt),
    dayOf(newStart),
  ];
  const days = daysBetween(from, to);
  const isNew = before.startAt > now && !before.ownDates?.some(({ startAt }) => startAt <= now);
  return Math.abs(days) <= (isNew ? 6 : NEAR_DAYS) ? days : weekdayOf(to) - weekdayOf(from);
}

/**
 * The series that is `before` up to the date named `from`, and follows the pattern and place of
 * `wanted` from there. Later dates keep their skips and whatever is their own, `shift` days on.
 */
export function changedFrom<Event extends Series>(
  before: Series,
  wanted: Event,
  from: Day,
  shift: number,
): Event {
  const dates = new Map(eachOwnDate(before).map((date) => [date.occurrenceDate, date]));
  for (
    let day = dayOf(before.startAt);
    day < from && isWeeklyDay(before, day);
    day = addDays(day, 7)
  )
    if (!dates.has(day)) dates.set(day, usualDate(before, day));

  const ownDates = [...dates.values()].flatMap((date): OwnDate | [] => {
    const { occurrenceDate: old, where } = date;
    if (old < from) return { ...date, where: where ?? whereaboutsOf(before) };
    if (!isWeeklyDay(before, old)) return date;
    const usual = usualDate(wanted, addDays(old, shift));
    const hasOwnTime = !isSameTime(date, usualDate(before, old)) && !isSameTime(date, usual);
    const ownPlace = where && !isSamePlace(where, wanted) ? where : null;
    if (!isWeeklyDay(wanted, usual.occurrenceDate) || !(hasOwnTime || ownPlace)) return [];
    return {
      ...(hasOwnTime ? date : usual),
      occurrenceDate: usual.occurrenceDate,
      where: ownPlace,
    };
  });
  const skippedDates = before.skippedDates.flatMap((day) => {
    if (day < from || !isWeeklyDay(before, day)) return day;
    return isWeeklyDay(wanted, addDays(day, shift)) ? addDays(day, shift) : [];
  });
  return { ...wanted, ownDates: packed(ownDates), skippedDates };
}

/** The last date of the weekly pattern before the one named `from`. */
function lastDayBefore({ startAt, recurrenceUntil }: Schedule, from: Day): Day {
  return lastDateOf(startAt, recurrenceUntil && recurrenceUntil < from ? recurrenceUntil : from);
}

/** An edit of a series, applied to the dates that have not begun. `wanted` may start at any of its weeks. */
export function changedFromNow<Event extends Series>(
  before: Series,
  wanted: Event,
  now: Instant,
): { after: Event; shift: number } {
  const shift = weekdayShift(before, wanted.startAt, now);
  const first = dayOf(before.startAt);
  let from = firstDayToCome(before, now);
  const lastBegun = lastDayBefore(before, from);
  // A series that had ended goes on from now, without the weeks in between.
  const resumes = addDays(lastBegun, 7) < from && isWeeklyDay(wanted, addDays(lastBegun, 7));
  if (
    !resumes &&
    isSameTime(before, wanted) &&
    before.allDay === wanted.allDay &&
    isSamePlace(before, wanted)
  ) {
    const endsTooEarly = wanted.recurrenceUntil && wanted.recurrenceUntil <= lastBegun;
    const kept = endsTooEarly
      ? { ...wanted, recurrenceUntil: untilAfterLastDate(lastBegun) }
      : wanted;
    const remains = ({ occurrenceDate: day }: OwnDate): boolean =>
      !isWeeklyDay(before, day) || isWeeklyDay(kept, day);
    return { after: { ...kept, ownDates: packed(eachOwnDate(before).filter(remains)) }, shift };
  }

  const hasPast = from > first || eachOwnDate(before).some((date) => date.occurrenceDate < first);
  let start = daysLater(wanted, 0);
  if (hasPast && wanted.startAt <= now)
    start = daysLater(wanted, daysBetween(start.occurrenceDate, from) + shift);
  if (hasPast && start.startAt <= now) {
    // This week's new day is over, so its date stays where it is.
    from = addDays(from, 7);
    start = daysLater(start, 7);
  }
  // No two dates share a name.
  while (start.occurrenceDate < from && fallsOn(before, start.occurrenceDate))
    start = daysLater(start, 7);
  const { startAt, endAt } = start;
  const after = changedFrom(before, { ...wanted, startAt, endAt }, from, shift);
  // A date that was put off is still to come, and goes wherever the series goes.
  const putOff = eachOwnDate(before).filter(
    (date) => date.occurrenceDate < from && date.startAt > now && !date.where,
  );
  const dates = new Map(
    [...eachOwnDate(after), ...putOff].map((date) => [date.occurrenceDate, date]),
  );
  return { after: { ...after, ownDates: packed([...dates.values()]) }, shift };
}

/** What a date is called after a change that moved the weekly ones by `shift` days. Null if it is gone. */
export function dayAfterChange(
  before: Schedule,
  after: Schedule,
  shift: number,
  day: Day,
): Day | null {
  if (fallsOn(after, day)) return day;
  const moved = addDays(day, shift);
  return fallsOn(after, moved) && !fallsOn(before, moved) ? moved : null;
}
