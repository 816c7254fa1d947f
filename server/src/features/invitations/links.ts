/** Share links: making, accepting and resetting them. */
import { linkExpiry } from '@debei/core/links/expiry';
import { nextOccurrence } from '@debei/core/recurrence';
import type { AcceptedInvite, InviteLink, LinkAnswer } from '@debei/core/schemas/invite';
import { dayOf, type Instant } from '@debei/core/time';
import { isForAll, isShutOut } from '@debei/core/visibility';
import type { Actor, Context, Stores } from '../../platform/context';
import { onlyRow } from '../../platform/db/sql';
import { Refusal } from '../../platform/refusal';
import { newLinkToken } from '../../platform/tokens';
import type { PersonRow } from '../accounts/tables';
import { write } from '../accounts/write';
import { lockEditable, lockEvent, sees, stillOn } from '../events/access';
import type { EventRow } from '../events/tables';
import { answerOnArrival } from './arrival';
import type { LinkRow } from './tables';

export const shareLink = (ctx: Context, actor: Actor, eventId: string): Promise<InviteLink> =>
  write(ctx, actor, async (tx) => {
    const { stores, now } = tx;
    const event = stillOn(await lockEvent(tx, actor, eventId));
    if (!nextOccurrence(event, now)) throw new Refusal('event_over');

    const mine = { eventId, inviterId: actor.id, revoked: false };
    // A series' link ages, so one from an earlier day is not handed out again.
    let link = (await stores.links.find(mine)).find(
      ({ createdAt }) => event.recurrence === 'none' || dayOf(createdAt) === dayOf(now),
    );
    if (!link) await stores.links.add((link = { ...mine, token: newLinkToken(), createdAt: now }));
    return {
      token: link.token,
      url: `${ctx.settings.PUBLIC_URL}/i/${link.token}`,
      expiresAt: linkExpiry(event, link.createdAt),
      uses: await stores.links.countUses(link.token),
    };
  });

export const resetLinks = (ctx: Context, actor: Actor, eventId: string): Promise<void> =>
  write(ctx, actor, async (tx) => {
    await lockEditable(tx, actor, eventId);
    await tx.stores.links.revoke({ eventId });
  });

async function findLink(stores: Stores, token: string): Promise<LinkRow> {
  const [link] = await stores.links.find({ token });
  if (!link) throw new Refusal('not_found');
  return link;
}

export async function followLink(
  stores: Stores,
  token: string,
  now: Instant,
): Promise<EventRow & { sharer: PersonRow }> {
  const { eventId, inviterId, revoked, createdAt } = await findLink(stores, token);
  const [event] = await stores.ties.withEvents(inviterId, [eventId]);
  const [sharer] = await stores.users.people([inviterId]);
  // A link opens no door that has closed for the person who shared it.
  const isOpen = event?.status === 'active' && sees(event, inviterId, event.ties);
  if (revoked || !isOpen || !sharer || sharer.suspendedAt || linkExpiry(event, createdAt) <= now)
    throw new Refusal('link_gone');
  return { ...event, sharer };
}

export async function acceptLink(
  ctx: Context,
  userId: string,
  token: string,
  wish: LinkAnswer = {},
): Promise<AcceptedInvite> {
  const { eventId, inviterId } = await findLink(ctx.stores, token);
  return write(ctx, { id: userId, with: [inviterId], at: eventId }, async (tx) => {
    const { stores, now } = tx;
    await stores.events.lock([eventId]);
    const event = await followLink(stores, token, now);
    const { ties } = onlyRow(await stores.ties.of([{ eventId, userId }]));
    if (!isForAll(event) && isShutOut(ties)) throw new Refusal('link_gone');
    // Nor does a guest's link let in someone whom a block parts from that guest.
    const comesThroughGuest = inviterId !== event.hostId && !sees(event, userId, ties);
    if (comesThroughGuest && (await stores.blocks.among([userId, inviterId])).length > 0)
      throw new Refusal('link_gone');

    if (userId !== event.hostId && userId !== inviterId) {
      await stores.links.addUse(token, userId);
      const guest = { eventId, userId, inviterId, occurrenceDate: null, createdAt: now };
      if (!ties.guest) await stores.guests.put([{ ...guest, status: 'joined' }]);
    }
    return answerOnArrival(tx, event, userId, wish);
  });
}
