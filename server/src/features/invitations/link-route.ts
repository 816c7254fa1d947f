import { ERRORS } from '@debei/core/errors';
import { linkTokenIn } from '@debei/core/links/addresses';
import type { Locale } from '@debei/core/vocabulary';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../platform/context';
import { asRefusal } from '../../platform/http/errors';
import { sendPage } from '../../platform/http/web-app';
import { Refusal } from '../../platform/refusal';
import { gonePage, invitationPage } from './link-page';
import { previewLink } from './links';

/** As in the app: German where that is the first choice, else English. */
const localeOf = (acceptLanguage = ''): Locale => (/^\s*de\b/i.test(acceptLanguage) ? 'de' : 'en');

export function serveLinkPages(app: FastifyInstance, ctx: Context): void {
  app.get<{ Params: { token: string } }>('/i/:token', async ({ params, headers }, reply) => {
    const visit = {
      appPage: await ctx.webApp.page(),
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
