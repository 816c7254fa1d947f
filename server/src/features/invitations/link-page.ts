/**
 * What a shared link shows before any script has loaded. It lies over the app's own page, and the
 * app removes it once its screen is ready.
 */
import { CATEGORY_GRADIENTS } from '@debei/core/category-gradients';
import { installedAppUrl, joinPath } from '@debei/core/links/addresses';
import { LINK_TEXTS } from '@debei/core/links/texts';
import type { InvitePreview } from '@debei/core/schemas/invite';
import { dayOf, type Instant } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import { whereInWords } from '@debei/core/where';
import { dateWording } from '@debei/core/wording';
import escape from 'escape-html';
import { LINK_PAGE_STYLE } from './link-page-style';

interface Visit {
  appPage: string;
  locale: Locale;
  publicUrl: string;
  now: Instant;
}

interface Content {
  /** With `summary`, all that a messenger's preview shows. */
  title: string;
  summary: string;
  html: string;
}

function overAppPage({ appPage, locale, publicUrl }: Visit, content: Content): string {
  const title = escape(content.title);
  const head = `<title>${title} · Debei</title>
<meta name="robots" content="noindex">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Debei">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${escape(content.summary)}">
<meta property="og:image" content="${escape(publicUrl)}/link-preview.png">
<meta name="twitter:card" content="summary_large_image">
<style>${LINK_PAGE_STYLE}</style>`;
  // Replacements are functions, or a "$&" in someone's title would be expanded.
  return appPage
    .replace(/<html[^>]*>/, () => `<html lang="${locale}">`)
    .replace(
      /<body[^>]*>/,
      (body) => `${body}<div id="link-page"><main>${content.html}</main></div>`,
    )
    .replace(/<title>.*?<\/title>/s, () => head);
}

export function invitationPage(visit: Visit, token: string, preview: InvitePreview): string {
  const texts = LINK_TEXTS[visit.locale];
  const dates = dateWording(visit.locale, dayOf(visit.now));
  const { title, hostFirstName } = preview;
  const day = dayOf(preview.startAt);
  const where = whereInWords(preview);
  const greeting = hostFirstName
    ? texts.invitedBy.replace('{{name}}', () => hostFirstName)
    : texts.invited;
  const gradient = `linear-gradient(to top right,${CATEGORY_GRADIENTS[preview.category].join()})`;

  return overAppPage(visit, {
    title,
    // A messenger keeps its preview, so "tomorrow" would soon be wrong.
    summary: dateWording(visit.locale).timeRange(preview),
    html: `
<div class="content">
  <header style="--sky:${gradient}"><b class="brand">Debei</b></header>
  <section>
    <p class="tags"><b>${escape(greeting)}</b>${preview.recurrence === 'weekly' ? `<b class="plain">${texts.weekly}</b>` : ''}</p>
    <h1>${escape(title)}</h1>
    <div class="when">
      <time datetime="${day}">${dates.shortMonth(day)}<b>${Number(day.slice(8))}</b></time>
      <p><b>${dates.timeRange(preview)}</b>${where ? `<small>${escape(where)}</small>` : ''}</p>
    </div>
  </section>
  <section><h2>${texts.howTitle}</h2><p class="soft">${texts.howText}</p></section>
</div>
<footer>
  <a class="primary" href="${joinPath(token)}">${texts.join}</a>
  <a href="${installedAppUrl(token)}">${texts.openInApp}</a>
</footer>`,
  });
}

export function gonePage(visit: Visit): string {
  const { gone, goneHint, discover } = LINK_TEXTS[visit.locale];
  return overAppPage(visit, {
    title: gone,
    summary: goneHint,
    html: `
<div class="gone">
  <b class="brand">Debei</b>
  <h1>${gone}</h1>
  <p class="soft">${goneHint}</p>
  <a class="primary" href="/">${discover}</a>
</div>`,
  });
}
