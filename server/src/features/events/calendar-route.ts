import { calendarFileQuery } from '@debei/core/schemas/calendar-feed';
import { idParams } from '@debei/core/schemas/fields';
import { msOf, SECOND } from '@debei/core/time';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { Refusal } from '../../platform/refusal';
import { requireEvent, withDescription } from './access';
import { onRequest } from './calendar-choice';
import { CALENDAR_TYPE, calendarFile, describeEntries } from './calendar-file';

export function calendarFileRoute(api: Api, ctx: Context): void {
  api.get(
    '/events/:id/calendar.ics',
    {
      config: { access: 'catalogue' },
      schema: {
        summary: 'My dates of an event as an iCalendar file; if I have none, `date` or else all',
        params: idParams,
        querystring: calendarFileQuery,
      },
    },
    async ({ viewer, params: { id }, query: { date } }, reply) => {
      const { stores, catalogue, settings, clock } = ctx;
      const event = await withDescription(ctx, await requireEvent(ctx, viewer, id));
      const answers = await stores.answers.ofEvents([event.id], [viewer.id]);
      const now = clock.now();
      const entries = describeEntries(event, onRequest(event, viewer.id, answers, { date, now }), {
        places: catalogue.places,
        publicUrl: settings.PUBLIC_URL,
        now,
      });
      if (date && entries.length === 0) throw new Refusal('not_found');
      // Nobody knows which earlier download a calendar holds, so the number rises with time.
      const sequence = Math.max(0, Math.floor((msOf(now) - msOf(event.createdAt)) / SECOND));
      return reply
        .type(CALENDAR_TYPE)
        .header('content-disposition', 'attachment; filename="debei.ics"')
        .send(calendarFile(entries.map((entry) => ({ ...entry, sequence, stamp: now }))));
    },
  );
}
