import { pushKey, pushSubscription, pushToken } from '@debei/core/schemas/push';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { judgeAddress } from '../../platform/outgoing/address-rule';
import { isCurvePoint } from '../../platform/push/web-protocol';
import { invalidInput } from '../../platform/refusal';
import { ensurePushKeys } from './keys';

export function deviceRoutes(api: Api, ctx: Context): void {
  api.put(
    '/me/push-token',
    {
      schema: { summary: 'Receive pushes on this device until the session ends', body: pushToken },
    },
    async ({ viewer: { id, sessionId }, body: { token, platform } }, reply) => {
      await ctx.push.registerToken(id, token, { platform, sessionId });
      return reply.code(204).send();
    },
  );

  api.get(
    '/me/push-key',
    {
      schema: {
        summary: 'The key with which a browser subscribes to Web Push',
        response: { 200: pushKey },
      },
    },
    async () => ({ publicKey: (await ensurePushKeys(ctx)).publicKey }),
  );

  api.put(
    '/me/push-subscription',
    {
      schema: {
        summary: 'Receive pushes in this browser until the session ends',
        body: pushSubscription,
      },
    },
    async ({ viewer: { id, sessionId }, body: { endpoint, keys } }, reply) => {
      if (judgeAddress(endpoint, ctx.settings.FETCH_ALLOW_HOSTS) === 'not_public')
        throw invalidInput({ endpoint: 'invalid' });
      if (!isCurvePoint(keys.p256dh)) throw invalidInput({ 'keys.p256dh': 'invalid' });
      await ctx.push.registerToken(id, endpoint, { platform: 'web', sessionId, keys });
      return reply.code(204).send();
    },
  );
}
