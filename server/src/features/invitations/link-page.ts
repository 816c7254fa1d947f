/** What a shared link shows before any script has loaded. */
import { installedAppUrl, joinPath } from '@debei/core/links/addresses';
import { LINK_TEXTS } from '@debei/core/links/texts';
import type { InvitePreview } from '@debei/core/schemas/invite';
import { whereInWords } from '@debei/core/where';
import { dateWording } from '@debei/core/wording';
import { html } from '../../platform/pages/html';
import type { PageContent, Visit } from '../../platform/pages/page';
import { pageHeader, pageNotice, previewTags, whenAndWhere } from '../../platform/pages/parts';

export function invitationPage(visit: Visit, token: string, preview: InvitePreview): PageContent {
  const texts = LINK_TEXTS[visit.locale];
  const { title, hostFirstName } = preview;
  const greeting = hostFirstName
    ? texts.invitedBy.replace('{{name}}', () => hostFirstName)
    : texts.invited;
  // A messenger keeps its preview, so "tomorrow" would soon be wrong.
  const summary = dateWording(visit.locale).timeRange(preview);

  return {
    title,
    head: previewTags(visit, { title, summary }),
    body: html`<div class="content">
        ${pageHeader(preview.category)}
        <section>
          <p class="tags">
            <b>${greeting}</b
            >${preview.recurrence === 'weekly' && html`<b class="plain">${texts.weekly}</b>`}
          </p>
          <h1>${title}</h1>
          ${whenAndWhere(visit, preview, whereInWords(preview))}
        </section>
        <section>
          <h2>${texts.howTitle}</h2>
          <p class="soft">${texts.howText}</p>
        </section>
      </div>
      <footer>
        <a class="primary" href="${joinPath(token)}">${texts.join}</a>
        <a href="${installedAppUrl(token)}">${texts.openInApp}</a>
      </footer>`,
  };
}

export function gonePage(visit: Visit): PageContent {
  const { gone, goneHint, discover } = LINK_TEXTS[visit.locale];
  return {
    title: gone,
    head: previewTags(visit, { title: gone, summary: goneHint }),
    body: pageNotice(gone, goneHint, { label: discover, href: '/' }),
  };
}
