/** The one way to change stored events, for hosts, curators, imports and account deletion. */
import { groupBy } from '@debei/core/collections';
import { fallsOn } from '@debei/core/recurrence';
import { weekdayShift } from '@debei/core/series';
import type { Instant } from '@debei/core/time';
import { isDeepStrictEqual } from 'node:util';
import type { Write } from '../../platform/write';
import { announceChanges } from './announce';
import { carryOver } from './answers/carry';
import { keepAsGuests } from './keep-guests';
import { audienceOf, markEventsStale, tellAudience } from './live-updates';
import { timingOf, whereaboutsOf } from './parts';
import type { AnswerRow, EventRow } from './tables';

export interface EventChange {
  before: EventRow;
  after: EventRow;
  /** By how many days a series' dates moved, where that does not follow from its new start. */
  shift?: number;
}

export interface SavedChange extends Required<EventChange> {
  /** As they were before the change: those who lost their date must hear of it too. */
  answers: AnswerRow[];
}

function follow(copy: EventRow, { before, after }: EventChange): EventRow {
  // The host took the event back from the public, so nothing more about it may carry over.
  if (after.review !== 'approved') return { ...copy, status: 'cancelled', originalId: null };
  const shared = [({ status }: EventRow) => ({ status }), timingOf, whereaboutsOf];
  return shared
    .filter((part) => !isDeepStrictEqual(part(before), part(after)))
    .reduce((event: EventRow, part) => ({ ...event, ...part(after) }), copy);
}

/** Whether some who answered may no longer see the event, or be asked about its dates, unless they are guests. */
const narrowsCircle = ({ before, after }: EventChange): boolean =>
  (after.confirmEachDate && !before.confirmEachDate) ||
  (after.visibility !== 'public' &&
    (before.visibility !== after.visibility || before.groupId !== after.groupId));

/** Sets the fields that follow from others. */
const settled = (event: EventRow, now: Instant): EventRow => ({
  ...event,
  cancelledAt: event.status === 'cancelled' ? (event.cancelledAt ?? now) : null,
  skippedDates:
    event.recurrence === 'weekly' ? event.skippedDates.filter((day) => fallsOn(event, day)) : [],
  ownDates: event.recurrence === 'weekly' ? event.ownDates : [],
});

/** The changes that public copies take over from their originals. */
async function changesToCopies(
  { stores, now }: Write,
  changes: readonly EventChange[],
): Promise<EventChange[]> {
  const approved = new Map(
    changes
      .filter(({ before }) => before.review === 'approved')
      .map((change) => [change.before.id, change]),
  );
  if (approved.size === 0) return [];
  const copies = await stores.events.byKey('originalId', [...approved.keys()]);
  return (await stores.events.lock(copies.map(({ id }) => id))).flatMap((copy) => {
    const change = copy.status === 'active' && approved.get(copy.originalId ?? '');
    return change ? { before: copy, after: settled(follow(copy, change), now) } : [];
  });
}

/**
 * Saves locked events without notifying anyone. It carries time, place and cancellation over to
 * their public copies, and keeps the answers for dates that remain.
 */
export async function saveChanges(
  tx: Write,
  wanted: readonly EventChange[],
): Promise<SavedChange[]> {
  if (wanted.length === 0) return [];
  const { stores, now } = tx;
  const changes = wanted.map((change) => ({ ...change, after: settled(change.after, now) }));
  changes.push(...(await changesToCopies(tx, changes)));

  // Those who lose sight of an event need to drop it from their screens.
  const regrouped = changes.filter(
    ({ before, after }) =>
      before.visibility !== after.visibility || before.groupId !== after.groupId,
  );
  const formerAudience = await audienceOf(
    stores,
    regrouped.map(({ before }) => before),
  );
  tx.signal((live) => tellAudience(live, formerAudience));

  await keepAsGuests(
    tx,
    changes.filter(narrowsCircle).map(({ before }) => before),
  );

  const events = changes.map(({ after }) => after);
  await stores.events.replace(events);
  markEventsStale(tx, events);

  const answersTo = groupBy(
    await stores.answers.ofEvents(events.map(({ id }) => id)),
    ({ eventId }) => eventId,
  );
  const saved = changes.map(({ before, after, shift }: EventChange) => ({
    before,
    after,
    shift: shift ?? (before.recurrence === 'weekly' ? weekdayShift(before, after.startAt, now) : 0),
    answers: answersTo.get(after.id) ?? [],
  }));
  await carryOver(tx, saved);
  return saved;
}

/** Saves locked events, and notifies those whom the changes concern. */
export const changeEvents = async (tx: Write, changes: readonly EventChange[]): Promise<void> =>
  announceChanges(tx, await saveChanges(tx, changes));
