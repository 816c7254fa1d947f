/** The guest list: inviting friends and removing guests. */
import { distinct } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import type { Invitation } from '@debei/core/schemas/event-input';
import type { Instant } from '@debei/core/time';
import { answerDate, dropParticipant } from '../answers/record';
import type { Context } from '../context';
import { lockActive, requireEditable, requireEvent, whoSees, type Actor } from '../events/access';
import { markEventStale } from '../events/live-updates';
import type { EventRow } from '../events/tables';
import { notify } from '../notices/notify';
import { Refusal } from '../refusal';
import type { Stores } from '../stores';
import type { GuestRow } from './tables';

/** Refuses strangers. Those on either side of a block drop out silently, so it stays unknown. */
async function reachable(stores: Stores, inviterId: string, wanted: string[]): Promise<string[]> {
  const groups = await stores.groups.ofMember(inviterId);
  const members = await stores.groupMembers.ofGroups(groups.map(({ id }) => id));
  const known = new Set([
    ...(await stores.friendships.friendIds(inviterId)),
    ...members.map(({ userId }) => userId),
  ]);
  if (!wanted.every((id) => known.has(id))) throw new Refusal('not_friends');
  const blocks = await stores.blocks.involving(inviterId);
  const blocked = new Set(blocks.flatMap(({ blockerId, blockedId }) => [blockerId, blockedId]));
  return wanted.filter((id) => !blocked.has(id));
}

/** In a transaction that locked the event. Gives the invitations that are new. */
export async function addInvitees(
  stores: Stores,
  { id: inviterId }: Actor,
  event: EventRow,
  { inviteeIds, occurrenceDate: day }: Invitation,
  now: Instant,
): Promise<GuestRow[]> {
  const wanted = distinct(inviteeIds).filter((id) => id !== inviterId);
  if (wanted.length === 0) return [];
  const occurrenceDate = answerDate(event, day, now);
  const current = (await stores.guests.ofEvent(event.id)).filter(
    ({ status }) => status !== 'removed',
  );
  const covered = new Set(
    current
      .filter((guest) => !guest.occurrenceDate || guest.occurrenceDate === occurrenceDate)
      .map(({ userId }) => userId),
  );
  const fresh = (
    await reachable(
      stores,
      inviterId,
      wanted.filter((id) => !covered.has(id)),
    )
  ).map((userId): GuestRow => ({
    eventId: event.id,
    userId,
    status: 'invited',
    inviterId,
    occurrenceDate,
    createdAt: now,
  }));
  const invited = [...current, ...fresh].filter(
    (guest) => guest.status === 'invited' && guest.inviterId === inviterId,
  );
  if (distinct(invited.map(({ userId }) => userId)).length > LIMITS.invitees)
    throw new Refusal('too_many_invitees');
  await stores.guests.put(fresh);
  return fresh;
}

export async function announceInvitations(
  ctx: Context,
  actor: Actor,
  invited: readonly GuestRow[],
): Promise<void> {
  if (!invited[0]) return;
  const { eventId, occurrenceDate } = invited[0];
  const userIds = invited.map(({ userId }) => userId);
  await notify(ctx, userIds, { kind: 'invitation', eventId, actorId: actor.id, occurrenceDate });
  await ctx.live.markStale(userIds, { topic: 'event', id: eventId });
}

/** Hosts invite to their events, and anyone to a public one. */
export async function inviteFriends(
  ctx: Context,
  actor: Actor,
  id: string,
  invitation: Invitation,
): Promise<void> {
  const event = await requireEvent(ctx, actor, id);
  if (event.visibility !== 'public' && event.hostId !== actor.id) throw new Refusal('forbidden');
  const invited = await ctx.stores.transaction(async (stores) =>
    addInvitees(stores, actor, await lockActive(stores, id), invitation, ctx.clock.now()),
  );
  await announceInvitations(ctx, actor, invited);
}

/** Only a new invitation from the host lets them back in. */
export async function removeGuest(
  ctx: Context,
  actor: Actor,
  eventId: string,
  userId: string,
): Promise<void> {
  const event = await requireEditable(ctx, actor, eventId);
  if (event.visibility === 'public') throw new Refusal('forbidden');
  if (userId === actor.id) throw new Refusal('thats_you');
  const [person] = await ctx.stores.users.people([userId]);
  if (!person) throw new Refusal('not_found');
  const sawIt = await whoSees(ctx.stores, event, [userId]);
  await ctx.stores.transaction(async (stores) => {
    await stores.events.lock([eventId]);
    await stores.guests.put([
      {
        eventId,
        userId,
        status: 'removed',
        inviterId: null,
        occurrenceDate: null,
        createdAt: ctx.clock.now(),
      },
    ]);
    await stores.links.revoke({ eventId, inviterId: userId });
    await dropParticipant(stores, eventId, userId);
  });
  await markEventStale(ctx, event, sawIt);
}
