import { at } from '../support/clock';
import { newestMail } from '../support/mailbox';
import type { TestServer } from '../support/test-server';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, field, tab } from './steps/controls';
import { answerButton, CLIPBOARD, copyShareLink, expectAnswer } from './steps/event';
import { askForLink, signUp } from './steps/sign-up';

async function concert(server: TestServer) {
  const place = await server.place();
  const [{ id }] = await server.publicEvents([
    { title: 'Jazz night', startAt: at('2027-06-05 20:00'), place, recommended: true },
  ]);
  const fan = await server.member('Mara');
  await fan.post(`/events/${id}/rsvp`, { answer: 'going' });
  return { path: `/events/${id}`, place, fan };
}

test('a visitor looks around, sees no person, and answers by way of sign-in', async ({
  server,
  open,
}) => {
  const { path } = await concert(server);
  const page = await open('/', { permissions: CLIPBOARD });
  const refused = [];
  page.on('response', (reply) => reply.status() === 401 && refused.push(reply.url()));
  await button(page, 'Look around').click();
  await tab(page, 'Places').click();
  await page.getByRole('button', { name: /location/i }).click();
  await page.getByRole('radio', { name: /home town/i }).click();
  await page.getByRole('radio', { name: /Beckingen/ }).click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('place-row')).toContainText('km');

  await tab(page, 'Calendar').click();
  await expect(shown(page, 'Sign in to go on')).toBeVisible();
  await page.goBack();
  await tab(page, 'Discover').click();
  await page.getByTestId('event-row').click();
  await expect(shown(page, 'Who’s coming')).toBeVisible();
  await expectAccessible(page);
  expect(await copyShareLink(page)).toBe(server.url + path);
  await button(page, 'Chat').click();
  await expect(shown(page, 'Sign in to go on')).toBeVisible();
  await page.goBack();
  await expect(page.getByText('Mara')).toHaveCount(0);

  await answerButton(page, 'Going').click();
  await signUp(page, server, 'visitor@example.org');
  await button(page, 'Straight to the event').click();
  await expectAnswer(page, 'Going');
  expect(refused).toEqual([]);
});

test("a public event's address reads without scripts, and answers nothing", async ({
  server,
  open,
}) => {
  const { path } = await concert(server);
  const plain = await open(path, { javaScriptEnabled: false });
  await expect(plain.getByRole('heading')).toContainText(['Jazz night', '1 going']);

  const jonas = await server.member('Jonas', { setupDone: false });
  const page = await open(path, { as: jonas });
  await button(page, 'Straight to the event').click();
  await expect(answerButton(page, 'Going')).toBeVisible();
  expect((await jonas.get(path)).myAnswer).toBeNull();

  // A member's tap counts even before the scripts have loaded, but an old tab replaces nothing.
  for (const name of ['Maybe', 'Join']) {
    await page.goto(await plain.getByRole('link', { name }).getAttribute('href'));
    await expectAnswer(page, 'Maybe');
    await expect(page).toHaveURL(path);
    await expect.poll(async () => (await jonas.get(path)).myAnswer).toBe('maybe');
  }

  // A page with no app beneath it fetches the app's fonts itself.
  const font = plain.waitForResponse(/Figtree_400Regular/);
  await plain.goto('/legal/terms');
  expect((await font).status()).toBe(200);
});

test('a plan begun as a visitor opens in the browser that the mail leads to', async ({
  server,
  open,
}) => {
  const { place, fan } = await concert(server);
  const page = await open(`/places/${place.id}`);
  await button(page, 'Plan something here').click();
  const mailApp = await open((await askForLink(page, server, fan.email)).link);
  await button(mailApp, 'Sign in').click();
  await expect(mailApp).toHaveURL(`/events/new?placeId=${place.id}`);

  const { id } = await fan.post('/events', {
    title: 'Secret party',
    startAt: at('2027-06-06 20:00'),
  });
  await page.goto(`/events/${id}`);
  await button(page, 'Send another e-mail').click();
  await expect(shown(page, 'The earlier code still works')).toBeVisible();
  await field(page, 'Code from the e-mail').fill(newestMail(server, fan.email).code);
  await expect(shown(page, 'Secret party')).toBeVisible();
});
