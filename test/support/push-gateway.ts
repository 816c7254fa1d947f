import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

/** A loopback server that speaks the push gateway's protocol, as it does with `core.sync`. */
export async function startPushGateway() {
  const http = createServer(async (request, response) => {
    const { notifications } = await json(request);
    gateway.requests.push(notifications);
    if (`${request.method} ${request.url}` !== 'POST /api/push' || notifications.length > 100)
      return response.writeHead(400).end();
    if (gateway.mode === 'hanging') return undefined;
    if (gateway.mode === 'failing') return response.writeHead(500).end();
    const logs = [];
    const served = notifications.filter(({ platform }) => gateway.enabled.includes(platform));
    for (const notification of served) {
      const { notif_id, tokens, message } = notification;
      const error = gateway.errors.get(tokens[0]);
      if (error) logs.push({ notif_id, type: 'failed-push', token: tokens[0], message, error });
      else gateway.delivered.push({ ...notification, at: performance.now() });
    }
    const counts = served.length + served.filter(({ topic }) => topic).length;
    const reply = JSON.stringify({ counts, logs, success: 'ok' });
    return response.end(
      gateway.mode === 'garbled' ? `${notifications[0].message} ${reply}` : reply,
    );
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');

  const gateway = {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    mode: 'ok' as 'ok' | 'hanging' | 'failing' | 'garbled',
    /** 1 is iOS and 2 Android. */
    enabled: [1, 2],
    /** What Apple or Google answer for these tokens. */
    errors: new Map<string, string>(),
    requests: [],
    delivered: [],
    to: (token: string) => gateway.delivered.filter(({ tokens }) => tokens.includes(token)),
    async close() {
      const closed = once(http.close(), 'close');
      http.closeAllConnections();
      await closed;
    },
  };
  return gateway;
}
