import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';
import * as z from 'zod';

export function privacyRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/export',
    {
      schema: {
        summary: 'A copy of all your data',
        response: { 200: z.record(z.string(), z.unknown()) },
      },
    },
    ({ viewer }) => exportAccount(ctx, viewer),
  );

  api.delete('/me', { schema: { summary: 'Delete your account' } }, async ({ viewer }, reply) => {
    await deleteAccount(ctx, viewer.id);
    return reply.code(204).send();
  });
}
