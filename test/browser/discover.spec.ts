import { HOUR, plus } from '@debei/core/time';
import { at, START } from '../support/clock';
import { SCRIPT_BUDGET_KB, weighScripts } from '../support/first-screen';
import type { TestServer } from '../support/test-server';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button } from './steps/controls';
import { eventRows, expectTitles, livingIn, recommendedCards } from './steps/discover';

const ALL = ['Ausstellung', 'Spieleabend', 'Straßenfest Überherrn', 'Jazznacht', 'Nachtlauf'];

async function aWeekInSaarland(server: TestServer) {
  const werft = await server.place();
  const markt = await server.place({ name: 'Markt', town: 'Überherrn', lat: 49.241, lng: 6.698 });
  const wald = await server.place({ name: 'Stadtwald', town: 'Wadern', lat: 49.538, lng: 6.888 });
  const [, , , jazz] = await server.publicEvents([
    {
      title: ALL[0],
      category: 'culture',
      place: wald,
      startAt: at('2027-05-30 10:00'),
      endAt: at('2027-06-01 18:00'),
    },
    { title: ALL[1], category: 'games', place: werft, startAt: at('2027-06-01 19:00') },
    { title: ALL[2], category: 'festival', place: markt, startAt: at('2027-06-05 14:00') },
    {
      title: ALL[3],
      category: 'concert',
      place: werft,
      startAt: at('2027-06-05 20:00'),
      recommended: true,
    },
    { title: ALL[4], category: 'sport', place: wald, startAt: '2027-06-11T22:30:00.000Z' },
  ]);
  const mara = await server.member('Mara', livingIn('Saarbrücken'));
  const jonas = await server.member('Jonas Becker');
  await server.befriend(mara, jonas);
  await jonas.post(`/events/${jazz.id}/rsvp`, { answer: 'going' });
  return mara;
}

test('a phone in New York lists events by Saarland’s days and clock', async ({ server, open }) => {
  const page = await open('/', {
    as: await aWeekInSaarland(server),
    timezoneId: 'America/New_York',
    viewport: { width: 390, height: 1400 },
  });
  await expectTitles(eventRows(page).or(page.getByRole('heading', { level: 2 })), [
    'Recommended',
    'Today',
    'On now · until 18:00Ausstellung',
    'Spieleabend',
    'Saturday, 5 June',
    'Straßenfest',
    'Jonas is going',
    'Saturday, 12 June',
    '00:30Nachtlauf',
  ]);
  await expect(eventRows(page).filter({ hasText: 'Spieleabend' })).toHaveText(/^19:00\d+°/);
});

test('search and filters narrow the list, and outlast a visit to an event', async ({
  server,
  open,
}) => {
  const page = await open('/', {
    as: await aWeekInSaarland(server),
    viewport: { width: 390, height: 1400 },
  });
  const expectList = (...titles: string[]) => expectTitles(eventRows(page), titles);
  await expectList(...ALL);

  await page.getByRole('searchbox').pressSequentially('ueberherrn STRASSENFEST');
  await expectList('Straßenfest');
  await expect(recommendedCards(page)).toHaveCount(0);
  await button(page, 'Today').click();
  await expect(shown(page, 'No events match these filters')).toBeVisible();
  await button(page, 'Reset filters').click();
  await expectList(...ALL);
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(recommendedCards(page)).toHaveCount(1);

  await button(page, 'Today').click();
  await expectList('Ausstellung', 'Spieleabend');
  await button(page, 'Weekend').click();
  await expectList('Straßenfest', 'Jazznacht');
  await button(page, 'Friends going').click();
  await expectList('Jazznacht');

  await eventRows(page).click();
  await button(page, 'Going').click();
  await page.goBack();
  await expectList('You and Jonas are going');
  await expect(button(page, 'Weekend')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Reset').click();

  await button(page, 'Category').click();
  for (const name of ['Games', 'Festivals', 'Sport'])
    await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await expectList('Spieleabend', 'Straßenfest', 'Nachtlauf');

  await button(page, 'Dates').click();
  await page.getByLabel('From', { exact: true }).fill('2027-06-05');
  await page.getByLabel('To', { exact: true }).fill('2027-06-04');
  await expect(shown(page, 'The last day can’t be before the first')).toBeVisible();
  await expect(button(page, 'Apply')).toBeDisabled();
  await page.getByLabel('To', { exact: true }).fill('2027-06-12');
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await expectList('Straßenfest', 'Nachtlauf');
  await button(page, 'Reset').click();

  await button(page, 'Distance').click();
  const slider = page.getByRole('slider', { name: 'Distance' });
  for (let stops = 3; stops > 0; stops--) await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', /Within 30\skm/);
  await expectAccessible(page);
  await button(page, 'Apply').click();
  await expectList('Spieleabend', 'Straßenfest', 'Jazznacht');
  await button(page, 'Nearest first').click();
  await expectList('Spieleabend', 'Jazznacht', 'Straßenfest');

  // With the origin the distance filter goes, and it does not come back with it.
  await button(page, 'Location: Around Saarbrücken').click();
  await page.getByRole('radio', { name: 'No location' }).click();
  await button(page, 'Done').click();
  await expectList(...ALL);
  await expect(button(page, /^Distance/)).toBeHidden();
  await expect(shown(page, /\d\skm/)).toHaveCount(0);
  await button(page, 'Location: Choose a location').click();
  await page.getByRole('radio', { name: 'My home town' }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Distance')).toHaveAttribute('aria-pressed', 'false');
});

test('the map follows the filters and leads to every event at a venue', async ({
  server,
  open,
}) => {
  const page = await open('/', { as: await aWeekInSaarland(server) });
  await button(page, 'Show map').click();
  await button(page, 'Straßenfest Überherrn').click();
  await expect(eventRows(page)).toHaveText(/^Sat 14:00.*Markt\s· \d+\skm/);
  await expectAccessible(page);

  await button(page, 'Alte Werft, 2 events').click();
  await expectTitles(eventRows(page), ['Spieleabend']);
  await button(page, 'All 2 events here').click();
  const venue = page.getByRole('dialog', { name: 'Alte Werft' });
  await eventRows(venue).filter({ hasText: 'Jazznacht' }).click();
  await expect(page.getByRole('heading', { name: 'Jazznacht', level: 1 })).toBeVisible();
  await button(page, 'Back').click();
  await expectTitles(eventRows(venue), ['Spieleabend', 'Jazznacht']);
  await button(venue, 'Close').click();

  await button(page, 'Friends going').click();
  await expect(button(page, 'Straßenfest Überherrn')).toBeHidden();
  await expectTitles(eventRows(page), ['Jazznacht']);
  await button(page, 'Today').click();
  await expect(shown(page, 'No events match these filters')).toBeVisible();
  await button(page, 'Reset filters').click();
  await expect(button(page, 'Alte Werft, 2 events')).toBeVisible();
  await expect(eventRows(page)).toHaveCount(0);
});

test('a long list loads in order as one tabs through it, mounts few rows and keeps its place', async ({
  server,
  open,
}) => {
  const place = await server.place();
  const titles = Array.from({ length: 70 }, (_, index) => `Evening ${index + 100}`);
  await server.publicEvents(
    titles.map((title, index) => ({ title, place, startAt: plus(START, (index + 1) * 5 * HOUR) })),
  );
  const page = await open('/', { as: await server.member() });
  await eventRows(page).first().focus();
  for (const title of titles.slice(1)) {
    await expect(shown(page, title)).toBeVisible();
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toContainText(title);
    expect(await eventRows(page).count()).toBeLessThan(25);
  }

  await page.keyboard.press('Enter');
  await button(page, 'Going').click();
  await button(page, 'Back').click();
  for (const name of ['Places', 'Discover']) await page.getByRole('tab', { name }).click();
  await expect(eventRows(page).filter({ hasText: /Evening 169.*You’re going/ })).toBeInViewport();
  expect(await eventRows(page).count()).toBeLessThan(25);

  await button(page, 'Show map').click();
  await expect(button(page, 'Alte Werft, 70 events')).toBeVisible();
});

test('the first screen’s scripts stay within their budget', async ({ server, open }) => {
  await aWeekInSaarland(server);
  const page = await open('about:blank', { as: await server.member() });
  const asked = [];
  page.on('request', (request) => asked.push(request.resourceType()));
  const { gzip } = await weighScripts(page, '/', eventRows(page));
  // The page's three scripts and the texts are all under way before any data is.
  expect(asked.slice(0, asked.indexOf('fetch')).filter((type) => type === 'script')).toHaveLength(
    4,
  );
  expect(gzip).toBeGreaterThan(0);
  expect(gzip).toBeLessThan(SCRIPT_BUDGET_KB);
});
