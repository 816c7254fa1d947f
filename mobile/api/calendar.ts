import type { DayRange } from '@debei/core/calendar/days';
import type { Calendar, CalendarItem, OpenInvitation } from '@debei/core/schemas/calendar';
import type { Page } from '@debei/core/schemas/fields';
import type { Day } from '@debei/core/time';
import { api } from './base';
import { byCursor, pageRequest, type Cursor } from './paging';

const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    calendar: build.query<Calendar, DayRange>({
      query: (params) => ({ url: '/calendar', params }),
      providesTags: ['Calendar', 'EventList'],
    }),
    publicDay: build.infiniteQuery<Page<CalendarItem>, Day, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: day, pageParam }) => pageRequest(`/calendar/${day}/public`, pageParam),
      providesTags: ['Calendar', 'EventList'],
    }),
    openInvitations: build.query<Page<OpenInvitation>, void>({
      query: () => ({ url: '/calendar/invitations' }),
      providesTags: ['Calendar'],
    }),
  }),
});

export const {
  useCalendarQuery,
  usePublicDayInfiniteQuery,
  useOpenInvitationsQuery,
  usePrefetch: useCalendarPrefetch,
} = calendarApi;
