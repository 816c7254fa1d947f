import { DAY, plus } from '@debei/core/time';
import { START } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button } from './steps/controls';
import { eventRows, expectTitles, livingIn, placeRows } from './steps/discover';

test('places are found by type, name and distance, in the list and on the map', async ({
  server,
  open,
}) => {
  await server.place({ name: 'Werft', partner: true });
  await server.place({
    name: 'Lichtspiele',
    type: 'cinema',
    town: 'Überherrn',
    lat: 49.241,
    lng: 6.698,
  });
  await server.place({ name: 'Autokino', type: 'cinema', town: 'Wadern', lat: 49.538, lng: 6.888 });
  const page = await open('/places', { as: await server.member('Mara', livingIn('Saarbrücken')) });
  const expectList = (...names: string[]) => expectTitles(placeRows(page), names);

  await expectList('ClubPartnerWerft', 'Lichtspiele', 'Autokino');
  await expectAccessible(page);
  await button(page, 'A to Z').click();
  await expectList('Autokino', 'Lichtspiele', 'Werft');

  await page.getByRole('searchbox').fill('ueberherrn');
  await expectList('Lichtspiele');
  await button(page, 'Clubs').click();
  await expect(shown(page, 'No places match these filters')).toBeVisible();
  await button(page, 'Reset filters').click();

  await button(page, 'Distance').click();
  await page.getByRole('slider').fill('6');
  await button(page, 'Apply').click();
  await expectList('Lichtspiele', 'Werft');

  await button(page, 'Show map').click();
  await expect(button(page, 'Werft')).toBeVisible();
  await button(page, 'Cinemas').click();
  await expect(button(page, 'Werft')).toBeHidden();
  await button(page, 'Lichtspiele').click();
  await placeRows(page).click();
  await expect(page.getByRole('heading', { name: 'Lichtspiele', level: 1 })).toBeVisible();
  await expect(shown(page, 'Nothing is planned here yet')).toBeVisible();
});

test('a place shows the events that one may see, and starts a plan', async ({ server, open }) => {
  const place = await server.place({ note: 'Thursday to Sunday from 18:00', partner: true });
  const concerts = Array.from({ length: 22 }, (_, index) => `Concert ${index + 10}`);
  await server.publicEvents(
    concerts.map((title, index) => ({ title, place, startAt: plus(START, (index + 2) * DAY) })),
  );
  const [mara, stranger] = [await server.member('Mara'), await server.member('Finn')];
  const plan = { category: 'other', placeId: place.id, startAt: plus(START, DAY) };
  await mara.post('/events', { ...plan, title: 'My birthday' });
  await stranger.post('/events', { ...plan, title: 'A stranger’s party' });

  const page = await open(`/places/${place.id}`, {
    as: mara,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  for (const fact of ['Alte Werft', /^Club$/, 'Partner', place.address, place.note]) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, 'Map: Copy address').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(place.address);

  await button(page, 'Load more').click();
  await expectTitles(eventRows(page), ['My birthday', ...concerts]);
  await expect(button(page, 'Load more')).toBeHidden();

  await button(page, 'Plan something here').click();
  await expect(page).toHaveURL(`/events/new?placeId=${place.id}`);

  await (await server.curator()).delete(`/places/${place.id}`);
  await page.goto(`/places/${place.id}`);
  await button(page, 'Browse places').click();
  await expect(shown(page, 'No places are listed yet')).toBeVisible();
});
