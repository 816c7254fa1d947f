/** The frame of the pages that the server draws, which read before any script has loaded. */
import type { Instant } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import type { FastifyRequest } from 'fastify';
import type { Parts } from '../context';
import { html, Markup } from './html';
import { fontFace, PAGE_STYLE } from './style';

export interface Visit {
  locale: Locale;
  publicUrl: string;
  now: Instant;
  fonts: string[];
}

/** As in the app, German if that comes first. Messengers and crawlers often ask for no language. */
const localeOf = (acceptLanguage = ''): Locale =>
  /^\s*(de\b|\*|$)/i.test(acceptLanguage) ? 'de' : 'en';

export const visitOf = (
  { settings, clock, webApp }: Pick<Parts, 'settings' | 'clock' | 'webApp'>,
  { headers }: FastifyRequest,
): Visit => ({
  locale: localeOf(headers['accept-language']),
  publicUrl: settings.PUBLIC_URL,
  now: clock.now(),
  fonts: webApp.fonts ?? [],
});

export interface PageContent {
  title: string;
  /** Unset, search engines are told to leave the page out. */
  canonicalUrl?: string;
  head?: Markup;
  body: Markup;
}

const EMPTY_PAGE = `<!doctype html><html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="color-scheme" content="light dark"><title></title></head><body></body></html>`;

/** Given the app's own page, it lies over that, and the app removes it once its screen is ready. */
export function drawPage({ locale, fonts }: Visit, content: PageContent, appPage?: string): string {
  const indexing = content.canonicalUrl
    ? html`<link rel="canonical" href="${content.canonicalUrl}" />`
    : html`<meta name="robots" content="noindex" />`;
  const faces = appPage ? '' : fonts.map(fontFace).join('');
  const style = new Markup(`<style>${faces}${PAGE_STYLE}</style>`);
  const head = html`<title>${content.title} · Debei</title>${indexing}${content.head}${style}`;
  const body = html`<div id="drawn-page"><main>${content.body}</main></div>`;
  // Replacements are functions, or a "$&" in someone's title would be expanded.
  return (appPage ?? EMPTY_PAGE)
    .replace(/<html[^>]*>/, () => `<html lang="${locale}">`)
    .replace(/<body[^>]*>/, (tag) => tag + body.text)
    .replace(/<title>.*?<\/title>/s, () => head.text);
}
