import type { Page } from '@playwright/test';
import { at } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, field, tab } from './steps/controls';
import { planEvent } from './steps/event-form';

const rows = (page: Page) => page.getByTestId('desk-row').filter({ visible: true });

async function choose(page: Page, title: string, action: string) {
  await rows(page).getByText(title, { exact: true }).click();
  await button(page.getByRole('dialog', { name: title }), action).click();
}

test('a curator creates, finds, recommends, previews, duplicates and deletes events', async ({
  server,
  open,
}) => {
  await server.publicEvents([
    { title: 'Straßenfest', category: 'festival', startAt: at('2028-05-01 14:00') },
    { title: 'Regatta', category: 'sport', status: 'cancelled' },
    { title: 'Merzig Open', category: 'sport', lat: 49.443, lng: 6.639 },
  ]);
  const page = await open('/profile', { as: await server.curator() });
  await button(page, /^Curator’s desk/).click();
  await tab(page, 'Events').click();
  await expect(rows(page)).toHaveCount(3);
  await expectAccessible(page);

  await button(page, 'New public event').click();
  await planEvent(page, { title: 'Jazz night', day: '2027-06-12', time: '20:00' });
  await button(page, 'Back').click();
  const star = page.getByRole('switch', { name: 'Recommend Jazz night' });
  await star.click();
  await expect(star).toBeChecked();

  await button(page, 'Preview').click();
  const ranking = page.getByTestId('event-row').filter({ visible: true });
  await expect(ranking).toHaveText([/Jazz night.*3 points/]);
  await page.getByRole('checkbox', { name: 'Sport' }).click();
  await button(page, /^Town/).click();
  await page.getByRole('radio', { name: 'Merzig' }).click();
  await expect(ranking).toHaveText([/Merzig Open.*No. 1 · 3 points/, /Jazz night/]);
  await expectAccessible(page);
  await button(page, 'Back').click();

  await choose(page, 'Jazz night', 'Duplicate');
  await planEvent(page, { title: 'Blues night', day: '2027-06-19' });
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveCount(5);

  await page.getByRole('searchbox').fill('strassenfest');
  await expect(rows(page)).toHaveText([/2028.*Straßenfest/]);
  await button(page, 'Cancelled').click();
  await button(page, 'Show all').click();
  await choose(page, 'Regatta', 'Delete');
  await expect(button(page, 'Delete event')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete event').click();
  await expect(rows(page)).toHaveCount(4);
  await expect(shown(page, 'Regatta')).toHaveCount(0);
});

test('a curator places a venue by typing, by town and on the map', async ({ server, open }) => {
  const curator = await server.curator();
  const places = async () => (await curator.get('/places?sort=name')).items;
  const page = await open('/curator?section=places', { as: curator });
  await button(page, 'New place').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Required')).toHaveCount(4);

  await field(page, 'Name').fill('Alte Werft');
  await page.getByRole('radio', { name: 'Club' }).click();
  await field(page, 'Address').fill('Uferweg 1');
  await field(page, 'Latitude').fill('6,997');
  await field(page, 'Longitude').fill('49,235');
  await page.getByRole('switch', { name: 'Partner' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'far outside Saarland').first()).toBeVisible();
  await field(page, 'Latitude').fill('49,235; 6,997');
  await expect(field(page, 'Longitude')).toHaveValue('6,997');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([/Club · Partner.*Alte Werft/]);
  expect(await places()).toMatchObject([{ lat: 49.235, lng: 6.997, town: 'Saarbrücken' }]);

  await choose(page, 'Alte Werft', 'Duplicate');
  await field(page, 'Name').fill('Neue Werft');
  await button(page, 'Choose town').click();
  await page.getByRole('radio', { name: 'Lebach' }).click();
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveCount(2);
  const [, inLebach] = await places();
  expect(inLebach).toMatchObject({ town: 'Lebach', type: 'club' });

  await choose(page, 'Neue Werft', 'Edit');
  await button(page, 'Pick on map').click();
  await expect(button(page, 'Here')).toBeVisible();
  await expectAccessible(page);
  const pin = await button(page, 'Here').boundingBox();
  await page.mouse.click(pin.x - 40, pin.y - 40);
  await button(page, 'Use this position').click();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await choose(page, 'Alte Werft', 'Delete');
  await button(page, 'Delete place').click();
  await expect(rows(page)).toHaveText([/Neue Werft/]);
  const [moved] = await places();
  expect(moved.lat).toBeGreaterThan(inLebach.lat);
  expect(moved.lng).toBeLessThan(inLebach.lng);
});

test('a request is published as the curator read it, and its host sees that', async ({
  server,
  open,
}) => {
  const mara = await server.member('Mara');
  const { id } = await mara.post('/events', {
    title: 'Open card table',
    description: 'We will teach you',
    startAt: at('2027-06-05 18:00'),
    visibility: 'public-request',
  });
  const hosts = await open(`/events/${id}`, { as: mara });
  await expect(shown(hosts, 'Waiting for review')).toBeVisible();

  const desk = await open('/curator', { as: await server.curator() });
  await tab(desk, 'Requests, 1 waits for you').click();
  await rows(desk).click();
  await expect(shown(desk, 'We will teach you')).toBeVisible();
  await expectAccessible(desk);
  await mara.patch(`/events/${id}`, { description: 'Bring your own cards' });
  await button(desk, 'Approve').click();
  await expect(shown(desk, 'Please read it again')).toBeVisible();
  await expect(shown(desk, 'Bring your own cards')).toBeVisible();
  await button(desk, 'Approve').click();
  await expect(shown(desk, 'No requests waiting')).toBeVisible();
  await expect(shown(hosts, /^Published$/)).toBeVisible();

  for (const path of ['/curator', '/curator/import', '/curator/place']) {
    await hosts.goto(path);
    await expect(shown(hosts, 'For curators only')).toBeVisible();
  }
});
