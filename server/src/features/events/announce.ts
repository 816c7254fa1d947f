/** Who hears what of a change. */
import { answersOn, isAttending } from '@debei/core/answers';
import { distinct, groupBy } from '@debei/core/collections';
import { changedDates, type DateChange } from '@debei/core/date-changes';
import {
  comingOccurrences,
  hasSeveralDates,
  isPoll,
  type Occurrence,
} from '@debei/core/recurrence';
import { dayAfterChange, isSameTime } from '@debei/core/series';
import { dayOf, type Day, type Instant } from '@debei/core/time';
import { isSamePlace } from '@debei/core/whereabouts';
import { Hook } from '../../platform/hooks';
import type { Write } from '../../platform/write';
import { notify } from '../notices/notify';
import { loadSights } from './access';
import type { Cancellation } from './cancellation-notice';
import type { SavedChange } from './changes';
import type { Move, Slot } from './move-notice';
import type { EventNotice } from './notices';
import type { EventRow, GuestRow } from './tables';

type ChangeNotice = EventNotice | Move | Cancellation;
type Told = [ChangeNotice, string[]];
type Change = SavedChange & { guests: GuestRow[] };

/** For events that someone has answered. */
export const changesAnnounced = new Hook<readonly ChangeNotice[]>();

function slotOf(event: EventRow, date: Occurrence): Slot {
  const { startAt, endAt, allDay, placeId, freeAddress, town } = { ...event, ...date };
  return { startAt, endAt, allDay, placeId, freeAddress, town };
}

const everyone = ({ answers, guests }: Change): string[] =>
  distinct([...answers, ...guests].map(({ userId }) => userId));

/** Those going or maybe, and guests who have yet to answer. A new day may suit those who said no. */
function concernedOn(
  { after, answers, guests, before, shift }: Change,
  day: Day,
  isNewDay = false,
): string[] {
  const given = answersOn(answers, day);
  // Whoever picks single dates of a series has replied, unless each date is asked about.
  const replied = after.confirmEachDate ? given : new Set(answers.map(({ userId }) => userId));
  const days = [null, day, dayAfterChange(before, after, shift, day)];
  return [
    ...[...given].filter(([, answer]) => isNewDay || isAttending(answer)).map(([userId]) => userId),
    ...guests
      .filter(({ userId, occurrenceDate }) => !replied.has(userId) && days.includes(occurrenceDate))
      .map(({ userId }) => userId),
  ];
}

/** One notice where a series as a whole has moved, else one for each date. */
function moves(change: Change, dates: readonly DateChange[]): Told[] {
  const { before, after } = change;
  const each = dates.flatMap(({ before: from, after: to, time, place }): [Move, string[]][] => {
    if (!to) return [];
    const move: Move = {
      kind: 'moved',
      eventId: after.id,
      occurrenceDate: hasSeveralDates(after) ? to.occurrenceDate : null,
      time,
      place,
      from: slotOf(before, from),
      to: slotOf(after, to),
    };
    return [
      [move, concernedOn(change, from.occurrenceDate, dayOf(from.startAt) !== dayOf(to.startAt))],
    ];
  });
  const isWhole =
    after.recurrence === 'weekly' && !(isSameTime(before, after) && isSamePlace(before, after));
  if (!isWhole || !each[0] || each.length === 1) return each;
  return [
    [{ ...each[0][0], occurrenceDate: null }, distinct(each.flatMap(([, userIds]) => userIds))],
  ];
}

function noticesFor(change: Change, now: Instant): Told[] {
  const { before, after, shift } = change;
  const eventId = after.id;
  const [next] = comingOccurrences(after.status === 'active' ? after : before, now);
  if (before.status !== 'active')
    return after.status === 'active' && next
      ? [[{ kind: 'revived', eventId }, everyone(change)]]
      : [];
  if (after.status === 'cancelled') {
    if (!next) return [];
    const facts = {
      title: before.title,
      series: hasSeveralDates(before),
      reason: after.cancelReason,
      hostId: after.hostId,
    };
    return [[{ kind: 'cancelled', eventId, ...facts, ...slotOf(before, next) }, everyone(change)]];
  }
  // The picked day has a notice of its own.
  if (isPoll(before) && !isPoll(after)) return [];

  const renamed = (day: Day): Day => dayAfterChange(before, after, shift, day) ?? day;
  const perDate =
    (kind: 'skipped' | 'restored') =>
    (day: Day): Told => [{ kind, eventId, occurrenceDate: renamed(day) }, concernedOn(change, day)];
  const dates = changedDates(before, after, shift, now);
  const lost = dates.filter((date) => !date.after).map((date) => date.before.occurrenceDate);
  const coming = comingOccurrences(after, now).map((date) => date.occurrenceDate);
  const skipped = lost.filter(
    (day) =>
      isPoll(before) ||
      after.skippedDates.includes(renamed(day)) ||
      coming.some((later) => later > day),
  );
  const cut = lost.filter((day) => !skipped.includes(day));
  const restored = before.skippedDates.filter((day) => coming.includes(renamed(day)));

  const told = [
    ...skipped.map(perDate('skipped')),
    ...restored.map(perDate('restored')),
    ...moves(change, dates),
  ];
  if (cut.length > 0)
    told.push([
      { kind: 'shortened', eventId },
      distinct(cut.flatMap((day) => concernedOn(change, day))),
    ]);
  return told;
}

/** Queues the notices of saved changes, for those who still see each event. */
export async function announceChanges(tx: Write, changes: readonly SavedChange[]): Promise<void> {
  if (changes.length === 0) return;
  const events = changes.map(({ after }) => after);
  const guestsOf = groupBy(
    await tx.stores.guests.current(events.map(({ id }) => id)),
    ({ eventId }) => eventId,
  );
  const told = changes
    .map((change) => ({
      ...change,
      answers: change.answers.filter(({ inherited }) => !inherited),
      guests: guestsOf.get(change.after.id) ?? [],
    }))
    .filter(({ answers, guests }) => answers.length + guests.length > 0)
    .flatMap((change) => noticesFor(change, tx.now));
  const isSeen = await loadSights(
    tx.stores,
    events,
    told.flatMap(([{ eventId }, userIds]) => userIds.map((userId) => ({ eventId, userId }))),
  );
  for (const [notice, userIds] of told)
    notify(
      tx,
      userIds.filter((userId) => isSeen({ eventId: notice.eventId, userId })),
      notice,
    );
  if (told.length > 0)
    await tx.raise(
      changesAnnounced,
      told.map(([notice]) => notice),
    );
}
