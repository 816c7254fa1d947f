import {
  availability,
  availabilityChanges,
  availabilityInput,
  suggestion,
} from '@debei/core/schemas/availability';
import { idParams, pageOf } from '@debei/core/schemas/fields';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import {
  changeAvailability,
  clearAvailability,
  currentAvailability,
  setAvailability,
} from './service';
import { suggestFor } from './suggestions';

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

  api.patch(
    '/availability',
    {
      schema: {
        summary: 'Change a part of your availability; 409 if it has ended or was cleared',
        body: availabilityChanges,
        response: { 200: availability },
      },
    },
    ({ viewer, body }) => changeAvailability(ctx, viewer.id, body),
  );

  api.delete(
    '/availability',
    { schema: { summary: 'Stop showing that you are free' } },
    async ({ viewer }, reply) => {
      await clearAvailability(ctx, viewer.id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/friends/:id/suggestions',
    {
      schema: {
        summary: 'Up to three public events that suit a free friend',
        params: idParams,
        response: { 200: pageOf(suggestion) },
      },
    },
    async ({ viewer, params: { id } }) => ({
      items: await suggestFor(ctx, viewer, id),
      nextCursor: null,
    }),
  );
}
