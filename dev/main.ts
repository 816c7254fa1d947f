/** `npm run dev`: the real stores on PostgreSQL. */
import { runCommand } from '@debei/server/platform/command';
import { openPostgres } from '@debei/server/postgres';
import { createDatabase, dropDatabase } from './databases';
import { runDevServer } from './dev-server';

await runCommand(() =>
  runDevServer(async (log, { DEV_DATABASE }) => {
    if (process.argv.includes('--fresh')) await dropDatabase(DEV_DATABASE);
    return openPostgres(await createDatabase(DEV_DATABASE), { log });
  }),
);
