import { Outbox, statusOf } from '@debei/core/chat/outbox';
import { beforeEach, expect, test, vi } from 'vitest';
import { ChatEmitter } from '../support/chat-emitter';
import { deviceStorage } from '../support/device-storage';

let server: ChatEmitter;
let stored: Map<string, string>;
const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  vi.useFakeTimers();
  server = new ChatEmitter();
  stored = new Map();
  return () => vi.useRealTimers();
});

/** The app starts offline. */
function startApp(userId = 'mara', storage = deviceStorage(stored)) {
  const socket = server.socketFor({ id: userId });
  const outbox = new Outbox(storage, socket);
  return {
    socket,
    outbox,
    close: outbox.open(userId),
    write: (text: string, channelId = 'one') =>
      outbox.add({ eventId: 'event', channelId, clientId: crypto.randomUUID(), text }),
    statuses: () => outbox.messages().map(statusOf),
  };
}

test('a queue survives a restart, and what is written at reconnection comes after it', async () => {
  const before = startApp();
  await Promise.all([before.write('1'), before.write('2'), before.write('a', 'other')]);
  expect(before.statuses()).toEqual(['queued', 'queued', 'queued']);
  before.close();
  vi.setSystemTime(Date.now() - 3_600_000);

  const after = startApp();
  after.socket.connect();
  await after.write('3');
  await pass();

  expect([server.textsIn('one'), server.textsIn('other')]).toEqual([['1', '2', '3'], ['a']]);
  expect(after.statuses()).toEqual(['sent', 'sent', 'sent', 'sent']);
  expect(stored.size).toBe(0);
});

test('what version 1 stored is still read, and what cannot be read is left alone', async () => {
  const unreadable = {
    'debei.outbox.mara.cut': '{"vers',
    'debei.outbox.mara.later': '{"version":99}',
  };
  stored = new Map(
    Object.entries({
      'debei.outbox.mara.b':
        '{"version":1,"eventId":"event","channelId":"one","clientId":"b","text":"Refused","writtenAt":"2027-06-01T10:00:00.000Z","position":1,"refusal":"chat_closed"}',
      'debei.outbox.mara.a':
        '{"version":1,"eventId":"event","channelId":"one","clientId":"a","text":"Waiting","writtenAt":"2027-06-01T10:01:00.000Z","position":2,"refusal":null}',
      ...unreadable,
    }),
  );
  const app = startApp();
  app.socket.connect();
  await pass();

  expect(server.messages).toMatchObject([{ channelId: 'one', clientId: 'a', text: 'Waiting' }]);
  expect(app.outbox.messages().at(-1)).toMatchObject({
    eventId: 'event',
    text: 'Refused',
    writtenAt: '2027-06-01T10:00:00.000Z',
    refusal: 'chat_closed',
  });
  expect(Object.fromEntries(stored)).toMatchObject(unreadable);
});

test('the stored format changes only along with its version', async () => {
  vi.setSystemTime('2027-06-01T10:00:00.000Z');
  await startApp().outbox.add({ eventId: 'event', channelId: 'one', clientId: 'a', text: 'Hi' });
  expect(Object.fromEntries(stored)).toEqual({
    'debei.outbox.mara.a':
      '{"version":1,"eventId":"event","channelId":"one","clientId":"a","text":"Hi","writtenAt":"2027-06-01T10:00:00.000Z","position":1,"refusal":null}',
  });
});

test('a message that cannot be put on the device is not sent, and says so', async () => {
  const setItem = () => Promise.reject(new Error('Disk full'));
  const app = startApp('mara', { ...deviceStorage(), setItem });
  app.socket.connect();
  await expect(app.write('1')).rejects.toThrow('Disk full');
  await pass();
  expect(server.received).toEqual([]);
});

test('without an acknowledgement a message goes again, and the next one waits', async () => {
  const app = startApp();
  app.socket.connect();
  server.losesAnswers = true;
  await Promise.all([app.write('1'), app.write('2')]);
  await pass(9000);
  expect([server.received, app.statuses()]).toEqual([['1'], ['queued', 'queued']]);

  server.losesAnswers = false;
  await pass(1000);
  expect(server.received).toEqual(['1', '1', '2']);
  expect(server.textsIn('one')).toEqual(['1', '2']);
});

test.each([
  { code: 'too_many_messages', retryAfterMs: 7000 },
  { code: 'unavailable' },
  { code: 'unauthorized' },
  { code: 'conflict' },
])('$code is waited out', async (refusal) => {
  const app = startApp();
  app.socket.connect();
  server.refusal = refusal;
  await Promise.all([app.write('1'), app.write('2')]);
  await pass(60_000);
  expect(app.statuses()).toEqual(['queued', 'queued']);
  expect(server.received.length).toBeLessThan(12);

  server.refusal = null;
  await pass(10_000);
  expect(server.textsIn('one')).toEqual(['1', '2']);
});

test.each(['chat_closed', 'chat_read_only', 'not_found', 'internal', 'from_a_later_release'])(
  'after %s a message waits to be retried or discarded, and holds up no other',
  async (code) => {
    const before = startApp();
    before.socket.connect();
    server.refusal = { code };
    await Promise.all([before.write('retried'), before.write('discarded')]);
    await pass(60_000);
    before.close();
    server.refusal = null;

    const app = startApp();
    app.socket.connect();
    await app.write('new');
    await pass(60_000);
    expect(app.statuses()).toEqual(['sent', 'failed', 'failed']);

    const [, retried, discarded] = app.outbox.messages();
    await app.outbox.retry(retried.clientId);
    await app.outbox.discard(discarded.clientId);
    await pass();
    expect([server.textsIn('one'), stored.size]).toEqual([['new', 'retried'], 0]);
  },
);

test('two tabs share one queue and lose nothing of each other', async () => {
  const tabs = [startApp(), startApp()];
  await tabs[0].write('1');
  await tabs[1].write('2');
  await Promise.all(tabs.map((tab) => tab.write('3')));
  await tabs[0].write('4');
  for (const tab of tabs) tab.socket.connect();
  await pass();

  expect([server.textsIn('one'), stored.size]).toEqual([['1', '2', '3', '3', '4'], 0]);
});
