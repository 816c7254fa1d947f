import { beat } from '@debei/server/platform/jobs/heartbeat';
import { createLog } from '@debei/server/platform/log';
import { openPostgres } from '@debei/server/postgres';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../support/database';
import { startDatabaseProxy } from '../support/database-proxy';
import { startServer } from '../support/test-server';

test('jobs go on after the database went away just as one of them ended', async () => {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const { jobs, close } = await openPostgres(proxy.url, { log: createLog('error') });
  onTestFinished(async () => {
    await jobs.stop();
    await close();
    proxy.shut();
    await database.drop();
  });
  const first = { name: 'first', run: vi.fn(async () => proxy.shut()) };
  const second = { name: 'second', run: vi.fn(async () => {}) };
  await jobs.start([first, second], {});

  await database.query(`select graphile_worker.add_job('first')`);
  await expect.poll(() => first.run, { timeout: 10_000 }).toHaveBeenCalled();
  // Long enough for a first attempt at restarting to fail as well.
  await setTimeout(2000);
  await proxy.reopen();
  await database.query(`select graphile_worker.add_job('second')`);

  await expect.poll(() => second.run, { timeout: 20_000 }).toHaveBeenCalledOnce();
});

test("a dead worker's jobs are freed, and those of a living one stay its own, however old", async () => {
  const server = await startServer();
  const pool = new pg.Pool({ connectionString: server.database.url });
  onTestFinished(async () => {
    await pool.end();
    await server.close();
  });
  await pool.query(`
    select graphile_worker.add_job('work', job_key => key) from unnest(array['dead', 'living']) key;
    update graphile_worker._private_jobs set locked_by = key, locked_at = now() - interval '10 minutes'`);

  await beat(pool, ['living']);
  const { rows } = await pool.query('select key, locked_by from graphile_worker.jobs order by key');
  expect(rows).toEqual([
    { key: 'dead', locked_by: null },
    { key: 'living', locked_by: 'living' },
  ]);
});
