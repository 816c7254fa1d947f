import type {
  BulkAction,
  BulkResult,
  ConflictDecision,
  DeskTasks,
  VenueLink,
} from '@debei/core/schemas/desk';
import type {
  NewOffer,
  ProgrammeOffer,
  Source,
  SourceChanges,
  SourceDecision,
  SourceDetail,
} from '@debei/core/schemas/sources';
import { api, type Tag } from './base';
import { SLOW_TIMEOUT_MS } from './imports';
import { allPages, byCursor, pageRequest, type Cursor } from './paging';

/** Any of these writes may change public events. */
const WITH_EVENTS: Tag[] = ['Curation', 'Event', 'EventList', 'Place', 'Calendar'];

const sourcesApi = api.injectEndpoints({
  endpoints: (build) => ({
    sources: build.query<Source[], void>({
      queryFn: allPages<Source>('/sources'),
      providesTags: ['Curation'],
    }),
    source: build.query<SourceDetail, string>({
      query: (id) => `/sources/${encodeURIComponent(id)}`,
      providesTags: ['Curation'],
    }),
    editSource: build.mutation<SourceDetail, { id: string } & SourceChanges>({
      query: ({ id, ...body }) => ({
        url: `/sources/${id}`,
        method: 'PATCH',
        body,
        timeout: SLOW_TIMEOUT_MS,
      }),
      invalidatesTags: WITH_EVENTS,
    }),
    refreshSource: build.mutation<SourceDetail, string>({
      query: (id) => ({ url: `/sources/${id}/refresh`, method: 'POST', timeout: SLOW_TIMEOUT_MS }),
      invalidatesTags: WITH_EVENTS,
    }),
    decideSource: build.mutation<SourceDetail, { id: string } & SourceDecision>({
      query: ({ id, ...body }) => ({
        url: `/sources/${id}/decision`,
        method: 'POST',
        body,
        timeout: SLOW_TIMEOUT_MS,
      }),
      invalidatesTags: WITH_EVENTS,
    }),
    removeSource: build.mutation<void, string>({
      query: (id) => ({ url: `/sources/${id}`, method: 'DELETE', timeout: SLOW_TIMEOUT_MS }),
      invalidatesTags: WITH_EVENTS,
    }),

    deskTasks: build.infiniteQuery<DeskTasks, void, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => pageRequest('/curation/tasks', pageParam),
      providesTags: ['Curation'],
    }),
    changeEvents: build.mutation<BulkResult, BulkAction>({
      query: (body) => ({ url: '/curation/events/bulk', method: 'POST', body }),
      invalidatesTags: WITH_EVENTS,
    }),
    dismissDouble: build.mutation<void, string>({
      query: (id) => ({ url: `/curation/doubles/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Curation'],
    }),
    partListing: build.mutation<void, string>({
      query: (id) => ({ url: `/curation/listings/${id}/part`, method: 'POST' }),
      invalidatesTags: WITH_EVENTS,
    }),
    settleConflict: build.mutation<void, { id: string } & ConflictDecision>({
      query: ({ id, ...body }) => ({
        url: `/curation/conflicts/${id}/decision`,
        method: 'POST',
        body,
      }),
      invalidatesTags: WITH_EVENTS,
    }),
    linkVenue: build.mutation<void, VenueLink>({
      query: (body) => ({ url: '/curation/venue-names', method: 'PUT', body }),
      invalidatesTags: WITH_EVENTS,
    }),

    myOffers: build.query<ProgrammeOffer[], void>({
      queryFn: allPages<ProgrammeOffer>('/me/programme-offers'),
      providesTags: ['Curation'],
    }),
    offerProgramme: build.mutation<ProgrammeOffer, NewOffer & { file?: ArrayBuffer }>({
      query: ({ file, ...fields }) =>
        file
          ? {
              url: '/me/programme-offers/file',
              method: 'POST',
              params: fields,
              body: file,
              timeout: SLOW_TIMEOUT_MS,
            }
          : { url: '/me/programme-offers', method: 'POST', body: fields },
      invalidatesTags: ['Curation'],
    }),
    declineOffer: build.mutation<void, { id: string; reason: string }>({
      query: ({ id, ...body }) => ({ url: `/curation/offers/${id}/decline`, method: 'POST', body }),
      invalidatesTags: ['Curation'],
    }),
  }),
});

export const {
  useSourcesQuery,
  useSourceQuery,
  useEditSourceMutation,
  useRefreshSourceMutation,
  useDecideSourceMutation,
  useRemoveSourceMutation,
  useDeskTasksInfiniteQuery,
  useChangeEventsMutation,
  useDismissDoubleMutation,
  usePartListingMutation,
  useSettleConflictMutation,
  useLinkVenueMutation,
  useMyOffersQuery,
  useOfferProgrammeMutation,
  useDeclineOfferMutation,
} = sourcesApi;
