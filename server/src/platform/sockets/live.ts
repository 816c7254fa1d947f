import type { ClientEvents, ServerEvents, Stale } from '@debei/core/live';
import type { DefaultEventsMap, Server } from 'socket.io';
import type { Parts } from '../context';
import { createCoalescer } from './coalesce';

interface SocketData {
  token: string;
  sessionId: string;
  userId: string;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

export type Live = ReturnType<typeof createLive>;

/**
 * Each socket sits in its session's room, and the sessions are looked up for every delivery. So
 * one that ended gets nothing more, even if the order to close its socket was lost on the way.
 */
export function createLive(io: SocketServer, { stores, log }: Pick<Parts, 'stores' | 'log'>) {
  /** A session's id names its room. */
  function emit<Name extends keyof ServerEvents>(
    rooms: string[],
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void {
    // To Socket.IO, no rooms means everyone.
    if (rooms.length > 0) io.to(rooms).emit<keyof ServerEvents>(name, ...payload);
  }

  return {
    emit,
    coalesce: createCoalescer(log),
    /** On this process. */
    sizeOf: (room: string): number => io.sockets.adapter.rooms.get(room)?.size ?? 0,

    async markStale(userIds: readonly string[], ...stale: Stale[]): Promise<void> {
      if (userIds.length === 0) return;
      const sessionIds = (await stores.presence.ofUsers(userIds)).map(({ sessionId }) => sessionId);
      for (const each of stale) emit(sessionIds, 'stale', each);
    },

    closeSessions(sessionIds: string[]): void {
      if (sessionIds.length > 0) io.in(sessionIds).disconnectSockets(true);
    },
  };
}
