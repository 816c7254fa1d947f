import { user, userChanges } from '@debei/core/schemas/user';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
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
}
