import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { workerLogger } from '../jobs/postgres-jobs';
import type { Log } from '../log';
import { createPool } from './pool';

const MIGRATION_LOCK = 66111;

/** Processes that start together take turns, so each migration runs once. */
export async function migrate(
  connectionString: string,
  migrations: Record<string, string>,
  log: Log,
): Promise<void> {
  const steps = Object.fromEntries(
    Object.entries(migrations).map(([name, statements]): [string, Migration] => [
      name,
      { up: async (db) => void (await sql.raw(statements).execute(db)) },
    ]),
  );
  // Connections of its own, on which a statement may take any time.
  const pool = createPool(connectionString, { max: 2, query_timeout: 0 }, log);
  const turn = await pool.connect();
  try {
    await turn.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const migrator = new Migrator({ db, provider: { getMigrations: async () => steps } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) throw new Error('The database could not be migrated', { cause: error });
    if (results.length > 0) log.info(`Applied ${results.length} migrations`);
    await runMigrations({ pgPool: pool, logger: workerLogger(log) });
  } finally {
    // Closing the connection gives up the lock.
    turn.release(true);
    await pool.end();
  }
}
