import { availability, availabilityInput } from '@debei/core/schemas/availability';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { clearAvailability, currentAvailability, setAvailability } from './service';

export function availabilityRoutes(api: Api, ctx: Context): void {
  api.get(
    '/availability',
    {
      schema: { summary: 'When you are free, or null', response: { 200: availability.nullable() } },
    },
    ({ viewer }) => currentAvailability(ctx, viewer.id),
  );

  api.put(
    '/availability',
    {
      schema: {
        summary: 'Show friends when you are free, in place of what they saw before',
        body: availabilityInput,
        response: { 200: availability },
      },
    },
    ({ viewer, body }) => setAvailability(ctx, viewer.id, body),
  );

  api.delete(
    '/availability',
    { schema: { summary: 'Stop showing that you are free' } },
    async ({ viewer }, reply) => {
      await clearAvailability(ctx, viewer.id);
      return reply.code(204).send();
    },
  );
}
