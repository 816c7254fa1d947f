import { expect, onTestFinished, test } from 'vitest';
import { chatAmong, say, textsOf } from '../support/chat';
import { createClient } from '../support/client';
import { startDatabaseProxy } from '../support/database-proxy';
import { startServer } from '../support/test-server';

test('connections that went silent hang no request, and the process listens again', async () => {
  const first = await startServer();
  const proxy = await startDatabaseProxy(first.database.url);
  const second = await startServer({ database: { ...first.database, url: proxy.url } });
  onTestFinished(async () => {
    proxy.cut();
    await second.close();
    proxy.shut();
    await first.close();
  });
  const [host, guest] = [await first.member('Jonas'), await first.member('Mara')];
  const chat = await chatAmong(first, host, [guest]);
  const socket = await createClient(second.url, guest.token).connect();

  proxy.freeze();
  await expect(second.anonymous.get('/health')).rejects.toMatchObject({ status: 503 });

  // Once it hears again, it has its apps fetch what they may have missed.
  await expect
    .poll(() => socket.heard('stale'), { timeout: 60_000 })
    .toContainEqual({ topic: 'chats' });
  await say(host, chat, 'Hello?');
  await expect
    .poll(() => textsOf(socket.heard('message:new')), { timeout: 10_000 })
    .toEqual(['Hello?']);
}, 90_000);
