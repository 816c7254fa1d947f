import type { ClientEvents, ServerEvents, Stale } from '@debei/core/live';
import type { DefaultEventsMap, Server } from 'socket.io';
import type { Parts } from '../context';

interface SocketData {
  token: string;
  sessionId: string;
  userId: string;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

/** The room of those who have a public event on screen. */
export const watchersOf = (eventId: string): string => `watch:${eventId}`;

export type Live = ReturnType<typeof createLive>;

/**
 * Each socket sits in its session's room, and the sessions are looked up for every delivery. So
 * one that ended gets nothing more, even if the order to close its socket was lost on the way.
 */
export function createLive(io: SocketServer, { stores, log }: Pick<Parts, 'stores' | 'log'>) {
  function toSessions<Name extends keyof ServerEvents>(
    sessionIds: string[],
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ): void {
    // To Socket.IO, no rooms means everyone.
    if (sessionIds.length > 0) io.to(sessionIds).emit<keyof ServerEvents>(name, ...payload);
  }

  return {
    toSessions,

    /** Never fails: the change is saved by now, and apps catch up when they reconnect. */
    async markStale(userIds: readonly string[], stale: Stale): Promise<void> {
      if (userIds.length === 0) return;
      try {
        toSessions(await stores.sessions.idsOfUsers(userIds), 'stale', stale);
      } catch (err) {
        log.warn({ err }, 'Could not announce a change');
      }
    },

    markStaleForWatchers(eventId: string): void {
      io.to(watchersOf(eventId)).emit('stale', { topic: 'event', id: eventId });
    },

    closeSessions(sessionIds: string[]): void {
      if (sessionIds.length > 0) io.in(sessionIds).disconnectSockets(true);
    },
  };
}
