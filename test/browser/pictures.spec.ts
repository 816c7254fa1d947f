import { HOUR, plus } from '@debei/core/time';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { at } from '../support/clock';
import { noisyImage, plainImage, uploadPicture } from '../support/pictures';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, field } from './steps/controls';
import { chooseFile } from './steps/pictures';

const poster = () => plainImage(600, 900).png().toBuffer();

test('a host adds a picture, and their guest sees all of it', async ({ server, open }) => {
  const [mara, jonas] = [await server.member('Mara'), await server.member('Jonas')];
  await server.befriend(mara, jonas);
  const form = await open(`/events/new?title=Birthday&inviteeIds=${jonas.id}`, { as: mara });
  await chooseFile(form, 'Add a picture', Buffer.from('no picture'));
  await expect(shown(form, 'The picture must be')).toBeVisible();
  await chooseFile(form, 'Add a picture', await poster());
  await field(form, 'Picture credit').fill('Photo: Lea');
  await button(form, 'Done').click();
  await button(form, 'Save').click();
  await expect(button(form, 'Show the whole picture')).toContainText('Photo: Lea');

  const guest = await open(form.url(), { as: jonas });
  await button(guest, 'Show the whole picture').click();
  const viewer = guest.getByRole('dialog', { name: 'Picture' });
  await expect(viewer.locator('img[src^="blob:"]')).toHaveJSProperty('naturalHeight', 900);
  await expectAccessible(guest);
  await button(viewer, 'Close').click();

  await button(form, 'Edit').first().click();
  await button(form, 'Edit picture').click();
  await button(form, 'Remove picture').click();
  await button(form, 'Save').click();
  await expect(button(guest, 'Show the whole picture')).toBeHidden();
});

test('a curator sets price, tickets and doors, and marks it sold out', async ({ server, open }) => {
  const { id } = await server.publicEvent({ startAt: at('2027-06-20 20:00') });
  const page = await open(`/events/${id}/edit`, { as: await server.curator() });
  await field(page, 'Price').fill('€18');
  await field(page, 'Ticket shop').fill('tickets.example/jazz');
  await page.getByLabel('Doors', { exact: true }).fill('21:00');
  await expect(shown(page, 'Doors open before the start')).toBeVisible();
  await page.getByLabel('Doors', { exact: true }).fill('18:30');
  await page.getByRole('checkbox', { name: 'Sold out' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, '€18 · Doors at 18:30')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Tickets at tickets.example' })).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('event-row')).toContainText('Sold out');
});

test('Discover loads under 400 kB of pictures for thirty rows and the tiles above', async ({
  server,
  open,
}) => {
  const mara = await server.member('Mara');
  const picture = await uploadPicture(mara, noisyImage().jpeg().toBuffer());
  const ids = Array.from({ length: 30 }, () => randomUUID());
  await server.database.query(
    `insert into pictures select (json_populate_record(pictures, json_build_object('id', copy))).*
     from pictures, unnest($1::uuid[]) copy`,
    [ids],
  );
  await server.publicEvents(
    ids.map((id, index) => ({
      title: `Concert ${index + 1}`,
      startAt: plus(at('2027-06-20 10:00'), index * HOUR),
      recommended: true,
      picture: { ...picture, id },
    })),
  );
  const page = await open('/api/health', { as: mara });
  const bytes = new Map<string, number>();
  page.on('response', (reply) => {
    if (reply.url().includes('/api/pictures/'))
      bytes.set(reply.url(), Number(reply.headers()['content-length']));
  });
  await page.goto('/');
  await page.getByTestId('event-row').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(bytes.has(`${server.url}/api/pictures/${ids.at(-1)}/row`)).toBe(true);
  }).toPass({ intervals: [150], timeout: 30_000 });
  expect(bytes.size).toBeGreaterThan(20);
  expect([...bytes.values()].reduce((sum, size) => sum + size)).toBeLessThan(400_000);
});

test("a profile's photo waits for Save, and a transparent one turns white", async ({
  server,
  open,
}) => {
  const mara = await server.member('Mara');
  const page = await open('/profile', { as: mara });
  async function choosePhoto() {
    await button(page, 'Edit profile').click();
    await chooseFile(page, 'Add a photo', await plainImage(900, 900, '#0000').png().toBuffer());
    await button(page, 'Change photo').waitFor();
  }
  await choosePhoto();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await choosePhoto();
  expect((await mara.get('/me')).avatarUrl).toBeNull();

  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const saved = await (await fetch((await mara.get('/me')).avatarUrl)).arrayBuffer();
  expect((await sharp(saved).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

test("Route in a phone's browser hands the position to its maps app", async ({ server, open }) => {
  const [as, { id }] = [await server.member('Mara'), await server.place()];
  for (const [userAgent, address] of [
    ['Mozilla/5.0 (Linux; Android 15)', 'geo:49.235,6.997?q=49.235,6.997(Alte%20Werft)'],
    ['Mozilla/5.0 (iPhone)', 'maps://?q=Alte%20Werft&ll=49.235,6.997'],
  ]) {
    const page = await open(`/places/${id}`, { as, userAgent });
    await button(page, 'Route').waitFor();
    // Caught before it leaves the page, since this computer has no such app.
    await page.evaluate(() =>
      navigation.addEventListener('navigate', (event) => {
        event.preventDefault();
        window.handedOver = event.destination.url;
      }),
    );
    await button(page, 'Route').click();
    await expect.poll(() => page.evaluate(() => window.handedOver)).toBe(address);
  }
});
