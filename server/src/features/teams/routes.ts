import { idParams as params, offsetQuery, pageOf } from '@debei/core/schemas/fields';
import { group, groupFromGuests, groupPlan } from '@debei/core/schemas/group';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { listGroupPlans, makeGroupOfGuests } from './service';

export function teamRoutes(api: Api, ctx: Context): void {
  api.get(
    '/groups/:id/events',
    {
      schema: {
        summary: "Those of a group's coming plans that you see, soonest first",
        params,
        querystring: offsetQuery,
        response: { 200: pageOf(groupPlan) },
      },
    },
    ({ viewer, params: { id }, query }) => listGroupPlans(ctx, viewer, id, query),
  );

  api.post(
    '/events/:id/group',
    {
      schema: {
        summary: "Make a group, and invite your event's guests to it",
        params,
        body: groupFromGuests,
        response: { 201: group },
      },
    },
    async ({ viewer, params: { id }, body }, reply) =>
      reply.code(201).send(await makeGroupOfGuests(ctx, viewer, id, body)),
  );
}
