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
import { byCursor, pageRequest, type Cursor } from './paging';

/** A page knows its order, because it stays on screen while another order loads. */
export type EventPage = Page<EventCard> & Pick<EventsQuery, 'sort'>;

const discoverApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery<EventPage, Partial<EventsQuery>, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => pageRequest('/events', pageParam, queryArg),
      transformResponse: (page: Page<EventCard>, _meta, { queryArg: { sort } }) => ({
        ...page,
        sort,
      }),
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
