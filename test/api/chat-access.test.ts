import { DAY, MINUTE, plus } from '@debei/core/time';
import { expect, test } from 'vitest';
import { chatAmong, say, textsOf } from '../support/chat';
import { secondPhone } from '../support/phones';
import { describeApi } from '../support/use-server';

describeApi('who is in a chat', (server) => {
  async function pair(fields = {}) {
    const [host, guest] = [await server.member('Jonas'), await server.member('Mara')];
    return { host, guest, chat: await chatAmong(server, host, [guest], fields) };
  }

  /** What the server says that someone may do, and what it then lets them do. */
  async function standing(member, chat) {
    const { access } = (await member.request('GET', `${chat.path}/chat`)).body;
    const { status } = await member.request('GET', `${chat.path}/messages`);
    const { code = 'sent' } = await say(member, chat, 'Hello').catch((refusal) => refusal);
    return [access, status, code];
  }

  async function pushedTo(chat, author) {
    for (const { userId } of await server.stores.users.rowsIn('chatMembers', 'eventId', chat.id))
      await secondPhone(server, { id: userId });
    await server.runJobs();
    server.clock.advance(MINUTE);
    await server.runJobs();
    const before = server.push.pushes.length;
    await say(author, chat, 'Anyone there?');
    await server.runJobs();
    return server.push.pushes.slice(before).map(({ userId }) => userId);
  }

  test('going and maybe write; "no" leaves reading without pushes, until one leaves', async () => {
    const { host, guest, chat } = await pair();
    const answer = (answer: string) => guest.post(`${chat.path}/rsvp`, { answer });
    expect(await standing(guest, chat)).toEqual(['write', 200, 'sent']);
    expect(await pushedTo(chat, host)).toEqual([guest.id]);

    await answer('no');
    expect(await standing(guest, chat)).toEqual(['read', 200, 'chat_read_only']);
    expect(await pushedTo(chat, host)).toEqual([]);
    const socket = await guest.connect();
    await say(host, chat, 'A pity');
    await expect.poll(() => textsOf(socket.heard('message:new'))).toEqual(['A pity']);

    await guest.delete(`${chat.path}/chat/membership`);
    expect(await standing(guest, chat)).toEqual(['none', 403, 'chat_read_only']);
    await expect(guest.put(`${chat.path}/chat/membership`)).rejects.toMatchObject({ status: 403 });
    await expect(guest.patch(`${chat.path}/chat`, { muted: true })).rejects.toMatchObject({
      status: 403,
    });

    await answer('maybe');
    expect(await standing(guest, chat)).toEqual(['write', 200, 'sent']);
  });

  test('a first answer of "no" gives no access, and a stranger finds no chat', async () => {
    const { host, chat } = await pair({ visibility: 'friends' });
    const friend = await server.member('Lea');
    await server.befriend(host, friend);
    await friend.post(`${chat.path}/rsvp`, { answer: 'no' });

    expect(await standing(friend, chat)).toEqual(['none', 403, 'chat_read_only']);
    for (const stranger of [await server.member(), await server.curator()]) {
      expect(await standing(stranger, chat)).toEqual([undefined, 404, 'not_found']);
      const socket = await stranger.connect();
      expect(await socket.emitWithAck('join', chat)).toEqual({ ok: false, code: 'not_found' });
    }
  });

  test('one date of a series is enough to write, and the host always can', async () => {
    const { host, guest, chat } = await pair({ recurrence: 'weekly' });
    await host.post(`${chat.path}/rsvp`, { answer: 'no' });
    await guest.post(`${chat.path}/rsvp`, { answer: 'no', replaceDates: true });
    expect(await standing(guest, chat)).toEqual(['read', 200, 'chat_read_only']);
    await guest.post(`${chat.path}/rsvp`, { answer: 'maybe', occurrenceDate: '2027-06-16' });

    for (const member of [host, guest])
      expect(await standing(member, chat)).toEqual(['write', 200, 'sent']);
  });

  test('cancelling closes the chat, which can still be read', async () => {
    const { host, guest, chat } = await pair();
    await host.post(`${chat.path}/cancel`);
    for (const member of [host, guest])
      expect(await standing(member, chat)).toEqual(['closed', 200, 'chat_closed']);
  });

  test('the chat of a past event goes with the sight of it, though the answer stays', async () => {
    const { host, guest, chat } = await pair({ visibility: 'friends' });
    const friend = await server.member('Lea');
    await server.befriend(host, friend);
    await friend.post(`${chat.path}/rsvp`, { answer: 'going' });
    await say(host, chat, 'That was fun');
    server.clock.advance(3 * DAY);

    await host.delete(`/friends/${friend.id}`);

    expect(await standing(friend, chat)).toEqual([undefined, 404, 'not_found']);
    expect((await friend.get('/chats')).items).toEqual([]);
    expect(await pushedTo(chat, host)).toEqual([guest.id]);
  });

  test('muting stops pushes only; leaving keeps the answer and the way back', async () => {
    const { host, guest, chat } = await pair();
    const socket = await guest.connect();
    expect(await guest.patch(`${chat.path}/chat`, { muted: true })).toMatchObject({ muted: true });
    expect(await pushedTo(chat, host)).toEqual([]);
    await say(host, chat, 'Muted');

    const left = await guest.delete(`${chat.path}/chat/membership`);
    expect(left).toMatchObject({ joined: false, access: 'write', goingCount: 2 });
    expect((await guest.get('/chats')).items).toEqual([]);
    await say(host, chat, 'Away');

    await guest.put(`${chat.path}/chat/membership`);
    await say(host, chat, 'Back');
    await expect
      .poll(() => textsOf(socket.heard('message:new')))
      .toEqual(['Anyone there?', 'Muted', 'Back']);
  });

  test('my chats come latest first, and silent ones only until they are over', async () => {
    const [host, guest] = [await server.member('Jonas'), await server.member('Mara')];
    const chats = [];
    for (const title of ['Talked in', 'Silent', 'Later']) {
      const startAt = plus(server.clock.now(), title === 'Later' ? 9 * DAY : DAY);
      chats.push(await chatAmong(server, host, [guest], { title, startAt }));
      server.clock.advance(1000);
    }
    await say(host, chats[0], 'One', 'Two');

    const first = await guest.get('/chats?limit=2');
    expect(first.items).toMatchObject([
      { title: 'Talked in', unread: 2, lastMessage: { text: 'Two', author: { id: host.id } } },
      { title: 'Later', unread: 0, lastMessage: null },
    ]);
    expect(await guest.get(`/chats?limit=2&cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ title: 'Silent' }],
      nextCursor: null,
    });
    server.clock.advance(3 * DAY);
    expect((await guest.get('/chats')).items).toMatchObject([
      { title: 'Talked in' },
      { title: 'Later' },
    ]);
  });

  test('messages are in their author’s export, and outlast the account without its name', async () => {
    const { host, guest, chat } = await pair();
    await say(host, chat, 'Coming?');
    await say(guest, chat, 'Count me in');
    const before = await host.get(`${chat.path}/messages`);
    expect(textsOf((await guest.get('/me/export')).messages)).toEqual(['Count me in']);

    await guest.delete('/me');
    const after = await host.get(`${chat.path}/messages`);
    expect(after.items[1]).toMatchObject({ text: 'Count me in', author: null, authorId: null });
    expect(after.edition).not.toBe(before.edition);

    server.clock.advance(30 * DAY);
    await server.runJobs();
    expect(await server.stores.users.byIds([guest.id])).toEqual([]);
    expect((await host.get(`${chat.path}/messages`)).items).toEqual(after.items);
  });
});
