/** An answer for all dates holds from when it is given: the weeks that are over stay as they were. */
import { rowsOn } from '@debei/core/answers';
import { END_OF_TIME, occurrenceOn, occurrencesIn, START_OF_TIME } from '@debei/core/recurrence';
import { addDays, dayOf, daySpan, effectiveEnd, type Day, type Instant } from '@debei/core/time';
import { isDeepStrictEqual } from 'node:util';
import type { AnswerRow, EventRow } from '../tables';

export const isBegunSeries = ({ recurrence, startAt, ownDates }: EventRow, now: Instant): boolean =>
  recurrence === 'weekly' && (startAt <= now || ownDates.some((own) => own.startAt <= now));

export function isOver(event: EventRow, day: Day, now: Instant): boolean {
  const date = occurrenceOn(event, day, now);
  return date !== null && effectiveEnd(date) <= now;
}

/** No date with an earlier name is still to come. One that was put off has kept its name. */
export function firstOpenDay(event: EventRow, now: Instant): Day {
  const today = dayOf(now);
  const isPutOff = event.ownDates.some((own) => own.occurrenceDate < dayOf(own.startAt));
  const span = { from: now, to: isPutOff ? END_OF_TIME : daySpan(today).to };
  return occurrencesIn(event, span, now).reduce(
    (first, { occurrenceDate: day }) => (day < first ? day : first),
    isOver(event, today, now) ? addDays(today, 1) : today,
  );
}

/** Tells whether a date of that name is still to end. */
export function openDays(event: EventRow, now: Instant): (day: Day) => boolean {
  const first = firstOpenDay(event, now);
  return (day) => day >= first && !isOver(event, day, now);
}

const daysOver = (event: EventRow, now: Instant): Day[] =>
  occurrencesIn(event, { from: START_OF_TIME, to: now }, now)
    .filter((date) => effectiveEnd(date) <= now)
    .map((date) => date.occurrenceDate);

const asItStood = (row: AnswerRow, occurrenceDate: Day): AnswerRow => ({
  ...row,
  occurrenceDate,
  firstDate: null,
  inherited: true,
});

/** What remains of the answers of people who leave a series. */
export function pastWeeks(event: EventRow, answers: AnswerRow[], now: Instant): AnswerRow[] {
  if (event.recurrence !== 'weekly') return [];
  return daysOver(event, now).flatMap((day) =>
    [...rowsOn(answers, day).values()].map((row) => asItStood(row, day)),
  );
}

interface KeptPast {
  rows: AnswerRow[];
  /** What the replaced answers said of each past date. A row that such a date has already wins. */
  past: AnswerRow[];
}

/** For answers that went from `before` to `after`. */
export function keepingPast(
  event: EventRow,
  before: readonly AnswerRow[],
  after: AnswerRow[],
  now: Instant,
): KeptPast {
  if (!isBegunSeries(event, now)) return { rows: after, past: [] };
  const [earlier, later] = [rowsOn(before, null), rowsOn(after, null)];
  const hasChanged = ({ userId, occurrenceDate }: AnswerRow): boolean =>
    !occurrenceDate && !isDeepStrictEqual(earlier.get(userId), later.get(userId));
  const replaced = before.filter(hasChanged);
  // Whoever enters a series that began earlier has hosted those weeks too.
  const added = after.filter(
    (row) => hasChanged(row) && (row.userId !== event.hostId || before.length > 0),
  );
  if (replaced.length + added.length === 0) return { rows: after, past: [] };

  const firstDate = firstOpenDay(event, now);
  const pastDays = daysOver(event, now);
  return {
    rows: after.map((row) => (added.includes(row) ? { ...row, firstDate } : row)),
    past: replaced.flatMap((row) =>
      pastDays.filter((day) => day >= (row.firstDate ?? day)).map((day) => asItStood(row, day)),
    ),
  };
}
