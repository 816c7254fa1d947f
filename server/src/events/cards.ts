import { distanceKm } from '@debei/core/distance';
import type { Occurrence } from '@debei/core/recurrence';
import type { EventCard } from '@debei/core/schemas/event';
import type { Person } from '@debei/core/schemas/user';
import { loadPeople } from '../accounts/people';
import type { Viewer } from '../accounts/viewer';
import { loadTurnouts, type Turnout } from '../answers/turnout';
import type { Context } from '../context';
import type { EventRow } from './tables';

const FRIENDS_SHOWN = 3;

export interface DatedEvent {
  event: EventRow;
  occurrence: Occurrence;
}

export function presentCard(
  { catalogue }: Context,
  viewer: Viewer,
  { event, occurrence }: DatedEvent,
  { counts, myAnswer, friendIdsGoing }: Turnout,
  people: ReadonlyMap<string, Person>,
): EventCard {
  return {
    id: event.id,
    title: event.title,
    category: event.category,
    occurrenceDate: occurrence.occurrenceDate,
    startAt: occurrence.startAt,
    endAt: occurrence.endAt,
    allDay: event.allDay,
    recurrence: event.recurrence,
    status: event.status,
    visibility: event.visibility,
    recommended: event.recommended,
    placeId: event.placeId,
    placeName: (event.placeId && catalogue.places.get(event.placeId)?.name) ?? null,
    freeAddress: event.freeAddress,
    town: event.town,
    lat: event.lat,
    lng: event.lng,
    approximate: event.approximate,
    distanceKm: distanceKm(viewer.origin, event),
    counts,
    myAnswer,
    friendsGoing: friendIdsGoing.slice(0, FRIENDS_SHOWN).flatMap((id) => people.get(id) ?? []),
    friendsGoingCount: friendIdsGoing.length,
  };
}

/** Cards for events that the viewer is known to see. */
export async function presentCards(
  ctx: Context,
  viewer: Viewer,
  dated: readonly DatedEvent[],
): Promise<EventCard[]> {
  const { turnoutOn } = await loadTurnouts(
    ctx,
    viewer.id,
    dated.map(({ event }) => event),
  );
  const items = dated.map((item) => ({
    item,
    turnout: turnoutOn(item.event.id, item.occurrence.occurrenceDate),
  }));
  const people = await loadPeople(
    ctx,
    items.flatMap(({ turnout }) => turnout.friendIdsGoing.slice(0, FRIENDS_SHOWN)),
  );
  return items.map(({ item, turnout }) => presentCard(ctx, viewer, item, turnout, people));
}
