/** Gathers the facts that core's visibility rule needs. Every route and socket event asks here. */
import { byId, distinct } from '@debei/core/collections';
import {
  isForAll,
  isMeetup,
  sightOf,
  type Guarded,
  type Sight,
  type Ties,
} from '@debei/core/visibility';
import type { Actor, Context, Stores } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { isVisitor } from '../../platform/visitor';
import type { Write } from '../../platform/write';
import type { Catalogue } from './catalogue/catalogue';
import type { EventFacts, EventRow, Participant } from './tables';

const NO_TIES: Ties = { guest: null, friendOfHost: false, inGroup: false, blocked: false };

export const sees = (event: Guarded, userId: string, ties: Ties): boolean =>
  sightOf(event, { id: userId, role: 'member' }, ties) === 'full';

const needsTies = (event: Guarded | undefined, userId: string): boolean =>
  event !== undefined && !isForAll(event) && event.hostId !== userId;

/** An event of the catalogue that needs no look at the database. A meetup can shut people out. */
const listedFor = (
  { events, meetups }: Catalogue,
  actor: Actor,
  id: string,
): EventFacts | undefined => (meetups.has(id) && !isVisitor(actor) ? undefined : events.get(id));

/** Tells for any of these people and events whether the one sees the other, after one query at most. */
export async function loadSights(
  stores: Stores,
  events: readonly EventFacts[],
  pairs: readonly Participant[],
): Promise<(pair: Participant) => boolean> {
  const eventWith = byId(events);
  const known = new Map<string, Ties>();
  function isSeen({ eventId, userId }: Participant): boolean {
    const event = eventWith.get(eventId);
    return event !== undefined && sees(event, userId, known.get(eventId + userId) ?? NO_TIES);
  }
  const open = eachOnce(pairs).filter(({ eventId, userId }) =>
    needsTies(eventWith.get(eventId), userId),
  );
  for (const { eventId, userId, ties } of open.length > 0 ? await stores.ties.of(open) : [])
    known.set(eventId + userId, ties);
  return isSeen;
}

export const eachOnce = (rows: readonly Participant[]): Participant[] => [
  ...new Map(rows.map(({ eventId, userId }) => [eventId + userId, { eventId, userId }])).values(),
];

/** Those of `userIds` who see the event. */
export async function whoSees(
  stores: Stores,
  event: EventRow,
  userIds: readonly string[],
): Promise<string[]> {
  const pairs = userIds.map((userId) => ({ eventId: event.id, userId }));
  return pairs.filter(await loadSights(stores, [event], pairs)).map(({ userId }) => userId);
}

export const seenBy = <Event extends Guarded & { ties: Ties }>(
  { id }: Actor,
  events: readonly Event[],
): Event[] => events.filter((event) => sees(event, id, event.ties));

/** Of the events with these ids, those that the actor sees. */
export async function findVisible(
  { stores, catalogue }: Context,
  actor: Actor,
  ids: readonly string[],
): Promise<EventFacts[]> {
  const listed = distinct(ids.map((id) => listedFor(catalogue, actor, id)));
  const otherIds = ids.filter((id) => !listedFor(catalogue, actor, id));
  if (otherIds.length === 0) return listed;
  return listed.concat(seenBy(actor, await stores.ties.withEvents(actor.id, otherIds)));
}

export interface Opened<Event = EventFacts> {
  event: Event;
  sight: Sight;
}

/** A hidden event and a missing one answer alike. */
function open<Event extends Guarded>(
  event: Event | undefined,
  actor: Actor,
  ties = NO_TIES,
): Opened<Event> {
  const sight = event ? sightOf(event, actor, ties) : 'none';
  if (!event || sight === 'none') throw new Refusal('not_found');
  return { event, sight };
}

/** Refuses an event that the actor may not take part in. */
export function admit<Event extends Guarded>(
  event: Event | undefined,
  actor: Actor,
  ties?: Ties,
): Event {
  const opened = open(event, actor, ties);
  if (opened.sight !== 'full') throw new Refusal('forbidden');
  return opened.event;
}

async function findWithTies(
  ctx: Context,
  actor: Actor,
  id: string,
): Promise<(EventFacts & { ties?: Ties }) | undefined> {
  const { stores, catalogue } = ctx;
  const event =
    listedFor(catalogue, actor, id) ?? (await stores.ties.withEvents(actor.id, [id]))[0];
  const successorId = !event && (await stores.events.successorOf(id));
  return successorId ? findWithTies(ctx, actor, successorId) : event;
}

export async function openEvent(ctx: Context, actor: Actor, id: string): Promise<Opened> {
  const event = await findWithTies(ctx, actor, id);
  return open(event, actor, event?.ties);
}

/** For reading: an event that the actor may take part in. */
export async function requireEvent(ctx: Context, actor: Actor, id: string): Promise<EventFacts> {
  const event = await findWithTies(ctx, actor, id);
  return admit(event, actor, event?.ties);
}

/** The catalogue keeps no descriptions. */
export async function withDescription({ stores }: Context, event: EventFacts): Promise<EventRow> {
  const [row] = await stores.events.byIds([event.id]);
  return { ...event, description: row?.description ?? null };
}

/** For writing. The ties are read once the lock is held, so a removal just before it counts. */
export async function lockEvent({ stores }: Write, actor: Actor, id: string): Promise<EventRow> {
  const [event] = await stores.events.lock([id]);
  const [pair] = needsTies(event, actor.id)
    ? await stores.ties.of([{ eventId: id, userId: actor.id }])
    : [];
  return admit(event, actor, pair?.ties);
}

export const mayEdit = (event: EventFacts, actor: Actor): boolean =>
  isForAll(event) ? actor.role === 'curator' : event.hostId === actor.id;

export async function lockEditable(tx: Write, actor: Actor, id: string): Promise<EventRow> {
  const event = await lockEvent(tx, actor, id);
  if (!mayEdit(event, actor)) throw new Refusal('forbidden');
  return event;
}

/** A curator may correct or recommend someone's meetup, or take it out of the catalogue. */
export const curates = (event: EventRow, actor: Actor): boolean =>
  isMeetup(event) && actor.role === 'curator' && event.hostId !== actor.id;

export async function lockEditableOrCurated(
  tx: Write,
  actor: Actor,
  id: string,
): Promise<EventRow> {
  const [event] = actor.role === 'curator' ? await tx.stores.events.lock([id]) : [];
  return event?.visibility === 'public' ? event : lockEditable(tx, actor, id);
}

export function stillOn(event: EventRow): EventRow {
  if (event.status === 'cancelled') throw new Refusal('event_cancelled');
  return event;
}
