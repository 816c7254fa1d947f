import { dateQuery, eventDetail } from '@debei/core/schemas/event';
import { dateChanges, enteredAnswer } from '@debei/core/schemas/event-input';
import { day, id, idParams as params } from '@debei/core/schemas/fields';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { getChangedEvent, getEvent } from '../events/detail';
import { nudgeGuests } from './asking';
import { editDate, pickDate, resetDate } from './dates';
import { enterAnswer } from './hosting';

const response = { 200: eventDetail };
const dateParams = params.extend({ day });

export function planRoutes(api: Api, ctx: Context): void {
  api.patch(
    '/events/:id/dates/:day',
    {
      schema: {
        summary: 'Change the time or place of one date of a series',
        params: dateParams,
        body: dateChanges,
        response,
      },
    },
    async ({ viewer, params: date, body }) => {
      await editDate(ctx, viewer, date, body);
      return getChangedEvent(ctx, viewer, date.id, date.day);
    },
  );

  api.delete(
    '/events/:id/dates/:day',
    {
      schema: {
        summary: "Give a date the series' time and place again",
        params: dateParams,
        response,
      },
    },
    async ({ viewer, params: date }) => {
      await resetDate(ctx, viewer, date);
      return getChangedEvent(ctx, viewer, date.id, date.day);
    },
  );

  api.post(
    '/events/:id/pick-date',
    {
      schema: {
        summary: "End a poll; that day's votes become the answers",
        params,
        body: dateQuery.required(),
        response,
      },
    },
    async ({ viewer, params: event, body }) => {
      await pickDate(ctx, viewer, event.id, body.occurrenceDate);
      return getChangedEvent(ctx, viewer, event.id);
    },
  );

  api.post(
    '/events/:id/nudge',
    {
      schema: {
        summary: 'Remind the guests who have not answered, once a day',
        params,
        querystring: dateQuery,
        response,
      },
    },
    async ({ viewer, params: event, query }) => {
      await nudgeGuests(ctx, viewer, event.id, query.occurrenceDate);
      return getChangedEvent(ctx, viewer, event.id, query.occurrenceDate);
    },
  );

  api.put(
    '/events/:id/guests/:userId/answer',
    {
      schema: {
        summary: 'Enter the answer that a guest gave elsewhere',
        params: params.extend({ userId: id }),
        body: enteredAnswer,
        response,
      },
    },
    async ({ viewer, params: { id: eventId, userId }, body }) => {
      await enterAnswer(ctx, viewer, { eventId, userId }, body);
      return getEvent(ctx, viewer, eventId, body.occurrenceDate);
    },
  );
}
