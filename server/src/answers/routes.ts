import { dateQuery, eventDetail } from '@debei/core/schemas/event';
import { rsvpInput } from '@debei/core/schemas/event-input';
import { idParams as params } from '@debei/core/schemas/fields';
import type { Context } from '../context';
import { getEvent } from '../events/detail';
import type { Api } from '../http/api';
import { answerEvent, withdrawAnswer } from './service';

const response = { 200: eventDetail };

export function answerRoutes(api: Api, ctx: Context): void {
  api.post(
    '/events/:id/rsvp',
    { schema: { summary: 'Answer for one date or all', params, body: rsvpInput, response } },
    async ({ viewer, params: { id }, body }) => {
      await answerEvent(ctx, viewer, id, body);
      return getEvent(ctx, viewer, id, body.occurrenceDate);
    },
  );

  api.delete(
    '/events/:id/rsvp',
    { schema: { summary: 'Withdraw an answer', params, querystring: dateQuery, response } },
    async ({ viewer, params: { id }, query }) => {
      await withdrawAnswer(ctx, viewer, id, query.occurrenceDate);
      return getEvent(ctx, viewer, id, query.occurrenceDate);
    },
  );
}
