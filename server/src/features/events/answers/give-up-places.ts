import { groupBy } from '@debei/core/collections';
import { isComing } from '@debei/core/recurrence';
import { dayOf } from '@debei/core/time';
import type { Write } from '../../../platform/write';
import { markEventsStale } from '../live-updates';
import type { AnswerRow } from '../tables';
import { hasPlaces, settlePlaces } from './places';

/** A host can neither see nor remove a suspended guest, who must not keep others waiting. */
export async function giveUpPlaces(tx: Write, { userId }: { userId: string }): Promise<void> {
  const { stores, now } = tx;
  const ids = (await stores.events.answeredBy(userId, now))
    .filter((event) => hasPlaces(event) && event.hostId !== userId && isComing(event, now))
    .map(({ id }) => id);
  if (ids.length === 0) return;
  const events = await stores.events.lock(ids);
  const answersTo = groupBy(await stores.answers.ofEvents(ids), ({ eventId }) => eventId);
  const asMaybe = (row: AnswerRow): AnswerRow =>
    row.userId === userId &&
    row.answer === 'going' &&
    (row.occurrenceDate ?? dayOf(now)) >= dayOf(now)
      ? { ...row, answer: 'maybe', companions: 0, queued: null, openToMeet: false }
      : row;
  await settlePlaces(
    tx,
    events.map((event) => {
      const before = answersTo.get(event.id) ?? [];
      return { event, before, wanted: before.map(asMaybe) };
    }),
  );
  markEventsStale(tx, events);
}
