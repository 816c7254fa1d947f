import { byId, distinct } from '@debei/core/collections';
import { distanceKm } from '@debei/core/distance';
import type { Occurrence } from '@debei/core/recurrence';
import type { EventCard } from '@debei/core/schemas/event';
import type { Person } from '@debei/core/schemas/user';
import { presentPerson } from '../accounts/people';
import type { Viewer } from '../accounts/viewer';
import { loadTurnouts, type Turnout } from '../answers/turnout';
import { crowdOf } from '../catalogue/crowd';
import type { Context } from '../context';
import { SOURCE, type SourcedCard } from './card-json';
import type { EventRow } from './tables';

const FRIENDS_SHOWN = 3;

export interface DatedEvent {
  event: EventRow;
  occurrence: Occurrence;
}

/** Leaves out deleted accounts. */
type People = (ids: readonly (string | null | undefined)[]) => Person[];

/** Gives a way to present any of `wanted`, as they were at the last `loadTurnouts`. */
export async function lookUpPeople(ctx: Context, wanted: string[]): Promise<People> {
  if (wanted.length === 0) return () => [];
  const { profiles } = crowdOf(ctx.stores);
  const found = await Promise.all(wanted.map((id) => profiles.load(id)));
  const rows = byId(distinct(found.map(({ person }) => person)));
  return (ids) => {
    const people: Person[] = [];
    for (const id of ids) {
      const row = id && rows.get(id);
      if (row) people.push(presentPerson(ctx, row));
    }
    return people;
  };
}

export function presentCard(
  { catalogue }: Context,
  viewer: Viewer,
  dated: DatedEvent,
  { counts, myAnswer, friendIdsGoing }: Turnout,
  people: People,
): SourcedCard {
  const { event, occurrence } = dated;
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
    friendsGoing: people(friendIdsGoing.slice(0, FRIENDS_SHOWN)),
    friendsGoingCount: friendIdsGoing.length,
    [SOURCE]: dated,
  };
}

/** Cards for events that the viewer is known to see. */
export async function presentCards(
  ctx: Context,
  viewer: Viewer,
  dated: readonly DatedEvent[],
): Promise<EventCard[]> {
  if (dated.length === 0) return [];
  const { turnoutOn } = await loadTurnouts(
    ctx,
    viewer,
    dated.map(({ event }) => event),
  );
  const items = dated.map((item) => ({
    item,
    turnout: turnoutOn(item.event.id, item.occurrence.occurrenceDate),
  }));
  const shown: string[] = [];
  for (const { turnout } of items) shown.push(...turnout.friendIdsGoing.slice(0, FRIENDS_SHOWN));
  const people = await lookUpPeople(ctx, shown);
  return items.map(({ item, turnout }) => presentCard(ctx, viewer, item, turnout, people));
}
