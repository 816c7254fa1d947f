/** Asks the guests who have not answered: when the host says so, and before each date that they confirm. */
import { groupBy } from '@debei/core/collections';
import { isPoll, nextOccurrence } from '@debei/core/recurrence';
import { dateToAskAbout } from '@debei/core/reminders';
import { dayOf, type Day } from '@debei/core/time';
import type { Actor, Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { markStale, type Write } from '../../platform/write';
import { chore, write } from '../accounts/write';
import { stillOn } from '../events/access';
import { openDateOf } from '../events/answers/places';
import { answerDate } from '../events/answers/record';
import type { AnswerRow, EventRow, GuestRow } from '../events/tables';
import { notify } from '../notices/notify';
import { lockHosted } from './hosting';
import { hostToName, type Question } from './notices';

/** Tells who has no answer for a date of one of these events, or without a day, for any that is to come. */
async function loadSilentGuests(
  { stores, now }: Write,
  events: readonly EventRow[],
): Promise<(eventId: string, day: Day | null) => GuestRow[]> {
  const ids = events.map(({ id }) => id);
  const guestsOf = groupBy(await stores.guests.current(ids), ({ eventId }) => eventId);
  const answersTo = groupBy(
    await stores.answers.since(events.map((event) => openDateOf(event, now))),
    ({ eventId }) => eventId,
  );
  return (eventId, day) => {
    const isAbout = (row: AnswerRow | GuestRow): boolean =>
      !day || (row.occurrenceDate ?? day) === day;
    const answered = new Set(
      answersTo
        .get(eventId)
        ?.filter(isAbout)
        .map(({ userId }) => userId),
    );
    return (guestsOf.get(eventId) ?? []).filter(
      (guest) => isAbout(guest) && !answered.has(guest.userId),
    );
  };
}

const idsOf = (guests: readonly GuestRow[]): string[] => guests.map(({ userId }) => userId);

/** Without a `day`, for a series' next date. */
export const nudgeGuests = (
  ctx: Context,
  actor: Actor,
  eventId: string,
  day?: Day,
): Promise<void> =>
  write(ctx, actor, async (tx) => {
    const { stores, now } = tx;
    const event = stillOn(await lockHosted(tx, actor, eventId));
    const named = answerDate(event, day ?? nextOccurrence(event, now)?.occurrenceDate, now);
    if (event.nudgedAt && dayOf(event.nudgedAt) === dayOf(now))
      throw new Refusal('already_reminded');

    const occurrenceDate = isPoll(event) ? null : named;
    const guests = (await loadSilentGuests(tx, [event]))(eventId, occurrenceDate);
    if (guests.length === 0) throw new Refusal('nobody_to_remind');
    const kind = isPoll(event) ? 'nudgeToVote' : 'nudge';
    notify<Question>(tx, idsOf(guests), {
      kind,
      eventId,
      occurrenceDate,
      actorId: hostToName(event),
    });
    await stores.events.replace([{ ...event, nudgedAt: now }]);
    markStale(tx, [actor.id], { topic: 'event', id: eventId });
  });

export const askToConfirm = chore('confirmations', 1, async (tx) => {
  const { stores, now } = tx;
  const isDue = (event: EventRow): boolean =>
    event.status === 'active' && dateToAskAbout(event, now) !== undefined;
  const found = (await stores.plans.toConfirm(now)).filter(isDue);
  const events = (await stores.events.lock(found.map(({ id }) => id))).filter(isDue);
  if (events.length === 0) return;

  const silentOn = await loadSilentGuests(tx, events);
  const asked = events.flatMap((event) => {
    const date = dateToAskAbout(event, now);
    if (!date) return [];
    const { occurrenceDate, dueAt } = date;
    // An invitation since then has asked the same.
    const guests = silentOn(event.id, occurrenceDate).filter(({ createdAt }) => createdAt < dueAt);
    notify<Question>(tx, idsOf(guests), { kind: 'confirm', eventId: event.id, occurrenceDate });
    return { ...event, askedFor: dayOf(date.startAt) };
  });
  await stores.events.replace(asked);
});
