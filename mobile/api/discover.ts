import type {
  EventFilters,
  EventPin,
  EventsQuery,
  RecommendedCard,
  RecommendedQuery,
} from '@debei/core/schemas/discover';
import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';
import { keepOffline, keepPagesOffline } from '@/store/offlineCache';
import { api, turnoutTags } from './base';
import { asksForRadius, measurePages } from './distances';
import { byCursor, itemsOf, notingSort, pageRequest, type Cursor, type SortedPage } from './paging';

const discoverApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery<SortedPage<EventCard>, Partial<EventsQuery>, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => pageRequest('/events', pageParam, queryArg),
      transformResponse: notingSort('soonest'),
      providesTags: (list) => ['EventList', ...turnoutTags(itemsOf(list?.pages))],
    }),
    recommended: build.infiniteQuery<Page<RecommendedCard>, Partial<RecommendedQuery>, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => pageRequest('/events/recommended', pageParam, queryArg),
      providesTags: (list) => ['EventList', ...turnoutTags(itemsOf(list?.pages))],
    }),
    eventPins: build.query<Page<EventPin>, EventFilters>({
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
