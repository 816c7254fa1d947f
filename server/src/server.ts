import { LIMITS } from '@debei/core/limits';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { features } from './features';
import { findSession } from './features/accounts/viewer';
import { Catalogue } from './features/events/catalogue/catalogue';
import { explainRefusal } from './features/privacy/deleted-sessions';
import { Snapshots } from './features/weather/snapshots';
import type { Authenticate, Context, Parts } from './platform/context';
import { serveApi } from './platform/http/api';
import { serveAppLinks } from './platform/http/app-links';
import { asRefusal, sendRefusal } from './platform/http/errors';
import { secureTransport } from './platform/http/transport';
import { admitVisitors } from './platform/http/visitors';
import { acceptConnections } from './platform/sockets/connections';
import { createLive, type SocketServer } from './platform/sockets/live';
import { keepPresence } from './platform/sockets/presence';

/** The API, the socket and the browser app on one port, from the parts handed in. */
export function buildServer(parts: Parts): {
  app: FastifyInstance;
  ctx: Context;
} {
  const { settings, jobs, relay, webApp, log } = parts;
  const loggerInstance: FastifyBaseLogger = log;
  const app = Fastify({
    loggerInstance,
    // Addresses hold link tokens and searches.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY,
    // Reading a large catalogue on a slow machine can outlast the default of ten seconds.
    pluginTimeout: 120_000,
    bodyLimit: LIMITS.jsonBytes,
    frameworkErrors: (error, _request, reply) =>
      void sendRefusal(reply, asRefusal(error, log, 'routing')),
  });
  const io: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
  });
  const catalogue = new Catalogue(parts);
  const base = { ...parts, features, catalogue, live: createLive(io, parts) };
  const ctx: Context = Object.assign(base, { snapshots: new Snapshots(base) });

  const sessionOf = (token: string): ReturnType<typeof findSession> =>
    findSession(ctx.stores, token).catch((error: unknown) =>
      explainRefusal(ctx.stores, token, error),
    );
  const authenticate: Authenticate = async (token) => {
    const { viewer, catalogueVersion } = await sessionOf(token);
    await catalogue.catchUpTo(catalogueVersion);
    return viewer;
  };

  const visitors = admitVisitors(() => catalogue.refresh());

  relay?.attach(io);
  // Chats go on while the catalogue takes in a large import, so a handler that reads it refreshes it.
  acceptConnections(io, ctx, async (token) => (await sessionOf(token)).viewer);
  const presence = keepPresence(io, parts);

  app.setErrorHandler((error, { method, routeOptions }, reply) =>
    sendRefusal(reply, asRefusal(error, log, `${method} ${routeOptions.url}`)),
  );
  app.register(async (root) => {
    await secureTransport(root, settings, webApp);
    await root.register((api) => serveApi(api, ctx, authenticate, visitors), { prefix: '/api' });
    serveAppLinks(root, settings);
    await root.register(async (site) => {
      site.addHook('onRequest', visitors.meter);
      for (const { pages } of features) pages?.(site, ctx);
    });
    await webApp.serve(root);
  });

  app.addHook('onReady', async () => {
    await ctx.catalogue.refresh();

    await jobs.start(
      features.flatMap((feature) => feature.jobs ?? []),
      ctx,
    );
  });
  app.addHook('preClose', async () => {
    // Dropping the transport, unlike a disconnect, makes apps reconnect to another process.
    io.engine.close();
    // A kept-alive connection that is busy now would otherwise stay open after its reply.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    app.server.once('close', () => clearInterval(sweep));
  });
  app.addHook('onClose', async () => {
    clearInterval(presence);
    await jobs.stop();
    await io.of('/').adapter.close();
  });
  return { app, ctx };
}
