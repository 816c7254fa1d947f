/** Members' requests to publish their events. */
import { byId, distinct } from '@debei/core/collections';
import { nextOccurrence } from '@debei/core/recurrence';
import type { Approval, PublicRequest, Verdict } from '@debei/core/schemas/curation';
import type { Page, PageQuery } from '@debei/core/schemas/fields';
import { msOf } from '@debei/core/time';
import { hash } from 'node:crypto';
import type { Actor, Context } from '../../platform/context';
import { rankedPage, type Ranked } from '../../platform/http/paging';
import { Refusal } from '../../platform/refusal';
import type { Write } from '../../platform/write';
import { presentPerson } from '../accounts/people';
import type { UserRow } from '../accounts/tables';
import { write } from '../accounts/write';
import type { DatedEvent } from '../events/cards';
import { saveChanges, type SavedChange } from '../events/changes';
import { newEventRow } from '../events/new-event';
import { timingOf, whereaboutsOf, type Timing } from '../events/parts';
import type { EventRow, Whereabouts } from '../events/tables';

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

/** Saves nothing if another curator has just given the same verdict. */
async function saveVerdict(
  tx: Write,
  id: string,
  review: 'approved' | 'declined',
  { revision }: Verdict,
): Promise<SavedChange[]> {
  const [before] = await tx.stores.events.lock([id]);
  if (!before?.review) throw new Refusal('not_found');
  if (before.review === review) return [];
  if (before.review !== 'pending') throw new Refusal('already_decided');
  if (before.status === 'cancelled') throw new Refusal('event_cancelled');
  if (revisionOf(before) !== revision) throw new Refusal('request_changed');
  return saveChanges(tx, [{ before, after: { ...before, review } }]);
}

export async function approvePublicRequest(
  ctx: Context,
  curator: Actor,
  id: string,
  verdict: Verdict,
): Promise<Approval> {
  return write(ctx, curator, async (tx) => {
    const { stores, now } = tx;
    const saved = await saveVerdict(tx, id, 'approved', verdict);
    const original = saved[0]?.after;
    if (!original?.hostId) {
      const [earlier] = await stores.events.byKey('originalId', [id]);
      if (!earlier) throw new Refusal('already_decided');
      return { copyId: earlier.id };
    }
    if (!nextOccurrence(original, now)) throw new Refusal('event_over');
    const copy = newEventRow(
      { ...publishedPartOf(original), visibility: 'public', originalId: id },
      now,
    );
    await stores.events.add([copy]);
    await stores.publications.add({ eventId: copy.id, authorId: original.hostId });
    return { copyId: copy.id };
  });
}

export async function declinePublicRequest(
  ctx: Context,
  curator: Actor,
  id: string,
  verdict: Verdict,
): Promise<void> {
  await write(ctx, curator, (tx) => saveVerdict(tx, id, 'declined', verdict));
}
