import { createMemoryJobs } from '@debei/dev/memory/jobs';
import { openMemory } from '@debei/dev/memory/storage';
import { FixedWeather } from '@debei/dev/stand-ins/fixed-weather';
import { MailInbox } from '@debei/dev/stand-ins/mail-inbox';
import { PushRecorder } from '@debei/dev/stand-ins/push-recorder';
import { write } from '@debei/server/features/accounts/write';
import { readImport } from '@debei/server/features/imports/read';
import { noticeJob } from '@debei/server/features/notices/notify';
import type { Parts, Storage } from '@debei/server/platform/context';
import type { QueuedJob } from '@debei/server/platform/jobs/jobs';
import { createLog } from '@debei/server/platform/log';
import { createGuardedClient } from '@debei/server/platform/outgoing/guarded-client';
import { scalePicture } from '@debei/server/platform/pictures/scale';
import { appSettings, readSettings } from '@debei/server/platform/settings';
import type { Write } from '@debei/server/platform/write';
import { openPostgres } from '@debei/server/postgres';
import { buildServer } from '@debei/server/server';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { arrangeFor } from './arrange';
import { TestClock } from './clock';
import { createTestDatabase, type TestDatabase } from './database';
import { freePort } from './free-port';
import { writableStores } from './stores';

export interface ServerOptions {
  /** `memory` needs no PostgreSQL, and accepts any token that it issued. */
  backend?: 'postgres' | 'memory';
  clock?: TestClock;
  /** Shares another server's database, as a second process would. */
  database?: TestDatabase;
  /** Runs jobs on the real queue, by themselves. Otherwise they wait for `runJobs()`. */
  realJobs?: boolean;
  env?: Record<string, string>;
  parts?: Partial<Parts>;
}

const BLANK_PAGE =
  '<!doctype html><html lang="de"><head><title>Debei</title></head><body><div id="root"></div></body></html>';

/** The serializer only picks and converts a reply's fields. Here they must also be valid. */
function checkReplies(app: FastifyInstance) {
  app.addHook('preSerialization', async (request, reply, payload) => {
    request.routeOptions.schema?.response?.[reply.statusCode]?.parse?.(payload);
    return payload;
  });
}

/** The real server on a loopback port, with the stand-ins handed in. */
export async function startServer(options: ServerOptions = {}) {
  const { backend = 'postgres', clock = new TestClock(), realJobs, env, parts } = options;
  const logs: { level: number; msg: string }[] = [];
  const log = createLog('info', { write: (line) => void logs.push(JSON.parse(line)) });
  const database =
    backend === 'postgres' ? (options.database ?? (await createTestDatabase())) : undefined;
  const jobs = createMemoryJobs(clock);
  const storage = database
    ? await openPostgres(database.url, { log, poolSize: 5 })
    : openMemory(jobs);
  const stores = writableStores(storage);

  /** Every job that a committed write has queued. */
  const queued: QueuedJob[] = [];
  const withManualJobs: Storage['transaction'] = async (work) => {
    let added: QueuedJob[] = [];
    const result = await storage.transaction((inside) =>
      work({ ...inside, jobs: { add: async (all) => void (added = [...all]) } }),
    );
    queued.push(...added);
    jobs.add(added);
    return result;
  };

  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const standIns = {
    mailer: new MailInbox(),
    push: new PushRecorder(storage),
    weather: new FixedWeather(),
  };

  const settings = readSettings(appSettings, { PUBLIC_URL: url, ...env });
  const { app, ctx } = buildServer({
    ...storage,
    ...standIns,
    ...(!realJobs && { jobs, transaction: withManualJobs }),
    readImport,
    scalePicture,
    settings,
    http: createGuardedClient(settings),
    webApp: { page: async () => BLANK_PAGE, serve: async () => {} },
    clock,
    log,
    ...parts,
  });
  const routes: RouteOptions[] = [];
  app.addHook('onRoute', (route) => void routes.push(route));
  checkReplies(app);
  await app.listen({ host: '127.0.0.1', port });

  return {
    url,
    ctx,
    clock,
    database,
    logs,
    routes,
    ...standIns,
    ...arrangeFor(url, { stores, clock }),
    stores,
    /** Gives a way to list the notices that are queued from now on. */
    watchNotices() {
      const since = queued.length;
      return () =>
        queued
          .slice(since)
          .flatMap(({ name, payload }) => (name === noticeJob.name ? [payload] : []));
    },
    write: <Result>(work: (tx: Write) => Promise<Result>) => write(ctx, null, work),
    runJobs: jobs.runDue,
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await storage.close();
      if (!options.database) await database?.drop();
      const faults = logs.filter(({ level }) => level >= 50);
      if (faults.length > 0)
        throw new Error(`The server logged faults: ${JSON.stringify(faults, null, 2)}`);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
