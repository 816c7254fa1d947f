/** What a shared link shows before any script has loaded. */
import { installedAppUrl } from '@debei/core/links/addresses';
import { greetingsOf } from '@debei/core/links/glance-words';
import { noAppNote } from '@debei/core/links/no-app';
import { LINK_TEXTS } from '@debei/core/links/texts';
import { picturePath } from '@debei/core/pictures';
import type { InvitePreview } from '@debei/core/schemas/invite';
import { html, type Markup } from '../../platform/pages/html';
import type { PageContent, Visit } from '../../platform/pages/page';
import { pageHeader, pageNotice, previewTags } from '../../platform/pages/parts';
import { answerLinks, messengerPreview, timeAndPlace, turnoutAndForecast } from './glance-parts';

/** With no script, the link's focus shows the note. Safari focuses a link only if it has a tabindex. */
function openInApp({ locale }: Visit, token: string, { appStores }: InvitePreview): Markup {
  const { title, text, offers } = noAppNote(locale, appStores);
  const link = (label: string, url: string): Markup =>
    html`<a class="minor" tabindex="0" href="${url}">${label}</a>`;
  return html`<div class="open-in-app">
    ${link(LINK_TEXTS[locale].openInApp, installedAppUrl(token))}
    <aside>
      <b>${title}</b><small>${text}</small>${offers.map(({ label, url }) => link(label, url))}
    </aside>
  </div>`;
}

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
        ${answerLinks(visit, preview, { inviteToken: token })} ${openInApp(visit, token, preview)}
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
