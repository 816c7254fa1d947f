import { idParams as params, pageOf } from '@debei/core/schemas/fields';
import { blockEffects, metPerson } from '@debei/core/schemas/friend';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { effectsOfBlocking } from './blocked';
import { listMet, passOver } from './met';

export function companyRoutes(api: Api, ctx: Context): void {
  api.get(
    '/friends/met',
    {
      schema: {
        summary: 'People from your recent events who are not your friends yet',
        response: { 200: pageOf(metPerson) },
      },
    },
    async ({ viewer }) => ({ items: await listMet(ctx, viewer), nextCursor: null }),
  );

  api.delete(
    '/friends/met/:id',
    { schema: { summary: 'Stop being offered this person', params } },
    async ({ viewer, params: { id } }, reply) => {
      await passOver(ctx, viewer, id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/blocks/:id/effects',
    {
      schema: {
        summary: 'What blocking this person would end',
        params,
        response: { 200: blockEffects },
      },
    },
    ({ viewer, params: { id } }) => effectsOfBlocking(ctx, viewer, id),
  );
}
