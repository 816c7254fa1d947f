import { groupBy } from '@debei/core/collections';
import { isComing } from '@debei/core/recurrence';
import type { Write } from '../../../platform/write';
import { markEventsStale } from '../live-updates';
import type { AnswerRow } from '../tables';
import { openDays } from './history';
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
    row.userId === userId && row.answer === 'going'
      ? { ...row, answer: 'maybe', companions: 0, queued: null, openToMeet: false }
      : row;
  await settlePlaces(
    tx,
    events.map((event) => {
      const before = answersTo.get(event.id) ?? [];
      const isOpen = openDays(event, now);
      const wanted = before.map((row) =>
        !row.occurrenceDate || isOpen(row.occurrenceDate) ? asMaybe(row) : row,
      );
      return { event, before, wanted };
    }),
  );
  markEventsStale(tx, events);
}
