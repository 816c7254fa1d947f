/** Takes people out of locked events and their chats, and gives their places to the next in line. */
import { distinct, groupBy } from '@debei/core/collections';
import type { Write } from '../../../platform/write';
import { peopleLeft } from '../hooks';
import type { EventRow, Participant } from '../tables';
import { onlyPast } from './history';
import { refillPlaces } from './places';

/** Leaves none of their answers. */
export async function eraseParticipants(
  tx: Write,
  events: readonly EventRow[],
  participants: readonly Participant[],
): Promise<void> {
  if (participants.length === 0) return;
  await tx.stores.answers.removeAll(participants);
  await refillPlaces(tx, events);
  await tx.raise(peopleLeft, participants);
}

/** For people who no longer see the event beside them. The dates that are over keep them. */
export async function dropParticipants(
  tx: Write,
  events: readonly EventRow[],
  participants: readonly Participant[],
): Promise<void> {
  if (participants.length === 0) return;
  const { answers } = tx.stores;
  const leaving = new Set(participants.map(({ eventId, userId }) => eventId + userId));
  const given = await answers.ofEvents(
    distinct(participants.map(({ eventId }) => eventId)),
    distinct(participants.map(({ userId }) => userId)),
  );
  const answersTo = groupBy(
    given.filter(({ eventId, userId }) => leaving.has(eventId + userId)),
    ({ eventId }) => eventId,
  );
  const answered = events.filter(({ id }) => answersTo.has(id));
  await eraseParticipants(tx, answered, participants);
  await answers.add(
    answered.flatMap((event) => onlyPast(event, answersTo.get(event.id) ?? [], tx.now)),
  );
}
