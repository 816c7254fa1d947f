import { systemClock as clock } from '@debei/server/clock';
import { openPostgres } from '@debei/server/db/postgres';
import { createLog } from '@debei/server/log';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../support/database';
import { startDatabaseProxy } from '../support/database-proxy';

test('jobs go on after the database went away just as one of them ended', async () => {
  const database = await createTestDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const { jobs, close } = await openPostgres(proxy.url, { clock, log: createLog('error') });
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
  await jobs.add(second, {});

  await expect.poll(() => second.run, { timeout: 20_000 }).toHaveBeenCalledOnce();
});
