import type { Counts } from '@debei/core/answers';
import { distanceKm } from '@debei/core/distance';
import { hasSeveralDates, isApart, type Occurrence, type Schedule } from '@debei/core/recurrence';
import type { EventCard } from '@debei/core/schemas/event';
import { isMeetup } from '@debei/core/visibility';
import type { Context, Viewer } from '../../platform/context';
import { presentPerson } from '../accounts/people';
import type { AnsweredDate, Turnout } from './answers/turnout-stores';
import type { EventFacts } from './tables';

export interface DatedEvent<Event = EventFacts> {
  event: Event;
  occurrence: Occurrence;
}

export const answeredDateOf = ({
  event,
  occurrence,
}: DatedEvent<Schedule & { id: string }>): AnsweredDate => ({
  eventId: event.id,
  day: hasSeveralDates(event) ? occurrence.occurrenceDate : null,
});

export const countsOf = ({ going, maybe, no }: Turnout): Counts => ({ going, maybe, no });

/** The event with what is that date's own. Most dates have nothing, and need no copy. */
export const eventOn = <Event extends Schedule>({ event, occurrence }: DatedEvent<Event>): Event =>
  isApart(occurrence)
    ? { ...event, ...occurrence, startAt: event.startAt, endAt: event.endAt }
    : event;

export const presentCard = (
  ctx: Context,
  viewer: Viewer,
  date: DatedEvent,
  turnout: Turnout,
): EventCard => cardOf(ctx, viewer, eventOn(date), date.occurrence, turnout);

const cardOf = (
  ctx: Context,
  viewer: Viewer,
  event: EventFacts,
  occurrence: Occurrence,
  turnout: Turnout,
): EventCard => ({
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
  picture: event.picture,
  free: event.free,
  soldOut: event.soldOut,
  placeId: event.placeId,
  freeAddress: event.freeAddress,
  town: event.town,
  lat: event.lat,
  lng: event.lng,
  approximate: event.approximate,
  placeName: (event.placeId && ctx.catalogue.places.get(event.placeId)?.name) ?? null,
  distanceKm: distanceKm(viewer.origin, event),
  counts: countsOf(turnout),
  myAnswer: turnout.myAnswer,
  capacity: event.capacity,
  myWaitingPlace: turnout.myWaitingPlace,
  friendsGoing: turnout.friendsGoing?.map((friend) => presentPerson(ctx, friend)) ?? [],
  friendsGoingCount: turnout.friendsGoingCount,
  meetup: isMeetup(event),
  openToMeetCount: turnout.openToMeet,
});

/** Cards for events that the viewer is known to see. */
export async function presentCards(
  ctx: Context,
  viewer: Viewer,
  dates: readonly DatedEvent[],
): Promise<EventCard[]> {
  if (dates.length === 0) return [];
  const turnouts = await ctx.stores.turnouts.of(viewer.id, dates.map(answeredDateOf));
  return dates.map((date, index) => presentCard(ctx, viewer, date, turnouts[index] as Turnout));
}
