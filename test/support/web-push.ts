import { decrypt } from 'http_ece';
import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { Member } from './arrange';
import { startLoopback } from './loopback';

/**
 * A browser's push service on loopback, which also decrypts as the browser would. The server under
 * test needs `FETCH_ALLOW_HOSTS: '127.0.0.1'`.
 */
export async function startPushService() {
  const secrets = new Map();
  const { url, close } = await startLoopback(async (request, response) => {
    const endpoint = url + request.url;
    const bytes = await buffer(request);
    if (service.status === 201) {
      const plain = decrypt(bytes, { version: 'aes128gcm', ...secrets.get(endpoint) });
      service.received.push({ ...JSON.parse(plain), endpoint, headers: request.headers, bytes });
    }
    response.writeHead(service.status).end();
  });

  const service = {
    url,
    close,
    status: 201,
    received: [],
    to: (endpoint: string) => service.received.filter((push) => push.endpoint === endpoint),
    newSubscription() {
      const [endpoint, authSecret] = [`${url}/${randomUUID()}`, randomBytes(16)];
      const privateKey = createECDH('prime256v1');
      const p256dh = privateKey.generateKeys('base64url');
      secrets.set(endpoint, { privateKey, authSecret });
      return {
        endpoint,
        expirationTime: null,
        keys: { p256dh, auth: authSecret.toString('base64url') },
      };
    },
    /** Gives the endpoint. */
    async subscribe(client: Pick<Member, 'put'>) {
      const subscription = service.newSubscription();
      await client.put('/me/push-subscription', subscription);
      return subscription.endpoint;
    },
  };
  return service;
}
