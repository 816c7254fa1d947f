import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { chatAmong, say, textsOf } from '../support/chat';
import { createClient } from '../support/client';
import { startServer, type TestServer } from '../support/test-server';
import { useServer } from '../support/use-server';

const first = useServer();
const PATIENTLY = { timeout: 10_000 };

describe('a socket that is already open, on either of two servers', () => {
  let second: TestServer;
  beforeAll(async () => {
    second = await startServer({ database: first.database, clock: first.clock });
  });
  afterAll(() => second.close());

  const ways = {
    'is removed by the host': ({ host, leaver, chat }) =>
      host.delete(`${chat.path}/guests/${leaver.id}`),
    'is unfriended': ({ host, leaver }) => host.delete(`/friends/${leaver.id}`),
    'is blocked by the host': ({ host, leaver }) => host.put(`/blocks/${leaver.id}`),

    'withdraws their answer': ({ leaver, chat }) => leaver.delete(`${chat.path}/rsvp`),
    'declines and leaves': async ({ leaver, chat }) => {
      await leaver.post(`${chat.path}/rsvp`, { answer: 'no' });
      await leaver.delete(`${chat.path}/chat/membership`);
    },
    'signs out': ({ leaver }) => leaver.post('/auth/logout'),
    'deletes their account': ({ leaver }) => leaver.delete('/me'),
    'is signed out without the sockets being told': async ({ leaver }) => {
      const { sessions } = first.stores;
      await sessions.remove(await sessions.idsOfUsers([leaver.id]));
    },
  };

  test.each(Object.entries(ways))('gets and sends nothing once its member %s', async (_, end) => {
    const host = await first.member('Jonas');
    const [leaver, stayer] = [await first.member('Mara'), await first.member('Lea')];
    await first.befriend(host, leaver);
    const chat = await chatAmong(first, host, [stayer], { visibility: 'friends' });
    await leaver.post(`${chat.path}/rsvp`, { answer: 'going' });
    const onBoth = ({ token }) =>
      Promise.all([first, second].map(({ url }) => createClient(url, token).connect()));
    const [leaving, staying] = [await onBoth(leaver), await onBoth(stayer)];
    const heardBy = (sockets) =>
      sockets.map((socket) => textsOf(socket.heard('message:new')).join());
    for (const socket of leaving) await socket.emitWithAck('join', chat);
    await say(host, chat, 'before');
    await expect.poll(() => heardBy(leaving), PATIENTLY).toEqual(['before', 'before']);

    await end({ host, leaver, chat });
    await say(stayer, chat, 'after');

    await expect.poll(() => heardBy(staying), PATIENTLY).toEqual(['before,after', 'before,after']);
    for (const socket of leaving.filter(({ connected }) => connected)) {
      // The answer, or the end of the connection, follows whatever was sent to this socket before.
      const message = { channelId: chat.channelId, clientId: 'late', text: 'late' };
      await new Promise((resolve) =>
        socket.once('disconnect', resolve).emit('message', message, resolve),
      );
    }
    expect(heardBy(leaving)).toEqual(['before', 'before']);
    expect(textsOf((await stayer.get(`${chat.path}/messages`)).items)).toEqual(['before', 'after']);
  });
});
