import { RATES } from '@debei/core/limits';
import { idParams as params, pageOf, pageQuery } from '@debei/core/schemas/fields';
import { decision, newReport, reportCase, suspendedPerson } from '@debei/core/schemas/moderation';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { spend } from '../../platform/rate-limit';
import { hashToken } from '../../platform/tokens';
import { decideCase, listCases } from './cases';
import { fileReport } from './report';
import { liftSuspension, listSuspended } from './suspensions';

const config = { access: 'curator' } as const;

export function moderationRoutes(api: Api, ctx: Context): void {
  const limiter = ctx.limiters('reports', RATES.reports);

  api.post(
    '/reports',
    { schema: { summary: 'Report an event, message or person that one can see', body: newReport } },
    async ({ viewer, body }, reply) => {
      // Hashed, so that no counter names an account after its purge.
      await spend(limiter, hashToken(viewer.id), 'too_many_reports');
      await fileReport(ctx, viewer, body);
      return reply.code(204).send();
    },
  );

  api.get(
    '/curation/reports',
    {
      config,
      schema: {
        summary: 'What has been reported, oldest first',
        querystring: pageQuery,
        response: { 200: pageOf(reportCase) },
      },
    },
    ({ query }) => listCases(ctx, query),
  );

  api.post(
    '/curation/reports/:id/decision',
    {
      config,
      schema: {
        summary: 'Close a case: remove the content, suspend the account, both or neither',
        params,
        body: decision,
      },
    },
    async ({ viewer, params: { id }, body }, reply) => {
      await decideCase(ctx, viewer, id, body);
      return reply.code(204).send();
    },
  );

  api.get(
    '/curation/suspensions',
    {
      config,
      schema: {
        summary: 'Suspended accounts, latest first',
        querystring: pageQuery,
        response: { 200: pageOf(suspendedPerson) },
      },
    },
    ({ query }) => listSuspended(ctx, query),
  );

  api.delete(
    '/curation/suspensions/:id',
    { config, schema: { summary: 'Let a suspended member sign in again', params } },
    async ({ viewer, params: { id } }, reply) => {
      await liftSuspension(ctx, viewer, id);
      return reply.code(204).send();
    },
  );
}
