import { isComing } from '@debei/core/recurrence';
import { markStale, type Write } from '../../platform/write';
import { eachOnce, loadSights } from './access';
import { dropParticipants } from './answers/leave';
import { peopleShutOut } from './hooks';
import { markEventsStale } from './live-updates';
import type { EventRow, Participant } from './tables';

/** After a tie was cut: takes `userIds` out of those coming `events` that they no longer see. */
export async function dropFromHiddenEvents(
  tx: Write,
  userIds: readonly string[],
  events: readonly EventRow[],
): Promise<void> {
  const { stores, now } = tx;
  const ids = events.filter((event) => isComing(event, now)).map(({ id }) => id);
  const coming = await stores.events.lock(ids);
  const answered = eachOnce(await stores.answers.ofEvents(ids, userIds));
  const isSeen = await loadSights(stores, coming, answered);
  const leaving = answered.filter((pair) => !isSeen(pair));

  await dropParticipants(tx, coming, leaving);
  const left = new Set(leaving.map(({ eventId }) => eventId));
  markEventsStale(
    tx,
    coming.filter(({ id }) => left.has(id)),
  );
  markStale(
    tx,
    leaving.map(({ userId }) => userId),
    { topic: 'event' },
  );
}

/** Takes people off locked events' guest lists. Their answers for dates that are over stay. */
export async function takeOffLists(
  tx: Write,
  userIds: readonly string[],
  events: readonly EventRow[],
): Promise<void> {
  if (events.length === 0) return;
  const everyoneIn = (some: readonly EventRow[]): Participant[] =>
    some.flatMap(({ id }) => userIds.map((userId) => ({ eventId: id, userId })));
  await tx.stores.guests.uninvite(everyoneIn(events));
  const coming = events.filter((event) => isComing(event, tx.now));
  await dropParticipants(tx, coming, everyoneIn(coming));
  await tx.raise(
    peopleShutOut,
    everyoneIn(events).filter(({ userId }) => userId !== tx.actorId),
  );
  markEventsStale(tx, events);
}
