import type { Feature } from '../feature';
import { acceptWatchers } from './live-updates';
import { eventRoutes } from './routes';

export const events: Feature = {
  routes: eventRoutes,
  socket: (ctx) => (connection) => acceptWatchers(ctx, connection),
};
