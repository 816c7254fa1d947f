import type { Page } from '@playwright/test';
import { concertTable } from '../support/imports';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button } from './steps/controls';

async function chooseFile(page: Page, name: string, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose a/ }).click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.from(content, 'latin1'),
  });
  await expect(shown(page, name)).toBeVisible();
}

test('a curator imports 300 events and recommends one, and a member sees it first', async ({
  server,
  open,
}) => {
  const curator = await server.curator();
  const desk = await open('/curator?section=places', { as: curator });
  await button(desk, 'Import').click();
  await chooseFile(desk, 'Orte.csv', 'Name;Art;Breite;Länge\r\nStadthalle;Bühne;49,443;6,639');
  for (const step of ['Show preview', 'Import 1 change', 'Done']) await button(desk, step).click();
  await expect(desk.getByTestId('desk-row')).toHaveText([/Theatre.*Stadthalle.*Merzig/]);
  const [hall] = (await curator.get('/places')).items;

  await desk.getByRole('tab', { name: 'Events' }).click();
  await button(desk, 'Import').click();
  await chooseFile(desk, 'Sommer.xlsx', 'PK\x03\x04');
  await desk.getByRole('button', { name: 'Show preview' }).click();
  await expect(shown(desk, /Save As, CSV/)).toBeVisible();
  await expectAccessible(desk);

  await chooseFile(
    desk,
    'Sommer.csv',
    `Sommerprogramm\r\n\r\n${concertTable(299, '2027-06-02')}\r\nHausmusik;25.7.27\r\nFrühschoppen;bald`,
  );
  await desk.getByRole('button', { name: /^Default place/ }).click();
  await desk.getByRole('dialog').getByText('Stadthalle').click();
  await desk.getByRole('radio', { name: 'Concert' }).click();
  await desk.getByRole('button', { name: 'Show preview' }).click();
  await expect(desk.getByRole('radio', { name: 'New: 300' })).toBeVisible();
  for (const text of ['Frühschoppen', 'Row 304', '“bald” is not a date'])
    await expect(shown(desk, text)).toBeVisible();
  await expectAccessible(desk);
  await desk.getByRole('button', { name: 'Import 300 changes' }).click();
  await expect(shown(desk, 'The import is complete.')).toBeVisible();
  expect(await server.database.query(`select from events where category = 'concert'`)).toHaveLength(
    300,
  );
  expect((await curator.get('/events?q=Hausmusik')).items).toMatchObject([{ placeId: hall.id }]);

  await desk.getByRole('button', { name: 'Done' }).click();
  await desk.getByRole('searchbox', { name: 'Search public events' }).fill('konzert 237');
  await desk.getByRole('switch', { name: 'Recommend Konzert 237' }).click();
  await expect.poll(async () => (await curator.get('/events/recommended')).items).toHaveLength(1);
  const discover = await open('/', { as: await server.member('Mara') });
  await expect(discover.getByRole('region', { name: 'Recommended' })).toContainText('Konzert 237');
  await expect(shown(discover, /^Konzert \d+$/).nth(1)).toBeVisible();
  await expect(shown(discover, /^Konzert \d+$/).first()).toHaveText('Konzert 237');
});
