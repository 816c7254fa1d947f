/** Writes one person's answers, in a write that locked the event. */
import { isAttending } from '@debei/core/answers';
import { comingOccurrences, nextOccurrence, occurrenceOn } from '@debei/core/recurrence';
import type { AnswerInput } from '@debei/core/schemas/event-input';
import { effectiveEnd, type Day, type Instant } from '@debei/core/time';
import { Refusal } from '../../../platform/refusal';
import type { Write } from '../../../platform/write';
import { eachOnce } from '../access';
import { peopleJoined, peopleLeft } from '../hooks';
import type { AnswerRow, EventRow, Participant } from '../tables';

/** The date that an answer is stored under: none for a single event or a whole series. */
export function answerDate(event: EventRow, day: Day | null | undefined, now: Instant): Day | null {
  const occurrence = day ? occurrenceOn(event, day, now) : nextOccurrence(event, now);
  if (day && !occurrence) throw new Refusal('not_an_occurrence');
  if (!occurrence || effectiveEnd(occurrence) <= now) throw new Refusal('event_over');
  return day && event.recurrence === 'weekly' ? day : null;
}

export async function saveAnswers(tx: Write, answers: readonly AnswerRow[]): Promise<void> {
  if (answers.length > 0) await tx.stores.answers.put(answers);
  const joining = eachOnce(answers.filter(({ answer }) => isAttending(answer)));
  if (joining.length > 0) await tx.raise(peopleJoined, joining);
}

export async function recordAnswer(
  tx: Write,
  event: EventRow,
  userId: string,
  { answer, occurrenceDate: day, replaceDates }: AnswerInput,
): Promise<void> {
  const { stores, now } = tx;
  const participant = { eventId: event.id, userId };
  const occurrenceDate = answerDate(event, day, now);
  if (replaceDates && !occurrenceDate) {
    await stores.answers.remove(
      participant,
      comingOccurrences(event, now).map((date) => date.occurrenceDate),
    );
  }
  await saveAnswers(tx, [{ ...participant, occurrenceDate, answer, updatedAt: now }]);
}

export async function eraseAnswer(
  tx: Write,
  event: EventRow,
  userId: string,
  day: Day | undefined,
): Promise<void> {
  const { answers } = tx.stores;
  const participant = { eventId: event.id, userId };
  await answers.remove(participant, [answerDate(event, day, tx.now)]);
  if (userId !== event.hostId && (await answers.ofEvents([event.id], [userId])).length === 0)
    await tx.raise(peopleLeft, [participant]);
}

/** For people who no longer see the event beside them. */
export async function dropParticipants(
  tx: Write,
  participants: readonly Participant[],
): Promise<void> {
  if (participants.length === 0) return;
  await tx.stores.answers.removeAll(participants);
  await tx.raise(peopleLeft, participants);
}
