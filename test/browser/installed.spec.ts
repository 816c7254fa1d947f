import { HOUR } from '@debei/core/time';
import { createPushSender } from '@debei/server/features/devices/push-sender';
import { exportedWebApp } from '@debei/server/platform/http/web-app';
import { devices } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { readCalendar } from '../support/calendar-reader';
import { chatAmong, say } from '../support/chat';
import { at } from '../support/clock';
import { startPushService } from '../support/web-push';
import { expect, expectAccessible, shown, test, WEB_APP } from './fixtures';
import { composer, expectMessages, mark, write } from './steps/chat';
import { button, tab } from './steps/controls';
import { answerButton } from './steps/event';
import { deliverPush, installed, subscribeAs } from './steps/service-worker';

const OFFER = /^Turn on notifications/;

/** The built app. Once `next` is set, its first script has another name, as in a new release. */
const releases = {
  next: false,
  page: () => readFile(`${WEB_APP}/index.html`, 'utf8'),
  async serve(app) {
    const renamed = (text) =>
      text.replaceAll('/__common-', '/__next-').replace(/revision:"/g, '$&2');
    app.addHook('onRequest', async ({ url }, reply) => {
      if (!releases.next) return;
      if (url.includes('/__common-')) return reply.code(404).send();
      if (/^\/($|index\.html|calendar|events\/)/.test(url))
        return reply.type('text/html').send(renamed(await releases.page()));
      if (!/\/(__next-|service-worker)/.test(url)) return;
      const script = await readFile(WEB_APP + url.replace('/__next-', '/__common-'), 'utf8');
      return reply.type('text/javascript').send(renamed(script));
    });
    await (await exportedWebApp(WEB_APP)).serve(app);
  },
};

test.describe('with its service worker', () => {
  test.use({
    serviceWorkers: 'allow',
    serverOptions: { env: { FETCH_ALLOW_HOSTS: '127.0.0.1' }, parts: { webApp: releases } },
  });
  test.afterEach(() => void (releases.next = false));

  test('the app starts offline, and takes up a new release with its draft and outbox', async ({
    server,
    open,
    travel,
  }) => {
    const [jonas, mara] = [await server.member('Jonas'), await server.member('Mara')];
    const chat = await chatAmong(server, jonas, [mara]);
    await say(jonas, chat, 'Gate 3');
    const page = await open(`${chat.path}/chat`, { as: mara });
    const context = page.context();
    await expectMessages(page, ['Gate 3']);
    await installed(page);
    const devTools = await context.newCDPSession(page);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    expect(await devTools.send('Page.getAppManifest')).toMatchObject({
      errors: [],
      manifest: { name: 'Debei', display: 'kStandalone' },
    });

    await context.setOffline(true);
    await page.goto('/blocked');
    await expect(page.getByRole('heading', { name: /^Blocked/ })).toBeVisible();
    await page.goto(`${chat.path}/chat`);
    await expect(shown(page, /^Offline$/).first()).toBeVisible();
    await write(page, 'On my way');
    await composer(page).fill('And I bring');
    await page.reload();
    await expect(mark(page, 'On my way', 'Waiting to be sent')).toBeVisible();

    releases.next = true;
    const noticed = page.waitForResponse(`${server.url}/`);
    await context.setOffline(false);
    await noticed;
    const nextScript = page.locator('script[src*=__next-]');
    await expect(nextScript, 'not while someone is looking').toHaveCount(0);
    await page.evaluate(() => Object.defineProperty(document, 'hidden', { value: true }) && null);
    await travel(HOUR);
    await expect(nextScript).toHaveCount(1);
    await expectMessages(page, ['Gate 3', 'On my way']);
    await expect(mark(page, 'On my way', 'Sent')).toBeVisible();
    await expect(composer(page)).toHaveValue('And I bring');

    const keptFiles = () =>
      page.evaluate(async () => {
        const cache = await caches.open((await caches.keys())[0]);
        return (await cache.keys()).map(({ url }) => url).join();
      });
    await expect.poll(keptFiles, { timeout: 60_000 }).not.toMatch(/__common-|\/api\//);
    await context.setOffline(true);
    await page.reload();
    await expect(composer(page)).toHaveValue('And I bring');
    await expect(nextScript).toHaveCount(1);
  });

  test('a guest turns pushes on after joining, sees one, and a tap opens its chat', async ({
    server,
    open,
  }) => {
    const service = await startPushService();
    server.ctx.push = createPushSender(server.ctx.settings, server.ctx);
    const [jonas, mara] = [await server.member('Jonas'), await server.member('Mara')];
    await server.befriend(jonas, mara);
    const startAt = at('2027-06-05 18:00');
    const event = await jonas.post('/events', {
      title: 'Barbecue',
      startAt,
      visibility: 'friends',
    });
    const page = await open('/api/health', { as: mara });
    await subscribeAs(page, service.newSubscription());
    await page.goto(`/events/${event.id}`);

    await expect(answerButton(page, 'Going')).toBeVisible();
    await expect(button(page, OFFER)).toHaveCount(0);
    await answerButton(page, 'Going').click();
    await button(page, OFFER).click();
    const worker = await installed(page);
    await expect(shown(page, 'Notifications are on for this device.')).toBeVisible();
    expect(await mara.get('/me/push-key')).toEqual({
      publicKey: await page.evaluate('subscribedWith'),
    });

    await say(jonas, { channelId: event.chatChannelId }, 'Who brings coal?');
    await expect.poll(() => service.received).toHaveLength(1);
    await service.close();
    const showing = () =>
      worker.evaluate(async () =>
        (await registration.getNotifications()).map(({ title, body }) => `${title} / ${body}`),
      );
    await deliverPush(page, service.received[0]);
    await expect.poll(showing).toEqual(['Barbecue / Jonas: Who brings coal?']);

    await worker.evaluate(async () => {
      const [notification] = await registration.getNotifications();
      // Only a real tap may prolong the event and focus a window.
      const tap = new NotificationEvent('notificationclick', { notification });
      dispatchEvent(Object.assign(tap, { waitUntil: (work) => work.catch(() => {}) }));
    });
    await expectMessages(page, ['Who brings coal?']);
    await expect.poll(showing).toEqual([]);

    await deliverPush(page, service.received[0]);
    await deliverPush(page, { title: 'Quiz', body: 'Cancelled', tag: '2', path: '/calendar' });
    await expect.poll(showing, 'the open chat’s push does not stay').toEqual(['Quiz / Cancelled']);
  });
});

test('an iPhone is shown the way to its home screen, and a no is remembered', async ({
  server,
  open,
}) => {
  const mara = await server.member('Mara');
  const { path } = await chatAmong(server, await server.member('Jonas'), [mara]);
  const page = await open(path, { as: mara, userAgent: devices['iPhone 15'].userAgent });
  await button(page, OFFER).click();
  await expect(shown(page, '2. Add to Home Screen')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Got it').click();
  await button(page, 'No notifications, thanks').click();
  await expect(button(page, OFFER)).toHaveCount(0);
  await page.reload();
  await expect(answerButton(page, 'Going')).toBeVisible();
  await expect(button(page, OFFER)).toHaveCount(0);
});

test('the calendar address is copied from Profile, and reset there', async ({ server, open }) => {
  const mara = await server.member('Mara');
  await mara.post('/events', { title: 'Barbecue', startAt: at('2027-06-05 18:00') });
  const page = await open('/', { as: mara, permissions: ['clipboard-read', 'clipboard-write'] });
  await tab(page, 'Profile').click();
  await button(page, /^Calendar subscription/).click();
  await button(page, /^Copy address/).click();
  await expect(shown(page, 'Address copied').first()).toBeVisible();
  const first = await page.evaluate(() => navigator.clipboard.readText());
  expect(readCalendar(await (await fetch(first)).text())).toMatchObject([{ summary: 'Barbecue' }]);
  await expectAccessible(page);

  await button(page, 'Reset address').click();
  await button(page, 'Reset').click();
  const address = page.getByTestId('feed-address');
  await expect(address).not.toHaveText(first);
  const replies = [await fetch(first), await fetch(await address.innerText())];
  expect(replies.map(({ status }) => status)).toEqual([404, 200]);
});
