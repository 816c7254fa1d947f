import { dateQuery, eventDetail } from '@debei/core/schemas/event';
import { answerInput } from '@debei/core/schemas/event-input';
import { idParams as params } from '@debei/core/schemas/fields';
import type { Context } from '../../../platform/context';
import type { Api } from '../../../platform/http/api';
import { presentEvent } from '../detail';
import { answerEvent, withdrawAnswer } from './service';

const response = { 200: eventDetail };

export function answerRoutes(api: Api, ctx: Context): void {
  api.post(
    '/events/:id/rsvp',
    { schema: { summary: 'Answer for one date or all', params, body: answerInput, response } },
    async ({ viewer, params: { id }, body }) => {
      const event = await answerEvent(ctx, viewer, id, body);
      return presentEvent(ctx, viewer, { event, sight: 'full' }, body.occurrenceDate);
    },
  );

  api.delete(
    '/events/:id/rsvp',
    { schema: { summary: 'Withdraw an answer', params, querystring: dateQuery, response } },
    async ({ viewer, params: { id }, query }) => {
      const event = await withdrawAnswer(ctx, viewer, id, query.occurrenceDate);
      return presentEvent(ctx, viewer, { event, sight: 'full' }, query.occurrenceDate);
    },
  );
}
