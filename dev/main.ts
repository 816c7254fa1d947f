/** `npm run dev`: the real stores on PostgreSQL. */
import { systemClock as clock } from '@debei/server/clock';
import { runCommand } from '@debei/server/command';
import { openPostgres } from '@debei/server/db/postgres';
import { createDatabase, dropDatabase } from './databases';
import { runDevServer } from './dev-server';

await runCommand(() =>
  runDevServer(async (log, { DEV_DATABASE }) => {
    if (process.argv.includes('--fresh')) await dropDatabase(DEV_DATABASE);
    return openPostgres(await createDatabase(DEV_DATABASE), { clock, log });
  }),
);
