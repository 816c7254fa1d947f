import { at } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button } from './steps/controls';
import { eventRows, expectTitles, locatedAt, recommendedCards } from './steps/discover';
import { signUp } from './steps/sign-up';

test('acceptance 2: with concerts as an interest, the concert leads the picks', async ({
  server,
  open,
}) => {
  const pick = { recommended: true, place: await server.place() };
  await server.publicEvents([
    { ...pick, title: 'Lichterfest', category: 'festival', startAt: at('2027-06-03 19:00') },
    { ...pick, title: 'Jazznacht', category: 'concert', startAt: at('2027-06-05 19:00') },
  ]);
  const page = await open('/', locatedAt(49.245, 6.997));
  const goOn = async (step: number, label: string) => {
    await expect(page.getByRole('progressbar', { name: `Step ${step} of 4` })).toBeVisible();
    await button(page, label).click();
  };

  await signUp(page, server, 'mara@example.org');
  await goOn(1, 'Skip');
  await page.getByRole('checkbox', { name: 'Concerts' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await goOn(2, 'Next');
  await page.getByRole('radio', { name: 'My current location' }).click();
  await expect(shown(page, 'Near Saarbrücken')).toBeVisible();
  await goOn(3, 'Next');
  await goOn(4, 'Skip');

  await expect(recommendedCards(page)).toHaveText([
    /Jazznacht.*PickConcerts1\.1\skm/,
    /Lichterfest.*Pick1\.1\skm/,
  ]);
  await expectAccessible(page);
});

test('a card explains itself, and its sheet ranks again at once', async ({ server, open }) => {
  await server.publicEvents(
    (
      [
        ['A', true, 'concert', 49.3696, 6.997, '20'],
        ['B', true, 'concert', 49.3702, 6.997, '05'],
        ['C', true, 'festival', 49.3696, 6.997, '04'],
        ['D', false, 'concert', 49.235, 6.997, '02'],
        ['E', true, 'theatre', 49.443, 6.639, '03'],
        ['F', false, 'concert', null, null, '06'],
        ['G', false, 'sport', 49.235, 7.197, '01'],
        ['H', false, 'food', 49.314, 6.752, '07'],
      ] as const
    ).map(([letter, recommended, category, lat, lng, day]) => ({
      title: `Event ${letter}`,
      recommended,
      category,
      lat,
      lng,
      startAt: at(`2027-06-${day} 19:00`),
    })),
  );
  const mara = await server.member('Mara', {
    personalise: true,
    interests: ['concert'],
    locationMode: 'device',
  });
  const page = await open('/', { as: mara, ...locatedAt(49.235, 6.997) });
  const expectRanking = (letters: string) =>
    expectTitles(
      recommendedCards(page),
      [...letters].map((letter) => `Event ${letter}`),
    );
  await expectRanking('ABCDEFG');

  await button(page, 'Why this? Event D').click();
  const sheet = page.getByRole('dialog', { name: 'Why this?' });
  await expect(sheet).toContainText(/You chose “Concerts”.*It’s nearby/);
  await expect(sheet).not.toContainText('Our curators picked it');
  await expectAccessible(page);

  await sheet.getByRole('switch').click();
  await expectRanking('ECBA');
  await expect(sheet).toContainText('no longer recommended');

  await sheet.getByRole('switch').click();
  await button(sheet, /^Location/).click();
  await page.getByRole('radio', { name: 'No location' }).click();
  await button(page, 'Done').click();
  await expectRanking('BAECDF');
  await expect(sheet).not.toContainText('It’s nearby');

  await button(sheet, /^Interests/).click();
  await page.getByRole('checkbox', { name: 'Theatre' }).click();
  await button(page, 'Save').click();
  await expectRanking('EBACDF');
});

test('someone who skipped Setup gets the picks, all of them, and a quiet offer', async ({
  server,
  open,
}) => {
  const mara = await server.member('Mara');
  await server.publicEvent({ title: 'Flohmarkt' });
  const page = await open('/', { as: mara });
  await expectTitles(eventRows(page), ['Flohmarkt']);
  await expect(page.getByRole('heading', { name: 'Recommended' })).toBeHidden();

  const days = Array.from({ length: 12 }, (_, index) => index + 10);
  await server.publicEvents(
    days.map((day) => ({
      title: `Show ${day}`,
      recommended: true,
      startAt: at(`2027-06-${day} 19:00`),
    })),
  );
  await page.reload();
  await expectTitles(
    recommendedCards(page),
    days.slice(0, 10).map((day) => `Show ${day}`),
  );

  await button(page, 'See all').click();
  await expect(page.getByRole('heading', { name: 'Recommended', level: 1 })).toBeVisible();
  await recommendedCards(page).first().hover();
  await expectAccessible(page);
  await page.mouse.wheel(0, 5000);
  await expect(shown(page, 'Show 21')).toBeVisible();
  await button(page, 'Back').click();

  await shown(page, 'Get picks that suit you').click();
  await expect(page.getByRole('dialog').getByRole('switch')).not.toBeChecked();
  await button(page, 'Close').click();
  await button(page, 'Not now').click();
  await expect(shown(page, 'Get picks that suit you')).toBeHidden();
});
