/** The pages behind a mail's links. The link's secret stands in for a session, for that one thing. */
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context';
import { sendPage } from '../../platform/http/web-app';
import { drawPage, visitOf, type PageContent, type Visit } from '../../platform/pages/page';
import { localLimiter, spend } from '../../platform/rate-limit';
import { RATES } from '@debei/core/limits';
import type { UserRow } from '../accounts/tables';
import { kindOf, type Notice, type NoticeKind } from './notice';

export interface MailVisit extends Visit {
  reader: UserRow;
  notice: Notice;
  kind: NoticeKind;
  query: unknown;
}

interface MailPage {
  /** Changes nothing, since mail scanners load every link. Null if the link is no longer good. */
  show(visit: MailVisit): Promise<PageContent | null>;
  /** What a button on the page does. The button's address holds the choice. */
  act(visit: MailVisit): Promise<PageContent | null>;
  gone(visit: Visit): PageContent;
}

const TOKEN = /^[\w-]{43}$/;

export function serveMailPage(
  app: FastifyInstance,
  ctx: Context,
  name: string,
  page: MailPage,
): void {
  const writes = localLimiter(RATES.writes);

  async function open(request: FastifyRequest<{ Params: { token: string } }>, reply: FastifyReply) {
    const { params, query, method } = request;
    const mail = TOKEN.test(params.token)
      ? await ctx.stores.mails.byToken(params.token)
      : undefined;
    const [reader] = mail ? await ctx.stores.users.byIds([mail.userId]) : [];
    const visit = visitOf(ctx, request);
    let content: PageContent | null = null;
    if (mail && reader?.email && !reader.suspendedAt) {
      visit.locale = reader.locale;
      if (method === 'POST') await spend(writes, reader.id, 'too_many_writes');
      const { notice } = mail;
      content = await page[method === 'POST' ? 'act' : 'show']({
        ...visit,
        reader,
        notice,
        kind: kindOf(ctx, notice),
        query,
      });
    }
    return sendPage(reply.code(content ? 200 : 404), drawPage(visit, content ?? page.gone(visit)));
  }

  app.register(async (scope) => {
    // Browsers and mail programs post forms, whose content says nothing that is needed here.
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));
    scope.route({ method: ['GET', 'POST'], url: `/mail/:token/${name}`, handler: open });
  });
}
