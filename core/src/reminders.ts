import { answersOn, rowsOn } from './answers';
import { isPoll, occurrencesIn, type Occurrence, type Schedule } from './recurrence';
import { hasPlace, type Seated } from './seating';
import { DAY, dayOf, HOUR, plus, type Day, type Instant } from './time';

const LEAD = 2 * HOUR;
/** An all-day event starts at midnight, so its reminder comes at 18:00 on the day before. */
export const LONGEST_LEAD = 6 * HOUR;

interface DueDate extends Occurrence {
  dueAt: Instant;
}

const CONFIRMATION_LEAD = 3 * DAY;

const startingWithin = (event: Schedule, lead: number, now: Instant): DueDate[] =>
  occurrencesIn(event, { from: now, to: plus(now, lead + 1) }, now)
    .filter(({ startAt }) => startAt > now)
    .map((date) => ({ ...date, dueAt: plus(date.startAt, -lead) }));

/** The date whose reminder is due, until it starts. A poll has none. */
export const dateToRemindOf = (
  event: Schedule & { allDay: boolean },
  now: Instant,
): DueDate | undefined =>
  isPoll(event) ? undefined : startingWithin(event, event.allDay ? LONGEST_LEAD : LEAD, now)[0];

/** The date that guests are now to confirm, unless they have been asked. A moved one counts by its new day. */
export const dateToAskAbout = (
  event: Schedule & { allDay: boolean; askedFor: Day | null },
  now: Instant,
): DueDate | undefined =>
  startingWithin(event, CONFIRMATION_LEAD + (event.allDay ? LONGEST_LEAD : 0), now).find(
    ({ startAt }) => dayOf(startAt) > (event.askedFor ?? ''),
  );

/** Those who have a place. Whoever said so only after the reminder was due needs none. */
export function whoToRemind(
  answers: readonly Seated[],
  { occurrenceDate, dueAt }: DueDate,
): string[] {
  const earlier = answersOn(
    answers.filter(({ updatedAt }) => updatedAt < dueAt),
    occurrenceDate,
  );
  return [...rowsOn(answers, occurrenceDate)]
    .filter(([userId, row]) => hasPlace(row) && earlier.get(userId) === 'going')
    .map(([userId]) => userId);
}
