/** After an event, those whose names a member could see there are offered as friends. */
import { rowsOn } from '@debei/core/answers';
import { byId, groupBy } from '@debei/core/collections';
import { compareText } from '@debei/core/discovery/listing';
import { otherSideOf } from '@debei/core/friendship';
import { isPoll, occurrencesIn, statusOn } from '@debei/core/recurrence';
import type { MetPerson } from '@debei/core/schemas/friend';
import { hasPlace } from '@debei/core/seating';
import { DAY, effectiveEnd, plus, type Day } from '@debei/core/time';
import { isAmongStrangers } from '@debei/core/visibility';
import type { Actor, Context, Viewer } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { markStale } from '../../platform/write';
import { isHiddenFrom } from '../accounts/hidden';
import { presentPerson } from '../accounts/people';
import { write } from '../accounts/write';
import { findVisible, loadSights } from '../events/access';
import type { DatedEvent } from '../events/cards';
import type { AnswerRow, EventFacts } from '../events/tables';

const OFFERED_FOR = 14 * DAY;
const MOST_OFFERED = 30;

/** Whom someone could see by name on one date, if they went. */
function seenOn(
  event: EventFacts,
  answers: readonly AnswerRow[],
  day: Day,
  userId: string,
): string[] {
  const there = [...rowsOn(answers, day).values()].filter(hasPlace);
  const own = there.find((row) => row.userId === userId);
  if (!own) return [];
  const seesAll = event.hostId === userId || !isAmongStrangers(event);
  return there
    .filter(
      (row) =>
        seesAll ||
        (row.openToMeet && own.openToMeet) ||
        (row.userId === event.hostId && event.showHost),
    )
    .map((row) => row.userId);
}

/** The dates that have lately ended, the latest first. Nobody is named at the rest of the catalogue. */
async function recentDates(ctx: Context, viewer: Viewer): Promise<DatedEvent[]> {
  const { stores } = ctx;
  const span = { from: plus(ctx.clock.now(), -OFFERED_FOR), to: ctx.clock.now() };
  const datesOf = (event: EventFacts): DatedEvent[] =>
    occurrencesIn(event, span, span.to)
      .filter(
        (date) =>
          effectiveEnd(date) <= span.to && statusOn(event, date) === 'active' && !isPoll(event),
      )
      .map((occurrence) => ({ event, occurrence }));

  const ended = (await stores.events.answeredBy(viewer.id, span.from)).filter(
    (event) => datesOf(event).length > 0,
  );
  if (ended.length === 0) return [];
  const own = await stores.answers.ofEvents(
    ended.map(({ id }) => id),
    [viewer.id],
  );
  const sociable = ended.filter(
    ({ id, hostId }) => hostId || own.some((row) => row.eventId === id && row.openToMeet),
  );
  return (
    await findVisible(
      ctx,
      viewer,
      sociable.map(({ id }) => id),
    )
  )
    .flatMap(datesOf)
    .sort((a, b) => compareText(b.occurrence.startAt, a.occurrence.startAt));
}

export async function listMet(ctx: Context, viewer: Viewer): Promise<MetPerson[]> {
  const { stores } = ctx;
  const dates = await recentDates(ctx, viewer);
  if (dates.length === 0) return [];
  const [answers, bonds, passedOver] = await Promise.all([
    stores.answers.since(
      dates.map(({ event, occurrence }) => ({ eventId: event.id, ...occurrence })),
    ),
    stores.friendships.involving(viewer.id),
    stores.users.rowsIn('passedOver', 'userId', viewer.id),
  ]);
  const answersTo = groupBy(answers, ({ eventId }) => eventId);
  const settled = new Set([
    viewer.id,
    ...bonds.map((bond) => otherSideOf(bond, viewer.id)),
    ...passedOver.map(({ personId }) => personId),
  ]);

  const strangers = dates.flatMap(({ event, occurrence }) =>
    seenOn(event, answersTo.get(event.id) ?? [], occurrence.occurrenceDate, viewer.id)
      .filter((id) => !settled.has(id) && !isHiddenFrom(viewer, id))
      .sort()
      .map((userId) => ({ eventId: event.id, eventTitle: event.title, userId })),
  );
  // A date that is over keeps the guests who were removed since.
  const stillSees = await loadSights(
    stores,
    dates.map(({ event }) => event),
    strangers,
  );
  const offered = [...groupBy(strangers.filter(stillSees), ({ userId }) => userId)].slice(
    0,
    MOST_OFFERED,
  );

  const people = byId(await stores.users.people(offered.map(([id]) => id)));
  return offered.flatMap(([id, [met]]) => {
    const person = people.get(id);
    return met && person && !person.suspendedAt
      ? { ...presentPerson(ctx, person), eventId: met.eventId, eventTitle: met.eventTitle }
      : [];
  });
}

export const passOver = (ctx: Context, actor: Actor, personId: string): Promise<void> =>
  write(ctx, actor, async (tx) => {
    if ((await tx.stores.users.people([personId])).length === 0) throw new Refusal('not_found');
    await tx.stores.company.passOver({ userId: actor.id, personId });
    markStale(tx, [actor.id], { topic: 'friends' });
  });
