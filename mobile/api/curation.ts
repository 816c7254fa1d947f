import type { Approval, CurationQuery, PublicRequest, Waiting } from '@debei/core/schemas/curation';
import type { DeskEvent } from '@debei/core/schemas/desk';
import type { EventCard } from '@debei/core/schemas/event';
import type { Page } from '@debei/core/schemas/fields';
import type { NewPlace, PlaceChanges } from '@debei/core/schemas/place';
import type { PlaceDetail } from '@debei/core/schemas/place-detail';
import type { Decision, ReportCase, SuspendedPerson } from '@debei/core/schemas/moderation';
import { api, type Tag } from './base';
import { tagsOfEvent } from './events';
import { byCursor, itemsOf, pageRequest, type Cursor } from './paging';

type ReadRequest = Pick<PublicRequest, 'id' | 'revision'>;

/** Events show their place's name and position. */
const WITH_PLACES: Tag[] = ['Place', 'Event', 'EventList', 'Calendar', 'Weather', 'Curation'];

const curationApi = api.injectEndpoints({
  endpoints: (build) => ({
    waiting: build.query<Waiting, void>({
      query: () => '/curation/waiting',
      providesTags: ['Curation'],
    }),
    deskEvents: build.infiniteQuery<Page<DeskEvent>, Partial<CurationQuery>, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => pageRequest('/curation/events', pageParam, queryArg),
      providesTags: ['Curation', 'EventList'],
    }),
    recommend: build.mutation<unknown, Pick<EventCard, 'id' | 'recommended'>>({
      query: ({ id, ...body }) => ({ url: `/events/${id}`, method: 'PATCH', body }),
      async onQueryStarted({ id, recommended }, { dispatch, getState, queryFulfilled }) {
        const { selectCachedArgsForQuery, updateQueryData } = curationApi.util;
        const patches = selectCachedArgsForQuery(getState(), 'deskEvents').map((search) =>
          dispatch(
            updateQueryData('deskEvents', search, ({ pages }) => {
              const event = itemsOf(pages).find((item) => item.id === id);
              if (event) event.recommended = recommended;
            }),
          ),
        );
        await queryFulfilled.catch(() => patches.forEach((patch) => patch.undo()));
      },
      invalidatesTags: (_event, _error, { id }) => tagsOfEvent(id),
    }),

    createPlace: build.mutation<PlaceDetail, NewPlace>({
      query: (body) => ({ url: '/places', method: 'POST', body }),
      invalidatesTags: ['Place'],
    }),
    updatePlace: build.mutation<PlaceDetail, { id: string } & PlaceChanges>({
      query: ({ id, ...body }) => ({ url: `/places/${id}`, method: 'PATCH', body }),
      invalidatesTags: WITH_PLACES,
    }),
    deletePlace: build.mutation<void, string>({
      query: (id) => ({ url: `/places/${id}`, method: 'DELETE' }),
      invalidatesTags: WITH_PLACES,
    }),

    publicRequests: build.infiniteQuery<Page<PublicRequest>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => pageRequest('/curation/requests', pageParam),
      providesTags: ['Curation'],
    }),
    approveRequest: build.mutation<Approval, ReadRequest>({
      query: ({ id, ...body }) => ({
        url: `/curation/requests/${id}/approve`,
        method: 'POST',
        body,
      }),
      invalidatesTags: (_approval, _error, { id }) => tagsOfEvent(id),
    }),
    declineRequest: build.mutation<void, ReadRequest & { reason: string }>({
      query: ({ id, ...body }) => ({
        url: `/curation/requests/${id}/decline`,
        method: 'POST',
        body,
      }),
      invalidatesTags: (_nothing, _error, { id }) => tagsOfEvent(id),
    }),

    reportCases: build.infiniteQuery<Page<ReportCase>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => pageRequest('/curation/reports', pageParam),
      providesTags: ['Curation'],
    }),
    decideCase: build.mutation<void, { id: string } & Decision>({
      query: ({ id, ...body }) => ({
        url: `/curation/reports/${id}/decision`,
        method: 'POST',
        body,
      }),
      invalidatesTags: (_nothing, _error, { id }) => tagsOfEvent(id),
    }),
    suspensions: build.infiniteQuery<Page<SuspendedPerson>, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => pageRequest('/curation/suspensions', pageParam),
      providesTags: ['Curation'],
    }),
    liftSuspension: build.mutation<void, string>({
      query: (id) => ({ url: `/curation/suspensions/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Curation'],
    }),
  }),
});

export const {
  useWaitingQuery,
  useDeskEventsInfiniteQuery,
  useRecommendMutation,
  useCreatePlaceMutation,
  useUpdatePlaceMutation,
  useDeletePlaceMutation,
  usePublicRequestsInfiniteQuery,
  useApproveRequestMutation,
  useDeclineRequestMutation,
  useReportCasesInfiniteQuery,
  useDecideCaseMutation,
  useSuspensionsInfiniteQuery,
  useLiftSuspensionMutation,
} = curationApi;
