import { ERRORS } from '@debei/core/errors';
import { groupLinkPath, linkTokenIn, signInPath } from '@debei/core/links/addresses';
import { GROUP_LINK_TEXTS } from '@debei/core/links/group-texts';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../platform/context';
import { asRefusal } from '../../platform/http/errors';
import { sendPage } from '../../platform/http/web-app';
import { drawPage, visitOf } from '../../platform/pages/page';
import { pageNotice, previewTags } from '../../platform/pages/parts';
import { previewGroupLink } from './joining';

/** What a group's link shows to messengers, and before any script has loaded. */
export function serveGroupLinkPages(app: FastifyInstance, ctx: Context): void {
  app.get<{ Params: { token: string } }>('/g/:token', async (request, reply) => {
    const visit = visitOf(ctx, request);
    const texts = GROUP_LINK_TEXTS[visit.locale];
    const appPage = await ctx.webApp.page();
    const token = linkTokenIn(request.params.token) ?? '';
    reply.header('x-robots-tag', 'noindex');
    try {
      const { name: title, ownerFirstName } = await previewGroupLink(ctx, token);
      const summary = texts.whose.replace('{{name}}', () => ownerFirstName);
      const body = pageNotice(title, summary, {
        label: texts.join,
        href: signInPath({ next: groupLinkPath(token) }),
      });
      return await sendPage(
        reply,
        drawPage(visit, { title, head: previewTags(visit, { title, summary }), body }, appPage),
      );
    } catch (error) {
      // The app says that the link is gone, or tries again.
      const [status] = ERRORS[asRefusal(error, ctx.log, 'GET /g/:token').code];
      return sendPage(reply.code(status), appPage);
    }
  });
}
