/** Lets a mail's reader answer its event, in any browser and with no session. */
import { rowsOn } from '@debei/core/answers';
import { comingOccurrences, isPoll, type Occurrence } from '@debei/core/recurrence';
import { answer } from '@debei/core/schemas/event';
import { day } from '@debei/core/schemas/fields';
import { hasPlace } from '@debei/core/seating';
import { ANSWERS } from '@debei/core/vocabulary';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../platform/context';
import { html, type Markup } from '../../platform/pages/html';
import type { PageContent, Visit } from '../../platform/pages/page';
import { pageHeader, pageNotice, whenAndWhere } from '../../platform/pages/parts';
import { whoSees } from '../events/access';
import { answerEvent } from '../events/answers/service';
import { spotWording } from '../events/event-notice';
import { blockedGuests } from '../events/fellow-guests';
import { TEXTS } from '../events/notice-texts';
import type { EventRow } from '../events/tables';
import { serveMailPage, type MailVisit } from '../notices/mail-links';
import { ANSWER_TEXTS } from './answer-texts';
import * as z from 'zod';

const choice = z.object({ answer, day });

function closed({ locale }: Visit, title: string, hint: string): PageContent {
  return {
    title,
    body: pageNotice(title, hint, { label: ANSWER_TEXTS[locale].calendar, href: '/calendar' }),
  };
}

async function eventOf(
  { stores }: Context,
  { kind, notice, reader }: MailVisit,
): Promise<EventRow | null> {
  const [event] =
    kind.answerable && notice.eventId ? await stores.events.byIds([notice.eventId]) : [];
  return event && (await whoSees(stores, event, [reader.id])).length > 0 ? event : null;
}

/** A poll's days, else the date that the mail names, else the next, which stands for all. */
function datesAsked(event: EventRow, { notice, now }: MailVisit): Occurrence[] {
  const coming = event.status === 'active' ? comingOccurrences(event, now) : [];
  if (isPoll(event)) return coming;
  const named = event.recurrence === 'weekly' && notice.occurrenceDate;
  return named ? coming.filter((date) => date.occurrenceDate === named) : coming.slice(0, 1);
}

const isAboutAllDates = (event: EventRow, { notice }: MailVisit): boolean =>
  event.recurrence === 'weekly' && !event.confirmEachDate && !notice.occurrenceDate;

async function showAnswers(
  ctx: Context,
  visit: MailVisit,
  event: EventRow,
): Promise<PageContent | null> {
  const { reader, locale } = visit;
  const texts = ANSWER_TEXTS[locale];
  if (event.status === 'cancelled')
    return closed(visit, texts.cancelled, event.cancelReason ?? event.title);
  const dates = datesAsked(event, visit);
  if (!dates[0]) return null;
  const rows = await ctx.stores.answers.ofEvents([event.id], [reader.id]);
  const givenOn = (date: Occurrence) => rowsOn(rows, date.occurrenceDate).get(reader.id);
  const when = (date: Occurrence): Markup =>
    whenAndWhere(visit, { ...event, ...date }, spotWording(ctx)({ ...event, ...date }));
  const buttons = (date: Occurrence): Markup => {
    const each = ANSWERS.map((value) => {
      const isGiven = givenOn(date)?.answer === value;
      const action = `answer?answer=${value}&day=${date.occurrenceDate}#${date.occurrenceDate}`;
      const label = `${isGiven ? '✓ ' : ''}${texts.answers[value]}`;
      return html`<button
        class="${isGiven && 'primary'}"
        aria-pressed="${String(isGiven)}"
        formaction="${action}"
      >
        ${label}
      </button>`;
    });
    return html`<form class="row" method="post">${each}</form>`;
  };

  const avoided = await blockedGuests(
    ctx,
    { id: reader.id, blocks: await ctx.stores.blocks.involving(reader.id) },
    { event, sight: 'full' },
    dates[0].occurrenceDate,
  );
  const warning =
    avoided.length > 0 && html`<section><b>${TEXTS[locale].blockedGuest}</b></section>`;
  const given = givenOn(dates[0]);
  const standing =
    given &&
    (given.answer === 'going' && !hasPlace(given) ? texts.waiting : texts.given[given.answer]);
  const question = (heading: string): Markup =>
    html`<h2>${heading}</h2>
      <small>${texts.answeringAs(reader.displayName)}</small>`;
  const sections = isPoll(event)
    ? html`<section>
          <h1>${event.title}</h1>
          ${question(texts.askPoll)}
        </section>
        ${dates.map((date) => html`<section id="${date.occurrenceDate}">${when(date)}${buttons(date)}</section>`)}`
    : html`<section>
        ${isAboutAllDates(event, visit) && html`<p class="tags"><b>${texts.weekly}</b></p>`}
        <h1>${event.title}</h1>
        ${when(dates[0])}
      </section>`;
  const answerBar =
    !isPoll(event) &&
    html`<div>${question(standing ?? texts.ask)}</div>
      ${buttons(dates[0])}`;
  return {
    title: event.title,
    body: html`<div class="content">${pageHeader(event)}${sections}${warning}</div>
      <footer>${answerBar}<a href="/events/${event.id}">${texts.open}</a></footer>`,
  };
}

export function serveAnswerPage(app: FastifyInstance, ctx: Context): void {
  serveMailPage(app, ctx, 'answer', {
    async show(visit) {
      const event = await eventOf(ctx, visit);
      return event && showAnswers(ctx, visit, event);
    },

    async act(visit) {
      const event = await eventOf(ctx, visit);
      const { data } = choice.safeParse(visit.query);
      // A page that was open while the day changed answers nothing, and shows the new day.
      if (
        event &&
        data &&
        datesAsked(event, visit).some((date) => date.occurrenceDate === data.day)
      ) {
        const dates = isAboutAllDates(event, visit)
          ? { replaceDates: true }
          : { occurrenceDate: data.day };
        await answerEvent(ctx, visit.reader, event.id, { answer: data.answer, ...dates });
      }
      return event && showAnswers(ctx, visit, event);
    },

    gone: (visit) =>
      closed(visit, ANSWER_TEXTS[visit.locale].gone, ANSWER_TEXTS[visit.locale].goneHint),
  });
}
