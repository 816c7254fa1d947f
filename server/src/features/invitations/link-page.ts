/** What a shared link shows before any script has loaded. */
import { installedAppUrl } from '@debei/core/links/addresses';
import { greetingsOf } from '@debei/core/links/glance-words';
import { LINK_TEXTS } from '@debei/core/links/texts';
import { picturePath } from '@debei/core/pictures';
import type { InvitePreview } from '@debei/core/schemas/invite';
import { html } from '../../platform/pages/html';
import type { PageContent, Visit } from '../../platform/pages/page';
import { pageHeader, pageNotice, previewTags } from '../../platform/pages/parts';
import { answerLinks, messengerPreview, timeAndPlace, turnoutAndForecast } from './glance-parts';

export function invitationPage(
  visit: Visit,
  token: string,
  preview: InvitePreview & { isPublic: boolean },
): PageContent {
  const texts = LINK_TEXTS[visit.locale];
  const { title, picture } = preview;
  const [greeting, host] = greetingsOf(visit.locale, preview);
  const tags = [host, preview.recurrence === 'weekly' && texts.weekly].map(
    (tag) => tag && html`<b class="plain">${tag}</b>`,
  );

  return {
    title,
    head: messengerPreview(visit, preview, preview.isPublic),
    body: html`<div class="content">
        ${pageHeader(preview, picture && picturePath(picture, 'tile', token))}
        <section>
          <p class="tags"><b>${greeting}</b>${tags}</p>
          <h1>${title}</h1>
          ${timeAndPlace(visit, preview)}
        </section>
        ${turnoutAndForecast(visit, preview)}
        <section>
          <h2>${texts.howTitle}</h2>
          <p class="soft">${texts.howText}</p>
        </section>
      </div>
      <footer>
        ${answerLinks(visit, preview, { inviteToken: token })}
        <a class="minor" href="${installedAppUrl(token)}">${texts.openInApp}</a>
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
