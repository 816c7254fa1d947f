/** The one way to change stored events, for hosts, curators, imports and account deletion. */
import { distinct, groupBy } from '@debei/core/collections';
import { fallsOn } from '@debei/core/recurrence';
import { weekdayShift } from '@debei/core/series';
import type { Day, Instant } from '@debei/core/time';
import type { Write } from '../../platform/write';
import { announceChanges } from './announce';
import { carryOver } from './answers/carry';
import type { Reach } from './answers/change-stores';
import { reachOf, resumes } from './answers/reach';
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
  /** The new names of an imported series' dates. Null drops a date's answers; the rest stay as they are. */
  renamed?: ReadonlyMap<Day, Day | null>;
}

export interface SavedChange extends EventChange {
  shift: number;
  /** As they were before the change: those who lost their date must hear of it too. */
  answers: AnswerRow[];
}

/** Its `answers` are only those in reach. */
export type ReachingChange = SavedChange & { reach: Reach };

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
    (change) => change.after.hostId && !change.after.paused && resumes(change, tx.now),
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
): Promise<ReachingChange[]> {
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

  const reaching = changes.map((change) => ({ ...change, reach: reachOf(change, now) }));
  const answersTo = groupBy(
    await stores.answersInReach.read(reaching.map(({ reach }) => reach)),
    ({ eventId }) => eventId,
  );
  const saved = reaching.map(({ before, after, renamed, shift, reach }) => ({
    before,
    after,
    renamed,
    reach,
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
