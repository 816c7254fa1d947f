import type { DayRange } from '@debei/core/calendar/days';
import type { Calendar, CalendarItem, OpenInvitation } from '@debei/core/schemas/calendar';
import type { Page } from '@debei/core/schemas/fields';
import type { Day } from '@debei/core/time';
import { keepOffline, keepPagesOffline } from '@/store/offlineCache';
import { api, turnoutTags } from './base';
import { measurePage } from './distances';
import { byCursor, fetchAllPages, pageRequest, type Cursor } from './paging';

const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    calendar: build.query<Calendar, DayRange>({
      query: (params) => ({ url: '/calendar', params }),
      providesTags: (month) => ['Calendar', 'EventList', ...turnoutTags(month?.items)],
    }),
    publicDay: build.infiniteQuery<Page<CalendarItem>, Day, Cursor>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: day, pageParam }) => pageRequest(`/calendar/${day}/public`, pageParam),
      providesTags: ['Calendar', 'EventList'],
    }),
    openInvitations: build.query<Page<OpenInvitation>, void>({
      async queryFn(_args, _context, _options, send) {
        const reply = await fetchAllPages<OpenInvitation>('/calendar/invitations', send);
        return reply.error ? reply : { data: { items: reply.data, nextCursor: null } };
      },
      providesTags: (list) => ['Calendar', ...turnoutTags(list?.items)],
      // Mostly it only feeds the tab's badge.
      extraOptions: { quiet: true },
    }),
  }),
});

keepOffline(calendarApi.endpoints.calendar);
keepPagesOffline(calendarApi.endpoints.publicDay);
keepOffline(calendarApi.endpoints.openInvitations, { measure: measurePage });

export const { useCalendarQuery, usePublicDayInfiniteQuery, useOpenInvitationsQuery } = calendarApi;

export const useCalendarSubscription = calendarApi.endpoints.calendar.useQuerySubscription;

export const fetchCalendar = calendarApi.endpoints.calendar.initiate;
