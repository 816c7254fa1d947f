import { isComing } from '@debei/core/recurrence';
import { markStale, type Write } from '../../platform/write';
import { eachOnce, loadSights } from './access';
import { dropParticipants } from './answers/record';
import { markEventsStale } from './live-updates';
import type { EventRow } from './tables';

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

  await dropParticipants(tx, leaving);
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
