import { idParams } from '@debei/core/schemas/fields';
import {
  cardQuery,
  chipForecast,
  chipsQuery,
  eventWeather,
  forecastsOf,
  headline,
  previewQuery,
  weekQuery,
} from '@debei/core/schemas/weather';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { networkOf } from '../../platform/http/network';
import { spend } from '../../platform/rate-limit';
import { isVisitor } from '../../platform/visitor';
import { previewWeather, previewWeek, type Charge } from './previews';
import { getEventWeather, listChips } from './service';

/** Of previews for a place that is not cached, and of retries: each costs the source a request. */
export const PREVIEW_RATE = { points: 30, seconds: 60 };

export function weatherRoutes(api: Api, ctx: Context): void {
  const previews = ctx.limiters('weather-previews', PREVIEW_RATE);

  /** At most once for each request. Visitors count by their network. */
  function chargeFor({ viewer, ip }: FastifyRequest): Charge {
    let spent: Promise<void> | undefined;
    return () =>
      (spent ??= spend(
        previews,
        isVisitor(viewer) ? networkOf(ip) : viewer.id,
        'too_many_previews',
      ));
  }

  api.get(
    '/events/:id/weather',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'The forecast for a date of an event',
        params: idParams,
        querystring: cardQuery,
        response: { 200: eventWeather },
      },
    },
    (request) =>
      getEventWeather(ctx, request.viewer, request.params.id, request.query, chargeFor(request)),
  );

  api.get(
    '/weather/chips',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'The forecasts for a page of events; dates without one are left out',
        querystring: chipsQuery,
        response: { 200: forecastsOf(chipForecast) },
      },
    },
    ({ viewer, query }) => listChips(ctx, viewer, query.dates),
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
    (request) => previewWeather(ctx, request.query, chargeFor(request)),
  );

  api.get(
    '/weather/week',
    {
      schema: {
        summary: 'The forecasts for a place at one time of day, today and on the next six days',
        querystring: weekQuery,
        response: { 200: forecastsOf(headline) },
      },
    },
    (request) => previewWeek(ctx, request.query, chargeFor(request)),
  );
}
