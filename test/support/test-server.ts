import { createMemoryJobs } from '@debei/dev/memory/jobs';
import { openMemory } from '@debei/dev/memory/storage';
import { FixedWeather } from '@debei/dev/stand-ins/fixed-weather';
import { MailInbox } from '@debei/dev/stand-ins/mail-inbox';
import { PushRecorder } from '@debei/dev/stand-ins/push-recorder';
import { openPostgres } from '@debei/server/db/postgres';
import { createLog } from '@debei/server/log';
import { buildServer, type ServerParts } from '@debei/server/server';
import { appSettings, readSettings } from '@debei/server/settings';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { deepStrictEqual } from 'node:assert';
import { arrangeFor } from './arrange';
import { TestClock } from './clock';
import { createTestDatabase, type TestDatabase } from './database';
import { freePort } from './free-port';

export interface ServerOptions {
  /** `memory` needs no PostgreSQL, and accepts any token that it issued. */
  backend?: 'postgres' | 'memory';
  clock?: TestClock;
  /** Shares another server's database, as a second process would. */
  database?: TestDatabase;
  /** Runs jobs on the real queue, by themselves. Otherwise they wait for `runJobs()`. */
  realJobs?: boolean;
  env?: Record<string, string>;
  parts?: Partial<ServerParts>;
}

const BLANK_PAGE =
  '<!doctype html><html lang="de"><head><title>Debei</title></head><body><div id="root"></div></body></html>';

/** A reply must be exactly what its schema describes: a field too many could be a leak. */
function checkReplies(app: FastifyInstance) {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const schema = request.routeOptions.schema?.response?.[reply.statusCode];
    const sent = JSON.parse(JSON.stringify(payload));
    if (schema?.parse) deepStrictEqual(sent, schema.parse(sent));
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
    ? await openPostgres(database.url, { clock, log, poolSize: 5 })
    : openMemory(jobs);
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const standIns = {
    mailer: new MailInbox(),
    push: new PushRecorder(storage.stores, log),
    weather: new FixedWeather(),
  };

  const { app, ctx } = buildServer({
    ...storage,
    ...standIns,
    ...(!realJobs && { jobs }),
    settings: readSettings(appSettings, { PUBLIC_URL: url, ...env }),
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
    ...arrangeFor(url, ctx),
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
