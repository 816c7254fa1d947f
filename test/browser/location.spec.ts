import { expect, expectAccessible, shown, test } from './fixtures';
import { button } from './steps/controls';
import { eventRows, livingIn, locatedAt } from './steps/discover';

test.beforeEach(async ({ server }) => {
  await server.publicEvent({ title: 'Jazznacht', place: await server.place() });
});

test('the device’s position replaces the home town, and is kept nowhere', async ({
  server,
  open,
}) => {
  const mara = await server.member('Mara', { ...livingIn('Merzig'), locale: 'de' });
  const page = await open('/', { as: mara, ...locatedAt(49.245678, 6.997) });
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  await expect(eventRows(page)).toContainText(/ 3\d\skm/);

  await button(page, 'Standort: Rund um Merzig').click();
  await page.getByRole('radio', { name: 'Mein aktueller Standort' }).click();
  await expect(shown(page, 'Bei Saarbrücken')).toBeVisible();
  await button(page, 'Fertig').click();
  await expect(button(page, 'Standort: In deiner Nähe')).toBeVisible();
  await expect(eventRows(page)).toContainText(/1,2\skm/);

  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(stored).toContain('Jazznacht');
  const everything = [await stored(), ...addresses, JSON.stringify(await mara.get('/me/export'))];
  expect(everything.join()).not.toMatch(/49\.2456|distanceKm\W+\d/);
});

test('a blocked position is explained, and a home town steps in', async ({ server, open }) => {
  const page = await open('/', { as: await server.member(), permissions: [] });
  await expect(eventRows(page)).toContainText('Alte Werft, Saarbrücken');
  await expect(button(page, 'Distance')).toBeHidden();

  await button(page, 'Location: Choose a location').click();
  await page.getByRole('radio', { name: 'My current location' }).click();
  await expect(
    shown(page, /browser’s settings.*Choose a home town to see distances/),
  ).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Choose a home town').click();
  await page.getByRole('radio', { name: 'Merzig' }).click();
  await expect(shown(page, 'distances count from Merzig')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Location: Around Merzig')).toBeVisible();
  await expect(eventRows(page)).toContainText(/ 3\d\skm/);
  await expect(button(page, 'Distance')).toBeVisible();
});

test('far outside Saarland, distances count from the home town', async ({ server, open }) => {
  const mara = await server.member('Mara', { ...livingIn('Merzig'), locationMode: 'device' });
  const page = await open('/', { as: mara, ...locatedAt(40.713, -74.006) });
  await button(page, 'Location: Around Merzig').click();
  await expect(shown(page, 'You’re far from Saarland')).toBeVisible();
  await button(page, 'Done').click();
  await expect(eventRows(page)).toContainText(/ 3\d\skm/);

  await page.context().setGeolocation({ latitude: 49.245, longitude: 6.997 });
  await page.reload();
  await expect(button(page, 'Location: Near you')).toBeVisible();
  await expect(eventRows(page)).toContainText(/1\.1\skm/);
});
