import { HOUR, plus, SECOND } from '@debei/core/time';
import type { Page } from '@playwright/test';
import { at } from '../support/clock';
import { expect, expectAccessible, test } from './fixtures';
import { tab } from './steps/controls';

const env = { WEATHER_CREDIT: 'Made-up weather', WEATHER_CREDIT_URL: 'https://weather.example' };
test.use({ serverOptions: { env } });

const JAZZ = { title: 'Jazz by the river', startAt: at('2027-06-02 20:00') };
const cardOn = (page: Page) => page.getByRole('region', { name: 'Weather' });

test('the weather card expands, follows the date and never outlives its hour', async ({
  server,
  open,
  travel,
}) => {
  const event = await server.publicEvent({
    ...JAZZ,
    recurrence: 'weekly',
    place: await server.place(),
  });
  const page = await open(`/events/${event.id}`, { as: await server.member('Mara') });
  const card = cardOn(page);

  await card.getByRole('button', { name: '17° Partly cloudy 10% rain at the start' }).click();
  await expect(card.getByRole('img', { name: '22:00, Light rain, 15°, 65% rain' })).toBeVisible();
  await expect(card).toContainText('Rain possible from 22:00');
  await expect(card).toContainText('As of 12:0');
  await expect(card.getByRole('link', { name: 'Made-up weather' })).toBeVisible();
  await expectAccessible(page);

  const dates = page.getByRole('group').getByRole('button', { name: /June/ });
  await dates.nth(1).click();
  await expect(dates.nth(1)).toHaveAttribute('aria-pressed', 'true');
  await expect(card).toBeHidden();
  await dates.first().click();
  await expect(card).toContainText('17°');
  expect(server.weather.requests).toBe(1);

  await page.context().setOffline(true);
  await travel(HOUR + 60 * SECOND);
  await expect(card).toContainText('Forecast unavailable');
  await page.context().setOffline(false);
  await expect(card).toContainText('As of 13:0');
});

test('a slow forecast holds up nothing, and Retry brings it', async ({ server, open }) => {
  server.weather.mode = 'slow';
  const event = await server.publicEvent({ ...JAZZ, place: await server.place() });
  const page = await open(`/events/${event.id}`, { as: await server.member('Mara') });
  const card = cardOn(page);

  await card.getByRole('progressbar', { name: 'Loading the forecast' }).waitFor();
  await expect(page.getByRole('heading', { name: JAZZ.title })).toBeVisible();
  await expect(card).toContainText('Forecast unavailable');

  server.weather.mode = 'ok';
  await card.getByRole('button', { name: 'Retry' }).click();
  await expect(card).toContainText('Partly cloudy');
});

test('chips return by themselves after an outage', async ({ server, open, travel }) => {
  server.weather.mode = 'failing';
  await server.publicEvent({ ...JAZZ, place: await server.place() });
  const page = await open('/', { as: await server.member('Mara') });
  await expect.poll(() => server.weather.requests).toBeGreaterThan(0);
  server.weather.mode = 'ok';
  await travel(40 * SECOND);
  await expect(page.getByTestId('event-row')).toContainText('17°');
});

test.describe('with no forecast server', () => {
  test.use({ serverOptions: { parts: { weather: null } } });

  test('the card is one line that promises nothing', async ({ server, open }) => {
    const event = await server.publicEvent({ ...JAZZ, place: await server.place() });
    const card = cardOn(await open(`/events/${event.id}`, { as: await server.member('Mara') }));
    await expect(card).toHaveText('Forecast unavailable');
    await expect(card.getByRole('button')).toHaveCount(0);
  });
});

test("Discover's chips cost one request a page, also while scrolling", async ({ server, open }) => {
  const place = await server.place();
  await server.publicEvents(
    Array.from({ length: 30 }, (_, index) => ({
      title: `Concert ${index + 1}`,
      startAt: plus(JAZZ.startAt, index * HOUR),
      place,
    })),
  );
  const page = await open('/profile', { as: await server.member('Mara') });
  const chipsAsked: number[] = [];
  page.on('request', (request) => {
    const dates = new URL(request.url()).searchParams.get('dates');
    if (dates) chipsAsked.push(dates.split(',').length);
  });
  await tab(page, 'Discover').click();
  const cardWithChip = (title: RegExp) =>
    page
      .locator('[role=button], [role=link]')
      .filter({ has: page.getByText(title) })
      .getByText('°');

  await expect(cardWithChip(/^Concert 1$/)).toHaveText('17°');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(cardWithChip(/^Concert 30$/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 30_000 });

  expect(chipsAsked).toEqual([20, 10]);
});
