import {
  approval,
  curationQuery,
  publicRequest,
  refusalToPublish,
  verdict,
  waiting,
} from '@debei/core/schemas/curation';
import { deskEvent } from '@debei/core/schemas/desk';
import { idParams as params, pageOf, pageQuery } from '@debei/core/schemas/fields';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { approvePublicRequest, declinePublicRequest, listPublicRequests } from './requests';
import { createCurationSearch } from './search';

import { countWaiting } from './waiting';

const config = { access: 'curator' } as const;

export function curationRoutes(api: Api, ctx: Context): void {
  const search = createCurationSearch(ctx);

  api.get(
    '/curation/waiting',
    {
      config,
      schema: {
        summary: 'How many things of each kind wait for a curator',
        response: { 200: waiting },
      },
    },
    () => countWaiting(ctx),
  );

  api.get(
    '/curation/events',
    {
      config,
      schema: {
        summary: 'All public events: coming ones soonest first, then those of the last 60 days',
        querystring: curationQuery,
        response: { 200: pageOf(deskEvent) },
      },
    },
    ({ viewer, query }) => search(viewer, query),
  );

  api.get(
    '/curation/requests',
    {
      config,
      schema: {
        summary: "Members' events that ask to be published, soonest first",
        querystring: pageQuery,
        response: { 200: pageOf(publicRequest) },
      },
    },
    ({ query }) => listPublicRequests(ctx, query),
  );

  api.post(
    '/curation/requests/:id/approve',
    {
      config,
      schema: {
        summary: 'Make the event public; 409 if its host has edited it since it was read',
        params,
        body: verdict,
        response: { 200: approval },
      },
    },
    ({ viewer, params: { id }, body }) => approvePublicRequest(ctx, viewer, id, body),
  );

  api.post(
    '/curation/requests/:id/decline',
    {
      config,
      schema: { summary: "Leave the event to its host's friends", params, body: refusalToPublish },
    },
    async ({ viewer, params: { id }, body }, reply) => {
      await declinePublicRequest(ctx, viewer, id, body);
      return reply.code(204).send();
    },
  );
}
