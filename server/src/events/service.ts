/** What hosts, and curators for public events, do with an event. */
import { fallsOn } from '@debei/core/answers';
import { comingOccurrences } from '@debei/core/recurrence';
import type { EventChanges, NewEvent } from '@debei/core/schemas/event-input';
import type { Day } from '@debei/core/time';
import { hashToken } from '../accounts/sessions';
import { recordAnswer } from '../answers/record';
import type { Context } from '../context';
import { addInvitees, announceInvitations } from '../invites/invitations';
import type { GuestRow } from '../invites/tables';
import { Refusal } from '../refusal';
import type { Stores } from '../stores';
import { audienceOf, lockActive, requireEditable, type Actor } from './access';
import { announceChanges } from './announce';
import { applyInput } from './apply-input';
import { saveChanges } from './changes';
import { markEventStale } from './live-updates';
import { newEventRow } from './new-event';
import type { EventRow } from './tables';

/** Gives the event's id; for a repeated `clientId`, that of the event made the first time. */
export async function createEvent(
  ctx: Context,
  actor: Actor,
  { clientId, inviteeIds = [], ...input }: NewEvent,
): Promise<string> {
  const now = ctx.clock.now();
  const clientKey = clientId ? hashToken(`${actor.id} ${clientId}`) : null;
  const owner =
    input.visibility === 'public' ? { visibility: input.visibility } : { hostId: actor.id };
  const blank = newEventRow(
    { title: input.title, startAt: input.startAt, clientKey, ...owner },
    now,
  );
  const event = await applyInput(ctx, ctx.stores, actor, blank, input);

  const { id, invited } = await ctx.stores.transaction(async (stores) => {
    await stores.events.add([event]);
    const [first = event] = clientKey ? await stores.events.byKey('clientKey', [clientKey]) : [];
    if (first.id !== event.id) return { id: first.id, invited: null };
    if (event.hostId) await recordAnswer(stores, event, event.hostId, { answer: 'going' }, now);
    return { id: event.id, invited: await addInvitees(stores, actor, event, { inviteeIds }, now) };
  });
  if (invited) {
    await announceInvitations(ctx, actor, invited);
    await markEventStale(ctx, event);
  }
  return id;
}

type Change = (before: EventRow, stores: Stores) => EventRow | Promise<EventRow>;

async function commit(ctx: Context, actor: Actor, id: string, change: Change): Promise<void> {
  const saved = await ctx.stores.transaction(async (stores) => {
    const before = await lockActive(stores, id);
    return saveChanges(stores, [{ before, after: await change(before, stores) }], ctx.clock.now());
  });
  await announceChanges(ctx, saved, actor.id);
  await ctx.catalogue.refresh();
}

async function changeEvent(ctx: Context, actor: Actor, id: string, change: Change): Promise<void> {
  await requireEditable(ctx, actor, id);
  await commit(ctx, actor, id, change);
}

export async function editEvent(
  ctx: Context,
  actor: Actor,
  id: string,
  { inviteeIds = [], ...input }: EventChanges,
): Promise<void> {
  let invited: GuestRow[] = [];
  await changeEvent(ctx, actor, id, async (before, stores) => {
    const after = await applyInput(ctx, stores, actor, before, input);
    invited = await addInvitees(stores, actor, after, { inviteeIds }, ctx.clock.now());
    return after;
  });
  await announceInvitations(ctx, actor, invited);
}

async function callOff(
  ctx: Context,
  actor: Actor,
  { id, status, originalId }: EventRow,
): Promise<void> {
  if (status === 'cancelled') return;
  // A public copy ends with its approval, so that the host sees where the event stands.
  if (originalId)
    await commit(ctx, actor, originalId, (event) => ({ ...event, review: 'declined' }));
  else await commit(ctx, actor, id, (event) => ({ ...event, status: 'cancelled' }));
}

export async function cancelEvent(ctx: Context, actor: Actor, id: string): Promise<void> {
  await callOff(ctx, actor, await requireEditable(ctx, actor, id));
}

export async function deleteEvent(ctx: Context, actor: Actor, id: string): Promise<void> {
  await removeEvent(ctx, actor, await requireEditable(ctx, actor, id));
}

/** Cancels first, so that those who answered hear of it. The caller has checked the actor's right. */
export async function removeEvent(ctx: Context, actor: Actor, event: EventRow): Promise<void> {
  const audience = await audienceOf(ctx.stores, event);
  await callOff(ctx, actor, event);
  await ctx.stores.events.remove([event.id]);
  await markEventStale(ctx, event, audience);
}

export const skipDate = (ctx: Context, actor: Actor, id: string, day: Day): Promise<void> =>
  changeEvent(ctx, actor, id, (event) => {
    if (event.skippedDates.includes(day)) return event;
    const dates = comingOccurrences(event, ctx.clock.now());
    if (!dates.some((date) => date.occurrenceDate === day)) throw new Refusal('not_an_occurrence');
    if (dates.length === 1) throw new Refusal('only_date');
    return { ...event, skippedDates: [...event.skippedDates, day].sort() };
  });

export const restoreDate = (ctx: Context, actor: Actor, id: string, day: Day): Promise<void> =>
  changeEvent(ctx, actor, id, (event) => {
    if (!fallsOn(event, day)) throw new Refusal('not_an_occurrence');
    return { ...event, skippedDates: event.skippedDates.filter((skipped) => skipped !== day) };
  });
