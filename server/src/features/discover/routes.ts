import {
  eventFilters,
  eventPin,
  eventsQuery,
  recommendedCard,
  recommendedQuery,
} from '@debei/core/schemas/discover';
import { eventCard } from '@debei/core/schemas/event';
import { pageOf } from '@debei/core/schemas/fields';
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
        response: { 200: pageOf(eventCard) },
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
        response: { 200: pageOf(recommendedCard) },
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
        response: { 200: pageOf(eventPin) },
      },
    },
    ({ viewer, query }) => listPins(ctx, viewer, query),
  );
}
