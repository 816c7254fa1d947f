import { ERRORS } from '@debei/core/errors';
import { linkTokenIn } from '@debei/core/links/addresses';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../platform/context';
import { asRefusal } from '../../platform/http/errors';
import { sendPage } from '../../platform/http/web-app';
import { drawPage, visitOf } from '../../platform/pages/page';
import { Refusal } from '../../platform/refusal';
import { gonePage, invitationPage } from './link-page';
import { FORECAST_PATIENCE_MS, previewLink } from './preview';

export function serveLinkPages(app: FastifyInstance, ctx: Context): void {
  app.get<{ Params: { token: string } }>('/i/:token', async (request, reply) => {
    const visit = visitOf(ctx, request);
    const appPage = await ctx.webApp.page();
    reply.header('x-robots-tag', 'noindex');
    try {
      const token = linkTokenIn(request.params.token);
      if (!token) throw new Refusal('not_found');
      const preview = await previewLink(ctx, token, FORECAST_PATIENCE_MS.page);
      return await sendPage(reply, drawPage(visit, invitationPage(visit, token, preview), appPage));
    } catch (error) {
      const [status] = ERRORS[asRefusal(error, ctx.log, 'GET /i/:token').code];
      // A fault says nothing about the link, so the app alone takes over and tries again.
      const page = status >= 500 ? appPage : drawPage(visit, gonePage(visit), appPage);
      return sendPage(reply.code(status), page);
    }
  });
}
