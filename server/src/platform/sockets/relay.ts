import { STALE_TOPICS } from '@debei/core/live';
import { SECOND } from '@debei/core/time';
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

const CHECK_MS = 5 * SECOND;
/** The adapter listens again within three seconds. */
const RECONNECT_MS = 4 * SECOND;

export function createRelay(url: string, log: Log): Relay {
  // One connection listens and one sends; a second sender would reorder broadcasts.
  const pool = createPool(url, { max: 2 }, log);

  // The adapter never gives back a listening connection that dropped, which would drain the pool.
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => {
    lent.delete(client);
    listening.delete(client);
  });
  pool.on('connect', (client) => client.on('end', () => setImmediate(giveBack, client)));

  let onDeaf: (() => void) | undefined;
  function giveBack(client: pg.PoolClient): void {
    if (!lent.has(client)) return;
    client.release(true);
    setTimeout(() => onDeaf?.(), RECONNECT_MS).unref();
  }

  // A listener only waits, so it would never notice that its connection went silent.
  let listening = new Set<pg.PoolClient>();
  const checks = setInterval(() => {
    for (const client of listening) client.query('select').catch(() => giveBack(client));
    listening = new Set([...lent].filter((client) => !listening.has(client)));
  }, CHECK_MS).unref();

  return {
    attach(io) {
      onDeaf = () => STALE_TOPICS.forEach((topic) => io.local.emit('stale', { topic }));
      io.adapter(
        createAdapter(pool, {
          // PostgreSQL refuses a notification of exactly 8,000 bytes, the adapter's default.
          payloadThreshold: 7900,
          errorHandler: (err) => log.warn({ err }, 'Could not reach the other processes'),
        }),
      );
    },
    async close() {
      onDeaf = undefined;
      clearInterval(checks);
      const ended = pool.end();
      // A listener that was still connecting when the adapter closed is never given back either.
      const sweep = setInterval(() => lent.forEach((client) => void client.end()), 100);
      await ended;
      clearInterval(sweep);
    },
  };
}
