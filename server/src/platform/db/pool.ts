import { MINUTE, SECOND, toInstant } from '@debei/core/time';
import pg from 'pg';
import type { Log } from '../log';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, toInstant);
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

/** How long a request waits for a connection, and then for each reply. */
export const PATIENCE_MS = 5 * SECOND;

export function createPool(connectionString: string, options: pg.PoolConfig, log: Log): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    connectionTimeoutMillis: PATIENCE_MS,
    // A new connection has to plan the prepared statements again.
    idleTimeoutMillis: 5 * MINUTE,
    // A database that went silent must not hold a request for ever.
    query_timeout: PATIENCE_MS,
    ...options,
  });
  // Without these two handlers a dropped connection ends the process.
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
  pool.on('connect', (client) =>
    client.on('error', (err) => log.debug({ err }, 'Connection ended')),
  );
  return pool;
}

const OUTAGE_CODE = /^(08|53|57P|ECONN|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH)/;
// At shutdown, a request whose client has left can find the pool ended.
const OUTAGE_MESSAGE =
  /Connection terminated|not queryable|when trying to connect|read timeout|end on the pool|^connect /;

/** Whether the database could not be reached, as opposed to a fault in a query. */
export const isOutage = ({ code = '', message }: NodeJS.ErrnoException): boolean =>
  OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
