import { HOUR } from '@debei/core/time';
import { GROUP_COLORS } from '@debei/core/vocabulary';
import type { Page } from '@playwright/test';
import { at } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, tab } from './steps/controls';
import { saveEvent } from './steps/event-form';

const dialog = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });

test('a member asks by username, is accepted live, then blocks and unblocks', async ({
  server,
  open,
}) => {
  const his = await open('/friends', { as: await server.member('Jonas') });
  const hers = await open('/friends', { as: await server.member('Mara') });
  await expect(shown(his, 'Don’t know anyone yet?')).toBeVisible();
  await expectAccessible(his);

  await button(his, 'Find friends').click();
  const username = his.getByRole('textbox', { name: 'Username' });
  await username.fill('marra');
  await button(his, 'Send request').click();
  await expect(shown(his, 'Nobody has that username.')).toBeVisible();
  await username.fill(' @MARA');
  await username.press('Enter');
  await expect(button(his, 'Withdraw request to Mara')).toBeVisible();
  await expectAccessible(his);

  await expect(tab(hers, 'Friends, 1 new')).toBeVisible();
  await button(hers, 'Accept Jonas').click();
  await expect(button(hers, 'Add friends')).toBeVisible();
  await expect(button(his, 'Withdraw request to Mara')).toBeHidden();

  await button(his, 'Back').click();
  await button(his, 'Mara @mara').click();
  await expectAccessible(his);
  await button(his, 'Block').click();
  await button(dialog(his, 'Block Mara?'), 'Block').click();
  await expect(shown(hers, 'Better together')).toBeVisible();
  await his.goto('/blocked');
  await button(his, 'Unblock Mara').click();
  await expect(shown(his, 'You haven’t blocked anyone')).toBeVisible();
  await expectAccessible(his);
});

test('a group is created, renamed, joined, left and deleted', async ({ server, open }) => {
  const [jonas, mara, lea] = await Promise.all(
    ['Jonas', 'Mara', 'Lea'].map((name) => server.member(name)),
  );
  await server.befriend(jonas, mara, lea);
  const his = await open('/friends', { as: jonas });
  const hers = await open('/friends', { as: mara });

  await button(his, /^New group/).click();
  await button(his, 'Create group').click();
  await expect(shown(his, 'Required')).toBeVisible();
  await his.getByRole('textbox', { name: 'Name' }).fill('Kickers');
  await his.getByRole('radio', { name: 'Teal' }).click();
  await his.getByRole('checkbox', { name: 'Mara' }).click();
  await expectAccessible(his);
  await button(his, 'Create group').click();
  await button(his, 'Kickers 2 members').click();
  await button(hers, 'Kickers 2 members').click();
  expect((await mara.get('/groups')).items).toMatchObject([{ color: GROUP_COLORS.teal }]);

  await button(his, 'Edit group').click();
  await his.getByRole('textbox', { name: 'Name' }).fill('Thursday kickers');
  await button(his, 'Save').click();
  await button(his, 'Add members').click();
  await his.getByRole('checkbox', { name: 'Lea' }).click();
  await button(his, 'Add 1').click();
  await expect(hers.getByRole('heading', { name: 'Thursday kickers' })).toBeVisible();
  await expect(button(hers, 'Edit group')).toBeHidden();
  await expectAccessible(his);

  await button(hers, 'Lea @lea').click();
  await button(hers, 'Add friend').click();
  await expect(shown(hers, 'Request sent')).toBeVisible();
  await button(dialog(hers, 'Lea'), 'Close').click();

  await button(his, 'Lea @lea').click();
  await button(his, 'Remove from group').click();
  await button(his, 'Remove').click();
  await button(his, 'Leave group').click();
  await expect(shown(his, 'The group passes to Mara')).toBeVisible();
  await button(dialog(his, 'Leave Thursday kickers?'), 'Leave group').click();
  await expect(shown(his, 'Invite your team')).toBeVisible();

  await expect(hers.getByRole('button', { name: '@' })).toHaveCount(1);
  await button(hers, 'Delete group').click();
  await button(dialog(hers, 'Delete Thursday kickers?'), 'Delete group').click();
  await expect(shown(hers, 'Invite your team')).toBeVisible();
});

test('a friend sees "tonight, games" on Friends until it ends, offline too', async ({
  server,
  open,
  travel,
}) => {
  const [jonas, mara] = [await server.member('Jonas'), await server.member('Mara')];
  await server.befriend(jonas, mara);
  const his = await open('/friends', { as: jonas });
  const hers = await open('/friends', { as: mara });
  await expect(shown(his, '@mara')).toBeVisible();

  await button(hers, 'I’m free').click();
  await hers.getByRole('radio', { name: 'Pick a time' }).click();
  await hers.getByLabel('Start time').fill('20:00');
  await hers.getByLabel('End time').fill('19:00');
  await button(hers, 'Save').click();
  await expect(shown(hers, 'End must be after start')).toBeVisible();
  await expectAccessible(hers);
  await hers.getByLabel('End time').fill('01:00');
  await button(hers, 'Save').click();
  await expect(shown(his, 'Today 20:00 – 01:00')).toBeVisible();

  await button(hers, 'Change when you’re free').click();
  await expect(shown(hers, 'This replaces: Today 20:00 – 01:00')).toBeVisible();
  await hers.getByRole('radio', { name: 'Tonight' }).click();
  await hers.getByRole('radio', { name: 'Games' }).click();
  await hers.getByRole('textbox', { name: 'Note' }).fill('Cards <b>at mine</b>?');
  await button(hers, 'Save').click();
  await expect(button(his, 'Mara Tonight · Games Cards <b>at mine</b>?')).toBeVisible();
  await expect(shown(hers, 'Tonight · Games')).toBeVisible();

  await his.context().setOffline(true);
  await travel(15 * HOUR);
  await expect(shown(his, 'Tonight · Games')).toBeVisible();
  await travel(HOUR);
  await expect(shown(his, 'Free to meet')).toBeHidden();
  await expect(shown(his, '@mara')).toBeVisible();
  await expect(button(hers, 'I’m free')).toBeVisible();
});

test('a free friend is invited to a fitting event, and to a plan in two taps', async ({
  server,
  open,
}) => {
  const [jonas, mara] = [await server.member('Jonas'), await server.member('Mara')];
  await server.befriend(jonas, mara);
  await mara.put('/availability', {
    from: at('2027-06-01 18:00'),
    to: at('2027-06-02 04:00'),
    mood: 'games',
  });
  const quiz = await server.publicEvent({
    title: 'Pub quiz',
    category: 'games',
    startAt: at('2027-06-01 19:00'),
  });
  const his = await open('/friends', { as: jonas });

  await button(his, 'Invite Mara to Pub quiz').click();
  await expect(shown(his, 'Invited')).toBeVisible();
  await expectAccessible(his);
  expect(await mara.get(`/events/${quiz.id}`)).toMatchObject({ invitedBy: { id: jonas.id } });

  await button(his, 'Plan with Mara').click();
  const path = `/events/${await saveEvent(his)}`;
  expect(await mara.get(path)).toMatchObject({
    title: 'Let’s play',
    category: 'games',
    startAt: at('2027-06-01 18:00'),
    visibility: 'private',
  });
  const hers = await open(path, { as: mara });
  await expect(shown(hers, /Jonas invited you/)).toBeVisible();
});
