import type { Page } from '@playwright/test';
import { importFile, table } from '../support/imports';
import { startOrganiserSite } from '../support/organiser-site';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, field, tab } from './steps/controls';

test.use({ serverOptions: { env: { FETCH_ALLOW_HOSTS: '127.0.0.1' } } });

const rows = (page: Page) => page.getByTestId('desk-row').filter({ visible: true });

test('a member offers a programme, and a curator makes it a source that stays true', async ({
  server,
  open,
}) => {
  const site = await startOrganiserSite();
  site.files['/spiele.csv'] = 'Gegner;Spieltag\nSV Wadern;12.6.27\nFC Perl;19.6.27';
  const mara = await open('/offer', { as: await server.member('Mara') });
  await field(mara, 'Venue or club').fill('SG Merzig');
  await field(mara, 'Contact').fill('mara@example.org');
  await field(mara, 'Web address').fill(`${site.url}/spiele.csv`);
  await button(mara, 'Send to the curators').click();
  await expect(shown(mara, /^Sent\./)).toBeVisible();

  const desk = await open('/curator', { as: await server.curator() });
  await button(desk.getByRole('group', { name: 'Offered programme: SG Merzig' }), 'Open').click();
  expect(site.log).toEqual([]);
  await button(desk, 'Show preview').click();
  for (const [column, use] of [
    [/^Gegner/, 'Title'],
    [/^Spieltag/, 'Date or start'],
  ] as const) {
    await button(desk, column).click();
    await desk.getByRole('radio', { name: use }).click();
  }
  for (const step of ['Apply', 'Import 2 changes', 'Done']) await button(desk, step).click();
  await expect(rows(desk)).toHaveText([/SV Wadern/, /FC Perl/]);
  await mara.reload();
  await expect(shown(mara, 'Its events are on Debei')).toBeVisible();

  site.files['/spiele.csv'] = 'Gegner;Spieltag\nFC Perl;19.6.27';
  await tab(desk, 'Sources').click();
  await button(desk, /^SG Merzig/).click();
  await button(desk, 'Fetch now').click();
  await button(desk, /1 to come/).click();
  await expect(rows(desk)).toHaveText([/Withdrawn.*SV Wadern/, /FC Perl/]);

  await button(desk, 'Source: SG Merzig').hover();
  await expect(button(desk, 'No category')).not.toBeInViewport();
  await desk.getByTestId('scroll-right').click();
  await expect(button(desk, 'No category')).toBeInViewport();
  await site.close();
});

test('on a laptop a curator clears the desk, by mouse and by keyboard', async ({
  server,
  open,
}) => {
  await server.place({ name: 'Alte Schmelz' });
  await importFile(server, table('Nachtfalter;11.6.27;20:00;Garage, Saarbrücken'), {
    source: 'Garage',
  });
  await importFile(
    server,
    table(
      'Nachtfalter und Gäste;11.6.27;19:00;Saarbrücken',
      'Alpha;12.6.27;10:00;Werkhalle',
      'Beta;13.6.27;10:00;Werkhalle',
    ),
    { source: 'Stadt' },
  );
  const desk = await open('/curator', {
    as: await server.curator(),
    viewport: { width: 1440, height: 900 },
  });
  await expect(shown(desk, '2 events have no position')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, /^Werkhalle/).click();
  await button(desk.getByRole('dialog'), /^Alte Schmelz/).click();
  await expect(shown(desk, '2 events have no position')).toHaveCount(0);
  await button(desk, 'Merge').click();
  await expect(shown(desk, 'Possible double')).toHaveCount(0);

  await tab(desk, 'Events').click();
  await expect(rows(desk)).toHaveText([
    /Nachtfalter.*Garage, Stadt/,
    /Alpha.*Alte Schmelz/,
    /Beta/,
  ]);
  expect((await rows(desk).first().boundingBox()).width).toBeGreaterThan(1300);
  await desk.getByRole('checkbox', { name: 'Select Nachtfalter' }).focus();
  for (const key of ['Space', 'ArrowDown', 'ArrowDown', 'Shift+Space'])
    await desk.keyboard.press(key);
  await expect(shown(desk, '3 selected')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Set category').click();
  await desk.getByRole('radio', { name: 'Festival' }).click();
  await expect(rows(desk)).toHaveText([/Festival/, /Festival/, /Festival/]);

  await rows(desk).getByText('Nachtfalter').click();
  await button(desk, 'Part').last().click();
  await button(desk, 'Part').last().click();
  await expect(rows(desk)).toHaveCount(4);
});
