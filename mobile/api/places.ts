import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';
import type { PlaceFilters, PlacePage, PlacePins, PlacesQuery } from '@debei/core/schemas/place';
import type { PlaceDetail, PlaceEventsQuery } from '@debei/core/schemas/place-detail';
import { keepOffline, keepPagesOffline } from '@/store/offlineCache';
import { api } from './base';
import { WITHOUT_ONGOING } from './discover';
import { asksForRadius, measureCard, measurePage, measurePages } from './distances';
import { byCursor, notingSort, pageRequest, type Cursor, type Sorted } from './paging';

const pathOf = (id: string): string => `/places/${encodeURIComponent(id)}`;

interface AtPlace extends Pick<PlaceEventsQuery, 'ongoing'> {
  id: string;
  /** Where the first page, which comes with the place, has ended. */
  after?: string;
}

// A place counts its events, so it also goes stale with the lists of those.
const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    places: build.infiniteQuery<Sorted<PlacePage>, Partial<PlacesQuery>, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => pageRequest('/places', pageParam, queryArg),
      transformResponse: notingSort<PlacePage>('nearest'),
      providesTags: ['Place', 'EventList'],
    }),
    placePins: build.query<PlacePins, PlaceFilters>({
      query: (params) => ({ url: '/places/pins', params }),
      providesTags: ['Place'],
    }),
    getPlace: build.query<PlaceDetail, string>({
      query: (id) => ({ url: pathOf(id), params: WITHOUT_ONGOING }),
      providesTags: ['Place', 'EventList'],
    }),
    eventsAtPlace: build.infiniteQuery<Page<EventCard>, AtPlace, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: { id, after = null, ongoing }, pageParam }) =>
        pageRequest(`${pathOf(id)}/events`, pageParam ?? after, { ongoing }),
      providesTags: ['Place', 'EventList'],
    }),
  }),
});

keepPagesOffline(placesApi.endpoints.places, { measure: measurePages, unless: asksForRadius });
keepOffline(placesApi.endpoints.placePins, { unless: asksForRadius });
keepOffline(placesApi.endpoints.getPlace, {
  measure: (place, origin) => ({
    ...measureCard(place, origin),
    events: measurePage(place.events, origin),
  }),
});
keepPagesOffline(placesApi.endpoints.eventsAtPlace, { measure: measurePages });

export const {
  usePlacesInfiniteQuery,
  usePlacePinsQuery,
  useGetPlaceQuery,
  useEventsAtPlaceInfiniteQuery,
} = placesApi;
