import { ERRORS } from '@debei/core/errors';
import { linkTokenIn } from '@debei/core/links/addresses';
import type { Locale } from '@debei/core/vocabulary';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { asRefusal } from '../http/errors';
import { previewLink } from '../invites/links';
import { Refusal } from '../refusal';
import { gonePage, invitationPage } from './link-page';
import { sendPage, type WebApp } from './web-app';

/** As in the app: German where that is the first choice, else English. */
const localeOf = (acceptLanguage = ''): Locale => (/^\s*de\b/i.test(acceptLanguage) ? 'de' : 'en');

export function serveLinkPages(app: FastifyInstance, ctx: Context, webApp: WebApp): void {
  app.get<{ Params: { token: string } }>('/i/:token', async ({ params, headers }, reply) => {
    const visit = {
      appPage: await webApp.page(),
      locale: localeOf(headers['accept-language']),
      publicUrl: ctx.settings.PUBLIC_URL,
      now: ctx.clock.now(),
    };
    reply.header('x-robots-tag', 'noindex');
    try {
      const token = linkTokenIn(params.token);
      if (!token) throw new Refusal('not_found');
      const html = invitationPage(visit, token, await previewLink(ctx, token));
      return await sendPage(reply, html);
    } catch (error) {
      const [status] = ERRORS[asRefusal(error, ctx.log, 'GET /i/:token').code];
      // A fault says nothing about the link, so the app alone takes over and tries again.
      return sendPage(reply.code(status), status >= 500 ? visit.appPage : gonePage(visit));
    }
  });
}
