import { calendarFeed } from '@debei/core/schemas/calendar-feed';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { CALENDAR_TYPE } from '../events/calendar-file';
import { endFeed, openFeed, readFeed } from './service';

const feedPath = (token: string): string => `/calendar-feeds/${token}/debei.ics`;

export function calendarFeedRoutes(api: Api, ctx: Context): void {
  api.post(
    '/me/calendar-feed',
    {
      schema: {
        summary: 'My private subscription address, the same until it is deleted',
        response: { 200: calendarFeed },
      },
    },
    async ({ viewer }) => ({
      url: `${ctx.settings.PUBLIC_URL}/api${feedPath(await openFeed(ctx, viewer))}`,
    }),
  );

  api.delete(
    '/me/calendar-feed',
    { schema: { summary: 'End my subscription address. The next POST makes a new one' } },
    async ({ viewer }, reply) => {
      await endFeed(ctx, viewer);
      return reply.code(204).send();
    },
  );

  api.get(
    feedPath(':token'),
    {
      // Not metered by network: a calendar service asks for all its users from a few addresses.
      config: { access: 'anyone' },
      schema: {
        summary: 'The dates that a member hosts, or is going or maybe to, as iCalendar',
        params: z.object({ token: z.string().regex(/^[\w-]+$/, 'invalid') }),
      },
    },
    async ({ params: { token } }, reply) => {
      const file = await readFeed(ctx, token);
      return reply.type(CALENDAR_TYPE).header('x-robots-tag', 'noindex').send(file);
    },
  );
}
