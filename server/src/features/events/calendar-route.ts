import { idParams } from '@debei/core/schemas/fields';
import type { Context } from '../../platform/context';
import type { Api } from '../../platform/http/api';
import { requireEvent } from './access';
import { calendarFile } from './calendar-file';

export function calendarFileRoute(api: Api, ctx: Context): void {
  api.get(
    '/events/:id/calendar.ics',
    {
      config: { access: 'catalogue' },
      schema: { summary: 'An event with all its dates, as an iCalendar file', params: idParams },
    },
    async ({ viewer, params: { id } }, reply) => {
      const event = await requireEvent(ctx, viewer, id);
      const file = calendarFile(event, {
        place: ctx.catalogue.places.get(event.placeId ?? ''),
        url: `${ctx.settings.PUBLIC_URL}/events/${id}`,
        now: ctx.clock.now(),
      });
      return reply
        .type('text/calendar; charset=utf-8')
        .header('content-disposition', 'attachment; filename="debei.ics"')
        .send(file);
    },
  );
}
