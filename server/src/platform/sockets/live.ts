import { ensure } from '@debei/core/collections';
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

/** Beyond so many events, one signal stands for all. */
export const MOST_NAMED = 10;

const keyOf = ({ topic, id, only }: Stale): string => [topic, id, only].join();

function fewestOf(all: Stale[]): Stale[] {
  const others = all.filter(({ topic }) => topic !== 'event');
  return all.length - others.length > MOST_NAMED ? [...others, { topic: 'event' }] : all;
}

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

    /** Each session hears each thing once. */
    async markStale(
      userIds: readonly string[],
      staleFor: (userId: string) => Stale[],
    ): Promise<void> {
      const signals = new Map<string, { stale: Stale; rooms: Set<string> }>();
      for (const { sessionId, userId } of await stores.presence.ofUsers(userIds))
        for (const stale of fewestOf(staleFor(userId)))
          ensure(signals, keyOf(stale), () => ({ stale, rooms: new Set<string>() })).rooms.add(
            sessionId,
          );
      for (const { stale, rooms } of signals.values()) emit([...rooms], 'stale', stale);
    },

    closeSessions(sessionIds: string[]): void {
      if (sessionIds.length > 0) io.in(sessionIds).disconnectSockets(true);
    },
  };
}
