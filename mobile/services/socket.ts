import type { ClientEvents, ServerEvents } from '@debei/core/live';
import type { Socket } from 'socket.io-client';
import type { SocketService } from './types';

const RETRY_MS = 5000;

interface Subscription {
  event: string;
  listener: (...args: never[]) => void;
}

export function createSocket(origin: string): SocketService {
  const subscriptions = new Set<Subscription>();
  let current: Socket<ServerEvents, ClientEvents> | undefined;

  function deliver(event: string, ...args: never[]): void {
    for (const subscription of [...subscriptions]) {
      if (subscription.event === event) subscription.listener(...args);
    }
  }

  function open(token: string): () => void {
    let socket: typeof current;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let closed = false;

    // Socket.IO reconnects by itself, except after the server has refused or ended a connection.
    function retryIfGivenUp(): void {
      if (!closed && !socket?.active) retry = setTimeout(connect, RETRY_MS);
    }

    async function connect(): Promise<void> {
      const client = await import('socket.io-client').catch(retryIfGivenUp);
      if (!client || closed) return;
      socket = client.io(origin, { transports: ['websocket'], auth: { token }, forceNew: true });
      current = socket;
      socket.onAny(deliver as (event: string) => void);
      socket.on('connect', () => deliver('connect'));
      socket.on('connect_error', retryIfGivenUp);
      socket.on('disconnect', () => {
        retryIfGivenUp();
        deliver('disconnect');
      });
    }

    void connect();
    return () => {
      closed = true;
      clearTimeout(retry);
      socket?.offAny().disconnect();
    };
  }

  return {
    open,
    isConnected: () => current?.connected ?? false,
    on(event, listener) {
      const subscription = { event, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    emit(event, ...args) {
      if (current?.connected) current.emit(event, ...args);
    },
  };
}
