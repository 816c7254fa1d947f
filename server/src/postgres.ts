import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { features } from './features';
import { migrations } from './migrations/index';
import { CommandError } from './platform/command';
import { platformStores, type Storage, type Stores } from './platform/context';
import { connect, inTransaction } from './platform/db/connect';
import type { Db } from './platform/db/database';
import { migrate } from './platform/db/migrate';
import { createPool } from './platform/db/pool';
import { createPostgresJobs } from './platform/jobs/postgres-jobs';
import type { Log } from './platform/log';
import { createRelay } from './platform/sockets/relay';

export function unreachable(error: unknown): CommandError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new CommandError(
    `Cannot reach PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
  );
}

const storesOn = (db: Db): Stores =>
  Object.assign(platformStores(db), ...features.map(({ stores }) => stores?.(db))) as Stores;

/** Connects and migrates. */
export async function openPostgres(
  url: string,
  { log, poolSize = 10 }: { log: Log; poolSize?: number },
): Promise<Storage> {
  const pool = createPool(url, { max: poolSize }, log);
  await pool.query('select').catch((error: unknown) => {
    throw unreachable(error);
  });
  await migrate(url, migrations, log);

  const db = connect(pool);
  // For the libraries that keep tables of their own.
  const sidePool = createPool(url, { max: 6 }, log);
  const relay = createRelay(url, log);
  return {
    stores: storesOn(db),
    transaction: (work) => inTransaction(db, (inside) => work(storesOn(inside))),
    jobs: createPostgresJobs(sidePool, log),
    limiters: (name, { points, seconds }) =>
      new RateLimiterPostgres({
        storeClient: sidePool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points,
        duration: seconds,
      }),
    relay,
    close: async () => void (await Promise.all([relay.close(), pool.end(), sidePool.end()])),
  };
}
