import type { Page } from '@playwright/test';
import { at } from '../support/clock';
import { expect, shown, test } from './fixtures';
import { button, field } from './steps/controls';
import { choose } from './steps/event';

const kept = (page: Page) => expect.poll(() => page.evaluate(() => localStorage['debei.drafts']));

test('a half-written event outlasts the page, and a lost reply makes no second one', async ({
  server,
  open,
}) => {
  const mara = await server.member('Mara');
  const page = await open('/events/new?day=2027-06-05', { as: mara });
  await field(page, 'Title').fill('Barbecue');
  await kept(page).toContain('Barbecue');
  await page.goto('/events/new');
  await expect(field(page, 'Title')).toHaveValue('Barbecue');
  await page.goBack();
  await choose(page, 'Keep editing');

  await page.route('**/api/events', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Save').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.reload();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/events\/[\da-f-]{36}/);
  const saved = await server.stores.events.byKey('hostId', [mara.id]);
  expect(saved).toMatchObject([
    { title: 'Barbecue', startAt: expect.stringContaining('2027-06-05') },
  ]);
  await kept(page).not.toContain('Barbecue');
});

test('edit forms follow another device, and send only what was changed in them', async ({
  server,
  open,
}) => {
  const mara = await server.member('Mara');
  const { id } = await mara.post('/events', { title: 'Barbecue', startAt: at('2027-06-05 18:00') });
  const group = await server.group(mara, []);
  const page = await open(`/events/${id}/edit`, { as: mara });
  async function expectSaved(changes: object) {
    const sent = page.waitForRequest((request) => request.method() === 'PATCH');
    await button(page, 'Save').click();
    expect((await sent).postDataJSON()).toEqual(changes);
    await expect(button(page, 'Save')).toBeHidden();
  }

  await field(page, 'Description').fill('Bring bread');
  await mara.patch(`/events/${id}`, { title: 'Picnic' });
  await expect(field(page, 'Title')).toHaveValue('Picnic');
  await expectSaved({ description: 'Bring bread' });

  await page.goto(`/groups/${group.id}`);
  await button(page, /^Edit/).click();
  await page.getByRole('radio', { name: 'Pink' }).click();
  await mara.patch(`/groups/${group.id}`, { name: 'Choir' });
  await expect(page.getByRole('textbox')).toHaveValue('Choir');
  await expectSaved({ color: '#C2286F' });

  await page.goto('/profile');
  await button(page, /Edit profile/).click();
  await field(page, 'Username').fill('mara.k');
  await mara.patch('/me', { displayName: 'Mara Klein' });
  await expect(field(page, 'Name')).toHaveValue('Mara Klein');
  await expectSaved({ username: 'mara.k' });
});

test('Back closes a sheet before it leaves a screen, and asks before it drops input', async ({
  server,
  open,
}) => {
  const page = await open('/profile', { as: await server.member('Mara') });
  await button(page, /Edit profile/).click();
  await field(page, 'Name').fill('Mara K');
  await page.goBack();
  await choose(page, 'Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, /^Interests/).click();
  await page.getByRole('checkbox', { name: 'Games' }).click();
  await page.goBack();
  await choose(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/profile');
  await expect(shown(page, 'Games')).toBeVisible();

  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('Back and Forward close a sheet and keep the screen, after a reload too', async ({
  server,
  open,
}) => {
  const page = await open('/profile', { as: await server.member('Mara') });
  async function expectClosedBy(move: () => Promise<unknown>) {
    await button(page, /Edit profile/).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await move();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page).toHaveURL('/profile');
  }

  await expectClosedBy(() => page.goBack());
  await button(page, /^Interests/).click();
  await expect(page.getByRole('checkbox', { name: 'Games' })).toBeVisible();
  await page.goBack();
  await expectClosedBy(() => page.goForward());
  await expectClosedBy(() => page.goBack());
  await page.reload();
  await expectClosedBy(() => page.goForward());
  await expectClosedBy(() => page.goBack());
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});
