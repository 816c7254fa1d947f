/** Which of an event's dates go into someone's own calendar, and how firmly. */
import { isAttending, rowsOn } from '@debei/core/answers';
import { hasSeveralDates, nextOccurrence, occurrenceOn } from '@debei/core/recurrence';
import { hasPlace } from '@debei/core/seating';
import { effectiveEnd, type Day, type Instant } from '@debei/core/time';
import type { AnswerRow, EventRow } from './tables';

/** Null for a day stands for all dates that have no answer of their own. */
export type Choice = (day: Day | null) => 'firm' | 'tentative' | null;

/** The dates that a member hosts, or is going or maybe to. `answers` are theirs alone. */
export function byAnswers(event: EventRow, userId: string, answers: readonly AnswerRow[]): Choice {
  return (day) => {
    const row = rowsOn(answers, day).get(userId);
    if (!row) return event.hostId === userId ? 'firm' : null;
    if (!isAttending(row.answer)) return null;
    return hasPlace(row) ? 'firm' : 'tentative';
  };
}

/** Someone who has no coming date gets the one they ask for, else all that they did not decline. */
export function onRequest(
  event: EventRow,
  userId: string,
  answers: readonly AnswerRow[],
  { date, now }: { date?: Day; now: Instant },
): Choice {
  const answered = byAnswers(event, userId, answers);
  function isComingPlan(day: Day | null): boolean {
    const occurrence = day ? occurrenceOn(event, day, now) : nextOccurrence(event, now);
    return answered(day) !== null && occurrence !== null && effectiveEnd(occurrence) > now;
  }
  if ([null, ...answers.map((row) => row.occurrenceDate)].some(isComingPlan)) return answered;
  if (date && hasSeveralDates(event)) return (day) => (day === date ? 'firm' : null);
  const declined = answers.flatMap((row) => (row.answer === 'no' && row.occurrenceDate) || []);
  return (day) => (day && declined.includes(day) ? null : 'firm');
}
