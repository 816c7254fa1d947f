import { removeMessage } from '@debei/server/features/chat/messages';
import { sendMessage } from '@debei/server/features/chat/send';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { chatAmong, say, send, textsOf } from '../support/chat';
import { describeApi } from '../support/use-server';

const numbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

describeApi('chat messages', (server) => {
  async function pair() {
    const [host, guest] = [await server.member('Jonas'), await server.member('Mara')];
    const chat = await chatAmong(server, host, [guest]);
    const read = async (query = '') => guest.get(`${chat.path}/messages${query}`);
    return { host, guest, chat, channelId: chat.channelId, read };
  }

  test('a message is stored before it is acknowledged, and reaches every member', async () => {
    const { host, guest, channelId, read } = await pair();
    const [sender, receiver] = [await host.connect(), await guest.connect()];
    expect(await sender.emitWithAck('join', { channelId })).toEqual({ ok: true });

    const ack = await send(sender, { clientId: 'first', text: '  <b>Hallo</b> 👋\nzusammen ' });

    const message = {
      id: ack.id,
      channelId,
      seq: 1,
      authorId: host.id,
      author: { id: host.id, username: host.username, displayName: 'Jonas', avatarUrl: null },
      text: '<b>Hallo</b> 👋\nzusammen',
      sentAt: server.clock.now(),
      clientId: 'first',
    };
    expect((await read()).items).toEqual([message]);
    for (const socket of [sender, receiver])
      await expect.poll(() => socket.heard('message:new')).toEqual([message]);
  });

  test('a resend after a lost acknowledgement gives the same id and one copy', async () => {
    const { host, guest, chat, channelId, read } = await pair();
    const receiver = await guest.connect();
    const message = { channelId, clientId: 'once', text: 'Once' };
    const sockets = await Promise.all(numbers(4).map(() => host.connect()));

    const acks = await Promise.all(sockets.map((socket) => send(socket, message)));
    for (const socket of sockets) await socket.emitWithAck('join', { channelId });
    await send(receiver, { ...message, text: 'Same clientId, other author' });
    await host.post(`${chat.path}/cancel`);
    acks.push(await send(sockets[0], message));

    const { items } = await read();
    expect(items.map(({ seq }) => seq)).toEqual([1, 2]);
    expect(acks.map(({ id }) => id)).toEqual(Array(5).fill(items[0].id));
    await expect.poll(() => receiver.heard('message:new')).toEqual(items);
  });

  test('messages sent at once get numbers without gaps, and each author keeps their order', async () => {
    const { host, guest, channelId, read } = await pair();
    const texts = numbers(20).map(String);
    await Promise.all(
      [host, guest].map(async (author) => {
        const socket = await author.connect();
        await Promise.all(texts.map((text) => send(socket, { channelId, text })));
      }),
    );

    const { items } = await read();
    expect(items.map(({ seq }) => seq)).toEqual(numbers(40));
    for (const { id } of [host, guest])
      expect(textsOf(items.filter(({ authorId }) => authorId === id))).toEqual(texts);
  });

  test('pages lead back to the first message and, from a number, on to the last', async () => {
    const { host, chat, read } = await pair();
    expect(await read()).toMatchObject({ items: [], nextCursor: null, fromSeq: 1, toSeq: 0 });
    await say(host, chat, ...numbers(7).map(String));

    async function pages(query: string, cursor = '') {
      const { items, nextCursor } = await read(`?limit=3${query}${cursor}`);
      const rest = nextCursor ? await pages(query, `&cursor=${nextCursor}`) : [];
      return [textsOf(items).join(''), ...rest];
    }
    expect(await pages('')).toEqual(['567', '234', '1']);
    expect(await pages('&after=1')).toEqual(['234', '567']);
    expect(await read('?after=7')).toMatchObject({ items: [], toSeq: 7, lastSeq: 7 });
    for (const query of ['limit=101', 'after=-1', 'cursor=x', 'after=99999999999'])
      await expect(read(`?${query}`)).rejects.toMatchObject({ status: 400 });
  });

  test('a blocked author is hidden from the blocker alone, whose pages cover the gaps', async () => {
    const { host, guest, chat, read } = await pair();
    const pest = await server.member('Pest');
    await pest.post(`/invites/${(await host.post(`${chat.path}/invite-link`)).token}/accept`);
    const before = await read();
    await guest.put(`/blocks/${pest.id}`);
    const socket = await guest.connect();

    await say(pest, chat, 'x');
    await say(host, chat, 'a');
    await say(pest, chat, 'y', 'z');

    const page = await read('?limit=1');
    expect(page).toMatchObject({ items: [{ text: 'a' }], fromSeq: 1, toSeq: 4, nextCursor: null });
    expect(page.edition).not.toBe(before.edition);
    expect(await guest.get(`${chat.path}/chat`)).toMatchObject({
      unread: 1,
      lastMessage: { text: 'a' },
    });
    await say(host, chat, 'b');
    await expect.poll(() => textsOf(socket.heard('message:new'))).toEqual(['a', 'b']);
    expect(textsOf((await host.get(`${chat.path}/messages`)).items).join('')).toBe('xayzb');
  });

  test('a removed message is gone for all, and sending it again does not bring it back', async () => {
    const { host, guest, chat, channelId, read } = await pair();
    const [, rude] = await say(host, chat, 'Fine', 'Rude');
    const [before, socket] = [await read(), await guest.connect()];

    await server.write((tx) => removeMessage(tx, rude.id));
    await send(await host.connect(), { channelId, clientId: rude.clientId, text: 'Rude' });

    const after = await read();
    expect(after).toMatchObject({ items: [{ text: 'Fine' }], toSeq: 2 });
    expect(after.edition).not.toBe(before.edition);
    expect((await guest.get('/chats')).items).toMatchObject([{ lastMessage: { text: 'Fine' } }]);
    await expect.poll(() => socket.heard('stale')).toContainEqual({ topic: 'chats', id: chat.id });
  });

  test('a text has 1 to 2,000 characters, and a malformed message is refused', async () => {
    const { host, channelId, read } = await pair();
    const socket = await host.connect();
    for (const text of ['', ' \n ', 'x'.repeat(2001), 'a\0b', 7, null])
      expect(await send(socket, { channelId, text })).toMatchObject({ code: 'invalid_input' });
    expect(await socket.emitWithAck('message', 'text')).toMatchObject({ code: 'invalid_input' });
    expect(await send(socket, { text: 'To no chat' })).toMatchObject({ code: 'not_found' });

    await send(socket, { channelId, text: '🎉'.repeat(2000) });
    expect(textsOf((await read()).items)).toEqual(['🎉'.repeat(2000)]);
  });

  test('after a refused join, a message that names no chat does not go to the one before', async () => {
    const { host, channelId } = await pair();
    const socket = await host.connect();
    await socket.emitWithAck('join', { channelId });
    await socket.emitWithAck('join', { channelId: randomUUID() });
    expect(await send(socket, { text: 'Astray' })).toMatchObject({ code: 'not_found' });
  });

  test('the 61st message in 10 seconds is refused, with the time to wait', async () => {
    const { host, channelId } = await pair();
    const sockets = await Promise.all(numbers(61).map(() => host.connect()));
    const answers = await Promise.all(sockets.map((each) => send(each, { channelId, text: 'Go' })));
    expect(answers.filter(({ code }) => code)).toMatchObject([
      { code: 'too_many_messages', retryAfterMs: expect.any(Number) },
    ]);
  });

  test('unread counts leave out my own messages, follow the read mark and stop at 100', async () => {
    const { host, guest, chat, channelId } = await pair();
    const unread = async () => (await guest.get('/chats')).items[0].unread;
    await say(host, chat, '1', '2', '3');
    await say(guest, chat, 'mine');
    expect(await unread()).toBe(3);

    for (const seq of [2, 1]) await guest.put(`${chat.path}/chat/read`, { seq });
    expect(await unread()).toBe(1);

    await guest.put(`${chat.path}/chat/read`, { seq: 9999 });
    for (const number of numbers(101))
      await sendMessage(server.ctx, host, { channelId, clientId: `${number}`, text: 'More' });
    expect(await unread()).toBe(100);
  });
});
