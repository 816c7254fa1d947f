/** The one way to change stored events, for hosts, curators, imports and account deletion. */
import { distinct, groupBy } from '@debei/core/collections';
import { fallsOn, isComing } from '@debei/core/recurrence';
import { weekdayShift } from '@debei/core/series';
import type { Instant } from '@debei/core/time';
import type { Write } from '../../platform/write';
import { announceChanges } from './announce';
import { carryOver } from './answers/carry';
import { keepAsGuests } from './keep-guests';
import { audienceOf, markEventsStale, tellAudience } from './live-updates';
import { dropFromHiddenEvents } from './lost-sight';
import { heldForReview } from './meetups';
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

/** Whether some who answered may no longer see the event, or be asked about its dates, unless they are guests. */
const narrowsCircle = ({ before, after }: EventChange): boolean =>
  (after.confirmEachDate && !before.confirmEachDate) ||
  // Those who voted only for days that go are left with no answer.
  before.dateOptions.some((start) => !after.dateOptions.includes(start)) ||
  (after.visibility !== 'public' &&
    (before.visibility !== after.visibility || before.groupId !== after.groupId));

/** Sets the fields that follow from others. */
const settled = (event: EventRow, now: Instant): EventRow => ({
  ...event,
  recommended: event.recommended && event.visibility === 'public',
  reviewReason: event.review === 'declined' ? event.reviewReason : null,
  cancelledAt: event.status === 'cancelled' ? (event.cancelledAt ?? now) : null,
  cancelReason: event.status === 'cancelled' ? event.cancelReason : null,
  skippedDates:
    event.recurrence === 'weekly' ? event.skippedDates.filter((day) => fallsOn(event, day)) : [],
  ownDates: event.recurrence === 'weekly' ? event.ownDates : [],
});

/** An event that is over keeps people who no longer see it. A new date must not count them. */
async function dropFormerGuests(tx: Write, changes: readonly SavedChange[]): Promise<void> {
  const resumed = changes.filter(
    ({ before, after }) =>
      after.hostId && !after.paused && !isComing(before, tx.now) && isComing(after, tx.now),
  );
  if (resumed.length === 0) return;
  await dropFromHiddenEvents(
    tx,
    distinct(resumed.flatMap(({ answers }) => answers.map(({ userId }) => userId))),
    resumed.map(({ after }) => after),
  );
}

/** Saves locked events without notifying anyone. It keeps the answers for dates that remain. */
export async function saveChanges(
  tx: Write,
  wanted: readonly EventChange[],
): Promise<SavedChange[]> {
  if (wanted.length === 0) return [];
  const { stores, now } = tx;
  const changes = wanted.map((change) => ({
    ...change,
    after: settled(heldForReview(change.before, change.after, tx.actorId), now),
  }));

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
  await dropFormerGuests(tx, saved);
  return saved;
}

/** Saves locked events, and notifies those whom the changes concern. */
export const changeEvents = async (tx: Write, changes: readonly EventChange[]): Promise<void> =>
  announceChanges(tx, await saveChanges(tx, changes));
