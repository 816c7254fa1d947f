import { MINUTE, SECOND } from '@debei/core/time';
import { chatPushJob } from '@debei/server/features/chat/push';
import { sendMessage } from '@debei/server/features/chat/send';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { chatAmong, say, send } from '../support/chat';
import { createClient } from '../support/client';
import { TestClock } from '../support/clock';
import { createTestDatabase } from '../support/database';
import { memberWithPhone, registerPhone, secondPhone } from '../support/phones';
import { startServer } from '../support/test-server';
import { describeApi } from '../support/use-server';

describeApi('chat pushes', (server) => {
  async function arrange() {
    const mara = await memberWithPhone(server, 'Mara');
    const jonas = await memberWithPhone(server, 'Jonas');
    const lea = await memberWithPhone(server, 'Lea', { locale: 'de' });
    await mara.patch('/me', { notifications: { answers: false } });
    const chat = await chatAmong(server, mara, [jonas, lea]);
    async function write(author, ...texts: string[]) {
      const acks = await say(author, chat, ...texts);
      await server.runJobs();
      return acks;
    }
    return { mara, jonas, lea, chat, write };
  }
  const pushed = ({ id }) => server.push.to(id).map(({ body }) => body);
  async function wait(ms: number) {
    server.clock.advance(ms);
    await server.runJobs();
  }

  it('pushes the first message at once, despite an open socket, and not to its author', async () => {
    const { mara, jonas, chat, write } = await arrange();
    const socket = await jonas.connect();
    await socket.emitWithAck('join', { channelId: chat.channelId });
    await write(mara, 'Who brings a ball?');
    socket.close();
    expect(server.push.to(jonas.id)).toEqual([
      {
        userId: jonas.id,
        tokens: [jonas.phone],
        title: 'Indoor football',
        body: 'Mara: Who brings a ball?',
        channelId: chat.channelId,
        path: `${chat.path}/chat`,
      },
    ]);
    expect(pushed(mara)).toEqual([]);
  });

  it('sums up what follows within 30 seconds, for each person in their language', async () => {
    const { mara, jonas, lea, write } = await arrange();
    await write(mara, 'one');
    await wait(10 * SECOND);
    await write(mara, 'two');
    await write(jonas, 'three');
    await write(jonas, 'four');
    await wait(20 * SECOND - 1);
    expect([pushed(mara), pushed(lea)]).toEqual([['Jonas: three'], ['Mara: one']]);
    await wait(1);
    expect(pushed(lea)).toEqual(['Mara: one', '3 neue Nachrichten\nJonas: four']);
    expect(pushed(jonas)).toEqual(['Mara: one', 'Mara: two']);
    expect(pushed(mara)).toHaveLength(1);
    await wait(10 * SECOND);
    expect(pushed(mara)).toEqual(['Jonas: three', 'Jonas: four']);

    await write(mara, 'five', 'six');
    expect(pushed(jonas)).toHaveLength(2);
    await wait(20 * SECOND);
    await wait(30 * SECOND);
    await write(mara, 'seven');
    expect(pushed(jonas).slice(2)).toEqual(['2 new messages\nMara: six', 'Mara: seven']);
  });

  it('keeps the 30 seconds for each chat apart', async () => {
    const { mara, jonas, write } = await arrange();
    await write(mara, 'here');
    await say(mara, await chatAmong(server, mara, [jonas]), 'there');
    await server.runJobs();
    expect(pushed(jonas)).toEqual(['Mara: here', 'Mara: there']);
  });

  it('pushes a message once when its lost acknowledgement makes the client resend', async () => {
    const { mara, jonas, chat } = await arrange();
    const message = { channelId: chat.channelId, clientId: 'again', text: 'Hello' };
    for (let attempt = 0; attempt < 2; attempt++) {
      const socket = await mara.connect();
      await send(socket, message);
      await socket.emitWithAck('join', message);
      socket.close();
      await server.runJobs();
      await wait(MINUTE);
    }
    expect(pushed(jonas)).toEqual(['Mara: Hello']);
  });

  it('pushes a resent message whose first process died right after the commit', async () => {
    const { mara, jonas, chat } = await arrange();
    const message = { channelId: chat.channelId, clientId: 'again', text: 'Hello' };
    await sendMessage(server.ctx, mara, message);
    const socket = await mara.connect();
    await send(socket, message);
    await socket.emitWithAck('join', message);
    await server.runJobs();
    expect(pushed(jonas)).toEqual(['Mara: Hello']);
  });

  it.each([
    ['muting', ({ jonas, chat }) => jonas.patch(`${chat.path}/chat`, { muted: true })],
    ['switching off', ({ jonas }) => jonas.patch('/me', { notifications: { chat: false } })],
    ['saying no', ({ jonas, chat }) => jonas.post(`${chat.path}/rsvp`, { answer: 'no' })],
    ['leaving', ({ jonas, chat }) => jonas.delete(`${chat.path}/chat/membership`)],
    ['being removed', ({ mara, jonas, chat }) => mara.delete(`${chat.path}/guests/${jonas.id}`)],
    ['blocking the author', ({ jonas, lea }) => jonas.put(`/blocks/${lea.id}`)],
    ['signing out', ({ jonas }) => jonas.post('/auth/logout')],
    ['deleting the account', ({ jonas }) => jonas.delete('/me')],
  ])('sends neither the waiting summary nor later messages after %s', async (_, change) => {
    const scene = await arrange();
    const { mara, jonas, lea, write } = scene;
    await write(lea, 'first');
    await write(lea, 'waiting');
    await change(scene);
    await wait(30 * SECOND);
    await wait(30 * SECOND);
    await write(lea, 'later');
    expect(pushed(jonas)).toEqual(['Lea: first']);
    expect(pushed(mara)).toEqual(['Lea: first', 'Lea: waiting', 'Lea: later']);
  });

  it('does not catch up on what came while muted, nor cut the 30 seconds short', async () => {
    const { mara, jonas, chat, write } = await arrange();
    await write(mara, 'before');
    await jonas.patch(`${chat.path}/chat`, { muted: true });
    await write(mara, 'while muted');
    await jonas.patch(`${chat.path}/chat`, { muted: false });
    await write(mara, 'after');
    expect(pushed(jonas)).toEqual(['Mara: before']);
    await wait(30 * SECOND);
    expect(pushed(jonas)).toEqual(['Mara: before', 'Mara: after']);
  });

  it('leaves out of a summary what has been read or removed since', async () => {
    const { mara, jonas, lea, chat, write } = await arrange();
    await write(mara, 'one');
    const [, rude] = await write(mara, 'two', 'rude');
    await server.stores.chatMessages.remove(rude.id);
    await jonas.put(`${chat.path}/chat/read`, { seq: 2 });
    await wait(30 * SECOND);
    expect([pushed(jonas), pushed(lea)]).toEqual([['Mara: one'], ['Mara: one', 'Mara: two']]);
  });

  it('sends a push whose process was killed while sending it', async () => {
    const { mara, jonas, lea, chat } = await arrange();
    await say(mara, chat, 'one');
    const hanging = vi.spyOn(server.push, 'send').mockReturnValue(new Promise(() => {}));
    void chatPushJob.run(server.ctx, { eventId: chat.id });
    await vi.waitFor(() => expect(hanging).toHaveBeenCalledTimes(2));
    hanging.mockRestore();
    for (let round = 0; round < 3; round++) await wait(30 * SECOND);
    expect([pushed(jonas), pushed(lea)]).toEqual([['Mara: one'], ['Mara: one']]);
  });

  it('holds a message that comes while the one before is being pushed', async () => {
    const { mara, jonas, chat, write } = await arrange();
    const slow = vi.spyOn(server.push, 'send').mockImplementationOnce(async (userId, push) => {
      slow.mockRestore();
      await say(mara, chat, 'two');
      await chatPushJob.run(server.ctx, { eventId: chat.id });
      return server.push.send(userId, push);
    });
    await write(mara, 'one');
    await wait(30 * SECOND);
    expect(pushed(jonas)).toEqual(['Mara: one', 'Mara: two']);
  });

  it('tries again for those it failed to reach, until the message is stale', async () => {
    const { mara, jonas, lea, write } = await arrange();
    const record = server.push.send.bind(server.push);
    const failing = new Set([jonas.id, lea.id]);
    const sending = vi
      .spyOn(server.push, 'send')
      .mockImplementation((id, push) =>
        failing.has(id) ? Promise.reject(new Error('Down')) : record(id, push),
      );
    onTestFinished(() => sending.mockRestore());
    await write(mara, 'Hello');
    failing.delete(jonas.id);
    await wait(30 * SECOND);
    await wait(15 * MINUTE);
    failing.clear();
    await wait(MINUTE);
    expect([pushed(jonas), pushed(lea)]).toEqual([['Mara: Hello'], []]);
  });

  describe('devices', () => {
    const reached = ({ id }) => server.push.to(id).map(({ tokens }) => tokens);

    it('reaches each phone until its own session ends', async () => {
      const { mara, jonas, write } = await arrange();
      const tablet = await secondPhone(server, jonas);
      await write(mara, 'one');
      await tablet.post('/auth/logout');
      await wait(MINUTE);
      await write(mara, 'two');
      expect(reached(jonas)).toEqual([[jonas.phone, tablet.phone].sort(), [jonas.phone]]);
    });

    it('gives a token to its latest user only, in place of the one their phone had', async () => {
      const { mara, jonas, lea, write } = await arrange();
      await lea.put('/me/push-token', { token: jonas.phone, platform: 'ios' });
      await write(mara, 'Hello');
      expect([reached(jonas), reached(lea)]).toEqual([[], [[jonas.phone]]]);
    });

    it.each([
      [{ token: '', platform: 'ios' }, 'token'],
      [{ token: 'a b', platform: 'ios' }, 'token'],
      [{ token: 'a'.repeat(1025), platform: 'ios' }, 'token'],
      [{ token: 'abc', platform: 'web' }, 'platform'],
    ])('refuses a wrong registration (%#)', async (body, field) => {
      const { status, body: reply } = await (
        await server.member()
      ).request('PUT', '/me/push-token', body);
      expect([status, Object.keys(reply.fields)]).toEqual([400, [field]]);
    });
  });
});

it('keeps the 30 seconds across two servers, and the summary across a restart', async () => {
  const database = await createTestDatabase();
  const options = { database, clock: new TestClock(), realJobs: true };
  const servers = [await startServer(options), await startServer(options)];
  const running = [...servers];
  const stop = () => Promise.all(running.splice(0).map(({ close }) => close()));
  onTestFinished(() => stop().finally(database.drop));
  const [first, second] = servers;
  const [mara, jonas] = [await first.member('Mara'), await first.member('Jonas')];
  await registerPhone(jonas);
  const chat = await chatAmong(first, mara, [jonas]);
  const pushed = () => servers.flatMap(({ push }) => push.to(jonas.id).map(({ body }) => body));
  const jobs = (condition: string) =>
    database.query(
      `select payload from graphile_worker._private_jobs where payload::text like '%eventId%' and ${condition}`,
    );
  const patiently = { timeout: 15_000 };

  await say(mara, chat, 'one');
  await Promise.all(
    [...servers, ...servers].map(({ ctx }) => chatPushJob.run(ctx, { eventId: chat.id })),
  );
  await say({ ...mara, ...createClient(second.url, mara.token) }, chat, 'two');
  await say(mara, chat, 'three');
  await expect.poll(() => jobs('run_at <= now()'), patiently).toEqual([]);
  await stop();
  expect(pushed()).toEqual(['Mara: one']);
  expect(await jobs('true')).toEqual([{ payload: { eventId: chat.id } }]);

  options.clock.advance(30 * SECOND);
  await database.query(`update graphile_worker._private_jobs set run_at = run_at - interval '30s'`);
  running.push(await startServer(options));
  servers.push(...running);
  await expect.poll(pushed, patiently).toEqual(['Mara: one', '2 new messages\nMara: three']);
});
