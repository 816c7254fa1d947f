import { hasSeveralDates, isPoll, type Schedule } from './recurrence';
import { dayAfterChange } from './series';
import { dayOf, type Day } from './time';
import type { Answer } from './vocabulary';

export interface Answered {
  userId: string;
  /** Null for a single event and for a whole series. */
  occurrenceDate: Day | null;
  /** An answer for a series that had begun does not reach back before this date. */
  firstDate?: Day | null;
  answer: Answer;
}

export type Counts = Record<Answer, number>;

export const isAttending = (answer: Answer | null | undefined): boolean =>
  answer === 'going' || answer === 'maybe';

/** Each person's row for one date: a dated answer beats the one for the series. */
export function rowsOn<Row extends Answered>(
  answers: readonly Row[],
  date: Day | null,
): Map<string, Row> {
  const byUser = new Map<string, Row>();
  for (const row of answers) {
    const { userId, occurrenceDate, firstDate } = row;
    if (!occurrenceDate && date && firstDate && date < firstDate) continue;
    if (occurrenceDate === date || (occurrenceDate === null && !byUser.has(userId)))
      byUser.set(userId, row);
  }
  return byUser;
}

/** Each person's answer for one date. Whoever waits for a place has said going. */
export function answersOn(answers: readonly Answered[], date: Day): Map<string, Answer> {
  const byUser = new Map<string, Answer>();
  for (const [userId, { answer }] of rowsOn(answers, date)) byUser.set(userId, answer);
  return byUser;
}

export function countAnswers(answers: Iterable<Answer>): Counts {
  const counts = { going: 0, maybe: 0, no: 0 };
  for (const answer of answers) counts[answer]++;
  return counts;
}

/** The answers that still hold after an event's dates changed. A series' moved by `shift` days. */
export function carryAnswers<Row extends Answered>(
  answers: readonly Row[],
  before: Schedule,
  after: Schedule & { hostId: string | null },
  shift = 0,
): Row[] {
  if (!hasSeveralDates(before) && hasSeveralDates(after)) {
    // A guest who agreed to one evening has not agreed to every week, nor to other days.
    const occurrenceDate = isPoll(after)
      ? dayAfterChange(before, after, 0, dayOf(before.startAt))
      : dayOf(after.startAt);
    return answers.flatMap((row) => {
      if (row.userId === after.hostId) return row;
      return occurrenceDate ? { ...row, occurrenceDate } : [];
    });
  }
  const kept = answers.flatMap((row) => {
    if (!row.occurrenceDate) return row;
    const occurrenceDate = dayAfterChange(before, after, shift, row.occurrenceDate);
    return occurrenceDate ? { ...row, occurrenceDate } : [];
  });
  if (hasSeveralDates(after)) return kept;
  const dated = new Set(kept.filter((row) => row.occurrenceDate).map((row) => row.userId));
  return kept.flatMap((row) => {
    if (row.occurrenceDate) return { ...row, occurrenceDate: null };
    if (dated.has(row.userId)) return [];
    return row.firstDate ? { ...row, firstDate: null } : row;
  });
}
