import {
  bulkAction,
  bulkResult,
  conflictDecision,
  deskTasks,
  venueLink,
} from '@debei/core/schemas/desk';
import { idParams as params, offsetQuery } from '@debei/core/schemas/fields';
import type { Context } from '../../../platform/context';
import type { Api } from '../../../platform/http/api';
import { write } from '../../accounts/write';
import { applyToEvents } from './bulk';
import { linkVenue, partListing, settleConflict } from './decisions';
import { listTasks } from './tasks';

const config = { access: 'curator' } as const;

export function deskRoutes(api: Api, ctx: Context): void {
  api.get(
    '/curation/tasks',
    {
      config,
      schema: {
        summary: 'What the sources leave for a curator to decide, 20 of each kind a page',
        querystring: offsetQuery,
        response: { 200: deskTasks },
      },
    },
    ({ query }) => listTasks(ctx, query),
  );

  api.post(
    '/curation/events/bulk',
    {
      config,
      schema: {
        summary: 'Change, cancel, delete or merge up to 100 public events',
        body: bulkAction,
        response: { 200: bulkResult },
      },
    },
    ({ viewer, body }) => applyToEvents(ctx, viewer, body),
  );

  api.delete(
    '/curation/doubles/:id',
    { config, schema: { summary: 'Say that a possible double is two events', params } },
    async ({ viewer, params: { id } }, reply) => {
      await write(ctx, viewer, ({ stores }) => stores.doubles.remove(id));
      return reply.code(204).send();
    },
  );

  api.post(
    '/curation/listings/:id/part',
    {
      config,
      schema: { summary: "Make one source's entry of a merged event an event of its own", params },
    },
    async ({ viewer, params: { id } }, reply) => {
      await partListing(ctx, viewer, id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/curation/conflicts/:id/decision',
    {
      config,
      schema: {
        summary: "Keep what is listed, or take the source's time and place",
        params,
        body: conflictDecision,
      },
    },
    async ({ viewer, params: { id }, body }, reply) => {
      await settleConflict(ctx, viewer, id, body);
      return reply.code(204).send();
    },
  );

  api.put(
    '/curation/venue-names',
    {
      config,
      schema: {
        summary: 'Link what files call a venue to a place, for now and for later imports',
        body: venueLink,
      },
    },
    async ({ viewer, body }, reply) => {
      await linkVenue(ctx, viewer, body);
      return reply.code(204).send();
    },
  );
}
