import type {
  EventFilters,
  EventPin,
  EventsQuery,
  RecommendedCard,
  RecommendedQuery,
} from '@debei/core/schemas/discover';
import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';
import { api } from './base';
import { byCursor, notingSort, pageRequest, type Cursor, type SortedPage } from './paging';

const discoverApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery<SortedPage<EventCard>, Partial<EventsQuery>, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => pageRequest('/events', pageParam, queryArg),
      transformResponse: notingSort('soonest'),
      providesTags: ['EventList'],
    }),
    recommended: build.infiniteQuery<Page<RecommendedCard>, Partial<RecommendedQuery>, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => pageRequest('/events/recommended', pageParam, queryArg),
      providesTags: ['EventList'],
    }),
    eventPins: build.query<Page<EventPin>, EventFilters>({
      query: (params) => ({ url: '/events/pins', params }),
      providesTags: ['EventList'],
    }),
  }),
});

export const { useEventsInfiniteQuery, useRecommendedInfiniteQuery, useEventPinsQuery } =
  discoverApi;
