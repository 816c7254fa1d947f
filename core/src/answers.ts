import { dayOf, daysBetween, type Day } from './time';
import type { Schedule } from './recurrence';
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
export function answersOn(rsvps: readonly Answered[], date: Day): Map<string, Answer> {
  const answers = new Map<string, Answer>();
  for (const { userId, occurrenceDate, answer } of rsvps) {
    if (occurrenceDate === date || (occurrenceDate === null && !answers.has(userId))) {
      answers.set(userId, answer);
    }
  }
  return answers;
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
export function carryAnswers<Rsvp extends Answered>(
  rsvps: readonly Rsvp[],
  before: Schedule,
  after: Schedule & { hostId: string | null },
): Rsvp[] {
  if (before.recurrence === 'none' && after.recurrence === 'weekly') {
    // A guest who agreed to one evening has not agreed to every week.
    const occurrenceDate = dayOf(after.startAt);
    return rsvps.map((rsvp) => (rsvp.userId === after.hostId ? rsvp : { ...rsvp, occurrenceDate }));
  }
  const kept = rsvps.filter((rsvp) => !rsvp.occurrenceDate || fallsOn(after, rsvp.occurrenceDate));
  if (after.recurrence === 'weekly') return kept;
  const dated = new Set(kept.filter((rsvp) => rsvp.occurrenceDate).map((rsvp) => rsvp.userId));
  return kept.flatMap((rsvp) => {
    if (rsvp.occurrenceDate) return { ...rsvp, occurrenceDate: null };
    return dated.has(rsvp.userId) ? [] : rsvp;
  });
}
