import { pushToken } from '@debei/core/schemas/push';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';

export function noticeRoutes(api: Api, { push }: Context): void {
  api.put(
    '/me/push-token',
    {
      schema: { summary: 'Receive pushes on this device until the session ends', body: pushToken },
    },
    async ({ viewer: { id, sessionId }, body: { token, platform } }, reply) => {
      await push.registerToken(id, token, { platform, sessionId });
      return reply.code(204).send();
    },
  );
}
