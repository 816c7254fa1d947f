import { ERRORS } from '@debei/core/errors';
import { defaultOccurrence, occurrenceOn } from '@debei/core/recurrence';
import { day, id as eventId } from '@debei/core/schemas/fields';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../platform/context';
import { asRefusal } from '../../platform/http/errors';
import { sendPage } from '../../platform/http/web-app';
import { drawPage, visitOf, type PageContent, type Visit } from '../../platform/pages/page';
import { Refusal } from '../../platform/refusal';
import { newVisitor } from '../../platform/visitor';
import { openEvent, withDescription } from '../events/access';
import { eventOn } from '../events/cards';
import { FORECAST_PATIENCE_MS, glanceAt } from '../invitations/preview';
import { eventPage } from './event-page';

async function pageFor(
  ctx: Context,
  visit: Visit,
  id?: string,
  asked?: string,
): Promise<PageContent> {
  if (!id) throw new Refusal('not_found');
  await ctx.catalogue.refresh();
  const event = await withDescription(ctx, (await openEvent(ctx, newVisitor(), id)).event);
  const occurrence =
    (asked && occurrenceOn(event, asked, visit.now)) || defaultOccurrence(event, visit.now);
  const date = { event, occurrence };
  const glance = await glanceAt(ctx, date, FORECAST_PATIENCE_MS.page);
  return eventPage(visit, date, glance, ctx.catalogue.places.get(eventOn(date).placeId ?? ''));
}

export function serveEventPages(app: FastifyInstance, ctx: Context): void {
  app.get<{ Params: { id: string }; Querystring: { date?: string } }>(
    '/events/:id',
    async (request, reply) => {
      const visit = visitOf(ctx, request);
      const appPage = await ctx.webApp.page();
      const id = eventId.safeParse(request.params.id).data;
      const content = await pageFor(ctx, visit, id, day.safeParse(request.query.date).data).catch(
        (error: unknown) => {
          // Members open their own events here too, so a hidden one and a missing one both get the app.
          const [status] = ERRORS[asRefusal(error, ctx.log, 'GET /events/:id').code];
          if (status >= 500) reply.code(status);
        },
      );
      if (!content?.canonicalUrl) reply.header('x-robots-tag', 'noindex');
      return sendPage(reply, content ? drawPage(visit, content, appPage) : appPage);
    },
  );
}
