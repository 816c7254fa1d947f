import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';
import { workerLogger } from '../jobs/postgres-jobs';
import type { Log } from '../log';
import type { Db } from './database';
import { migrations } from './migrations';

const MIGRATION_LOCK = 66111;

const steps = Object.fromEntries(
  Object.entries(migrations).map(([name, statements]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(statements).execute(db)) },
  ]),
);

/** Processes that start together take turns, so each migration runs once. */
export async function migrate(db: Db, pool: pg.Pool, log: Log): Promise<void> {
  const turn = await pool.connect();
  try {
    await turn.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const migrator = new Migrator({ db, provider: { getMigrations: async () => steps } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) throw new Error('The database could not be migrated', { cause: error });
    if (results.length > 0) log.info(`Applied ${results.length} migrations`);
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
  } finally {
    // Closing the connection gives up the lock.
    turn.release(true);
  }
}
