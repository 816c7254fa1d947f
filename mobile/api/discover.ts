import { LIMITS } from '@debei/core/limits';
import type {
  EventFilters,
  EventPage,
  EventPins,
  EventsQuery,
  RecommendedPage,
  RecommendedQuery,
} from '@debei/core/schemas/discover';
import { keepOffline, keepPagesOffline } from '@/store/offlineCache';
import { api, turnoutTags } from './base';
import { asksForRadius, measurePages } from './distances';
import { byCursor, itemsOf, notingSort, pageRequest, type Cursor, type Sorted } from './paging';

export const WITHOUT_ONGOING = { ongoing: 'exclude' } as const;
export const RECOMMENDED_ROW = { limit: LIMITS.recommendedRow };

export const discoverApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery<Sorted<EventPage>, Partial<EventsQuery>, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => pageRequest('/events', pageParam, queryArg),
      transformResponse: notingSort<EventPage>('soonest'),
      providesTags: (list) => ['EventList', ...turnoutTags(itemsOf(list?.pages))],
    }),
    recommended: build.infiniteQuery<RecommendedPage, Partial<RecommendedQuery>, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) =>
        pageRequest('/events/recommended', pageParam, {
          ongoing: 'exclude',
          showings: 'first',
          ...queryArg,
        }),
      providesTags: (list) => ['EventList', ...turnoutTags(itemsOf(list?.pages))],
    }),
    eventPins: build.query<EventPins, EventFilters>({
      query: (params) => ({ url: '/events/pins', params }),
      providesTags: ['EventList'],
    }),
  }),
});

keepPagesOffline(discoverApi.endpoints.events, { measure: measurePages, unless: asksForRadius });
keepPagesOffline(discoverApi.endpoints.recommended, { measure: measurePages });
keepOffline(discoverApi.endpoints.eventPins, { unless: asksForRadius });

export const { useEventsInfiniteQuery, useRecommendedInfiniteQuery, useEventPinsQuery } =
  discoverApi;
