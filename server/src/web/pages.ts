import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { serveAppLinks } from './app-links';
import { serveLinkPages } from './link-route';
import type { WebApp } from './web-app';

/** Everything outside /api. */
export async function servePages(
  app: FastifyInstance,
  ctx: Context,
  webApp: WebApp,
): Promise<void> {
  serveAppLinks(app, ctx.settings);
  serveLinkPages(app, ctx, webApp);
  await webApp.serve(app);
}
