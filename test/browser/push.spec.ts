import { MINUTE } from '@debei/core/time';
import { chatAmong } from '../support/chat';
import { memberWithPhone } from '../support/phones';
import { expect, expectAccessible, shown, test } from './fixtures';
import { bubble, write } from './steps/chat';
import { button } from './steps/controls';

test('acceptance 8: a message is pushed to the other member, unless they have muted the chat', async ({
  server,
  open,
  travel,
}) => {
  const mara = await server.member('Mara');
  const [jonas, lea] = [
    await memberWithPhone(server, 'Jonas'),
    await memberWithPhone(server, 'Lea'),
  ];
  const path = `${(await chatAmong(server, mara, [jonas, lea])).path}/chat`;
  const author = await open(path, { as: mara });
  await write(author, 'Who brings a ball?');
  await expect
    .poll(() => server.push.to(jonas.id), { timeout: 10_000 })
    .toMatchObject([
      { tokens: [jonas.phone], title: 'Indoor football', body: 'Mara: Who brings a ball?' },
    ]);

  const reader = await open(server.push.to(jonas.id)[0].path, { as: jonas });
  await expect(bubble(reader, 'Who brings a ball?')).toBeVisible();
  await button(reader, 'Mute chat').click();
  await expect.poll(() => jonas.get(path)).toMatchObject({ muted: true });
  await reader.close();

  await travel(MINUTE);
  await write(author, 'Anyone?');
  // Lea's push shows that this message's pushes have gone out.
  await expect.poll(() => server.push.to(lea.id)).toHaveLength(2);
  await expect
    .poll(() => server.database.query('select from graphile_worker.jobs where run_at <= now()'))
    .toEqual([]);
  expect(server.push.to(jonas.id)).toHaveLength(1);
});

test('the switches are saved, and a sign-out while offline ends the session later', async ({
  server,
  open,
}) => {
  const mara = await memberWithPhone(server, 'Mara');
  const page = await open('/profile', { as: mara });
  const signInPreloaded = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('/sign-in-'),
  );
  await expect(shown(page, 'Notifications are off')).toBeVisible();
  await page.getByRole('switch', { name: /Reminders/ }).click();
  await expect
    .poll(() => mara.get('/me'))
    .toMatchObject({ notifications: { reminders: false, chat: true } });
  await expectAccessible(page);

  await signInPreloaded;
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  const devices = () => server.stores.devices.ofUsers([mara.id]);
  expect(await devices()).toHaveLength(1);

  await page.context().setOffline(false);
  await expect.poll(devices).toEqual([]);
  expect((await mara.request('GET', '/me')).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(mara.token);
});
