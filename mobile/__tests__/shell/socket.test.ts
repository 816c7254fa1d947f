import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { createSocket } from '@/services/socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

let connections;

beforeEach(() => {
  connections = [];
  io.mockImplementation((_origin, { auth }) => {
    const events = new EventEmitter();
    const connection = {
      auth,
      events,
      active: true,
      connected: false,
      emit: jest.fn(),
      disconnect: jest.fn(),
      on: (event, listener) => events.on(event, listener),
      onAny: (listener) => events.on('any', listener),
      offAny: () => events.removeAllListeners('any') && connection,
    };
    connections.push(connection);
    return connection;
  });
});

async function open(socket, token) {
  const close = socket.open(token);
  await jest.advanceTimersByTimeAsync(0);
  return close;
}

test('a listener hears the next connection, and nothing more from a closed one', async () => {
  const socket = createSocket('http://localhost');
  const listener = jest.fn();
  socket.on('stale', listener);
  (await open(socket, 'a'))();
  await open(socket, 'b');

  for (const { events, auth } of connections) events.emit('any', 'stale', auth);
  expect(listener.mock.calls).toEqual([[{ token: 'b' }]]);
  expect(connections[0].disconnect).toHaveBeenCalled();
});

test('closing while the library loads connects nothing', async () => {
  const socket = createSocket('http://localhost');
  socket.open('a')();
  await open(socket, 'b');
  expect(connections.map(({ auth }) => auth.token)).toEqual(['b']);
});

test('nothing is buffered while disconnected', async () => {
  const socket = createSocket('http://localhost');
  await open(socket, 'a');
  socket.emit('join', { channelId: '1' });
  connections[0].connected = true;
  socket.emit('join', { channelId: '2' });
  expect(connections[0].emit.mock.calls).toEqual([['join', { channelId: '2' }]]);
});

test.each(['connect_error', 'disconnect'])(
  'it tries again only when Socket.IO gives up after %s',
  async (event) => {
    await open(createSocket('http://localhost'), 'a');
    for (const [active, expected] of [
      [true, 1],
      [false, 2],
    ]) {
      connections[0].active = active;
      connections[0].events.emit(event);
      await jest.advanceTimersByTimeAsync(10_000);
      expect(connections).toHaveLength(expected);
    }
  },
);
