import { dateQuery } from '@debei/core/schemas/event';
import { idParams, pageOf } from '@debei/core/schemas/fields';
import {
  chipForecast,
  chipsQuery,
  eventWeather,
  headline,
  previewQuery,
  weekQuery,
} from '@debei/core/schemas/weather';
import type { Api } from '../../platform/http/api';
import { spend } from '../../platform/rate-limit';
import type { WeatherContext } from './forecast';
import { getEventWeather, listChips, previewWeather, previewWeek } from './service';

/** Any position can be previewed, so each preview may cost a request to the forecast server. */
export const PREVIEW_RATE = { points: 30, seconds: 60 };

export function weatherRoutes(api: Api, ctx: WeatherContext): void {
  const previews = ctx.limiters('weather-previews', PREVIEW_RATE);

  api.get(
    '/events/:id/weather',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'The forecast for a date of an event',
        params: idParams,
        querystring: dateQuery,
        response: { 200: eventWeather },
      },
    },
    ({ viewer, params, query }) => getEventWeather(ctx, viewer, params.id, query.occurrenceDate),
  );

  api.get(
    '/weather/chips',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'The forecasts for a page of events; dates without one are left out',
        querystring: chipsQuery,
        response: { 200: pageOf(chipForecast) },
      },
    },
    async ({ viewer, query }) => ({
      items: await listChips(ctx, viewer, query.dates),
      nextCursor: null,
    }),
  );

  api.get(
    '/weather/preview',
    {
      schema: {
        summary: 'The forecast for a place and time',
        querystring: previewQuery,
        response: { 200: eventWeather },
      },
    },
    async ({ viewer, query }) => {
      await spend(previews, viewer.id, 'too_many_previews');
      return previewWeather(ctx, query);
    },
  );

  api.get(
    '/weather/week',
    {
      schema: {
        summary: 'The forecasts for a place at one time of day, today and on the next six days',
        querystring: weekQuery,
        response: { 200: pageOf(headline) },
      },
    },
    async ({ viewer, query }) => {
      await spend(previews, viewer.id, 'too_many_previews');
      return { items: await previewWeek(ctx, query), nextCursor: null };
    },
  );
}
