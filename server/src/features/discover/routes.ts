import {
  eventFilters,
  eventPage,
  eventPins,
  eventsQuery,
  recommendedPage,
  recommendedQuery,
} from '@debei/core/schemas/discover';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { listRecommended } from './ranking';
import { listEvents, listPins } from './service';

export function discoverRoutes(api: Api, ctx: Context): void {
  api.get(
    '/events',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'Public events that have not ended and start within 60 days',
        querystring: eventsQuery,
        response: { 200: eventPage },
      },
    },
    ({ viewer, query }) => listEvents(ctx, viewer, query),
  );

  api.get(
    '/events/recommended',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'Public events with a score above 0, by score, start and id',
        querystring: recommendedQuery,
        response: { 200: recommendedPage },
      },
    },
    ({ viewer, query }) => listRecommended(ctx, viewer, query),
  );

  api.get(
    '/events/pins',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'All matching public events, as one pin per position',
        querystring: eventFilters,
        response: { 200: eventPins },
      },
    },
    ({ viewer, query }) => listPins(ctx, viewer, query),
  );
}
