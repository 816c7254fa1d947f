import { dateQuery, eventDetail, guestPage, guestsQuery } from '@debei/core/schemas/event';
import { eventChanges, newEvent } from '@debei/core/schemas/event-input';
import { day, idParams as params } from '@debei/core/schemas/fields';
import { cancellation } from '@debei/core/schemas/news';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { getChangedEvent, getEvent, listGuests, presentEvent } from './detail';
import { cancelEvent, createEvent, deleteEvent, editEvent, restoreDate, skipDate } from './service';

const response = { 200: eventDetail };
const dateParams = params.extend({ day });

export function eventRoutes(api: Api, ctx: Context): void {
  api.post(
    '/events',
    { schema: { summary: 'Create an event', body: newEvent, response: { 201: eventDetail } } },
    async ({ viewer, body }, reply) =>
      reply.code(201).send(await getEvent(ctx, viewer, await createEvent(ctx, viewer, body))),
  );

  api.get(
    '/events/:id',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'An event, at one of its dates',
        params,
        querystring: dateQuery,
        response,
      },
    },
    ({ viewer, params: { id }, query }) => getEvent(ctx, viewer, id, query.occurrenceDate),
  );

  api.get(
    '/events/:id/guests',
    {
      schema: {
        summary: "More of a date's guests, from the event's `guestsCursor` on",
        params,
        querystring: guestsQuery,
        response: { 200: guestPage },
      },
    },
    ({ viewer, params: { id }, query }) => listGuests(ctx, viewer, id, query),
  );

  api.patch(
    '/events/:id',
    {
      schema: {
        summary: 'Edit an event; null clears a field',
        params,
        body: eventChanges,
        response,
      },
    },
    async ({ viewer, params: { id }, body }) => {
      await editEvent(ctx, viewer, id, body);
      return getChangedEvent(ctx, viewer, id);
    },
  );

  api.delete(
    '/events/:id',
    { schema: { summary: 'Cancel an event, then delete it', params } },
    async ({ viewer, params: { id } }, reply) => {
      await deleteEvent(ctx, viewer, id);
      return reply.code(204).send();
    },
  );

  api.post(
    '/events/:id/cancel',
    {
      schema: {
        summary: 'Cancel an event with all its dates',
        params,
        body: cancellation.nullish(),
        response,
      },
    },
    async ({ viewer, params: { id }, body }) => {
      const unlisted = await cancelEvent(ctx, viewer, id, body?.reason);
      if (unlisted) return presentEvent(ctx, viewer, { event: unlisted, sight: 'review' });
      return getChangedEvent(ctx, viewer, id);
    },
  );

  for (const [method, summary, change] of [
    ['PUT', 'Skip one date of a series', skipDate],
    ['DELETE', 'Restore a skipped date', restoreDate],
  ] as const) {
    api.route({
      method,
      url: '/events/:id/skipped-dates/:day',
      schema: { summary, params: dateParams, response },
      async handler({ viewer, params: { id, day: date } }) {
        await change(ctx, viewer, id, date);
        return getChangedEvent(ctx, viewer, id, date);
      },
    });
  }
}
