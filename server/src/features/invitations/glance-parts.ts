/** The parts that a link's page and a public event's share. */
import { signInPath } from '@debei/core/links/addresses';
import {
  choicesFor,
  forecastFact,
  timeInWords,
  turnoutFact,
  type GlanceFact,
} from '@debei/core/links/glance-words';
import { picturePath } from '@debei/core/pictures';
import type { Errand } from '@debei/core/schemas/auth';
import type { Glance } from '@debei/core/schemas/invite';
import { dotted } from '@debei/core/text';
import { dayOf } from '@debei/core/time';
import { whereInWords } from '@debei/core/where';
import { html, type Markup } from '../../platform/pages/html';
import type { Visit } from '../../platform/pages/page';
import { previewTags, whenAndWhere } from '../../platform/pages/parts';

/** A messenger's servers keep what they are shown, so of a private event that is title and time. */
export function messengerPreview(visit: Visit, glance: Glance, isPublic: boolean): Markup {
  const { title, picture } = glance;
  return previewTags(visit, {
    title,
    summary: dotted(timeInWords(visit.locale, glance), isPublic && whereInWords(glance)),
    pictureUrl: isPublic && picture ? visit.publicUrl + picturePath(picture, 'screen') : null,
  });
}

export const timeAndPlace = (visit: Visit, glance: Glance): Markup =>
  glance.dateOptions.length > 0
    ? html`<p><b>${timeInWords(visit.locale, glance)}</b><small>${whereInWords(glance)}</small></p>`
    : whenAndWhere(visit, glance, whereInWords(glance));

const fact = ({ figure, detail }: GlanceFact, credit?: string): Markup =>
  html`<div>
    <h2>${figure}</h2>
    <small>${detail}</small><small>${credit}</small>
  </div>`;

export const turnoutAndForecast = ({ locale, now }: Visit, glance: Glance): Markup =>
  html`<section class="facts">
    ${fact(turnoutFact(locale, glance, dayOf(now)))}
    ${glance.forecast && fact(forecastFact(locale, glance.forecast), glance.forecast.credit?.text)}
  </section>`;

export function answerLinks({ locale }: Visit, glance: Glance, errand: Errand): Markup {
  const [main, ...others] = choicesFor(locale, glance).map(
    ({ answer, label }, index) =>
      html`<a
        class="${index === 0 && 'primary'}"
        rel="nofollow"
        href="${signInPath({ ...errand, answer })}"
        >${label}</a
      >`,
  );
  return html`<div class="choices">
    ${main}
    <div class="row">${others}</div>
  </div>`;
}
