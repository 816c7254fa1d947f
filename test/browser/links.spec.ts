import { at } from '../support/clock';
import type { TestServer } from '../support/test-server';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, tab } from './steps/controls';
import {
  CLIPBOARD,
  answerButton,
  choose,
  copyShareLink,
  expectAnswer,
  pickTool,
} from './steps/event';
import { signUp } from './steps/sign-up';

async function barbecue(server: TestServer) {
  const host = await server.member('Mara Klein');
  const { id: placeId } = await server.place();
  const startAt = at('2027-06-05 18:00');
  const { id } = await host.post('/events', { title: 'Barbecue', startAt, placeId });
  const path = `/events/${id}`;
  return { host, path, makeLink: () => host.post(`${path}/invite-link`) };
}

test('acceptance 6: a guest opens a shared link, signs up, is going and can chat', async ({
  server,
  open,
}) => {
  const { host, path } = await barbecue(server);
  const hosting = await open(path, { as: host, permissions: CLIPBOARD });
  const guest = await open(await copyShareLink(hosting, 'Send a link'));

  await expect(button(guest, 'Open in app')).toBeVisible();
  for (const text of ['Barbecue', 'Mara invites you', 'Saturday, 18:00', 'Alte Werft, Saarbrücken'])
    await expect(shown(guest, text)).toBeVisible();
  await expectAccessible(guest);

  await button(guest, 'Join').click();
  await signUp(guest, server, 'guest@example.org');
  await expect(shown(hosting, '2 going')).toBeVisible();
  await button(guest, 'Straight to the event').click();
  await expect(shown(hosting, 'You and Samir')).toBeVisible();
  await expect(guest).toHaveURL(path);
  await expectAnswer(guest, 'Going');

  await button(guest, 'Chat').click();
  await guest.getByRole('textbox', { name: 'Message' }).fill('I’ll bring bread');
  await button(guest, 'Send').click();
  await button(hosting, 'Chat, 1 new').click();
  await expect(shown(hosting, 'I’ll bring bread')).toBeVisible();

  await button(guest, 'Back').click();
  await expect(guest).toHaveURL(path);
  await button(guest, 'Back').click();
  await expect(tab(guest, 'Discover')).toBeVisible();
});

test('acceptance 7: the link of a cancelled event is no longer available', async ({
  server,
  open,
}) => {
  const { host, path, makeLink } = await barbecue(server);
  const { url, token } = await makeLink();
  const jonas = await server.member('Jonas');
  await jonas.post(`/invites/${token}/accept`);
  const attending = await open(path, { as: jonas });
  await expectAnswer(attending, 'Going');

  const hosting = await open(path, { as: host });
  await pickTool(hosting, 'Cancel event');
  await choose(hosting, 'Cancel event');
  await expect(shown(attending, 'This event is cancelled')).toBeVisible();
  await expect(answerButton(attending, 'Going')).toBeHidden();

  const late = await open(url, { as: await server.member('Lea') });
  await expect(button(late, 'Discover other events')).toBeVisible();
  await expect(late.locator('#drawn-page')).toHaveCount(0);
  await expect(shown(late, 'This event is no longer available')).toBeVisible();
  await expectAccessible(late);
  await button(late, 'Discover other events').click();
  await expect(tab(late, 'Discover')).toBeVisible();
});

test('a link reads without scripts, and never goes blank as the app takes over', async ({
  server,
  open,
}) => {
  const { url, token } = await (await barbecue(server)).makeLink();
  const plain = await open(url, { javaScriptEnabled: false });
  await expect(plain.getByRole('heading', { name: 'Barbecue' })).toBeVisible();
  await plain.getByRole('link', { name: 'Join' }).click();
  await expect(plain).toHaveURL(`/sign-in?invite=${token}&answer=going`);

  const page = await open('about:blank');
  await page.addInitScript(() => {
    window.headings = [];
    new MutationObserver(() => {
      const heading = document.querySelector('h1')?.textContent;
      if (heading || window.headings.length > 0) window.headings.push(heading);
    }).observe(document, { childList: true, subtree: true });
  });
  await page.goto(url);
  await expect(button(page, 'Join')).toBeVisible();
  await expect(page.locator('#drawn-page')).toHaveCount(0);
  expect(await page.evaluate(() => [...new Set(window.headings)])).toEqual(['Barbecue']);
});

test('opening a link answers only for a member who has not answered, with Undo', async ({
  server,
  open,
}) => {
  const { path, makeLink } = await barbecue(server);
  const { url, token } = await makeLink();
  const jonas = await server.member('Jonas');

  const page = await open(url, { as: jonas });
  await expectAnswer(page, 'Going');
  await button(page, 'Undo').click();
  await expect(shown(page, 'Your answer was taken back')).toBeVisible();
  await jonas.post(`${path}/rsvp`, { answer: 'no' });
  await page.goto(url);
  await expectAnswer(page, 'No');
  // The tab that he once asked for a mail in.
  await page.goto(`/sign-in?invite=${token}&answer=going`);
  await expectAnswer(page, 'No');
});

test('Join before scripts load also works for a member, and a dead link leads a visitor on', async ({
  server,
  open,
}) => {
  const { token } = await (await barbecue(server)).makeLink();
  await expectAnswer(
    await open(`/sign-in?invite=${token}`, { as: await server.member() }),
    'Going',
  );

  const visitor = await open(`/i/${'A'.repeat(22)}`);
  await button(visitor, 'Discover other events').click();
  await expect(tab(visitor, 'Discover')).toBeVisible();
});
