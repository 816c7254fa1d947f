import type { CalendarFeed } from '@debei/core/schemas/calendar-feed';
import { api } from './base';

const url = '/me/calendar-feed';

export const { useCalendarFeedQuery, useResetCalendarFeedMutation } = api
  .enhanceEndpoints({ addTagTypes: ['CalendarFeed'] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** A repeat gives the same address, so this POST can be a query. */
      calendarFeed: build.query<CalendarFeed, void>({
        query: () => ({ url, method: 'POST' }),
        providesTags: ['CalendarFeed'],
        // It may be reset on another device.
        keepUnusedDataFor: 0,
      }),
      resetCalendarFeed: build.mutation<void, void>({
        query: () => ({ url, method: 'DELETE' }),
        invalidatesTags: ['CalendarFeed'],
      }),
    }),
  });
