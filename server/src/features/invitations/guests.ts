/** The guest list: inviting friends and removing guests. */
import type { Invitation } from '@debei/core/schemas/event-input';
import { isForAll } from '@debei/core/visibility';
import type { Actor, Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { markStale } from '../../platform/write';
import { write } from '../accounts/write';
import { lockEditable, lockEvent, stillOn, whoSees } from '../events/access';
import { dropParticipants } from '../events/answers/leave';
import { addInvitees } from '../events/invitees';
import { markEventsStale } from '../events/live-updates';

/** Hosts invite to their events, and anyone to a public one. */
export const inviteFriends = (
  ctx: Context,
  actor: Actor,
  id: string,
  invitation: Invitation,
): Promise<void> =>
  write(ctx, { id: actor.id, with: invitation.inviteeIds }, async (tx) => {
    const event = await lockEvent(tx, actor, id);
    if (event.visibility !== 'public' && event.hostId !== actor.id) throw new Refusal('forbidden');
    await addInvitees(tx, actor, stillOn(event), invitation);
  });

/** Only a new invitation from the host lets them back in. Says whether that ended a link that they came by. */
export const removeGuest = (
  ctx: Context,
  actor: Actor,
  eventId: string,
  userId: string,
): Promise<boolean> =>
  write(ctx, { id: actor.id, with: [userId] }, async (tx) => {
    const { stores, now } = tx;
    const event = await lockEditable(tx, actor, eventId);
    if (isForAll(event)) throw new Refusal('forbidden');
    if (userId === actor.id) throw new Refusal('thats_you');
    const [person] = await stores.users.people([userId]);
    if (!person) throw new Refusal('not_found');

    markStale(tx, await whoSees(stores, event, [userId]), { topic: 'event', id: eventId });
    await stores.guests.put([
      { eventId, userId, status: 'removed', inviterId: null, occurrenceDate: null, createdAt: now },
    ]);
    await stores.links.revoke({ eventId, inviterId: userId });
    await dropParticipants(tx, [event], [{ eventId, userId }]);
    markEventsStale(tx, [event]);
    return stores.links.revokeUsedBy([{ eventId, userId }]);
  });
