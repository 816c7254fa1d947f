import { LIMITS } from '@debei/core/limits';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { createAuthenticator } from './accounts/viewer';
import { Catalogue } from './catalogue/catalogue';
import { crowdOf } from './catalogue/crowd';
import type { Context, Parts } from './context';
import { features } from './features';
import { serveApi } from './http/api';
import { asRefusal, sendRefusal } from './http/errors';
import { secureTransport } from './http/transport';
import { acceptConnections } from './live/connections';
import { createLive, type SocketServer } from './live/live';
import type { Relay } from './live/relay';
import { servePages } from './web/pages';
import type { WebApp } from './web/web-app';

export interface ServerParts extends Parts {
  webApp: WebApp;
  /** A single process needs none. */
  relay?: Relay;
}

/** The API, the socket and the browser app on one port, from the parts handed in. */
export function buildServer({ webApp, relay, ...parts }: ServerParts): {
  app: FastifyInstance;
  ctx: Context;
} {
  const { settings, jobs, log } = parts;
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
  const ctx: Context = { ...parts, catalogue: new Catalogue(parts), live: createLive(io, parts) };
  const authenticate = createAuthenticator(ctx);

  relay?.attach(io);
  acceptConnections(io, ctx, authenticate, Object.values(features));

  app.setErrorHandler((error, { method, routeOptions }, reply) =>
    sendRefusal(reply, asRefusal(error, log, `${method} ${routeOptions.url}`)),
  );
  app.register(async (root) => {
    await secureTransport(root, settings, webApp);
    await root.register((api) => serveApi(api, ctx, authenticate, features), { prefix: '/api' });
    await servePages(root, ctx, webApp);
  });

  const closing = new AbortController();
  let warming = Promise.resolve();
  app.addHook('onReady', async () => {
    await ctx.catalogue.refresh();
    warming = crowdOf(ctx.stores)
      .warmUp(ctx.catalogue.comingIds(), closing.signal)
      .catch((err: unknown) => log.warn({ err }, 'Could not read answers ahead'));
    await jobs.start(
      Object.values(features).flatMap((feature) => feature.jobs ?? []),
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
    closing.abort();
    await warming;
    await jobs.stop();
    await io.of('/').adapter.close();
  });
  return { app, ctx };
}
