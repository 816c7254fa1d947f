import type { Page } from '@debei/core/schemas/fields';
import type {
  EventDate,
  EventForecast,
  EventWeather,
  Headline,
  WeekQuery,
} from '@debei/core/schemas/weather';
import { toInstant, type Instant } from '@debei/core/time';
import type { Outing } from '@debei/core/weather/coverage';
import { keepOffline } from '@/store/offlineCache';
import { api } from './base';

export interface ChipRequest extends EventDate {
  eventKey: string;
}

export const dateKey = ({ eventId, occurrenceDate }: EventDate): string =>
  `${eventId}:${occurrenceDate}`;

/** `expiresAt` is on this device's clock, so it holds however far that is off. */
export type Expiring<Forecast> = Forecast & { expiresAt: Instant };
export type WeatherReply = Expiring<EventForecast> | Exclude<EventWeather, EventForecast>;

const expiring = <Forecast extends Headline>(forecast: Forecast): Expiring<Forecast> => ({
  ...forecast,
  expiresAt: toInstant(Date.now() + forecast.validForMs),
});
const readOne = (reply: EventWeather): WeatherReply =>
  reply.status === 'ok' ? expiring(reply) : reply;
const readMany = ({ items }: Page<Headline>): Expiring<Headline>[] => items.map(expiring);

const extraOptions = { quiet: true };

/** Arguments hold the place and time even where the server needs neither: an edit then asks anew. */
export const weatherApi = api.injectEndpoints({
  endpoints: (build) => ({
    eventWeather: build.query<WeatherReply, EventDate & Outing>({
      query: ({ eventId, occurrenceDate }) => ({
        url: `/events/${eventId}/weather`,
        params: { occurrenceDate },
      }),
      transformResponse: readOne,
      providesTags: (_reply, _error, { eventId }) => [{ type: 'Weather', id: eventId }],
      extraOptions,
    }),

    weatherChips: build.query<Expiring<Headline>[], ChipRequest[]>({
      query: (chips) => ({
        url: '/weather/chips',
        params: { dates: chips.map(dateKey).join() },
      }),
      transformResponse: readMany,
      providesTags: ['Weather'],
      extraOptions,
    }),

    weatherPreview: build.query<WeatherReply, Outing>({
      query: ({ endAt, ...outing }) => ({
        url: '/weather/preview',
        params: { ...outing, endAt: endAt ?? undefined },
      }),
      transformResponse: readOne,
      providesTags: ['Weather'],
      extraOptions,
    }),

    weatherWeek: build.query<Expiring<Headline>[], WeekQuery>({
      query: (params) => ({ url: '/weather/week', params }),
      transformResponse: readMany,
      providesTags: ['Weather'],
      extraOptions,
    }),
  }),
});

keepOffline(weatherApi.endpoints.eventWeather);
keepOffline(weatherApi.endpoints.weatherChips);

export const {
  useEventWeatherQuery,
  useWeatherChipsQuery,
  useWeatherPreviewQuery,
  useWeatherWeekQuery,
} = weatherApi;
