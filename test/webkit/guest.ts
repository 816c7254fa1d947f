/** A guest's way from a link to the chat, in the engine that every iPhone uses. */
import { HOUR, plus, toInstant } from '@debei/core/time';
import { exportedWebApp } from '@debei/server/platform/http/web-app';
import { fileURLToPath } from 'node:url';
import { By } from 'selenium-webdriver';
import { TestClock } from '../support/clock';
import { newestMail } from '../support/mailbox';
import { startServer, type TestServer } from '../support/test-server';
import { field, startWebKit, text } from './browser';

const WEB_APP = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
const EMAIL = 'guest@example.org';
const MESSAGE =
  'I will bring bread, two salads and the folding chairs, and I can pick up anyone who waits at the station.';

async function walk(server: TestServer, browser: Awaited<ReturnType<typeof startWebKit>>) {
  const { driver, until, see, press, type } = browser;
  const host = await server.member('Mara Klein');
  const { id: placeId } = await server.place();
  const startAt = plus(server.clock.now(), 72 * HOUR);
  const { id } = await host.post('/events', { title: 'Barbecue', startAt, placeId });
  const { url } = await host.post(`/events/${id}/invite-link`);

  await driver.manage().window().setRect({ width: 450, height: 900 });
  await driver.get(url);
  await see(text('Mara invites you'));
  await press('Join');

  await type('Your name', 'Samir');
  await type('E-mail address', EMAIL);
  await press('Send sign-in link');
  await see(text('Check your inbox'));
  await type('Code from the e-mail', newestMail(server, EMAIL).code);
  await press('Straight to the event');
  await see(text('2 going'));

  await press('Chat');
  const { height: oneLine } = await (await see(field('Message'))).getRect();
  await type('Message', MESSAGE);
  await until(field('Message'), async (grown) => (await grown.getRect()).height > oneLine);
  await press('Send');
  await see(text(MESSAGE));
  await see(By.css('[data-testid="message"] [aria-label="Sent"]'));
  await until(field('Message'), async (emptied) => (await emptied.getRect()).height === oneLine);
}

const browser = await startWebKit();
const server = await startServer({
  // WebDriver cannot set the browser's clock, so the server keeps the real time too.
  clock: new TestClock(toInstant(Date.now()), true),
  parts: { webApp: await exportedWebApp(WEB_APP) },
});
try {
  await walk(server, browser);
  console.log('In WebKit, a guest got from the link to the chat.');
} catch (failure) {
  console.error(failure);
  console.error(await browser.driver.executeScript('return document.body.innerText'));
  process.exitCode = 1;
} finally {
  await browser.close().finally(server.close);
}
