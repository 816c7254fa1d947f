import { MINUTE } from '@debei/core/time';
import { at } from '../support/clock';
import { askForMail, newestMail, signIn } from '../support/mailbox';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, field, tab } from './steps/controls';
import { askForLink, signUp, skipSetup } from './steps/sign-up';

const [OLD, NEW] = ['lyoner im ring', 'dibbelabbes 66'];

test.use({ serverOptions: { env: { PRIVACY_URL: 'https://example.org/privacy' } } });

test('acceptance 1: signing up and skipping Setup opens Discover without personalisation', async ({
  server,
  open,
}) => {
  const page = await open('/');
  await expect(page.getByRole('link')).toHaveText(['Privacy']);
  await field(page, 'E-mail address').fill('mara@example');
  await button(page, 'Send sign-in link').click();
  await expect(shown(page, 'Enter an address like')).toBeVisible();
  await expectAccessible(page);

  await signUp(page, server, 'mara@example.org');
  await skipSetup(page);
  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();

  await page.reload();
  await tab(page, 'Profile').click();
  await expect(shown(page, 'No interests chosen yet')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Personal recommendations' })).not.toBeChecked();
});

test('a guest opens the mail in another browser, late at first, and one tap in Setup leads to the event', async ({
  server,
  open,
  travel,
}) => {
  const host = await server.member('Mara');
  const { id } = await host.post('/events', { title: 'Barbecue', startAt: at('2027-06-05 18:00') });
  const { token } = await host.post(`/events/${id}/invite-link`);
  const late = await askForLink(
    await open(`/sign-in?invite=${token}`),
    server,
    'guest@example.org',
  );
  await travel(16 * MINUTE);

  const page = await open(late.link);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'This link no longer works')).toBeVisible();
  await button(page, 'Get a new link').click();
  const { link } = await askForLink(page, server, 'guest@example.org');
  await expectAccessible(page);

  const otherTab = await page.context().newPage();
  await otherTab.goto(link);
  await expect(button(otherTab, 'Sign in')).toBeVisible();
  await expectAccessible(otherTab);
  expect(await server.stores.users.byEmail('guest@example.org')).toBeUndefined();
  await button(otherTab, 'Sign in').click();
  await expect(button(page, 'Straight to the event')).toBeVisible();
  await field(otherTab, 'Name').fill('Samir');
  expect((await host.get(`/events/${id}`)).counts.going).toBe(2);
  await button(otherTab, 'Straight to the event').click();
  for (const each of [otherTab, page]) await expect(each).toHaveURL(new RegExp(`/events/${id}`));
  expect((await server.stores.users.byEmail('guest@example.org')).displayName).toBe('Samir');
});

test('a password is chosen at sign-up, used after signing out, and reset', async ({
  server,
  open,
}) => {
  const email = 'jonas@example.org';
  const page = await open('/');
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Sign in with password').click();
  await button(page, 'Create account').click();
  await button(page, 'Send code').click();
  await field(page, 'Code from the e-mail').fill('0000-0000');
  await expect(shown(page, 'This code is wrong')).toBeVisible();
  await field(page, 'Code from the e-mail').fill(newestMail(server, email).code.toLowerCase());
  await field(page, 'Password').fill(OLD);
  await expectAccessible(page);
  await button(page, 'Create account').click();
  await skipSetup(page);

  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Sign in with password').click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(NEW);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'The e-mail address or password is wrong')).toBeVisible();
  await field(page, 'Password').fill(OLD);
  await field(page, 'Password').press('Enter');
  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();

  const laptop = await open('/');
  await button(laptop, 'Sign in with password').click();
  await button(laptop, 'Forgot your password?').click();
  await field(laptop, 'E-mail address').fill(email);
  await button(laptop, 'Send code').click();
  await field(laptop, 'Code from the e-mail').waitFor();
  await field(laptop, 'Code from the e-mail').fill(newestMail(server, email).code);
  await field(laptop, 'New password').fill(NEW);
  await button(laptop, 'Save and sign in').click();
  await expect(tab(laptop, 'Discover')).toBeVisible();
  await expect(button(page, 'Send sign-in link')).toBeVisible();
  await server.anonymous.post('/auth/password', { email, password: NEW });
});

test("a link for another account replaces the browser's session, and ends the earlier one", async ({
  server,
  open,
}) => {
  const [mara, lea] = [await server.member('Mara'), await server.member('Lea')];
  const phone = await signIn(server, mara.email);
  const page = await open((await askForMail(server, lea.email)).link, { as: mara });
  await expect(shown(page, `already signed in as ${mara.email}`)).toBeVisible();
  await button(page, 'Sign in with this link').click();
  await tab(page, 'Profile').click();
  await expect(shown(page, '@lea')).toBeVisible();
  expect((await mara.request('GET', '/me')).status).toBe(401);
  expect((await phone.request('GET', '/me')).status).toBe(200);
});
