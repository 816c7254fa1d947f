/** Members' requests to publish their events. */
import { byId, distinct } from '@debei/core/collections';
import { nextOccurrence } from '@debei/core/recurrence';
import type { Approval, PublicRequest, Verdict } from '@debei/core/schemas/curation';
import type { Page, PageQuery } from '@debei/core/schemas/fields';
import { msOf, type Instant } from '@debei/core/time';
import { hash } from 'node:crypto';
import { presentPerson } from '../accounts/people';
import type { UserRow } from '../accounts/tables';
import type { Context } from '../context';
import type { Actor } from '../events/access';
import { announceChanges } from '../events/announce';
import type { DatedEvent } from '../events/cards';
import { saveChanges, type SavedChange } from '../events/changes';
import { newEventRow } from '../events/new-event';
import { timingOf, whereaboutsOf, type Timing } from '../events/parts';
import type { EventRow, Whereabouts } from '../events/tables';
import { Refusal } from '../refusal';
import type { Stores } from '../stores';
import { rankedPage, type Ranked } from './ranked-page';

type Published = Timing &
  Whereabouts &
  Pick<EventRow, 'title' | 'category' | 'description' | 'organiser' | 'link'>;

/** All that a copy takes over. Host, group, guests, answers and chat stay with the original. */
function publishedPartOf(event: EventRow): Published {
  const { title, category, description, organiser, link } = event;
  return {
    title,
    category,
    description,
    organiser,
    link,
    ...timingOf(event),
    ...whereaboutsOf(event),
  };
}

const revisionOf = (event: EventRow): string =>
  hash('sha256', JSON.stringify(publishedPartOf(event)), 'base64url');

type OpenRequest = Ranked & DatedEvent & { host: UserRow };

/** Without those that are cancelled or over, or whose host is suspended. */
export async function openRequests({ stores, clock }: Context): Promise<OpenRequest[]> {
  const events = await stores.events.byKey('review', ['pending']);
  const hosts = byId(await stores.users.byIds(distinct(events.map(({ hostId }) => hostId))));
  return events.flatMap((event) => {
    const host = hosts.get(event.hostId ?? '');
    const occurrence = event.status === 'active' && nextOccurrence(event, clock.now());
    if (!occurrence || !host || host.suspendedAt) return [];
    return { id: event.id, rank: msOf(occurrence.startAt), event, occurrence, host };
  });
}

/** The one that takes place soonest comes first. */
export async function listPublicRequests(
  ctx: Context,
  wanted: PageQuery,
): Promise<Page<PublicRequest>> {
  const { items, nextCursor } = rankedPage(await openRequests(ctx), wanted);
  return {
    items: items.map(({ event, occurrence, host }) => ({
      id: event.id,
      title: event.title,
      category: event.category,
      description: event.description,
      organiser: event.organiser,
      link: event.link,
      occurrence,
      allDay: event.allDay,
      recurrence: event.recurrence,
      recurrenceUntil: event.recurrenceUntil,
      placeName: ctx.catalogue.places.get(event.placeId ?? '')?.name ?? null,
      freeAddress: event.freeAddress,
      town: event.town,
      host: presentPerson(ctx, host),
      revision: revisionOf(event),
    })),
    nextCursor,
  };
}

/** In a transaction. Saves nothing if another curator has just given the same verdict. */
async function saveVerdict(
  stores: Stores,
  id: string,
  review: 'approved' | 'declined',
  { revision }: Verdict,
  now: Instant,
): Promise<SavedChange[]> {
  const [before] = await stores.events.lock([id]);
  if (!before?.review) throw new Refusal('not_found');
  if (before.review === review) return [];
  if (before.review !== 'pending') throw new Refusal('already_decided');
  if (before.status === 'cancelled') throw new Refusal('event_cancelled');
  if (revisionOf(before) !== revision) throw new Refusal('request_changed');
  return saveChanges(stores, [{ before, after: { ...before, review } }], now);
}

export async function approvePublicRequest(
  ctx: Context,
  curator: Actor,
  id: string,
  verdict: Verdict,
): Promise<Approval> {
  const now = ctx.clock.now();
  const { saved, copyId } = await ctx.stores.transaction(async (stores) => {
    const saved = await saveVerdict(stores, id, 'approved', verdict, now);
    const original = saved[0]?.after;
    if (!original?.hostId) {
      const [earlier] = await stores.events.byKey('originalId', [id]);
      if (!earlier) throw new Refusal('already_decided');
      return { saved, copyId: earlier.id };
    }
    if (!nextOccurrence(original, now)) throw new Refusal('event_over');
    const copy = newEventRow(
      { ...publishedPartOf(original), visibility: 'public', originalId: id },
      now,
    );
    await stores.events.add([copy]);
    await stores.publications.add({ eventId: copy.id, authorId: original.hostId });
    return { saved, copyId: copy.id };
  });
  await announceChanges(ctx, saved, curator.id);
  return { copyId };
}

export async function declinePublicRequest(
  ctx: Context,
  curator: Actor,
  id: string,
  verdict: Verdict,
): Promise<void> {
  const saved = await ctx.stores.transaction((stores) =>
    saveVerdict(stores, id, 'declined', verdict, ctx.clock.now()),
  );
  await announceChanges(ctx, saved, curator.id);
}
