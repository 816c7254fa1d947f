/** Gathers the facts that core's visibility rule needs. Every route and socket event asks here. */
import { sightOf, type Sight, type Ties } from '@debei/core/visibility';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { GroupRow } from '../groups/tables';
import type { GuestRow } from '../invites/tables';
import { Refusal } from '../refusal';
import type { Stores } from '../stores';
import type { EventRow } from './tables';

export type Actor = Pick<Viewer, 'id' | 'role'>;

const NO_TIES: Ties = { guest: null, friendOfHost: false, inGroup: false, blockedByHost: false };

type TiesTo = (event: EventRow) => Ties;

interface Relations {
  guests: GuestRow[];
  friendIds: string[];
  groups: GroupRow[];
  tiesTo: TiesTo;
}

/** What ties one person to the given events, or to all. */
export async function loadRelations(
  stores: Stores,
  userId: string,
  eventIds?: readonly string[],
): Promise<Relations> {
  const [guests, friendIds, groups, blocks] = await Promise.all([
    stores.guests.ofUser(userId, eventIds),
    stores.friendships.friendIds(userId),
    stores.groups.ofMember(userId),
    stores.blocks.involving(userId),
  ]);
  const statuses = new Map(guests.map(({ eventId, status }) => [eventId, status]));
  const friends = new Set<string | null>(friendIds);
  const tiesTo: TiesTo = ({ id, hostId, groupId }) => ({
    guest: statuses.get(id) ?? null,
    friendOfHost: friends.has(hostId),
    inGroup: groups.some((group) => group.id === groupId),
    blockedByHost: blocks.some((block) => block.blockerId === hostId && block.blockedId === userId),
  });
  return { guests, friendIds, groups, tiesTo };
}

/** One person's ties to any number of events, in at most four queries. */
export async function loadTies(
  stores: Stores,
  userId: string,
  events: readonly EventRow[],
): Promise<TiesTo> {
  const guardedIds = events
    .filter((event) => event.visibility !== 'public' && event.hostId !== userId)
    .map(({ id }) => id);
  if (guardedIds.length === 0) return () => NO_TIES;
  return (await loadRelations(stores, userId, guardedIds)).tiesTo;
}

export const visibleBy = (tiesTo: TiesTo, actor: Actor, events: readonly EventRow[]): EventRow[] =>
  events.filter((event) => sightOf(event, actor, tiesTo(event)) === 'full');

export async function visibleAmong(
  stores: Stores,
  actor: Actor,
  events: readonly EventRow[],
): Promise<EventRow[]> {
  return visibleBy(await loadTies(stores, actor.id, events), actor, events);
}

/** Everyone who sees a member's event. */
export async function audienceOf(stores: Stores, event: EventRow): Promise<string[]> {
  const { hostId, groupId } = event;
  const [guests, friendIds, members, blocks] = await Promise.all([
    stores.guests.ofEvent(event.id),
    hostId ? stores.friendships.friendIds(hostId) : [],
    groupId ? stores.groupMembers.ofGroups([groupId]) : [],
    hostId ? stores.blocks.involving(hostId) : [],
  ]);
  const statuses = new Map(guests.map(({ userId, status }) => [userId, status]));
  const friends = new Set(friendIds);
  const group = new Set(members.map(({ userId }) => userId));
  const candidates = new Set([
    ...(hostId ? [hostId] : []),
    ...statuses.keys(),
    ...friends,
    ...group,
  ]);
  return [...candidates].filter((id) => {
    const ties = {
      guest: statuses.get(id) ?? null,
      friendOfHost: friends.has(id),
      inGroup: group.has(id),
      blockedByHost: blocks.some((block) => block.blockerId === hostId && block.blockedId === id),
    };
    return sightOf(event, { id, role: 'member' }, ties) === 'full';
  });
}

/** Those of `userIds` who see the event. */
export async function whoSees(
  stores: Stores,
  event: EventRow,
  userIds: readonly string[],
): Promise<string[]> {
  if (event.visibility === 'public' || userIds.length === 0) return [...userIds];
  const audience = new Set(await audienceOf(stores, event));
  return userIds.filter((id) => audience.has(id));
}

/** A hidden event and a missing one answer alike. */
export async function openEvent(
  { stores, catalogue }: Context,
  actor: Actor,
  id: string,
): Promise<{ event: EventRow; sight: Sight }> {
  const event = catalogue.events.get(id) ?? (await stores.events.byIds([id]))[0];
  if (!event) throw new Refusal('not_found');
  const sight = sightOf(event, actor, (await loadTies(stores, actor.id, [event]))(event));
  if (sight === 'none') throw new Refusal('not_found');
  return { event, sight };
}

/** An event that the actor may take part in. */
export async function requireEvent(ctx: Context, actor: Actor, id: string): Promise<EventRow> {
  const { event, sight } = await openEvent(ctx, actor, id);
  if (sight !== 'full') throw new Refusal('forbidden');
  return event;
}

export const mayEdit = (event: EventRow, actor: Actor): boolean =>
  event.visibility === 'public' ? actor.role === 'curator' : event.hostId === actor.id;

export async function requireEditable(ctx: Context, actor: Actor, id: string): Promise<EventRow> {
  const event = await requireEvent(ctx, actor, id);
  if (!mayEdit(event, actor)) throw new Refusal('forbidden');
  return event;
}

/** In a transaction: the event as it is now, unless it is gone or cancelled. */
export async function lockActive(stores: Stores, id: string): Promise<EventRow> {
  const [event] = await stores.events.lock([id]);
  if (!event) throw new Refusal('not_found');
  if (event.status === 'cancelled') throw new Refusal('event_cancelled');
  return event;
}
