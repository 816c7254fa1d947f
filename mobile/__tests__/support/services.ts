import { Outbox } from '@debei/core/chat/outbox';
import AsyncStorage from '@react-native-async-storage/async-storage';

function emitter() {
  const subscriptions = new Set();
  return {
    on(event, listener) {
      const subscription = { event, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    fire(event, ...args) {
      for (const each of [...subscriptions]) if (each.event === event) each.listener(...args);
    },
  };
}

/** Stays disconnected until a test calls `receive('connect')`. `emit` records what the app sends. */
function testSocket() {
  const { on, fire } = emitter();
  let connected = false;
  const socket = {
    token: null,
    on,
    emit: jest.fn(),
    isConnected: () => connected,
    open(token) {
      socket.token = token;
      return () => {
        socket.token = null;
        if (connected) socket.receive('disconnect');
      };
    },
    receive(event, ...args) {
      if (event === 'connect' || event === 'disconnect') connected = event === 'connect';
      fire(event, ...args);
    },
  };
  return socket;
}

export const testTokenStorage = (stored) => ({
  load: async () => stored,
  save: async (token) => void (stored = token),
});

/** A device that has been asked nothing yet. `overrides` replaces single methods of a service. */
export function testServices(overrides = {}, storedToken = null) {
  const { on, fire } = emitter();
  const resolves = (value) => jest.fn(async () => value);
  const defaults = {
    socket: testSocket(),
    documents: { pick: resolves(null) },
    tokenStorage: testTokenStorage(storedToken),
    leftTokens: testTokenStorage(null),
    calendarApp: { add: resolves() },
    camera: {
      permission: resolves('undetermined'),
      request: resolves('granted'),
      viewfinder: resolves(() => null),
      openSettings: resolves(),
    },
    connectivity: {
      onChange: (listener) => on('network', listener),
      set: (connected) => fire('network', connected),
    },
    photos: { pick: resolves(null) },
    sharing: { shareLink: resolves('shared'), shareFile: resolves(), copy: resolves() },
    location: {
      permission: resolves('undetermined'),
      request: resolves('granted'),
      recentFix: resolves(null),
      freshFix: resolves(null),
      openSettings: resolves(),
    },
    mapsApp: { show: resolves() },
    notifications: {
      permission: resolves('undetermined'),
      request: resolves('granted'),
      pushToken: resolves(null),
      onPushToken: (listener) => on('pushToken', listener),
      replaceToken: (token) => fire('pushToken', token),
      unregister: jest.fn(),
      onTap: (listener) => on('tap', listener),
      tap: (data) => fire('tap', data),
      silence: jest.fn(() => () => {}),
      dismissAll: resolves(),
      openSettings: resolves(),
    },
  };
  for (const [name, methods] of Object.entries(overrides)) {
    defaults[name] = Object.assign(defaults[name] ?? {}, methods);
  }
  return { ...defaults, outbox: new Outbox(AsyncStorage, defaults.socket) };
}
