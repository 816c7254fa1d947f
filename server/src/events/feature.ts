import type { Feature } from '../feature';
import { calendarFileRoute } from './calendar-route';
import { acceptWatchers } from './live-updates';
import { eventRoutes } from './routes';

export const events: Feature = {
  routes(api, ctx) {
    eventRoutes(api, ctx);
    calendarFileRoute(api, ctx);
  },
  socket: (ctx) => (connection) => acceptWatchers(ctx, connection),
};
