/** Takes people out of locked events and their chats, and gives their places to the next in line. */
import { distinct, groupBy } from '@debei/core/collections';
import { isComing } from '@debei/core/recurrence';
import type { Write } from '../../../platform/write';
import { peopleLeft } from '../hooks';
import type { EventRow, Participant } from '../tables';
import { pastWeeks } from './history';
import { refillPlaces } from './places';

async function afterLeaving(
  tx: Write,
  events: readonly EventRow[],
  participants: readonly Participant[],
): Promise<void> {
  await refillPlaces(tx, events);
  await tx.raise(peopleLeft, participants);
}

/** Leaves none of their answers. */
export async function eraseParticipants(
  tx: Write,
  events: readonly EventRow[],
  participants: readonly Participant[],
): Promise<void> {
  if (participants.length === 0) return;
  await tx.stores.answers.removeAll(participants);
  await afterLeaving(tx, events, participants);
}

/** For people who no longer see the event beside them. The dates that are over keep them. */
export async function dropParticipants(
  tx: Write,
  events: readonly EventRow[],
  participants: readonly Participant[],
): Promise<void> {
  if (participants.length === 0) return;
  const { stores, now } = tx;
  const open = events.filter((event) => event.recurrence === 'weekly' || isComing(event, now));
  const leaving = new Set(participants.map(({ eventId, userId }) => eventId + userId));
  const given = (
    await stores.answers.ofEvents(
      open.map(({ id }) => id),
      distinct(participants.map(({ userId }) => userId)),
    )
  ).filter(({ eventId, userId }) => leaving.has(eventId + userId));
  const answersTo = groupBy(given, ({ eventId }) => eventId);
  const answered = open.filter(({ id }) => answersTo.has(id));
  await stores.answers.removeRows(given);
  await stores.answers.add(
    answered.flatMap((event) => pastWeeks(event, answersTo.get(event.id) ?? [], now)),
  );
  await afterLeaving(tx, answered, participants);
}
