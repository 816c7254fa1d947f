import { DAY, HOUR, plus } from '@debei/core/time';
import { START } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, field } from './steps/controls';
import { eventRows, expectTitles, livingIn, recommendedCards } from './steps/discover';
import { saveEvent, typeAddress } from './steps/event-form';

const inDays = (days: number) => plus(START, days * DAY);

test('exhibitions fold away, and a production takes one place', async ({ server, open }) => {
  const place = await server.place();
  const many = (length: number, make: (index: number) => object) =>
    Array.from({ length }, (_, index) => ({ place, ...make(index) }));
  const [tonight] = await server.publicEvents([
    { title: 'Lesung', category: 'culture', place, startAt: plus(START, 7 * HOUR) },
    ...many(25, (index) => ({
      title: `Ausstellung ${index}`,
      category: 'culture',
      startAt: inDays(-30 + index),
      endAt: inDays(40),
    })),
    ...many(20, (index) => ({ title: 'Hamlet', category: 'theatre', startAt: inDays(index + 1) })),
  ]);
  const page = await open('/', {
    as: await server.member('Mara', { personalise: true, interests: ['culture', 'theatre'] }),
  });
  await expectTitles(recommendedCards(page), ['Lesung', '+ 19 more dates']);
  await expect(eventRows(page).first()).toContainText('Lesung');

  await button(page, /^Still on.*25$/).click();
  await expect(eventRows(page.getByRole('dialog')).first()).toContainText(
    /Until 11 Jul.*Ausstellung 0/,
  );
  await eventRows(page.getByRole('dialog')).first().click();
  await expect(page).toHaveURL(/events/);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
  await expect(eventRows(page.getByRole('dialog')).first()).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await recommendedCards(page).last().click();
  await page.getByRole('group', { name: 'Other dates' }).getByRole('button').first().click();
  await expect(
    page.getByRole('group', { name: 'Other dates' }).getByRole('button').first(),
  ).toContainText('2 Jun');
  await expectAccessible(page);

  await server.stores.events.remove([tonight.id]);
  await page.goBack();
  await expectTitles(recommendedCards(page), ['Hamlet']);
  await expect(eventRows(page).filter({ hasText: 'Lesung' })).toHaveCount(0);
});

test('a search forgives a slip, offers places and survives a reload', async ({ server, open }) => {
  await server.place({ name: 'Jazzkeller' });
  await server.publicEvents([
    { title: 'Session', freeAddress: 'Hinterm Jazzkeller', free: true },
    { title: 'Gala', freeAddress: 'Hinterm Jazzkeller' },
  ]);
  const page = await open('/', { as: await server.member('Mara', livingIn('Merzig')) });
  await page.getByRole('searchbox').fill('jazkeller');
  await expect(shown(page, 'No exact match. Showing “Jazzkeller” instead.')).toBeVisible();
  await button(page, 'Free').click();
  await expectTitles(eventRows(page), ['Session']);

  await page.reload();
  await expect(page.getByRole('region', { name: 'Places' })).toContainText('Jazzkeller');
  await expectTitles(eventRows(page), ['Session']);
  await expectAccessible(page);

  await button(page, 'Show map').click();
  await button(page, /^1 match has no pin/).click();
  await expectTitles(eventRows(page), ['Session']);
});

test('the form suggests a category, and the host sets the pin', async ({ server, open }) => {
  const mara = await server.member('Mara');
  const page = await open('/events/new', { as: mara });
  await field(page, 'Title').fill('Beachvolleyball');
  await expect(page.getByRole('radio', { name: 'Sport' })).toBeChecked();
  await page.getByRole('radio', { name: 'Food' }).click();
  await field(page, 'Title').fill('Beachvolleyball und Spieleabend');

  await typeAddress(page, 'Bostalsee');
  await expect(shown(page, 'Address in Nohfelden')).toBeVisible();
  await button(page, 'Set the pin on the map').click();
  const use = button(page, 'Use this position');
  await expect(async () => {
    await page.mouse.click(230, 450);
    await expect(use).toBeEnabled({ timeout: 500 });
  }).toPass();
  await use.click();

  const event = await mara.get(`/events/${await saveEvent(page)}`);
  expect(event).toMatchObject({ category: 'food', town: 'Nohfelden', approximate: false });
});
