/** The one way to change stored events, for hosts, curators, imports and account deletion. */
import { carryAnswers, fallsOn } from '@debei/core/answers';
import { groupBy } from '@debei/core/collections';
import type { Instant } from '@debei/core/time';
import { isDeepStrictEqual } from 'node:util';
import type { RsvpRow } from '../answers/tables';
import type { Stores } from '../stores';
import { timingOf, whereaboutsOf } from './parts';
import type { EventRow } from './tables';

export interface EventChange {
  before: EventRow;
  after: EventRow;
}

export interface SavedChange extends EventChange {
  /** As they were before the change: those who lost their date must hear of it too. */
  rsvps: RsvpRow[];
}

function follow(copy: EventRow, { before, after }: EventChange): EventRow {
  // The host took the event back from the public, so nothing more about it may carry over.
  if (after.review !== 'approved') return { ...copy, status: 'cancelled', originalId: null };
  const shared = [({ status }: EventRow) => ({ status }), timingOf, whereaboutsOf];
  return shared
    .filter((part) => !isDeepStrictEqual(part(before), part(after)))
    .reduce((event: EventRow, part) => ({ ...event, ...part(after) }), copy);
}

/** Sets the fields that follow from others. */
const settled = (event: EventRow, now: Instant): EventRow => ({
  ...event,
  cancelledAt: event.status === 'cancelled' ? (event.cancelledAt ?? now) : null,
  skippedDates:
    event.recurrence === 'weekly' ? event.skippedDates.filter((day) => fallsOn(event, day)) : [],
});

/**
 * In a transaction that locked the events: saves them, carries time, place and cancellation over
 * to their public copies, and keeps the answers for dates that remain. Pass the result to
 * `announceChanges` after the commit.
 */
export async function saveChanges(
  stores: Stores,
  wanted: readonly EventChange[],
  now: Instant,
): Promise<SavedChange[]> {
  const changes = wanted.map(({ before, after }) => ({ before, after: settled(after, now) }));
  for (const change of changes.filter(({ before }) => before.review === 'approved')) {
    const copies = await stores.events.byKey('originalId', [change.before.id]);
    for (const copy of await stores.events.lock(copies.map(({ id }) => id))) {
      if (copy.status === 'active')
        changes.push({ before: copy, after: settled(follow(copy, change), now) });
    }
  }
  await stores.events.replace(changes.map(({ after }) => after));

  const answers = groupBy(
    await stores.rsvps.ofEvents(changes.map(({ after }) => after.id)),
    (rsvp) => rsvp.eventId,
  );
  const saved = changes.map((change) => ({ ...change, rsvps: answers.get(change.after.id) ?? [] }));
  for (const { before, after, rsvps } of saved) {
    const kept = carryAnswers(rsvps, before, after);
    if (!isDeepStrictEqual(kept, rsvps)) await stores.rsvps.replace({ eventId: after.id }, kept);
  }
  return saved;
}
