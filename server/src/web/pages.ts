import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import type { WebApp } from './web-app';

/** Everything outside /api. */
export async function servePages(
  app: FastifyInstance,
  _ctx: Context,
  webApp: WebApp,
): Promise<void> {
  await webApp.serve(app);
}
