import type { Schedule } from './recurrence';
import { dayOf, daysBetween, type Day } from './time';
import type { Answer } from './vocabulary';

export interface Answered {
  userId: string;
  /** Null for a single event and for a whole series. */
  occurrenceDate: Day | null;
  answer: Answer;
}

export type Counts = Record<Answer, number>;

export const isAttending = (answer: Answer | null | undefined): boolean =>
  answer === 'going' || answer === 'maybe';

/** Each person's answer for one date: a dated answer beats the one for the series. */
export function answersOn(answers: readonly Answered[], date: Day): Map<string, Answer> {
  const byUser = new Map<string, Answer>();
  for (const { userId, occurrenceDate, answer } of answers) {
    if (occurrenceDate === date || (occurrenceDate === null && !byUser.has(userId))) {
      byUser.set(userId, answer);
    }
  }
  return byUser;
}

export function countAnswers(answers: Iterable<Answer>): Counts {
  const counts = { going: 0, maybe: 0, no: 0 };
  for (const answer of answers) counts[answer]++;
  return counts;
}

/** Whether a schedule's pattern hits a day, skipped or not and however far ahead. */
export function fallsOn({ startAt, recurrence, recurrenceUntil }: Schedule, day: Day): boolean {
  const days = daysBetween(dayOf(startAt), day);
  if (recurrence === 'none') return days === 0;
  return days >= 0 && days % 7 === 0 && (!recurrenceUntil || day < recurrenceUntil);
}

/** The answers that still hold after an event's time or repetition changed. */
export function carryAnswers<Row extends Answered>(
  answers: readonly Row[],
  before: Schedule,
  after: Schedule & { hostId: string | null },
): Row[] {
  if (before.recurrence === 'none' && after.recurrence === 'weekly') {
    // A guest who agreed to one evening has not agreed to every week.
    const occurrenceDate = dayOf(after.startAt);
    return answers.map((row) => (row.userId === after.hostId ? row : { ...row, occurrenceDate }));
  }
  const kept = answers.filter((row) => !row.occurrenceDate || fallsOn(after, row.occurrenceDate));
  if (after.recurrence === 'weekly') return kept;
  const dated = new Set(kept.filter((row) => row.occurrenceDate).map((row) => row.userId));
  return kept.flatMap((row) => {
    if (row.occurrenceDate) return { ...row, occurrenceDate: null };
    return dated.has(row.userId) ? [] : row;
  });
}
