import type {
  Availability,
  AvailabilityChanges,
  AvailabilityInput,
  Suggestion,
} from '@debei/core/schemas/availability';
import { keepOffline } from '@/store/offlineCache';
import { api } from './base';
import { measureCards } from './distances';
import { bareItems } from './paging';

const availabilityApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAvailability: build.query<Availability | null, void>({
      query: () => '/availability',
      providesTags: ['Availability'],
    }),
    /** Keyed by a friend's whole availability, so that a new time or mood asks again. */
    getSuggestions: build.query<Suggestion[], Availability>({
      query: ({ userId }) => `/friends/${userId}/suggestions`,
      transformResponse: bareItems<Suggestion>,
      providesTags: ['EventList'],
      extraOptions: { quiet: true },
    }),
    setAvailability: build.mutation<Availability, AvailabilityInput>({
      query: (body) => ({ url: '/availability', method: 'PUT', body }),
      invalidatesTags: ['Availability'],
    }),
    changeAvailability: build.mutation<Availability, AvailabilityChanges>({
      query: (body) => ({ url: '/availability', method: 'PATCH', body }),
      invalidatesTags: ['Availability'],
    }),
    clearAvailability: build.mutation<void, void>({
      query: () => ({ url: '/availability', method: 'DELETE' }),
      invalidatesTags: ['Availability'],
    }),
  }),
});

keepOffline(availabilityApi.endpoints.getAvailability);
keepOffline(availabilityApi.endpoints.getSuggestions, { measure: measureCards });

export const {
  useGetAvailabilityQuery,
  useGetSuggestionsQuery,
  useSetAvailabilityMutation,
  useChangeAvailabilityMutation,
  useClearAvailabilityMutation,
} = availabilityApi;
