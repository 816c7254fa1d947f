import { LEGAL_PAGES, type LegalPage } from '@debei/core/vocabulary';
import type { FastifyInstance } from 'fastify';
import MarkdownIt from 'markdown-it';
import type { Context } from '../../platform/context';
import { sendPage } from '../../platform/http/web-app';
import { LEGAL_SETTINGS } from '../../platform/operator';
import { html, Markup } from '../../platform/pages/html';
import { drawPage, visitOf, type Visit } from '../../platform/pages/page';
import { pageNotice } from '../../platform/pages/parts';
import { LEGAL_STYLE } from './style';

const en = {
  terms: 'Terms of use',
  privacy: 'Privacy',
  imprint: 'Legal notice',
  missing: 'There is no such page here.',
  open: 'Open Debei',
};

const de: typeof en = {
  terms: 'Nutzungsbedingungen',
  privacy: 'Datenschutz',
  imprint: 'Impressum',
  missing: 'Diese Seite gibt es hier nicht.',
  open: 'Debei öffnen',
};

// A postal address keeps its lines. HTML in a file stays text.
const markdown = new MarkdownIt({ breaks: true, linkify: true });

function legalPage(visit: Visit, page: LegalPage, article: Markup | undefined): string {
  const { [page]: title, missing, open } = { de, en }[visit.locale];
  if (!article)
    return drawPage(visit, { title, body: pageNotice(title, missing, { label: open, href: '/' }) });
  const heading = !article.text.startsWith('<h1>') && html`<h1>${title}</h1>`;
  const body = html`<nav><b class="brand">Debei</b><a class="minor" href="/">${open}</a></nav>
    <article>${heading}${article}</article>`;
  return drawPage(visit, { title, head: LEGAL_STYLE, body });
}

export function serveLegalPages(app: FastifyInstance, ctx: Context): void {
  for (const page of LEGAL_PAGES) {
    const file = ctx.settings[LEGAL_SETTINGS[page].file];
    const article = file && new Markup(markdown.render(file.text));
    app.get(`/legal/${page}`, (request, reply) =>
      sendPage(reply.code(article ? 200 : 404), legalPage(visitOf(ctx, request), page, article)),
    );
  }
}
