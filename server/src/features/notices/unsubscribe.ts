import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { html } from '../../platform/pages/html';
import type { PageContent, Visit } from '../../platform/pages/page';
import { pageNotice } from '../../platform/pages/parts';
import { markStale } from '../../platform/write';
import { write } from '../accounts/write';
import { serveMailPage } from './mail-links';
import { MAIL_TEXTS } from './mail-texts';

const choice = z.object({ only: z.literal('topic') });

const toProfile = ({ locale }: Visit, title: string, hint: string): PageContent => ({
  title,
  body: pageNotice(title, hint, { label: MAIL_TEXTS[locale].toProfile, href: '/profile' }),
});

/** A mail program's one click (RFC 8058) posts to the same address as the page's main button. */
export function serveUnsubscribe(app: FastifyInstance, ctx: Context): void {
  serveMailPage(app, ctx, 'unsubscribe', {
    async show(visit) {
      const { kind, reader, locale } = visit;
      const texts = MAIL_TEXTS[locale];
      if (!kind.switch) return null;
      if (!reader.notifications.mail) return toProfile(visit, texts.stopped, texts.stoppedHint);
      return {
        title: texts.ask,
        body: html`<form class="notice" method="post">
          <b class="brand">Debei</b>
          <h1>${texts.ask}</h1>
          <p class="soft">${texts.askHint}</p>
          <button class="primary" formaction="unsubscribe">${texts.stopAll}</button>
          <button formaction="unsubscribe?only=topic">
            ${texts.stopTopic(texts.topics[kind.switch])}
          </button>
        </form>`,
      };
    },

    async act(visit) {
      const { kind, reader, locale, query } = visit;
      const texts = MAIL_TEXTS[locale];
      if (!kind.switch) return null;
      const off = choice.safeParse(query).success ? kind.switch : 'mail';
      await write(ctx, reader, async (tx, { id, notifications }) => {
        await tx.stores.users.update(id, { notifications: { ...notifications, [off]: false } });
        markStale(tx, [id], { topic: 'me' });
      });
      const title = off === 'mail' ? texts.stopped : texts.stoppedTopic(texts.topics[off]);
      return toProfile(visit, title, texts.stoppedHint);
    },

    gone: (visit) =>
      toProfile(visit, MAIL_TEXTS[visit.locale].gone, MAIL_TEXTS[visit.locale].goneHint),
  });
}
