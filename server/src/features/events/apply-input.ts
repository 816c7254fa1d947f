import { scheduleErrors, type EventChanges } from '@debei/core/schemas/event-input';
import { dayOf, daySpan, lastDayOf } from '@debei/core/time';
import { isForAll, isMeetup } from '@debei/core/visibility';
import type { Actor, Context, Stores } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
import { curates } from './access';
import { chosenPicture } from './chosen-picture';
import type { EventRow } from './tables';
import { locate } from './whereabouts';

type Input = Omit<EventChanges, 'inviteeIds'>;

function audience(
  event: EventRow,
  wanted: Input['visibility'],
): Pick<EventRow, 'visibility' | 'review'> {
  const { visibility, review } = event;
  if (!wanted) return { visibility, review };
  if (wanted === 'public' ? visibility !== 'public' : isForAll(event))
    throw invalidInput({ visibility: 'invalid' });
  if (wanted === 'public' || (wanted === 'public-request' && isMeetup(event)))
    return { visibility, review };
  if (wanted === 'public-request') return { visibility: 'friends', review: 'pending' };
  return { visibility: wanted, review: review === 'declined' ? review : null };
}

/** The event as it would be saved, or a refusal. */
export async function applyInput(
  { catalogue }: Context,
  stores: Stores,
  actor: Actor,
  before: EventRow,
  { position, ...input }: Input,
): Promise<EventRow> {
  const curatorsOnly =
    (input.visibility === 'public' && !isMeetup(before)) ||
    (input.recommended && !before.recommended);
  if (curatorsOnly && actor.role !== 'curator') throw new Refusal('forbidden');

  const hostsOnly = input.visibility ?? input.showHost ?? input.wholeGroup ?? input.groupId;
  if (curates(before, actor) && hostsOnly !== undefined) throw new Refusal('forbidden');

  const placeId =
    input.placeId === undefined && !input.freeAddress ? before.placeId : (input.placeId ?? null);
  const picture = await chosenPicture(stores, actor, before.picture, input.picture);
  const merged = { ...before, ...input, picture, ...audience(before, input.visibility), placeId };
  const event = { ...merged, ...locate(catalogue.places, { ...merged, position }, before) };
  if (input.category) event.categoryInferred = false;
  event.free = input.free ?? (before.free && !input.price);
  if (event.free) event.price = null;
  if (event.recurrence === 'none')
    Object.assign(event, { recurrenceUntil: null, confirmEachDate: false });

  const errors = scheduleErrors(event);
  if (errors) throw invalidInput(errors);
  if (event.allDay)
    ({ from: event.startAt, to: event.endAt } = daySpan(dayOf(event.startAt), lastDayOf(event)));

  const isPublic = event.visibility === 'public';
  if (
    input.leadsToId &&
    input.leadsToId !== before.leadsToId &&
    !catalogue.events.has(input.leadsToId)
  )
    throw invalidInput({ leadsToId: 'invalid' });
  if (input.wholeGroup && !event.groupId) throw invalidInput({ groupId: 'required' });
  if (!event.groupId) event.wholeGroup = false;
  if (input.recommended && !isPublic) throw invalidInput({ recommended: 'invalid' });
  if (event.groupId && event.groupId !== before.groupId) {
    const groups = isForAll(event) ? [] : await stores.groups.ofMember(actor.id);
    if (!groups.some(({ id }) => id === event.groupId)) throw invalidInput({ groupId: 'invalid' });
  }
  return event;
}
