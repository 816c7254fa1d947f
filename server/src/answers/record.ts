/** Writes one person's answers, in a transaction that locked the event. */
import { isAttending } from '@debei/core/answers';
import { comingOccurrences, nextOccurrence, occurrenceOn } from '@debei/core/recurrence';
import type { RsvpInput } from '@debei/core/schemas/event-input';
import { effectiveEnd, type Day, type Instant } from '@debei/core/time';
import type { Answer } from '@debei/core/vocabulary';
import type { EventRow } from '../events/tables';
import { Refusal } from '../refusal';
import type { Stores } from '../stores';

/** The date that an answer is stored under: none for a single event or a whole series. */
export function answerDate(event: EventRow, day: Day | null | undefined, now: Instant): Day | null {
  const occurrence = day ? occurrenceOn(event, day, now) : nextOccurrence(event, now);
  if (day && !occurrence) throw new Refusal('not_an_occurrence');
  if (!occurrence || effectiveEnd(occurrence) <= now) throw new Refusal('event_over');
  return day && event.recurrence === 'weekly' ? day : null;
}

/** Gives the answer that this one replaced. */
export async function recordAnswer(
  stores: Stores,
  event: EventRow,
  userId: string,
  { answer, occurrenceDate: day, replaceDates }: RsvpInput,
  now: Instant,
): Promise<Answer | null> {
  const eventId = event.id;
  const occurrenceDate = answerDate(event, day, now);
  const alsoReplaced = replaceDates && !occurrenceDate ? comingOccurrences(event, now) : [];
  const replaced = [occurrenceDate, ...alsoReplaced.map((date) => date.occurrenceDate)];
  const earlier = await stores.rsvps.ofUser(userId, [eventId]);
  await stores.rsvps.replace({ eventId, userId }, [
    ...earlier.filter((rsvp) => !replaced.includes(rsvp.occurrenceDate)),
    { eventId, userId, occurrenceDate, answer, updatedAt: now },
  ]);
  if (isAttending(answer)) await stores.chatMembers.join(eventId, userId);
  return earlier.find((rsvp) => rsvp.occurrenceDate === occurrenceDate)?.answer ?? null;
}

export async function eraseAnswer(
  stores: Stores,
  event: EventRow,
  userId: string,
  day: Day | undefined,
  now: Instant,
): Promise<void> {
  const occurrenceDate = answerDate(event, day, now);
  const earlier = await stores.rsvps.ofUser(userId, [event.id]);
  const kept = earlier.filter((rsvp) => rsvp.occurrenceDate !== occurrenceDate);
  await stores.rsvps.replace({ eventId: event.id, userId }, kept);
  if (kept.length === 0 && userId !== event.hostId)
    await stores.chatMembers.leave(event.id, userId);
}

/** For someone who no longer sees the event. */
export async function dropParticipant(
  stores: Stores,
  eventId: string,
  userId: string,
): Promise<void> {
  await stores.rsvps.replace({ eventId, userId }, []);
  await stores.chatMembers.leave(eventId, userId);
}
