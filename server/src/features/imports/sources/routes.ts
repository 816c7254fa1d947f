import { idParams as params, offsetQuery, pageOf } from '@debei/core/schemas/fields';
import { source, sourceChanges, sourceDecision, sourceDetail } from '@debei/core/schemas/sources';
import type { Context } from '../../../platform/context';
import type { Api } from '../../../platform/http/api';
import {
  decideSource,
  editSource,
  getSource,
  listSources,
  refreshSource,
  removeSource,
} from './service';

const config = { access: 'curator' } as const;
const response = { 200: sourceDetail };

export function sourceRoutes(api: Api, ctx: Context): void {
  api.get(
    '/sources',
    {
      config,
      schema: {
        summary: 'The sources, by name',
        querystring: offsetQuery,
        response: { 200: pageOf(source) },
      },
    },
    ({ query }) => listSources(ctx, query),
  );

  api.get(
    '/sources/:id',
    {
      config,
      schema: {
        summary: 'A source, with its last report and what waits to be withdrawn',
        params,
        response,
      },
    },
    ({ params: { id } }) => getSource(ctx, id),
  );

  api.patch(
    '/sources/:id',
    {
      config,
      schema: {
        summary: 'Change a source, and read its address again',
        params,
        body: sourceChanges,
        response,
      },
    },
    async ({ viewer, params: { id }, body }) => {
      await editSource(ctx, viewer, id, body);
      return getSource(ctx, id);
    },
  );

  api.post(
    '/sources/:id/refresh',
    {
      config,
      schema: {
        summary: 'Fetch its address now; `failure` says what went wrong',
        params,
        response,
      },
    },
    async ({ params: { id } }) => {
      await refreshSource(ctx, id);
      return getSource(ctx, id);
    },
  );

  api.post(
    '/sources/:id/decision',
    {
      config,
      schema: {
        summary: 'Withdraw or keep its held events, or wait 30 days for a silent one',
        params,
        body: sourceDecision,
        response,
      },
    },
    async ({ viewer, params: { id }, body }) => {
      await decideSource(ctx, viewer, id, body);
      return getSource(ctx, id);
    },
  );

  api.delete(
    '/sources/:id',
    { config, schema: { summary: 'Remove a source and withdraw its coming events', params } },
    async ({ viewer, params: { id } }, reply) => {
      await removeSource(ctx, viewer, id);
      return reply.code(204).send();
    },
  );
}
