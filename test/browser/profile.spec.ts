import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { newestMail } from '../support/mailbox';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, field, tab } from './steps/controls';

async function choosePhoto(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles({ name, mimeType: 'image/png', buffer });
}

test('Setup saves a name, a photo, interests and a town, and Profile shows them', async ({
  server,
  open,
}) => {
  await server.member('Mara');
  const newcomer = await server.member('Guest 7', { setupDone: false });
  const page = await open('/', { as: newcomer });

  await choosePhoto(page, 'broken.png', Buffer.from('no picture'));
  await expect(shown(page, 'The picture must be')).toBeVisible();
  const photo = sharp({ create: { width: 1200, height: 900, channels: 3, background: 'teal' } });
  await choosePhoto(page, 'me.png', await photo.png().toBuffer());
  await expect(page.locator('img[src*="/api/avatars/"]')).toHaveJSProperty('naturalWidth', 384);
  await field(page, 'Name').fill('Mara Klein');
  await field(page, 'Username').fill('Mara');
  await button(page, 'Next').click();
  await expect(shown(page, 'Already taken')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Username').fill('@mara.k');
  await button(page, 'Next').click();

  const personalise = page.getByRole('switch', { name: 'Personal recommendations' });
  await expect(personalise).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Concerts' }).click();
  await expect(personalise).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Next').click();

  await page.getByRole('radio', { name: 'My home town' }).click();
  await page.getByRole('searchbox').fill('voelkl');
  await page.getByRole('dialog').getByRole('radio').click();
  await expect(page.getByRole('radio', { name: 'My home town Völklingen' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Next').click();
  await expect(button(page, 'Continue')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Skip').click();

  await tab(page, 'Profile').click();
  await expect(shown(page, '@mara.k')).toBeVisible();
  await button(page, 'Interests Concerts').click();
  await page.getByRole('checkbox', { name: 'Games' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Concerts, Games')).toBeVisible();
  expect(await newcomer.get('/me')).toMatchObject({
    displayName: 'Mara Klein',
    interests: ['concert', 'games'],
    homeTown: 'Völklingen',
    personalise: true,
  });
});

test('Profile changes the name, the password, the language and the look, and downloads the data', async ({
  server,
  open,
}) => {
  const lea = await server.member('Lea');
  const page = await open('/profile', { as: lea });
  await button(page, 'Edit profile').click();
  await field(page, 'Name').fill('Lea <b>B.</b>');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Lea <b>B.</b>')).toBeVisible();

  await button(page, 'Set a password').click();
  await field(page, 'New password').fill('lyoner im ring');
  await button(page, 'Save').click();
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('forgotten');
  await field(page, 'New password').fill('dibbelabbes 66');
  await button(page, 'Save').click();
  await expect(shown(page, 'That’s not correct')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Forgot your password?').click();
  await expect(shown(page, `Sent to ${lea.email}`)).toBeVisible();
  await field(page, 'Code from the e-mail').fill(newestMail(server, lea.email).code);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await server.anonymous.post('/auth/password', { email: lea.email, password: 'dibbelabbes 66' });

  const download = page.waitForEvent('download');
  await button(page, /^Download my data/).click();
  const copy = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(copy.profile).toMatchObject({ email: lea.email, displayName: 'Lea <b>B.</b>' });

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect.poll(async () => (await lea.get('/me')).locale).toBe('de');
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Dunkel' })).toBeChecked();
  await button(page, 'Quellen und Lizenzen').click();
  await expect(shown(page, 'OpenStreetMap')).toBeVisible();
  await expectAccessible(page);
});
