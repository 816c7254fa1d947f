import type { Page } from '@debei/core/schemas/fields';
import type { ChipForecast, EventDate, EventWeather } from '@debei/core/schemas/weather';
import type { Outing } from '@debei/core/weather/coverage';
import { api } from './base';

export interface ChipRequest extends EventDate {
  eventKey: string;
}

export const dateKey = ({ eventId, occurrenceDate }: EventDate): string =>
  `${eventId}:${occurrenceDate}`;

const extraOptions = { quiet: true };

/** Arguments hold the place and time even where the server needs neither: an edit then asks anew. */
export const weatherApi = api.injectEndpoints({
  endpoints: (build) => ({
    eventWeather: build.query<EventWeather, EventDate & Outing>({
      query: ({ eventId, occurrenceDate }) => ({
        url: `/events/${eventId}/weather`,
        params: { occurrenceDate },
      }),
      providesTags: (_reply, _error, { eventId }) => [{ type: 'Weather', id: eventId }],
      extraOptions,
    }),

    weatherChips: build.query<Page<ChipForecast>, ChipRequest[]>({
      query: (chips) => ({
        url: '/weather/chips',
        params: { dates: chips.map(dateKey).join() },
      }),
      providesTags: ['Weather'],
      extraOptions,
    }),

    weatherPreview: build.query<EventWeather, Outing>({
      query: ({ endAt, ...outing }) => ({
        url: '/weather/preview',
        params: { ...outing, endAt: endAt ?? undefined },
      }),
      providesTags: ['Weather'],
      extraOptions,
    }),
  }),
});

export const { useEventWeatherQuery, useWeatherChipsQuery, useWeatherPreviewQuery } = weatherApi;
