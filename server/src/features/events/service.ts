/** What hosts, and curators for public events, do with an event. */
import { comingOccurrences, fallsOn, isPoll } from '@debei/core/recurrence';
import type { EventChanges, NewEvent } from '@debei/core/schemas/event-input';
import type { Day } from '@debei/core/time';
import type { Actor, Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { hashToken } from '../../platform/tokens';
import type { Write } from '../../platform/write';
import { write } from '../accounts/write';
import { curates, lockEditable, lockEditableOrCurated, stillOn } from './access';
import { isOver } from './answers/history';
import { recordAnswer } from './answers/record';
import { applyInput } from './apply-input';
import { changeEvents } from './changes';
import { addInvitees } from './invitees';
import { audienceOf, markEventsStale, tellAudience } from './live-updates';
import { newEventRow } from './new-event';
import { fromNowOn, keepingBegunDates, withOrderedOptions } from './plan-rules';
import type { EventRow } from './tables';
import { keepUnpublished } from './verdicts';
import { holdMembers, inviteWholeGroup } from './whole-group';

/** Gives the event's id; for a repeated `clientId`, that of the event made the first time. */
export const createEvent = (
  ctx: Context,
  actor: Actor,
  { clientId, copyOf, inviteeIds = [], ...input }: NewEvent,
): Promise<string> =>
  write(ctx, { id: actor.id, with: inviteeIds }, async (tx) => {
    const { stores, now } = tx;
    const clientKey = clientId ? hashToken(`${actor.id} ${clientId}`) : null;
    const [earlier] = clientKey ? await stores.events.byKey('clientKey', [clientKey]) : [];
    if (earlier) return earlier.id;
    await holdMembers(tx, input.groupId);

    const owner =
      input.visibility === 'public' ? { visibility: input.visibility } : { hostId: actor.id };
    const blank = newEventRow(
      { title: input.title, startAt: input.startAt, clientKey, ...owner },
      now,
    );
    const event = withOrderedOptions(await applyInput(ctx, stores, actor, blank, input));
    await stores.events.add([event]);
    if (event.hostId) await recordAnswer(tx, event, event.hostId, { answer: 'going' });
    await addInvitees(tx, actor, event, { inviteeIds, copyOf });
    await inviteWholeGroup(tx, event);
    markEventsStale(tx, [event]);
    return event.id;
  });

export const editEvent = (
  ctx: Context,
  actor: Actor,
  id: string,
  { inviteeIds = [], ...changes }: EventChanges,
): Promise<void> =>
  write(ctx, { id: actor.id, with: inviteeIds }, async (tx) => {
    await holdMembers(tx, changes.groupId);
    const before = stillOn(await lockEditableOrCurated(tx, actor, id));
    const input = keepingBegunDates(before, changes, tx.now);
    const wanted = withOrderedOptions(await applyInput(ctx, tx.stores, actor, before, input));
    const change = fromNowOn(before, wanted, input, tx.now);
    await changeEvents(tx, [change]);
    await addInvitees(tx, actor, change.after, { inviteeIds });
    await inviteWholeGroup(tx, change.after);
  });

/** For a locked event. A second time it does nothing. */
async function callOff(
  tx: Write,
  event: EventRow,
  cancelReason: string | null = null,
): Promise<void> {
  if (event.status === 'cancelled') return;
  await changeEvents(tx, [
    { before: event, after: { ...event, status: 'cancelled', cancelReason } },
  ]);
}

/** For a locked event. Cancels first, so that those who answered hear of it. */
export async function removeEvent(tx: Write, event: EventRow): Promise<void> {
  await callOff(tx, event);
  const audience = await audienceOf(tx.stores, [event]);
  await tx.stores.events.remove([event.id]);
  tx.signal((live) => tellAudience(live, audience));
}

/** A curator ends only the listing of a member's meetup, and gets the event as it goes on. */
const endEvent = (
  ctx: Context,
  actor: Actor,
  id: string,
  end: (tx: Write, event: EventRow) => Promise<void>,
): Promise<EventRow | void> =>
  write(ctx, actor, async (tx) => {
    const event = await lockEditableOrCurated(tx, actor, id);
    return curates(event, actor) ? keepUnpublished(tx, event) : end(tx, event);
  });

export const cancelEvent = (
  ctx: Context,
  actor: Actor,
  id: string,
  reason?: string | null,
): Promise<EventRow | void> => endEvent(ctx, actor, id, (tx, event) => callOff(tx, event, reason));

export const deleteEvent = (ctx: Context, actor: Actor, id: string): Promise<EventRow | void> =>
  endEvent(ctx, actor, id, removeEvent);

const changeEvent = (
  ctx: Context,
  actor: Actor,
  id: string,
  change: (before: EventRow) => EventRow,
): Promise<void> =>
  write(ctx, actor, async (tx) => {
    const before = stillOn(await lockEditable(tx, actor, id));
    await changeEvents(tx, [{ before, after: change(before) }]);
  });

export const skipDate = (ctx: Context, actor: Actor, id: string, day: Day): Promise<void> =>
  changeEvent(ctx, actor, id, (event) => {
    if (event.skippedDates.includes(day)) return event;
    if (isPoll(event)) throw new Refusal('not_an_occurrence');
    const dates = comingOccurrences(event, ctx.clock.now());
    if (!dates.some((date) => date.occurrenceDate === day)) throw new Refusal('not_an_occurrence');
    if (dates.length === 1) throw new Refusal('only_date');
    return { ...event, skippedDates: [...event.skippedDates, day].sort() };
  });

export const restoreDate = (ctx: Context, actor: Actor, id: string, day: Day): Promise<void> =>
  changeEvent(ctx, actor, id, (event) => {
    if (!fallsOn(event, day)) throw new Refusal('not_an_occurrence');
    if (!event.skippedDates.includes(day)) return event;
    const restored = { ...event, skippedDates: event.skippedDates.filter((each) => each !== day) };
    if (isOver(restored, day, ctx.clock.now())) throw new Refusal('event_over');
    return restored;
  });
