import type { EventCard } from '@debei/core/schemas/event';
import { lookOf } from '@debei/core/subjects';
import { dayOf } from '@debei/core/time';
import { dateWording } from '@debei/core/wording';
import { html, type Markup } from './html';
import type { Visit } from './page';

/** The picture, or else the artwork's colours. The first `section` after it overlaps it. */
export function pageHeader(
  { title, category }: Pick<EventCard, 'title' | 'category'>,
  pictureUrl?: string | null,
): Markup {
  const sky = `--sky:linear-gradient(to top right,${lookOf(title, category).gradient.join()})`;
  const picture = pictureUrl && html`<img src="${pictureUrl}" alt="" />`;
  return html`<header style="${sky}">${picture}<b class="brand">Debei</b></header>`;
}

/** The date badge, with the time and the place beside it. */
export function whenAndWhere(
  { locale, now }: Visit,
  date: Pick<EventCard, 'startAt' | 'endAt' | 'allDay'>,
  where?: string | null,
): Markup {
  const dates = dateWording(locale, dayOf(now));
  const day = dayOf(date.startAt);
  return html`<div class="when">
    <time datetime="${day}">${dates.shortMonth(day)}<b>${Number(day.slice(8))}</b></time>
    <p><b>${dates.timeRange(date)}</b>${where && html`<small>${where}</small>`}</p>
  </div>`;
}

/** A whole page's body that says one thing and offers one way on. */
export const pageNotice = (
  title: string,
  hint: string,
  next: { label: string; href: string },
): Markup =>
  html`<div class="notice">
    <b class="brand">Debei</b>
    <h1>${title}</h1>
    <p class="soft">${hint}</p>
    <a class="primary" href="${next.href}">${next.label}</a>
  </div>`;

/** What a messenger shows for the address. */
export const previewTags = (
  { publicUrl, locale }: Visit,
  { title, summary, pictureUrl }: { title: string; summary: string; pictureUrl?: string | null },
): Markup =>
  html`<meta property="og:type" content="website" />
    <meta property="og:site_name" content="Debei" />
    <meta property="og:locale" content="${locale === 'de' ? 'de_DE' : 'en_GB'}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${summary}" />
    <meta property="og:image" content="${pictureUrl ?? `${publicUrl}/link-preview.png`}" />
    <meta name="twitter:card" content="summary_large_image" />`;
