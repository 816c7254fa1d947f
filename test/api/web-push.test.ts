import { HOUR, plus, SECOND } from '@debei/core/time';
import { createPushSender } from '@debei/server/features/devices/push-sender';
import { createPublicKey, verify } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { chatAmong, say } from '../support/chat';
import { describeApi } from '../support/use-server';
import { startPushService } from '../support/web-push';

const PUSH = { title: 'Quiz', body: 'Grüße 🎉', path: '/events/1' };

/** Checks the signature as a push service does, and gives what was signed. */
function readSignature(authorization: string) {
  const [, signed, signature, publicKey] = /^vapid t=(.+)\.(.+), k=(.+)$/.exec(authorization);
  const point = Buffer.from(publicKey, 'base64url');
  const [x, y] = [1, 33].map((start) => point.toString('base64url', start, start + 32));
  const key = createPublicKey({ key: { kty: 'EC', crv: 'P-256', x, y }, format: 'jwk' });
  const bytes = Buffer.from(signature, 'base64url');
  const valid = verify('sha256', Buffer.from(signed), { key, dsaEncoding: 'ieee-p1363' }, bytes);
  return { valid, publicKey, ...JSON.parse(Buffer.from(signed.split('.')[1], 'base64url')) };
}

describeApi(
  'Web Push',
  (server) => {
    let service;
    const push = ({ id }, fields = {}) => server.ctx.push.send(id, { ...PUSH, ...fields });
    async function subscriber(name = 'Mara') {
      const member = await server.member(name);
      return { ...member, endpoint: await service.subscribe(member) };
    }
    beforeEach(async () => {
      service = await startPushService();
      server.ctx.push = createPushSender(server.ctx.settings, server.ctx);
    });
    afterEach(() => service.close());

    test('everyone gets the same key, even those who ask first together', async () => {
      const mara = await server.member();
      const [first, ...others] = await Promise.all([1, 2, 3].map(() => mara.get('/me/push-key')));
      expect(first).toEqual({ publicKey: expect.stringMatching(/^[\w-]{87}$/) });
      expect(others).toEqual([first, first]);
    });

    test('a push is signed, expires, and only the browser can read it', async () => {
      const mara = await subscriber();
      expect(await server.ctx.push.platformsOf(mara.id)).toEqual(['web']);
      expect(await push(mara, { expiresAt: plus(server.clock.now(), 2 * HOUR) })).toBe(true);
      const [received] = service.to(mara.endpoint);
      expect(received).toMatchObject({ ...PUSH, headers: { ttl: '7200', urgency: 'high' } });
      expect(received.bytes.includes('Quiz')).toBe(false);
      expect(readSignature(received.headers.authorization)).toMatchObject({
        valid: true,
        aud: service.url,
        ...(await mara.get('/me/push-key')),
      });
    });

    test.each(['🎉', '\u0001'])('the longest texts of %j fit in 4,096 bytes', async (character) => {
      await push(await subscriber(), {
        title: character.repeat(200),
        body: character.repeat(2000),
      });
      expect(service.received[0].bytes.length).toBeLessThanOrEqual(4096);
    });

    test('a chat pushes under the same rules: not to its author, not if muted, once in 30 seconds', async () => {
      const people = [await subscriber(), await subscriber('Jonas'), await subscriber('Lea')];
      const [mara, jonas, lea] = people;
      const chat = await chatAmong(server, mara, [jonas, lea]);
      await lea.patch(`${chat.path}/chat`, { muted: true });
      const heard = () =>
        people.map(({ endpoint }) =>
          service.to(endpoint).flatMap(({ channelId, body }) => (channelId ? body : [])),
        );
      for (const text of ['one', 'two', 'three']) {
        await say(mara, chat, text);
        await server.runJobs();
      }
      expect(heard()).toEqual([[], ['Mara: one'], []]);
      server.clock.advance(30 * SECOND);
      await server.runJobs();
      expect(heard()).toEqual([[], ['Mara: one', '2 new messages\nMara: three'], []]);
    });

    test.each([404, 410])('%i ends the subscription', async (status) => {
      const mara = await subscriber();
      service.status = status;
      expect([await push(mara), await server.ctx.push.platformsOf(mara.id)]).toEqual([false, []]);
    });

    test('another failure keeps it, and signing out ends it', async () => {
      const mara = await subscriber();
      service.status = 503;
      await expect(push(mara)).rejects.toThrow('answered 503');
      service.status = 201;
      expect(await push(mara)).toBe(true);
      await mara.post('/auth/logout');
      expect([await push(mara), service.received.length]).toEqual([false, 1]);
    });

    test('a shared browser belongs to whoever subscribed last', async () => {
      const subscription = service.newSubscription();
      const people = [await server.member(), await server.member()];
      for (const member of people) await member.put('/me/push-subscription', subscription);
      expect(await Promise.all(people.map((member) => push(member)))).toEqual([false, true]);
    });

    test('an endpoint whose name leads to an unlisted inner server gets nothing, and ends', async () => {
      const mara = await server.member();
      const { keys, endpoint } = service.newSubscription();
      await mara.put('/me/push-subscription', {
        keys,
        endpoint: endpoint.replace('127.0.0.1', 'localhost'),
      });
      expect([await push(mara), await server.ctx.push.platformsOf(mara.id)]).toEqual([false, []]);
      expect(service.received).toEqual([]);
    });

    test('a subscription that could never work is refused', async () => {
      const mara = await server.member();
      const { keys, endpoint } = service.newSubscription();
      for (const body of [
        { keys, endpoint: 'no address' },
        { endpoint, keys: { ...keys, auth: 'short' } },
        { endpoint, keys: { ...keys, p256dh: 'B'.repeat(87) } },
      ])
        await expect(mara.put('/me/push-subscription', body)).rejects.toMatchObject({
          status: 400,
        });
    });
  },
  { env: { FETCH_ALLOW_HOSTS: '127.0.0.1' } },
);
