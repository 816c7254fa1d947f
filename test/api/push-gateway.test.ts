import { MINUTE, plus, SECOND } from '@debei/core/time';
import { createPushSender } from '@debei/server/features/devices/push-sender';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { chatAmong, say, textsOf } from '../support/chat';
import { at } from '../support/clock';
import { memberWithPhone, secondPhone } from '../support/phones';
import { startPushGateway } from '../support/push-gateway';
import { useServer } from '../support/use-server';

const server = useServer();
const PUSH = { title: 'Quiz', body: 'Mara: Hello', path: '/events/1/chat', channelId: 'c1' };
const TARGET = { path: PUSH.path, channelId: 'c1' };
let gateway: Awaited<ReturnType<typeof startPushGateway>>;

function connect(settings = {}, timeoutMs?: number) {
  const { ctx } = server;
  ctx.push = createPushSender(
    { ...ctx.settings, PUSH_GATEWAY_URL: gateway.url, ...settings },
    ctx,
    timeoutMs,
  );
}
const push = ({ id }, fields = {}) => server.ctx.push.send(id, { ...PUSH, ...fields });
async function wait(ms: number) {
  server.clock.advance(ms);
  await server.runJobs();
}
async function pair() {
  const [mara, jonas] = [await server.member('Mara'), await memberWithPhone(server, 'Jonas')];
  return { mara, jonas, chat: await chatAmong(server, mara, [jonas]) };
}

beforeEach(async () => {
  gateway = await startPushGateway();
  connect();
});
afterEach(() => gateway.close());

it('sends each platform its own shape, one token to an id', async () => {
  connect({ IOS_APP_ID: 'TEAM123.org.example.debei' });
  const jonas = await memberWithPhone(server, 'Jonas');
  const android = await secondPhone(server, jonas);
  const expiresAt = plus(server.clock.now(), 10 * MINUTE);
  expect(await push(jonas, { expiresAt })).toBe(true);
  const some = expect.any(String);
  const text = { title: 'Quiz', message: 'Mara: Hello' };
  const sent = gateway.requests.flat().sort((a, b) => a.platform - b.platform);
  expect(sent).toEqual([
    {
      ...text,
      notif_id: some,
      platform: 1,
      tokens: [jonas.phone],
      topic: 'org.example.debei',
      sound: 'default',
      expiration: Date.parse(expiresAt) / SECOND,
      collapse_id: some,
      'thread-id': 'c1',
      data: { body: TARGET },
    },
    {
      notif_id: some,
      platform: 2,
      tokens: [android.phone],
      priority: 'high',
      android: { priority: 'high', ttl: '600s' },
      data: { ...text, tag: some, channelId: 'default', body: JSON.stringify(TARGET) },
    },
  ]);
});

it('does not count what the gateway drops for a platform that is not enabled', async () => {
  const [jonas, lea] = [await memberWithPhone(server, 'Jonas'), await server.member('Lea')];
  await secondPhone(server, lea);
  const platforms = () =>
    Promise.all([jonas, lea].map(({ id }) => server.ctx.push.platformsOf(id)));
  gateway.enabled = [1];
  expect(await Promise.all([push(jonas), push(lea)])).toEqual([true, false]);
  expect(await platforms()).toEqual([['ios'], []]);
  gateway.enabled = [1, 2];
  expect(await push(lea)).toBe(true);
  expect(await platforms()).toEqual([['ios'], ['android']]);
});

it('asks nothing for someone with no device', async () => {
  expect([await push(await server.member()), gateway.requests]).toEqual([false, []]);
});

it.each(['🎉', '<', '"'])('keeps the longest texts of %s within 4,096 bytes', async (character) => {
  const jonas = await memberWithPhone(server, 'Jonas');
  await secondPhone(server, jonas);
  await push(jonas, { title: character.repeat(200), body: character.repeat(2000) });
  expect(gateway.delivered).toHaveLength(2);
  for (const notification of gateway.delivered) {
    // The gateway's JSON writer escapes HTML.
    const payload = JSON.stringify(notification).replaceAll('<', '\\u003c');
    expect(Buffer.byteLength(payload)).toBeLessThan(3900);
    expect(notification.message ?? notification.data.message).toMatch(
      new RegExp(`^(${character})+…$`),
    );
  }
});

it.each(['Unregistered', 'NotRegistered', 'ExpiredToken', 'Requested entity was not found.'])(
  'forgets a token on "%s"',
  async (error) => {
    const jonas = await memberWithPhone(server, 'Jonas');
    gateway.errors.set(jonas.phone, error);
    expect([await push(jonas), await push(jonas)]).toEqual([false, false]);
    expect(gateway.requests).toHaveLength(1);
  },
);

it('keeps a token after another failure, and fails only if no device was reached', async () => {
  const jonas = await memberWithPhone(server, 'Jonas');
  gateway.errors.set(jonas.phone, 'ServiceUnavailable');
  await expect(push(jonas)).rejects.toThrow('ServiceUnavailable');
  await secondPhone(server, jonas);
  expect(await push(jonas)).toBe(true);
  expect(gateway.requests.flat()).toHaveLength(3);
});

it('gives up on a hanging gateway, and leaves it alone for a while', async () => {
  connect({}, 50);
  const jonas = await memberWithPhone(server, 'Jonas');
  gateway.mode = 'hanging';
  await expect(push(jonas)).rejects.toMatchObject({ name: 'TimeoutError' });
  await expect(push(jonas)).rejects.toThrow('has just timed out');
  server.clock.advance(15 * SECOND);
  await expect(push(jonas)).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('delivers messages while a push hangs, and pushes once the gateway is back', async () => {
  const { mara, jonas, chat } = await pair();
  const socket = await jonas.connect();
  gateway.mode = 'hanging';
  await say(mara, chat, 'one');
  const hanging = server.runJobs();
  await expect.poll(() => gateway.requests, { timeout: 15_000 }).toHaveLength(1);
  await say(mara, chat, 'two');
  await expect.poll(() => textsOf(socket.heard('message:new'))).toEqual(['one', 'two']);
  socket.close();

  await Promise.all([gateway.close(), hanging]);
  gateway = await startPushGateway();
  connect();
  await wait(30 * SECOND);
  expect(gateway.to(jonas.phone)).toMatchObject([{ message: '2 new messages\nMara: two' }]);
});

it.each(['failing', 'garbled', 'ok'] as const)(
  'logs no text or token when a push fails (%s)',
  async (mode) => {
    const { mara, jonas, chat } = await pair();
    gateway.mode = mode;
    gateway.errors.set(jonas.phone, 'InternalServerError');
    const before = server.logs.length;
    await say(mara, chat, 'Psst');
    await server.runJobs();
    const logged = JSON.stringify(server.logs.slice(before));
    expect(logged).toContain('push gateway');
    expect(logged).not.toMatch(new RegExp(`Psst|${jonas.phone}`));
  },
);

it('tells 500 people in a few requests, and mails only those it missed', async () => {
  const { stores } = server;
  const { id: eventId } = await server.publicEvent();
  const crowd = await Promise.all(Array.from({ length: 500 }, () => server.member('Fan')));
  await server.database.query(
    `insert into devices select "userId", 'ios', "userId", id from sessions where "userId" = any($1)`,
    [crowd.map(({ id }) => id)],
  );
  const going = { eventId, occurrenceDate: null, answer: 'going', updatedAt: server.clock.now() };
  await stores.answers.put(crowd.map(({ id: userId }) => ({ ...going, userId })));
  for (const { id } of crowd.slice(0, 30)) gateway.errors.set(id, 'TooManyRequests');

  await (await server.curator()).patch(`/events/${eventId}`, { startAt: at('2027-06-05 19:00') });
  await server.runJobs();
  expect([gateway.requests.length, gateway.delivered.length]).toEqual([5, 470]);
  gateway.errors.clear();
  await wait(MINUTE);
  expect(
    new Set(crowd.map(({ id, email }) => gateway.to(id).length + server.mailer.to(email).length)),
  ).toEqual(new Set([1]));
});

it.each([
  ['there is no gateway', () => connect({ PUSH_GATEWAY_URL: undefined })],
  ['the gateway fails', () => (gateway.mode = 'failing')],
  ['the token is dead', ({ phone }) => gateway.errors.set(phone, 'Unregistered')],
])('mails a cancellation when %s', async (_, spoil) => {
  const { mara, jonas, chat } = await pair();
  spoil(jonas);
  await mara.post(`${chat.path}/cancel`);
  await server.runJobs();
  await wait(MINUTE);
  expect(server.mailer.to(jonas.email)).toMatchObject([{ subject: 'Cancelled: Indoor football' }]);
});

it('says once that there is no gateway', async () => {
  const jonas = await memberWithPhone(server, 'Jonas');
  const before = server.logs.length;
  connect({ PUSH_GATEWAY_URL: undefined });
  expect([await push(jonas), await push(jonas)]).toEqual([false, false]);
  expect(server.logs.slice(before)).toMatchObject([
    { msg: expect.stringContaining('PUSH_GATEWAY_URL is not set') },
  ]);
});
