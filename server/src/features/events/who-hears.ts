/** Who hears what of a change. */
import { answersOn, isAttending } from '@debei/core/answers';
import { distinct } from '@debei/core/collections';
import { changedDates, type DateChange } from '@debei/core/date-changes';
import {
  comingOccurrences,
  hasSeveralDates,
  isPoll,
  nextOccurrence,
  type Occurrence,
} from '@debei/core/recurrence';
import { isSameTime } from '@debei/core/series';
import { dayOf, type Day, type Instant } from '@debei/core/time';
import { isSamePlace } from '@debei/core/whereabouts';
import { newNameOf } from './answers/carry';
import type { Cancellation } from './cancellation-notice';
import type { SavedChange } from './changes';
import type { AboutEvent } from './event-notice';
import type { Move, Slot } from './move-notice';
import type { DaysChanged, EventNotice } from './notices';
import type { EventRow, GuestRow } from './tables';

export type Change = SavedChange & { guests: GuestRow[] };

export interface Told<About extends AboutEvent = EventNotice | Move | Cancellation | DaysChanged> {
  notice: About;
  userIds: string[];
  /** It is cut to its readers' own dates, so it makes no line in the chat. */
  isPersonal?: true;
}

function slotOf(event: EventRow, date: Occurrence): Slot {
  const { startAt, endAt, allDay, placeId, freeAddress, town } = { ...event, ...date };
  return { startAt, endAt, allDay, placeId, freeAddress, town };
}

/** With a day, without those who answered for, or were invited to, earlier dates only. */
const everyone = ({ answers, guests }: Change, from: Day = ''): string[] =>
  distinct(
    [...answers, ...guests]
      .filter(({ occurrenceDate }) => (occurrenceDate ?? from) >= from)
      .map(({ userId }) => userId),
  );

/** Those going or maybe, and guests who have yet to answer. A new day may suit those who said no. */
export function concernedOn(change: Change, day: Day, isNewDay = false): string[] {
  const { after, answers, guests } = change;
  const given = answersOn(answers, day);
  // Whoever picks single dates of a series has replied, unless each date is asked about.
  const replied = after.confirmEachDate ? given : new Set(answers.map(({ userId }) => userId));
  const days = [day, newNameOf(change, day)];
  return [
    ...[...given].filter(([, answer]) => isNewDay || isAttending(answer)).map(([userId]) => userId),
    ...guests
      .filter(({ userId, occurrenceDate: invitedTo }) =>
        invitedTo ? days.includes(invitedTo) && !given.has(userId) : !replied.has(userId),
      )
      .map(({ userId }) => userId),
  ];
}

/** One notice where a series or a poll as a whole has moved, else one for each date. */
function moves(change: Change, dates: readonly DateChange[]): Told[] {
  const { before, after } = change;
  const each = dates.flatMap(({ before: from, after: to, time, place }): Told<Move>[] => {
    if (!to) return [];
    const notice: Move = {
      kind: 'moved',
      eventId: after.id,
      occurrenceDate: hasSeveralDates(after) ? to.occurrenceDate : null,
      time,
      place,
      from: slotOf(before, from),
      to: slotOf(after, to),
    };
    const isNewDay = dayOf(from.startAt) !== dayOf(to.startAt);
    return [{ notice, userIds: concernedOn(change, from.occurrenceDate, isNewDay) }];
  });
  if (!each[0] || each.length === 1) return each;
  const whole: Move = { ...each[0].notice, occurrenceDate: null };
  const userIds = each.flatMap((told) => told.userIds);
  if (!isPoll(after))
    return isSameTime(before, after) && isSamePlace(before, after)
      ? each
      : [{ notice: whole, userIds }];

  // A poll's days share their place, but each has a time of its own.
  const newTimes = each
    .filter(({ notice }) => notice.time)
    .map((told) => ({ ...told, notice: { ...told.notice, place: false } }));
  return whole.place ? [{ notice: { ...whole, time: false }, userIds }, ...newTimes] : newTimes;
}

const comingDays = (event: EventRow, now: Instant): Day[] =>
  comingOccurrences(event, now).map((date) => date.occurrenceDate);

/** A source that drops or relists an event concerns only those who still had a date of it. */
function calledOffOrBack(change: Change, now: Instant): Told[] {
  const { before, after } = change;
  const next = nextOccurrence(after.status === 'active' ? after : before, now);
  if (!next || (before.status === after.status && (!before.withdrawn || after.withdrawn)))
    return [];
  const userIds = everyone(change, before.withdrawn || after.withdrawn ? next.occurrenceDate : '');
  if (after.status === 'active')
    return [{ notice: { kind: 'revived', eventId: after.id }, userIds }];
  const notice: Cancellation = {
    kind: after.withdrawn ? 'withdrawn' : 'cancelled',
    eventId: after.id,
    title: before.title,
    series: before.recurrence === 'weekly',
    poll: isPoll(before),
    reason: after.cancelReason,
    hostId: after.hostId,
    ...slotOf(before, next),
  };
  return [{ notice, userIds }];
}

/** Nobody has voted on a new day, so everyone hears of it. */
function pollDays(change: Change, lost: readonly Day[], now: Instant): Told[] {
  const [from, to] = [comingDays(change.before, now), comingDays(change.after, now)];
  const hasNewDay = to.some((day) => !from.includes(day));
  if (!hasNewDay && lost.length === 0) return [];
  const userIds = hasNewDay ? everyone(change) : lost.flatMap((day) => concernedOn(change, day));
  return [{ notice: { kind: 'daysChanged', eventId: change.after.id, from, to }, userIds }];
}

function seriesDays(change: Change, lost: readonly Day[], now: Instant): Told[] {
  const { before, after } = change;
  const eventId = after.id;
  const renamed = (day: Day): Day => newNameOf(change, day);
  const perDate =
    (kind: 'skipped' | 'restored') =>
    (day: Day): Told => ({
      notice: { kind, eventId, occurrenceDate: renamed(day) },
      userIds: concernedOn(change, day),
    });
  const coming = comingDays(after, now);
  const skipped = lost.filter(
    (day) => after.skippedDates.includes(renamed(day)) || coming.some((later) => later > day),
  );
  const cut = lost.filter((day) => !skipped.includes(day));
  const restored = before.skippedDates.filter((day) => coming.includes(renamed(day)));

  const told = [...skipped.map(perDate('skipped')), ...restored.map(perDate('restored'))];
  if (cut.length > 0)
    told.push({
      notice: { kind: 'shortened', eventId },
      userIds: cut.flatMap((day) => concernedOn(change, day)),
    });
  return told;
}

export function whoHears(change: Change, now: Instant): Told[] {
  const { before, after, shift } = change;
  if (before.status !== 'active' || after.status !== 'active') return calledOffOrBack(change, now);
  if (isPoll(before) && !isPoll(after))
    return [{ notice: { kind: 'datePicked', eventId: after.id }, userIds: everyone(change) }];

  // An event that was rained off may get its new day only when the old one is over.
  const isPostponed =
    !hasSeveralDates(before) && before.startAt < now && nextOccurrence(after, now) !== null;
  const dates = changedDates(before, after, shift, isPostponed ? before.startAt : now);
  const lost = dates.filter((date) => !date.after).map((date) => date.before.occurrenceDate);
  return [...(isPoll(after) ? pollDays : seriesDays)(change, lost, now), ...moves(change, dates)];
}
