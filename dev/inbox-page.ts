/** One page for the three stand-ins: the mails and pushes they caught, and the weather's mode. */
import { byId } from '@debei/core/collections';
import { toInstant } from '@debei/core/time';
import type { Stores } from '@debei/server/platform/context';
import escape from 'escape-html';
import Fastify, { type FastifyInstance } from 'fastify';
import type { FixedWeather } from './stand-ins/fixed-weather';
import type { MailInbox } from './stand-ins/mail-inbox';
import { organiserFeed } from './stand-ins/organiser-feed';
import type { PushRecorder } from './stand-ins/push-recorder';

interface StandIns {
  mailer: MailInbox;
  push: PushRecorder;
  weather: FixedWeather;
}

const WEATHER_MODES = ['ok', 'slow', 'failing'] as const;
const STYLE = `
  body { font: 16px/1.45 system-ui; background: #f7f0e2; color: #311c0c; max-width: 64rem; margin: auto; padding: 1rem }
  main { display: grid; gap: 1.5rem; grid-template-columns: repeat(auto-fit, minmax(18rem, 1fr)) }
  article { background: #fff; border-radius: 16px; padding: 1rem; margin-bottom: .75rem }
  article p { white-space: pre-wrap; overflow-wrap: anywhere; margin: .5rem 0 0 }
  h3 { margin: 0 } small { color: #6b5a4b } a { color: #ad4b14 }
  button { font: inherit; padding: .6rem 1rem; border: 1px solid #e0d7c7; border-radius: 12px; background: #fff; cursor: pointer }
  button[aria-pressed=true] { background: #ad4b14; color: #fff }`;

const card = (to: string, title: string, text: string): string =>
  `<article><small>To ${escape(to)}</small><h3>${escape(title)}</h3><p>${escape(text).replace(
    /https?:\/\/\S+/g,
    '<a href="$&" target="_blank">$&</a>',
  )}</p></article>`;

const column = (heading: string, cards: string[]): string =>
  `<section><h2>${heading}</h2>${cards.slice(-30).reverse().join('') || '<p>None yet.</p>'}</section>`;

export function buildInboxPage(
  { mailer, push, weather }: StandIns,
  stores: Stores,
): FastifyInstance {
  const app = Fastify();

  app.get('/', async (_request, reply) => {
    const people = byId(await stores.users.people(push.pushes.map(({ userId }) => userId)));
    const mails = mailer.mails.map(({ to, subject, text }) => card(to, subject, text));
    const pushes = push.pushes.map(({ userId, title, body }) =>
      card(people.get(userId)?.displayName ?? userId, title, body),
    );
    const buttons = WEATHER_MODES.map(
      (mode) =>
        `<button formaction="/weather/${mode}" aria-pressed="${mode === weather.mode}">${mode}</button>`,
    );
    return reply.type('text/html; charset=utf-8').send(`<!doctype html>
      <html lang="en"><title>Debei inbox</title><link rel="icon" href="data:,"><style>${STYLE}</style>
      <meta http-equiv="refresh" content="5"><meta name="viewport" content="width=device-width">
      <h1>Debei inbox</h1>
      <form method="post" enctype="text/plain">Weather source: ${buttons.join(' ')}
        <small>Forecasts that were fetched stay cached for an hour.</small></form>
      <main>${column('Mails', mails)}${column('Pushes', pushes)}</main></html>`);
  });

  app.get('/programme.ics', (_request, reply) =>
    reply.type('text/calendar').send(organiserFeed(toInstant(Date.now()))),
  );

  for (const mode of WEATHER_MODES) {
    app.post(`/weather/${mode}`, (_request, reply) => {
      weather.mode = mode;
      return reply.redirect('/', 303);
    });
  }
  return app;
}
