/** Share links: making, previewing, accepting and resetting them. */
import { linkExpiry } from '@debei/core/links/expiry';
import { defaultOccurrence, nextOccurrence } from '@debei/core/recurrence';
import type { AcceptedInvite, InviteLink, InvitePreview } from '@debei/core/schemas/invite';
import { firstName } from '@debei/core/text';
import { dayOf } from '@debei/core/time';
import { isShutOut } from '@debei/core/visibility';
import { customAlphabet } from 'nanoid';
import { recordAnswer } from '../answers/record';
import type { Context } from '../context';
import {
  loadTies,
  lockActive,
  requireEditable,
  requireEvent,
  visibleAmong,
  type Actor,
} from '../events/access';
import { markEventStale } from '../events/live-updates';
import type { EventRow } from '../events/tables';
import { Refusal } from '../refusal';
import type { LinkRow } from './tables';

const newToken = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  22,
);

export async function shareLink(ctx: Context, actor: Actor, eventId: string): Promise<InviteLink> {
  const event = await requireEvent(ctx, actor, eventId);
  const { stores, settings, clock } = ctx;
  const now = clock.now();
  if (event.status === 'cancelled') throw new Refusal('event_cancelled');
  if (!nextOccurrence(event, now)) throw new Refusal('event_over');

  const mine = { eventId, inviterId: actor.id, revoked: false };
  // A series' link ages, so one from an earlier day is not handed out again.
  let link = (await stores.links.find(mine)).find(
    ({ createdAt }) => event.recurrence === 'none' || dayOf(createdAt) === dayOf(now),
  );
  if (!link) await stores.links.add((link = { ...mine, token: newToken(), createdAt: now }));
  return {
    token: link.token,
    url: `${settings.PUBLIC_URL}/i/${link.token}`,
    expiresAt: linkExpiry(event, link.createdAt),
    uses: await stores.links.countUses(link.token),
  };
}

export async function resetLinks(ctx: Context, actor: Actor, eventId: string): Promise<void> {
  await requireEditable(ctx, actor, eventId);
  await ctx.stores.links.revoke({ eventId });
}

async function followLink(
  { stores, clock }: Context,
  token: string,
): Promise<{ link: LinkRow; event: EventRow }> {
  const [link] = await stores.links.find({ token });
  if (!link) throw new Refusal('not_found');
  // A link opens no door that has closed for the person who shared it.
  const inviter: Actor = { id: link.inviterId, role: 'member' };
  const [event] = await visibleAmong(stores, inviter, await stores.events.byIds([link.eventId]));
  if (
    link.revoked ||
    event?.status !== 'active' ||
    linkExpiry(event, link.createdAt) <= clock.now()
  ) {
    throw new Refusal('link_gone');
  }
  return { link, event };
}

/** Changes nothing, since messengers fetch links by themselves. */
export async function previewLink(ctx: Context, token: string): Promise<InvitePreview> {
  const { event } = await followLink(ctx, token);
  const [[host], [place]] = await Promise.all([
    event.hostId ? ctx.stores.users.people([event.hostId]) : [],
    event.placeId ? ctx.stores.catalogue.places([event.placeId]) : [],
  ]);
  const { startAt, endAt } = defaultOccurrence(event, ctx.clock.now());
  return {
    eventId: event.id,
    title: event.title,
    category: event.category,
    startAt,
    endAt,
    allDay: event.allDay,
    recurrence: event.recurrence,
    placeName: place?.name ?? null,
    freeAddress: event.freeAddress,
    town: event.town,
    hostFirstName: host ? firstName(host.displayName) : null,
  };
}

export async function acceptLink(
  ctx: Context,
  userId: string,
  token: string,
): Promise<AcceptedInvite> {
  const { link, event } = await followLink(ctx, token);
  const { eventId, inviterId } = link;
  const now = ctx.clock.now();
  const ties = (await loadTies(ctx.stores, userId, [event]))(event);

  const previousAnswer = await ctx.stores.transaction(async (stores) => {
    const locked = await lockActive(stores, eventId);
    // Read under the lock, so that a removal at the same moment is not written over.
    const [guest] = await stores.guests.ofUser(userId, [eventId]);
    if (isShutOut({ ...ties, guest: guest?.status ?? null })) throw new Refusal('link_gone');
    if (userId !== event.hostId && userId !== inviterId) {
      await stores.links.addUse(token, userId);
      if (!guest)
        await stores.guests.put([
          { eventId, userId, status: 'joined', inviterId, occurrenceDate: null, createdAt: now },
        ]);
    }
    return recordAnswer(stores, locked, userId, { answer: 'going' }, now);
  });
  await markEventStale(ctx, event, [userId]);
  return { eventId, changed: previousAnswer !== 'going', previousAnswer };
}
