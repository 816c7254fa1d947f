import { scheduleErrors, type EventChanges } from '@debei/core/schemas/event-input';
import { dayOf, daySpan, lastDayOf } from '@debei/core/time';
import type { Actor, Context, Stores } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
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
  // Publishing goes through a copy, so that the friends' chat stays theirs.
  if ((wanted === 'public') !== (visibility === 'public'))
    throw invalidInput({ visibility: 'invalid' });
  if (wanted === 'public-request') {
    return { visibility: 'friends', review: review === 'approved' ? review : 'pending' };
  }
  return { visibility: wanted, review: review === 'declined' ? review : null };
}

/** The event as it would be saved, or a refusal. */
export async function applyInput(
  { catalogue }: Context,
  stores: Stores,
  actor: Actor,
  before: EventRow,
  input: Input,
): Promise<EventRow> {
  const curatorsOnly = input.visibility === 'public' || input.recommended;
  if (curatorsOnly && actor.role !== 'curator') throw new Refusal('forbidden');

  const placeId =
    input.placeId === undefined && !input.freeAddress ? before.placeId : (input.placeId ?? null);
  const picture = await chosenPicture(stores, actor, before.picture, input.picture);
  const merged = { ...before, ...input, picture, ...audience(before, input.visibility), placeId };
  const event = { ...merged, ...locate(catalogue.places, merged) };
  if (input.category) event.categoryInferred = false;
  event.free = input.free ?? (before.free && !input.price);
  if (event.free) event.price = null;
  if (event.recurrence === 'none') event.recurrenceUntil = null;

  const errors = scheduleErrors(event);
  if (errors) throw invalidInput(errors);
  if (event.allDay)
    ({ from: event.startAt, to: event.endAt } = daySpan(dayOf(event.startAt), lastDayOf(event)));

  const isPublic = event.visibility === 'public';
  if (event.recommended && !isPublic) throw invalidInput({ recommended: 'invalid' });
  if (event.groupId && event.groupId !== before.groupId) {
    const groups = isPublic ? [] : await stores.groups.ofMember(actor.id);
    if (!groups.some(({ id }) => id === event.groupId)) throw invalidInput({ groupId: 'invalid' });
  }
  return event;
}
