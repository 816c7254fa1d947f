/** From a link to the event, with the same mishap after every step. */
import type { Locator, Page } from '@playwright/test';
import { at } from '../support/clock';
import { newestMail } from '../support/mailbox';
import type { TestServer } from '../support/test-server';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, field } from './steps/controls';
import { expectAnswer } from './steps/event';
import { askForLink } from './steps/sign-up';

const [EMAIL, NAME] = ['guest@example.org', 'Jörg Müller'];

test.use({ serverOptions: { env: { PLAY_STORE_URL: 'https://example.org/store' } } });

async function invitation(server: TestServer) {
  const host = await server.member('Mara');
  const { id } = await host.post('/events', { title: 'Barbecue', startAt: at('2027-06-05 18:00') });
  const { url } = await host.post(`/events/${id}/invite-link`);

  async function expectArrival(page: Page, label: string) {
    await expect(page).toHaveURL(`/events/${id}`);
    await expectAnswer(page, label);
    expect((await host.get(`/events/${id}`)).attendees.slice(1)).toMatchObject([
      { displayName: NAME, username: 'joerg.mueller', answer: label.toLowerCase() },
    ]);
  }
  return { url, expectArrival };
}

const codeField = (page: Page) => field(page, 'Code from the e-mail');
const shortcut = (page: Page) => button(page, 'Straight to the event');
const setupStep = (page: Page, step: number) =>
  page.getByRole('progressbar', { name: `Step ${step} of 4` });
const kept = (page: Page) => expect.poll(() => page.evaluate(() => JSON.stringify(localStorage)));

async function backTo(page: Page, sign: Locator) {
  await page.goBack();
  await expect(sign).toBeVisible();
}

test('a guest who reloads at every step keeps their place', async ({ server, open }) => {
  const { url, expectArrival } = await invitation(server);
  const page = await open(url);
  await button(page, 'Maybe').click();
  await field(page, 'Your name').fill(NAME);
  await field(page, 'E-mail address').fill(EMAIL);
  await kept(page).toContain(EMAIL);
  await page.reload();
  await expect(shown(page, 'You’re saying maybe')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send sign-in link').click();
  await kept(page).toMatch(/mailedAt\W+\d/);
  await page.reload();
  await codeField(page).fill(newestMail(server, EMAIL).code);
  await expect(field(page, 'Name')).toHaveValue(NAME);
  await page.reload();
  await button(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Games' }).click();
  await kept(page).toContain('games');
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Games' })).toBeChecked();
  await shortcut(page).click();
  await expectArrival(page, 'Maybe');
  expect(server.mailer.to(EMAIL)).toHaveLength(1);
});

test('a guest who goes Back at every step keeps their place, and their first code', async ({
  server,
  open,
}) => {
  const { url, expectArrival } = await invitation(server);
  const page = await open(url);
  await button(page, 'Join').click();
  await field(page, 'Your name').fill(NAME);
  await backTo(page, button(page, 'Join'));

  // Even from the start page, the invitation is still there.
  await page.goto('/');
  await expect(field(page, 'Your name')).toHaveValue(NAME);
  const { code } = await askForLink(page, server, EMAIL, NAME);
  await backTo(page, button(page, 'Send sign-in link'));
  await button(page, 'Send sign-in link').click();
  await codeField(page).fill(code);
  await button(page, 'Next').click();
  await expect(setupStep(page, 2)).toBeVisible();
  await backTo(page, setupStep(page, 1));
  const reopened = page.waitForResponse('**/accept');
  await page.goBack();
  await reopened;
  await shortcut(page).click();
  await expectArrival(page, 'Going');
});

test('a guest who switches browser at every step keeps their place', async ({ server, open }) => {
  const { url, expectArrival } = await invitation(server);
  const messenger = await open(url, { javaScriptEnabled: false });
  await messenger.getByRole('link', { name: 'Can’t' }).click();
  await expect(messenger).toHaveURL(/sign-in/);

  const { link } = await askForLink(await open(messenger.url()), server, EMAIL, NAME);
  const mailApp = await open(link);
  await button(mailApp, 'Sign in').click();
  await expect(shortcut(mailApp)).toBeVisible();

  const last = await open(mailApp.url());
  await codeField(last).fill((await askForLink(last, server, EMAIL)).code);
  await shortcut(last).click();
  for (const page of [last, mailApp]) await expectArrival(page, 'No');
});

test('a mail asked for before the invitation came still leads to it, with the name', async ({
  server,
  open,
}) => {
  const { url, expectArrival } = await invitation(server);
  const page = await open('/');
  const { link } = await askForLink(page, server, EMAIL);
  await kept(page).toMatch(/mailedAt\W+\d/);
  await page.goto(url);
  await button(page, 'Maybe').click();
  await askForLink(page, server, EMAIL, NAME);
  await kept(page).toMatch(/mailedAt\W+\d.*Müller/);
  await page.goto(link);
  await button(page, 'Sign in').click();
  await shortcut(page).click();
  await expectArrival(page, 'Maybe');
});

test('with no app and a lost reply, three taps and the code still lead to the event', async ({
  server,
  open,
}) => {
  const { url, expectArrival } = await invitation(server);
  const page = await open(url);
  await page.route('**/auth/verify', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Join').click();
  await codeField(page).fill((await askForLink(page, server, EMAIL, NAME)).code);
  await button(page, 'Retry').click();
  await shortcut(page).click();
  await expectArrival(page, 'Going');

  const other = await open(url);
  await button(other, 'Open in app').click();
  await expect(shown(other, 'The app didn’t open')).toBeVisible();
  await expect(other.getByRole('dialog').getByRole('link')).toHaveText(['Get it on Google Play']);
});

test('"Open in app" explains itself before the app has taken over the page, and after', async ({
  server,
  open,
}) => {
  const { url } = await invitation(server);
  const page = await open('about:blank');
  let takeOver: () => void;
  const mayTakeOver = new Promise<void>((resolve) => (takeOver = resolve));
  await page.route('**/api/invites/*', (route) => mayTakeOver.then(() => route.continue()));
  await Promise.all([page.waitForRequest('**/api/invites/*'), page.goto(url)]);
  await page.getByRole('link', { name: 'Open in app' }).click();
  await expect(page.getByRole('link', { name: 'Get it on Google Play' })).toBeVisible();
  takeOver();
  await expect(page.getByRole('dialog').getByRole('link')).toHaveText(['Get it on Google Play']);
});
