import { at } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { write } from './steps/chat';
import { button, tab } from './steps/controls';
import { askForLink, signUp, skipSetup } from './steps/sign-up';

const startAt = at('2027-06-05 18:00');

test('acceptance 12: after deletion the same address starts afresh, and old messages show "Deleted user"', async ({
  server,
  open,
}) => {
  const [mara, jonas] = [
    await server.member('Mara', { interests: ['sport'] }),
    await server.member('Jonas'),
  ];
  await server.befriend(mara, jonas);
  const { id } = await jonas.post('/events', { title: 'Barbecue', startAt, inviteeIds: [mara.id] });
  await mara.post(`/events/${id}/rsvp`, { answer: 'going' });
  const friend = await open(`/events/${id}/chat`, { as: jonas });
  const page = await open(`/events/${id}/chat`, { as: mara });
  await write(page, 'I’ll bring the salad');
  await expect(shown(friend, 'I’ll bring the salad')).toBeVisible();
  await expect(shown(friend, /^Mara$/)).toBeVisible();

  await page.goto('/profile');
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'Your chat messages stay, under “Deleted user”.')).toBeVisible();
  await expectAccessible(page);
  // The reply is lost, so the app learns of the deletion from its next request.
  await page.route('**/api/me', async (route) =>
    route.request().method() === 'DELETE'
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );
  await button(page, 'Delete account for good').click();
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();

  await signUp(page, server, mara.email);
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(/^Guest \d+$/);
  await skipSetup(page);
  await tab(page, 'Profile').click();
  await expect(shown(page, 'No interests chosen yet')).toBeVisible();

  await expect(shown(friend, 'Deleted user')).toBeVisible();
  await expect(shown(friend, 'I’ll bring the salad')).toBeVisible();
  await expect(shown(friend, 'Mara')).toHaveCount(0);
});

test("nothing of one member's is shown, kept or sent once the next has signed in", async ({
  server,
  open,
}) => {
  const [mara, jonas] = [await server.member('Mara'), await server.member('Jonas')];
  await server.befriend(mara, await server.member('Secret admirer'));
  const { id } = await mara.post('/events', { title: 'Secret party', startAt });
  const page = await open(`/events/${id}`, { as: mara });
  const kept = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(kept).toContain('Secret party');

  // Messages never get through, so that one stays queued while the rest of the app works.
  let frames = [];
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const upstream = socket.connectToServer();
    socket.onMessage((frame) => {
      frames.push(frame);
      if (!frame.includes('"message"')) upstream.send(frame);
    });
  });
  await page.goto(`/events/${id}/chat`);
  await write(page, 'Secret plan');
  await expect.poll(kept).toContain('Secret plan');

  const held = [];
  await page.route('**/api/friends', async (route) => {
    if (!route.request().headers().authorization.includes(mara.token)) return route.continue();
    const response = await route.fetch();
    held.push(() => route.fulfill({ response }));
  });
  await page.goto('/friends');
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'One chat message hasn’t been sent yet')).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();

  const { code } = await askForLink(page, server, jonas.email);
  frames = [];
  await page.getByLabel('Code from the e-mail').fill(code);
  await tab(page, 'Friends').click();
  await Promise.all(held.map((release) => release()));
  await expect.poll(() => frames.length).toBeGreaterThan(0);
  await tab(page, 'Profile').click();
  await expect(shown(page, '@jonas')).toBeVisible();
  await expect.poll(kept).toContain(jonas.email);
  expect([await page.locator('body').textContent(), await kept(), ...frames].join()).not.toMatch(
    /Secret|Mara/,
  );
});
