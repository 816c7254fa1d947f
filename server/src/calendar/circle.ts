import { distinct } from '@debei/core/collections';
import type { Span } from '@debei/core/time';
import type { RsvpRow } from '../answers/tables';
import { loadRelations, visibleBy, type Actor } from '../events/access';
import type { EventRow } from '../events/tables';
import type { GroupRow } from '../groups/tables';
import type { GuestRow } from '../invites/tables';
import type { Stores } from '../stores';

interface Circle {
  userId: string;
  events: EventRow[];
  rsvps: RsvpRow[];
  invitations: GuestRow[];
  groups: GroupRow[];
}

/**
 * Around a span: all members' events that the actor sees, and the public ones that they answered
 * or are invited to.
 */
export async function loadCircle(stores: Stores, actor: Actor, span: Span): Promise<Circle> {
  const [{ friendIds, groups, guests, tiesTo }, rsvps] = await Promise.all([
    loadRelations(stores, actor.id),
    stores.rsvps.ofUser(actor.id),
  ]);
  const keys = {
    ids: distinct([...rsvps, ...guests].map(({ eventId }) => eventId)),
    hostIds: [actor.id, ...friendIds],
    groupIds: groups.map(({ id }) => id),
  };
  return {
    userId: actor.id,
    events: visibleBy(tiesTo, actor, await stores.calendar.eventsAround(keys, span)),
    rsvps,
    invitations: guests.filter(({ status }) => status === 'invited'),
    groups,
  };
}
