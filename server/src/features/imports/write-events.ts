import { answersOn } from '@debei/core/answers';
import { byId } from '@debei/core/collections';
import { occurrenceOn } from '@debei/core/recurrence';
import type { Day, Instant } from '@debei/core/time';
import { paced } from '../../platform/paced';
import type { Write } from '../../platform/write';
import { announceChanges } from '../events/announce';
import { newAnswerRow } from '../events/answers/new-answer';
import { saveAnswers } from '../events/answers/record';
import { saveChanges, type SavedChange } from '../events/changes';
import type { EventRow } from '../events/tables';
import { mergeEvent, type EventValues } from './event-values';
import { batchesOf, type OnProgress } from './plan';
import type { ImportedEventRow } from './tables';

/** A date of a weekly event that the file now lists as an event of its own. */
interface DetachedDate {
  seriesId: string;
  day: Day;
  event: EventRow;
}

export interface EventWrites {
  created: EventRow[];
  detached: DetachedDate[];
  updated: { id: string; imported: EventValues; incoming: EventValues }[];
  remembered: ImportedEventRow[];
}

/** The date takes its answers along, and its people hear of a move, not that it is off. */
function carryDate(series: SavedChange, { day, event }: DetachedDate, now: Instant): SavedChange[] {
  const date = occurrenceOn(series.before, day, now);
  if (!date) return [];
  const answers = [...answersOn(series.answers, day)].map(([userId, answer]) =>
    newAnswerRow({
      eventId: event.id,
      userId,
      occurrenceDate: null,
      answer,
      updatedAt: now,
    }),
  );

  const { placeId, freeAddress, skippedDates } = series.before;
  series.before = { ...series.before, skippedDates: [...skippedDates, day] };
  const before = { ...event, startAt: date.startAt, endAt: date.endAt, placeId, freeAddress };
  return [{ before, after: event, shift: 0, answers }];
}

export async function writeEvents(
  tx: Write,
  writes: EventWrites,
  onProgress: OnProgress,
): Promise<void> {
  const { stores, now } = tx;
  const { created, detached, updated, remembered } = writes;
  let done = 0;
  async function inBatches<Item>(
    items: Item[],
    write: (batch: Item[]) => Promise<unknown>,
  ): Promise<void> {
    for (const batch of batchesOf(items)) {
      await write(batch);
      done += batch.length;
      onProgress(done / (created.length + updated.length + remembered.length));
    }
  }

  const saved: SavedChange[] = [];
  await inBatches(created, (batch) => stores.events.add(batch));
  await inBatches(remembered, stores.imported.putEvents);
  // Answers wait for an event's lock, so only those that change are locked, and last. A curator
  // may have edited one since it was planned, so it is merged once more.
  await inBatches(updated, async (batch) => {
    const locked = byId(await stores.events.lock(batch.map(({ id }) => id)));
    const changes = batch.flatMap(({ id, imported, incoming }) => {
      const before = locked.get(id);
      return before ? { before, after: mergeEvent(before, imported, incoming).values } : [];
    });
    saved.push(...(await saveChanges(tx, changes)));
  });

  const changeOf = new Map(saved.map((change) => [change.after.id, change]));
  const carried = detached.flatMap((date) => {
    const series = changeOf.get(date.seriesId);
    return series ? carryDate(series, date, now) : [];
  });
  await saveAnswers(
    tx,
    carried.flatMap(({ answers }) => answers),
  );
  for await (const batch of paced(batchesOf([...saved, ...carried])))
    await announceChanges(tx, batch);
}
