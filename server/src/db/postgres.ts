import { Kysely, PostgresDialect } from 'kysely';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Clock } from '../clock';
import { CommandError } from '../command';
import type { Parts } from '../context';
import { createPostgresJobs } from '../jobs/postgres-jobs';
import { createRelay, type Relay } from '../live/relay';
import type { Log } from '../log';
import { createStores } from '../stores';
import type { Database } from './database';
import { migrate } from './migrate';
import { createPool } from './pool';
import { releaseRows } from './release-rows';

/** The parts that hold what all processes share. */
export interface Storage extends Pick<Parts, 'stores' | 'jobs' | 'limiters'> {
  relay?: Relay;
  close(): Promise<void>;
}

export function unreachable(error: unknown): CommandError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new CommandError(
    `Cannot reach PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
  );
}

/** Connects and migrates. */
export async function openPostgres(
  url: string,
  { clock, log, poolSize = 10 }: { clock: Clock; log: Log; poolSize?: number },
): Promise<Storage> {
  const pool = createPool(url, poolSize, log);
  await pool.query('select').catch((error: unknown) => {
    throw unreachable(error);
  });
  const db = new Kysely<Database>({
    dialect: new PostgresDialect({ pool }),
    plugins: [releaseRows],
  });
  await migrate(db, pool, log);
  const relay = createRelay(url, log);
  return {
    stores: createStores(db),
    jobs: createPostgresJobs(pool, clock, log),
    limiters: (name, { points, seconds }) =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points,
        duration: seconds,
      }),
    relay,
    close: async () => void (await Promise.all([relay.close(), pool.end()])),
  };
}
