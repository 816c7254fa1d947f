/** Gives out an event's places. The event's lock makes answers take turns, on any number of processes. */
import { rowsOn } from '@debei/core/answers';
import { groupBy } from '@debei/core/collections';
import { comingOccurrences, isPoll } from '@debei/core/recurrence';
import { seat, type Seating } from '@debei/core/seating';
import type { Day, Instant } from '@debei/core/time';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../../../platform/refusal';
import { markStale, type Write } from '../../../platform/write';
import { notify } from '../../notices/notify';
import type { AnswerRow, EventRow } from '../tables';
import { firstOpenDay, keepingPast, openDays } from './history';

export interface MovedUp {
  kind: 'movedUp';
  eventId: string;
  /** Null for a single event, and for a place on all dates. */
  occurrenceDate: Day | null;
}

export const hasPlaces = (event: EventRow): boolean => event.capacity !== null && !isPoll(event);

export const answerKey = ({ userId, occurrenceDate }: AnswerRow): string =>
  `${userId} ${occurrenceDate}`;

export const openDateOf = (
  event: EventRow,
  now: Instant,
): { eventId: string; occurrenceDate: Day } => ({
  eventId: event.id,
  occurrenceDate: firstOpenDay(event, now),
});

/** All answers that bear on who has a place. */
export const currentAnswers = ({ stores, now }: Write, event: EventRow): Promise<AnswerRow[]> =>
  stores.answers.since([openDateOf(event, now)]);

export function seatAnswers(
  event: EventRow,
  before: readonly AnswerRow[],
  wanted: readonly AnswerRow[],
  now: Instant,
): Seating<AnswerRow> {
  const capacity = hasPlaces(event) ? event.capacity : null;
  return seat(before, wanted, { capacity, hostId: event.hostId }, openDays(event, now));
}

/** Someone who gets a place on all dates hears of it once. */
export function tellMovedUp(tx: Write, event: EventRow, movedUp: readonly AnswerRow[]): void {
  if (movedUp.length === 0 || event.status !== 'active') return;
  const coming = comingOccurrences(event, tx.now);
  const forAll = rowsOn(movedUp, null);
  const told = movedUp.filter(
    ({ userId, occurrenceDate }) => !occurrenceDate || !forAll.has(userId),
  );
  for (const [occurrenceDate, rows] of groupBy(told, (row) => row.occurrenceDate)) {
    if (!coming.some((date) => (occurrenceDate ?? date.occurrenceDate) === date.occurrenceDate))
      continue;
    const userIds = rows.map(({ userId }) => userId);
    notify<MovedUp>(tx, userIds, { kind: 'movedUp', eventId: event.id, occurrenceDate });
    markStale(tx, userIds, { topic: 'event', id: event.id });
  }
}

export interface AnswerRevision {
  event: EventRow;
  before: readonly AnswerRow[];
  wanted: readonly AnswerRow[];
}

/** Saves the wanted answers with the places that follow from them, and tells those who move up. */
export async function settlePlaces(tx: Write, revisions: readonly AnswerRevision[]): Promise<void> {
  const changed: AnswerRow[] = [];
  const gone: AnswerRow[] = [];
  const pasts: AnswerRow[][] = [];
  for (const { event, before, wanted } of revisions) {
    const seating = seatAnswers(event, before, wanted, tx.now);
    if (seating.isOverbooked) throw new Refusal('not_enough_places');
    const { rows, past } = keepingPast(event, before, seating.rows, tx.now);
    pasts.push(past);
    const stored = new Map(before.map((row) => [answerKey(row), row]));
    for (const row of rows) {
      if (!isDeepStrictEqual(row, stored.get(answerKey(row)))) changed.push(row);
      stored.delete(answerKey(row));
    }
    gone.push(...stored.values());
    tellMovedUp(tx, event, seating.movedUp);
  }
  await tx.stores.answers.add(pasts.flat());
  if (gone.length > 0) await tx.stores.answers.removeRows(gone);
  if (changed.length > 0) await tx.stores.answers.put(changed);
}

/** After people have left these locked events. */
export async function refillPlaces(tx: Write, left: readonly EventRow[]): Promise<void> {
  const events = left.filter(hasPlaces);
  if (events.length === 0) return;
  const answersTo = groupBy(
    await tx.stores.answers.since(events.map((event) => openDateOf(event, tx.now))),
    ({ eventId }) => eventId,
  );
  await settlePlaces(
    tx,
    events.map((event) => {
      const answers = answersTo.get(event.id) ?? [];
      return { event, before: answers, wanted: answers };
    }),
  );
}
