import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { createPool } from '../db/pool';
import type { Log } from '../log';
import type { SocketServer } from './live';

/** Carries socket events to the other processes. */
export interface Relay {
  attach(io: SocketServer): void;
  close(): Promise<void>;
}

export function createRelay(url: string, log: Log): Relay {
  // One connection listens and one sends; a second sender would reorder broadcasts.
  const pool = createPool(url, 2, log);

  // The adapter never gives back a listening connection that dropped, which would drain the pool.
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => setImmediate(() => lent.has(client) && client.release(true))),
  );

  return {
    attach: (io) =>
      void io.adapter(
        createAdapter(pool, {
          // PostgreSQL refuses a notification of exactly 8,000 bytes, the adapter's default.
          payloadThreshold: 7900,
          errorHandler: (err) => log.warn({ err }, 'Could not reach the other processes'),
        }),
      ),
    async close() {
      const ended = pool.end();
      // A listener that was still connecting when the adapter closed is never given back either.
      const sweep = setInterval(() => lent.forEach((client) => void client.end()), 100);
      await ended;
      clearInterval(sweep);
    },
  };
}
