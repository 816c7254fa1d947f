import { followChat, loadOlder, RECHECK_MS } from '@debei/core/chat/follow';
import { transcriptOf } from '@debei/core/chat/transcript';
import { beforeEach, expect, test, vi } from 'vitest';
import { textsOf } from '../support/chat';
import { ChatEmitter } from '../support/chat-emitter';

const channelId = 'one';
const pass = (ms = 1000) => vi.advanceTimersByTimeAsync(ms);
const message = (text: unknown) => ({ channelId, author: null, text: String(text) });
let server: ChatEmitter;

beforeEach(() => {
  vi.useFakeTimers();
  server = new ChatEmitter();
  return () => vi.useRealTimers();
});

async function openChat() {
  let held = transcriptOf(server.page(channelId));
  const chat = {
    fetchPage: vi.fn(async (query) => server.page(channelId, query)),
    read: () => held,
    write: (transcript) => (held = transcript),
  };
  const socket = server.socketFor({ id: 'mara' });
  socket.connect();
  const stop = followChat(socket, channelId, chat);
  await pass();
  chat.fetchPage.mockClear();
  return { ...chat, socket, stop, texts: () => textsOf(held.items) };
}

test('messages that only change places on the way cost no request', async () => {
  const chat = await openChat();
  for (const each of [server.store(message(1)), server.store(message(2))].reverse())
    server.broadcast('message:new', each);
  server.post({ ...message('elsewhere'), channelId: 'other' });
  await pass();
  expect(chat.texts()).toEqual(['1', '2']);
  expect(chat.fetchPage).not.toHaveBeenCalled();
});

test('a gap is filled from the server, even if the first request fails', async () => {
  const chat = await openChat();
  chat.fetchPage.mockRejectedValueOnce(new Error('Timeout'));
  server.store(message(1));
  server.post(message(2));
  expect(chat.texts()).toEqual([]);
  await pass(3000);
  expect(chat.texts()).toEqual(['1', '2']);
});

test('a lost last message is found, though the socket never dropped', async () => {
  const chat = await openChat();
  server.store(message('lost'));
  await pass(RECHECK_MS);
  expect(chat.texts()).toEqual(['lost']);

  chat.stop();
  await pass(3 * RECHECK_MS);
  expect(chat.fetchPage).toHaveBeenCalledOnce();
});

test('a long absence is caught up page by page, and older pages join on', async () => {
  for (let number = 1; number <= 70; number++) server.store(message(number));
  const chat = await openChat();
  chat.socket.drop();
  for (let number = 71; number <= 320; number++) server.post(message(number));
  chat.socket.connect();
  await Promise.all([pass(), loadOlder(chat), loadOlder(chat)]);
  expect(chat.texts()).toEqual(server.textsIn(channelId));
});

test('a removal whose notice was lost is found too', async () => {
  server.store(message('rude'));
  const chat = await openChat();
  chat.fetchPage.mockImplementation(async (query) => ({
    ...server.page(channelId, query),
    items: [],
    edition: 'second',
  }));
  await pass(RECHECK_MS);
  expect(chat.texts()).toEqual([]);
});
