import type {
  EventDate,
  EventForecast,
  EventWeather,
  Forecasts,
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
export type ForecastsReply = Forecasts<Expiring<Headline>>;
export type WeatherReply = Expiring<EventForecast> | Exclude<EventWeather, EventForecast>;

const expiring = <Forecast extends Headline>(forecast: Forecast): Expiring<Forecast> => ({
  ...forecast,
  expiresAt: toInstant(Date.now() + forecast.validForMs),
});
const readOne = (reply: EventWeather): WeatherReply =>
  reply.status === 'ok' ? expiring(reply) : reply;
const readMany = (reply: Forecasts<Headline>): ForecastsReply => ({
  ...reply,
  items: reply.items.map(expiring),
});

/** A tap on Retry is sent along, but answers the same question. */
type Retriable<Args> = Args & { retry?: true };
const withoutRetry = <Args>({
  queryArgs: { retry: _retry, ...args },
}: {
  queryArgs: Retriable<Args>;
}): object => args;

const extraOptions = { quiet: true };

/** Arguments hold the place and time even where the server needs neither: an edit then asks anew. */
export const weatherApi = api.injectEndpoints({
  endpoints: (build) => ({
    eventWeather: build.query<WeatherReply, Retriable<EventDate & Outing>>({
      serializeQueryArgs: withoutRetry,
      query: ({ eventId, occurrenceDate, retry }) => ({
        url: `/events/${eventId}/weather`,
        params: { occurrenceDate, retry },
      }),
      transformResponse: readOne,
      providesTags: (_reply, _error, { eventId }) => [{ type: 'Weather', id: eventId }],
      extraOptions,
    }),

    weatherChips: build.query<ForecastsReply, ChipRequest[]>({
      query: (chips) => ({
        url: '/weather/chips',
        params: { dates: chips.map(dateKey).join() },
      }),
      transformResponse: readMany,
      providesTags: ['Weather'],
      extraOptions,
    }),

    weatherPreview: build.query<WeatherReply, Retriable<Outing>>({
      serializeQueryArgs: withoutRetry,
      query: ({ endAt, ...outing }) => ({
        url: '/weather/preview',
        params: { ...outing, endAt: endAt ?? undefined },
      }),
      transformResponse: readOne,
      providesTags: ['Weather'],
      extraOptions,
    }),

    weatherWeek: build.query<ForecastsReply, WeekQuery>({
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
