import type { PageRequest } from '@debei/core/discovery/event-page';
import { createLister } from '@debei/core/discovery/listing';
import { soonest } from '@debei/core/discovery/orders';
import { filterPlaces, pageOfPlaces } from '@debei/core/discovery/place-page';
import { countAtPlace } from '@debei/core/discovery/totals';
import { distanceKm } from '@debei/core/distance';
import { END_OF_TIME } from '@debei/core/recurrence';
import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';
import type {
  Place,
  PlaceCard,
  PlaceFilters,
  PlacePage,
  PlacePins,
  PlacesQuery,
} from '@debei/core/schemas/place';
import type { PlaceDetail, PlaceEventsQuery } from '@debei/core/schemas/place-detail';
import { DAY, plus } from '@debei/core/time';
import type { Context, Viewer } from '../../platform/context';
import { refusingBadCursor } from '../../platform/http/paging';
import { Refusal } from '../../platform/refusal';
import { findVisible } from '../events/access';
import { hiddenMeetups } from '../events/catalogue/hidden';
import { findDates, presentPage } from '../events/catalogue/paging';
import { sumUp } from '../events/catalogue/still-on';
import type { EventFacts } from '../events/tables';

const FIRST_EVENTS = 20;

function requirePlace({ catalogue }: Context, id: string): Place {
  const place = catalogue.places.get(id);
  if (!place) throw new Refusal('not_found');
  return place;
}

const presentPlace = (
  { catalogue, clock }: Context,
  { origin }: Viewer,
  place: Place,
): PlaceCard => ({
  distanceKm: distanceKm(origin, place),
  eventCount: countAtPlace(catalogue.programme, { placeId: place.id, origin }, clock.now()),
  ...place,
});

export function listPlaces(ctx: Context, viewer: Viewer, query: PlacesQuery): PlacePage {
  const { catalogue } = ctx;
  const matches = catalogue.searchAsMeant(query.q);
  const { items, nextCursor } = refusingBadCursor(() =>
    pageOfPlaces(catalogue.listedPlaces.values(), { matches, ...query }, viewer.origin),
  );
  const cards = items.map((place) => presentPlace(ctx, viewer, place));
  return { items: cards, nextCursor, corrected: matches?.corrected };
}

export function listPlacePins(
  { catalogue }: Context,
  { origin }: Viewer,
  filters: PlaceFilters,
): PlacePins {
  const matches = catalogue.searchAsMeant(filters.q);
  const found = filterPlaces(catalogue.listedPlaces.values(), { matches, ...filters }, origin);
  return {
    items: found.map(({ place }) => place),
    nextCursor: null,
    corrected: matches?.corrected,
  };
}

/** The coming events that the viewer may see, members' among the public ones. */
async function comingAt(
  ctx: Context,
  viewer: Viewer,
  placeId: string,
  { ongoing, cursor, limit }: PlaceEventsQuery,
): Promise<PageRequest<EventFacts>> {
  requirePlace(ctx, placeId);
  const { stores, catalogue, clock } = ctx;
  const now = clock.now();
  const unlisted = (await stores.places.memberEventIds(placeId, now)).filter(
    (id) => !catalogue.meetups.has(id),
  );
  const list = createLister({ from: plus(now, -DAY), to: END_OF_TIME }, now);
  const extras = (await findVisible(ctx, viewer, unlisted)).map((event) => list(event));
  const filter = { placeId, ongoing, origin: viewer.origin, hidden: hiddenMeetups(ctx, viewer) };
  return { filter, order: soonest, cursor, limit, extras };
}

export const listEventsAt = async (
  ctx: Context,
  viewer: Viewer,
  placeId: string,
  query: PlaceEventsQuery,
): Promise<Page<EventCard>> =>
  presentPage(ctx, viewer, findDates(ctx, await comingAt(ctx, viewer, placeId, query)));

export async function getPlace(
  ctx: Context,
  viewer: Viewer,
  id: string,
  ongoing?: PlaceEventsQuery['ongoing'],
): Promise<PlaceDetail> {
  const coming = await comingAt(ctx, viewer, id, { ongoing, limit: FIRST_EVENTS });
  const leftOut = {
    ...coming,
    filter: { ...coming.filter, ongoing: 'only' },
    limit: Infinity,
  } as const;
  return {
    ...presentPlace(ctx, viewer, requirePlace(ctx, id)),
    stillOn: ongoing === 'exclude' ? sumUp(findDates(ctx, leftOut).items) : undefined,
    events: await presentPage(ctx, viewer, findDates(ctx, coming)),
  };
}
