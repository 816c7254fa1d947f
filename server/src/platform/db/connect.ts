import { SECOND } from '@debei/core/time';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Db } from './database';
import { isOutage } from './pool';
import { statementName } from './prepared';

/** How long a statement may take. A write's may wait for a lock, or be one of an import. */
const PATIENCE_MS = { read: 5 * SECOND, write: 60 * SECOND };

/** What Kysely gets in a connection's place: it names prepared statements, and gives up in time. */
function lend(client: pg.PoolClient): PostgresPoolClient {
  let isWriting = false;
  let outage: Error | undefined;
  async function query(text: string, values: unknown[]) {
    if (outage) throw outage;
    const query_timeout = isWriting ? PATIENCE_MS.write : PATIENCE_MS.read;
    const statement = { name: statementName(text), text, values, query_timeout };
    try {
      const { command, rowCount, rows } = await client.query<object>(statement);
      isWriting ||= command === 'START';
      // pg's result lives until a full garbage collection. Moved out, the rows go with the request.
      return { command, rowCount, rows: rows.splice(0) };
    } catch (error) {
      if (isOutage(error as Error)) outage = error as Error;
      throw error;
    }
  }
  return { query, release: () => client.release(outage) } as unknown as PostgresPoolClient;
}

/** Its connections only read, other than in `inTransaction`. */
export function connect(pool: pg.Pool): Db {
  const known = new WeakSet<pg.PoolClient>();
  async function borrow(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const lent = lend(client);
    if (known.has(client)) return lent;
    try {
      const settings = `set_config('default_transaction_read_only', 'on', false), set_config('jit', 'off', false)`;
      await lent.query(`select ${settings}`, []);
    } catch (error) {
      lent.release();
      throw error;
    }
    known.add(client);
    return lent;
  }
  return new Kysely({
    dialect: new PostgresDialect({ pool: { connect: borrow, end: () => pool.end() } }),
  });
}

const DEADLOCK = '40P01';

export async function inTransaction<Result>(
  db: Db,
  work: (db: Db) => Promise<Result>,
  triesLeft = 2,
): Promise<Result> {
  try {
    return await db.transaction().setAccessMode('read write').execute(work);
  } catch (error) {
    if ((error as pg.DatabaseError).code !== DEADLOCK || triesLeft === 0) throw error;
    return inTransaction(db, work, triesLeft - 1);
  }
}
