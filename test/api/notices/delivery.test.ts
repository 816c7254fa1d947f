/** Each kind of notice, through the real push adapters, to members who are reached in every way. */
import { MINUTE } from '@debei/core/time';
import { features } from '@debei/server/features';
import { createPushSender } from '@debei/server/features/devices/push-sender';
import { listNews } from '@debei/server/features/notices/news';
import { beforeAll, expect, test } from 'vitest';
import { at } from '../../support/clock';
import { registerPhone } from '../../support/phones';
import { startPushGateway } from '../../support/push-gateway';
import { useServer } from '../../support/use-server';
import { startPushService } from '../../support/web-push';
import { KINDS, sceneFor } from './kinds';

const server = useServer({ env: { FETCH_ALLOW_HOSTS: '127.0.0.1' } });
const refusedAddresses = new Set();
let gateway, browsers;

beforeAll(async () => {
  [gateway, browsers] = await Promise.all([startPushGateway(), startPushService()]);
  const { ctx, mailer } = server;
  ctx.push = createPushSender({ ...ctx.settings, PUSH_GATEWAY_URL: gateway.url }, ctx);
  ctx.mailer = {
    send: (mail) =>
      refusedAddresses.has(mail.to)
        ? Promise.reject(new Error('421 Try later'))
        : mailer.send(mail),
  };
  return () => Promise.all([gateway.close(), browsers.close()]);
});

const READERS = ['phone', 'browser', 'neither', 'gatewayFails', 'smtpFails'];

test('the table knows every kind', () => {
  const kinds = features.flatMap(({ notices = {} }) => Object.keys(notices));
  expect(Object.keys(KINDS).sort()).toEqual(kinds.sort());
});

test.each(Object.entries(KINDS))('%s reaches everyone once', async (kind, row) => {
  const { says, not = [], always = false, chore } = row;
  const readers = await Promise.all(
    READERS.map(async (way) => {
      const reader = await server.member('Jonas');
      const device =
        way === 'browser'
          ? await browsers.subscribe(reader)
          : ['phone', 'gatewayFails'].includes(way) && (await registerPhone(reader));
      return { ...reader, way, device, act: await row.arrange(await sceneFor(server, reader)) };
    }),
  );
  async function wait(minutes: number) {
    await server.runJobs();
    server.clock.advance(minutes * MINUTE);
    await server.runJobs();
  }
  const isIt = ({ title, body, message, detail, quote, subject, text }) =>
    says.test([title, body, message, detail, quote, subject, text].join());
  const mailsTo = ({ email }) => server.mailer.to(email).filter(isIt);
  const received = () =>
    Object.fromEntries(
      readers.map((reader) => {
        const pushes = [...gateway.to(reader.device), ...browsers.to(reader.device)].filter(isIt);
        return [reader.way, [...pushes.map(() => 'push'), ...mailsTo(reader).map(() => 'mail')]];
      }),
    );
  const [push, mail] = [
    not.includes('push') ? ['mail'] : ['push'],
    not.includes('mail') ? [] : ['mail'],
  ];
  const [, , neither, gatewayFails, smtpFails] = readers;

  await wait(5);
  gateway.errors.set(gatewayFails.device, 'InternalServerError');
  refusedAddresses.add(smtpFails.email);
  for (const { act } of readers) await act?.();
  if (chore) {
    server.clock.set(at(chore[0]));
    await chore[1].run(server.ctx, null);
  }
  await server.runJobs();
  const reached = { phone: push, browser: push, neither: mail };
  expect(received()).toEqual({ ...reached, gatewayFails: mail, smtpFails: [] });

  gateway.errors.clear();
  refusedAddresses.clear();
  await wait(1);
  expect(received()).toEqual({
    ...reached,
    gatewayFails: not.includes('mail') ? push : mail,
    smtpFails: mail,
  });

  for (const reader of readers) {
    const listed = (await listNews(server.ctx, reader, { limit: 20 })).items.filter(
      (item) => item.kind === kind,
    );
    expect(listed.map(isIt)).toEqual(not.includes('list') ? [] : [true]);
  }
  for (const { html, headers } of mailsTo(neither)) {
    expect(html.match(/<a class="fill"/g)?.length ?? 0).toBe(kind === 'suspended' ? 0 : 1);
    expect('List-Unsubscribe-Post' in headers).toBe(!always);
  }
  // Later rows move the clock, which would remind everyone of these.
  await server.database.query('delete from events');
});
