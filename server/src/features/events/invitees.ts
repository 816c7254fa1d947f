import { distinct } from '@debei/core/collections';
import { LIMITS } from '@debei/core/limits';
import { isPoll } from '@debei/core/recurrence';
import type { Invitation } from '@debei/core/schemas/event-input';
import type { Actor, Stores } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { markStale, type Write } from '../../platform/write';
import { notify } from '../notices/notify';
import { answerDate } from './answers/record';
import { spendInvitations } from './invitation-limit';
import { removedAmong } from './keep-guests';
import type { EventNotice } from './notices';
import type { EventRow, GuestRow } from './tables';

/** Those who were at an earlier event of this host, unless it was open to everyone. */
async function formerGuests(stores: Stores, hostId: string, eventId?: string): Promise<string[]> {
  const [event] = eventId ? await stores.events.byIds([eventId]) : [];
  if (event?.hostId !== hostId || event.wasPublic) return [];
  const guests = await stores.guests.ofEvent(event.id);
  const removed = removedAmong(guests);
  return [...guests, ...(await stores.answers.ofEvents([event.id]))]
    .map(({ userId }) => userId)
    .filter((id) => !removed.has(id));
}

/** Refuses strangers. Those on either side of a block drop out silently, so it stays unknown. */
async function reachable(
  stores: Stores,
  inviterId: string,
  wanted: string[],
  copyOf?: string,
): Promise<string[]> {
  const groups = await stores.groups.ofMember(inviterId);
  const members = await stores.groupMembers.ofGroups(groups.map(({ id }) => id));
  const known = new Set([
    ...(await stores.friendships.friendIds(inviterId)),
    ...members.map(({ userId }) => userId),
    ...(await formerGuests(stores, inviterId, copyOf)),
  ]);
  if (!wanted.every((id) => known.has(id))) throw new Refusal('not_friends');
  const blocked = new Set(await stores.blocks.hiddenFrom(inviterId));
  return wanted.filter((id) => !blocked.has(id));
}

/** For a locked event. Only those whose invitation is new are notified. */
export async function addInvitees(
  tx: Write,
  { id: inviterId }: Actor,
  event: EventRow,
  { inviteeIds, occurrenceDate: day, copyOf }: Invitation & { copyOf?: string },
): Promise<void> {
  const { stores, now } = tx;
  const wanted = distinct(inviteeIds).filter((id) => id !== inviterId);
  if (wanted.length === 0) return;
  const occurrenceDate = answerDate(event, isPoll(event) ? null : day, now);
  const current = (await stores.guests.ofEvent(event.id)).filter(
    // Only the host lets someone back in whom they removed.
    ({ status }) => status !== 'removed' || inviterId !== event.hostId,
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
      copyOf,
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
  const userIds = fresh.map(({ userId }) => userId);
  await spendInvitations(tx, inviterId, event.id, userIds);
  notify<EventNotice>(tx, userIds, {
    kind: 'invitation',
    eventId: event.id,
    actorId: inviterId,
    occurrenceDate,
  });
  markStale(tx, userIds, { topic: 'event', id: event.id });
}
