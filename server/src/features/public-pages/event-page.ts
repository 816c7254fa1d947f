/** What a public event's plain address shows before any script has loaded. */
import { eventPath } from '@debei/core/links/addresses';
import { timeInWords } from '@debei/core/links/glance-words';
import { LINK_TEXTS } from '@debei/core/links/texts';
import { picturePath } from '@debei/core/pictures';
import { hasSeveralDates, statusOn } from '@debei/core/recurrence';
import type { Glance } from '@debei/core/schemas/invite';
import type { Place } from '@debei/core/schemas/place';
import { dotted, shorten } from '@debei/core/text';
import { effectiveEnd } from '@debei/core/time';
import { whereInWords } from '@debei/core/where';
import { html, type Markup } from '../../platform/pages/html';
import type { PageContent, Visit } from '../../platform/pages/page';
import { pageHeader } from '../../platform/pages/parts';
import type { DatedEvent } from '../events/cards';
import type { EventRow } from '../events/tables';
import {
  answerLinks,
  messengerPreview,
  timeAndPlace,
  turnoutAndForecast,
} from '../invitations/glance-parts';
import { isIndexed } from './sitemap';
import { structuredData } from './structured-data';

const SNIPPET_LENGTH = 160;

const TEXTS = {
  de: { cancelled: 'Abgesagt', over: 'Vorbei', free: 'Eintritt frei', soldOut: 'Ausverkauft' },
  en: { cancelled: 'Cancelled', over: 'Over', free: 'Free entry', soldOut: 'Sold out' },
};

function body(
  visit: Visit,
  { event, occurrence }: DatedEvent<EventRow>,
  glance: Glance,
  place?: Place,
): Markup {
  const texts = { ...LINK_TEXTS[visit.locale], ...TEXTS[visit.locale] };
  const { picture, description, ticketLink } = event;
  const closed =
    statusOn(event, occurrence) === 'cancelled'
      ? texts.cancelled
      : effectiveEnd(occurrence) <= visit.now && texts.over;
  const tags = [
    closed,
    event.soldOut && texts.soldOut,
    event.free && texts.free,
    event.recurrence === 'weekly' && texts.weekly,
  ];
  const notes = dotted(place?.address, event.organiser, picture?.credit);
  const isOneOfMany = hasSeveralDates(event) && glance.dateOptions.length === 0;
  const errand = {
    eventId: event.id,
    occurrenceDate: isOneOfMany ? occurrence.occurrenceDate : null,
  };

  return html`<div class="content">
      ${pageHeader(event, picture && picturePath(picture, 'tile'))}
      <section>
        <p class="tags">${tags.map((tag) => tag && html`<b>${tag}</b>`)}</p>
        <h1>${event.title}</h1>
        ${timeAndPlace(visit, glance)} ${event.price && html`<b>${event.price}</b>`}
        ${!closed && ticketLink && html`<a href="${ticketLink}" rel="nofollow">Tickets</a>`}
      </section>
      ${!closed && turnoutAndForecast(visit, glance)}
      ${
        (description || notes) &&
        html`<section>
          <p class="prose">${description}</p>
          <small>${notes}</small>
        </section>`
      }
    </div>
    <footer>
      ${closed ? html`<a href="/">${texts.discover}</a>` : answerLinks(visit, glance, errand)}
    </footer>`;
}

export function eventPage(
  visit: Visit,
  date: DatedEvent<EventRow>,
  glance: Glance,
  place?: Place,
): PageContent {
  const { event } = date;
  const page = {
    title: event.title,
    head: messengerPreview(visit, glance, true),
    body: body(visit, date, glance, place),
  };
  if (!isIndexed(event)) return page;
  const snippet = dotted(
    timeInWords(visit.locale, glance),
    whereInWords(glance),
    event.description,
  );
  return {
    ...page,
    canonicalUrl: visit.publicUrl + eventPath(event.id),
    head: html`${page.head}<meta
        name="description"
        content="${shorten(snippet, SNIPPET_LENGTH)}"
      />${structuredData(visit.publicUrl, date, place)}`,
  };
}
