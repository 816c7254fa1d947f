/** Members' requests to publish their events. */
import { byId, distinct } from '@debei/core/collections';
import { nextOccurrence } from '@debei/core/recurrence';
import type {
  Approval,
  PublicRequest,
  RefusalToPublish,
  Verdict,
} from '@debei/core/schemas/curation';
import type { Page, PageQuery } from '@debei/core/schemas/fields';
import { msOf } from '@debei/core/time';
import type { ReviewState } from '@debei/core/vocabulary';
import { whereaboutsOf } from '@debei/core/whereabouts';
import { hash } from 'node:crypto';
import type { Actor, Context } from '../../platform/context';
import { rankedPage, type Ranked } from '../../platform/http/paging';
import { Refusal } from '../../platform/refusal';
import type { Write } from '../../platform/write';
import { presentPerson } from '../accounts/people';
import type { UserRow } from '../accounts/tables';
import { write } from '../accounts/write';
import { stillOn } from '../events/access';
import type { DatedEvent } from '../events/cards';
import { wordsOf } from '../events/meetups';
import type { EventRow } from '../events/tables';
import { keepUnpublished, publish } from '../events/verdicts';

function revisionOf(event: EventRow): string {
  const { startAt, endAt, allDay, recurrence, recurrenceUntil, skippedDates } = event;
  const timing = { startAt, endAt, allDay, recurrence, recurrenceUntil, skippedDates };
  const reviewed = [wordsOf(event), event.category, timing, whereaboutsOf(event)];
  return hash('sha256', JSON.stringify(reviewed), 'base64url');
}

type OpenRequest = Ranked & DatedEvent<EventRow> & { host: UserRow };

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
      otherAddresses: distinct(event.ownDates.map(({ where }) => where?.freeAddress)),
      picture: event.picture,
      price: event.price,
      ticketLink: event.ticketLink,
      showHost: event.showHost,
      wasPublic: event.wasPublic,
      host: presentPerson(ctx, host),
      revision: revisionOf(event),
    })),
    nextCursor,
  };
}

/** Null if another curator has just given the same verdict. */
async function lockRequest(
  tx: Write,
  id: string,
  review: ReviewState,
  { revision }: Verdict,
): Promise<EventRow | null> {
  const [event] = await tx.stores.events.lock([id]);
  if (!event?.review || event.paused) throw new Refusal('not_found');
  if (event.review === review) return null;
  if (event.review !== 'pending') throw new Refusal('already_decided');
  if (revisionOf(stillOn(event)) !== revision) throw new Refusal('request_changed');
  return event;
}

export const approvePublicRequest = (
  ctx: Context,
  curator: Actor,
  id: string,
  verdict: Verdict,
): Promise<Approval> =>
  write(ctx, curator, async (tx) => {
    const event = await lockRequest(tx, id, 'approved', verdict);
    if (event && !nextOccurrence(event, tx.now)) throw new Refusal('event_over');
    if (event) await publish(tx, event);
    return { copyId: id };
  });

export const declinePublicRequest = (
  ctx: Context,
  curator: Actor,
  id: string,
  verdict: RefusalToPublish,
): Promise<void> =>
  write(ctx, curator, async (tx) => {
    const event = await lockRequest(tx, id, 'declined', verdict);
    if (event) await keepUnpublished(tx, event, verdict.reason);
  });
