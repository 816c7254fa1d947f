import { answersOn, type Answered } from './answers';
import { occurrencesIn, type Occurrence, type Schedule } from './recurrence';
import { HOUR, plus, type Instant } from './time';

const LEAD = 2 * HOUR;
/** An all-day event starts at midnight, so its reminder comes at 18:00 on the day before. */
export const LONGEST_LEAD = 6 * HOUR;

interface DueDate extends Occurrence {
  dueAt: Instant;
}

/** The date whose reminder is due, until it starts. */
export function dateToRemindOf(
  event: Schedule & { allDay: boolean },
  now: Instant,
): DueDate | undefined {
  const lead = event.allDay ? LONGEST_LEAD : LEAD;
  const near = occurrencesIn(event, { from: now, to: plus(now, lead + 1) }, now);
  const date = near.find(({ startAt }) => startAt > now);
  return date && { ...date, dueAt: plus(date.startAt, -lead) };
}

/** Those who are going. Whoever said so only after the reminder was due needs none. */
export function whoToRemind(
  answers: readonly (Answered & { updatedAt: Instant })[],
  { occurrenceDate, dueAt }: DueDate,
): string[] {
  const earlier = answersOn(
    answers.filter(({ updatedAt }) => updatedAt < dueAt),
    occurrenceDate,
  );
  return [...answersOn(answers, occurrenceDate)]
    .filter(([userId, answer]) => answer === 'going' && earlier.get(userId) === 'going')
    .map(([userId]) => userId);
}
