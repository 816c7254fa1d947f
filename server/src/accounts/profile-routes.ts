import { user, userChanges } from '@debei/core/schemas/user';
import * as z from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';
import { presentUser, requireUser, updateProfile } from './profile';

export function profileRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me',
    { schema: { summary: 'Your account', response: { 200: user } } },
    async ({ viewer }) => presentUser(ctx, await requireUser(ctx.stores, viewer.id)),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change your profile and settings',
        body: userChanges,
        response: { 200: user },
      },
    },
    ({ viewer, body }) => updateProfile(ctx, viewer.id, body),
  );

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
