import { HOUR } from '@debei/core/time';
import type { Locator, Page } from '@playwright/test';
import { at } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { agendaRows, dayButton } from './steps/calendar';
import { button, tab } from './steps/controls';
import { answerButton, choose, expectAnswer } from './steps/event';
import { planEvent } from './steps/event-form';

const GREEN = 'rgb(46, 125, 50)';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const toggle = (page: Page, name: string) => page.getByRole('checkbox', { name });

async function drag(from: Locator, right: number, down: number) {
  const { mouse } = from.page();
  await from.hover({ position: { x: 20, y: 20 } });
  const { x, y } = await from.boundingBox();
  await mouse.down();
  await mouse.move(x + 20 + right, y + 20 + down, { steps: 8 });
  await mouse.up();
}

test('acceptance 4: a series of four weeks has four dates, and "no" to the second leaves the others', async ({
  server,
  open,
}) => {
  const page = await open('/calendar', { as: await server.member('Jonas') });
  await dayButton(page, '3 June').click();
  await button(page, 'Plan something').click();
  await planEvent(page, { title: 'Football', weeks: 4 });
  await button(page, 'Back').click();

  await button(page, 'Show the whole month').click();
  await expect(page.getByRole('button', { name: '1 plan of yours' })).toHaveText([
    '3',
    '10',
    '17',
    '24',
  ]);
  await dayButton(page, '10 June').click();
  await agendaRows(page, 'Football').click();
  await answerButton(page, 'No').click();
  await choose(page, 'Only this date');
  await expectAnswer(page, 'No');
  await button(page, 'Back').click();

  await expect(agendaRows(page, 'Football')).toContainText('You declined');
  for (const date of ['3 June', '17 June', '24 June']) {
    await dayButton(page, date).click();
    await expect(heading(page, `Thursday, ${date}`)).toBeVisible();
    await expect(agendaRows(page)).toHaveText(/Football1 going$/);
  }
});

test('acceptance 10: a friend sees "tonight, games" on Friends and Calendar until it ends', async ({
  server,
  open,
  travel,
}) => {
  const [jonas, mara] = [await server.member('Jonas'), await server.member('Mara')];
  await server.befriend(jonas, mara);
  const his = await open('/friends', { as: jonas });
  const hers = await open('/calendar', { as: mara });

  await button(hers, 'I’m free').click();
  await hers.getByRole('radio', { name: 'Tonight' }).click();
  await hers.getByRole('radio', { name: 'Games' }).click();
  await button(hers, 'Save').click();
  await expect(button(hers, 'You’re free')).toBeVisible();

  const onFriends = button(his, 'Mara Tonight · Games');
  const onCalendar = button(his, 'Mara is free Tonight · Games');
  await expect(onFriends).toBeVisible();
  await tab(his, 'Calendar').click();
  await expect(onCalendar).toBeVisible();
  await expect(button(his, 'Plan with Mara')).toBeVisible();
  await dayButton(his, '4 June').click();
  await expect(onCalendar).toBeHidden();
  await dayButton(his, '1 June').click();
  await expect(onCalendar).toBeVisible();

  await travel(16 * HOUR);
  await expect(onCalendar).toBeHidden();
  await button(his, 'Today').click();
  await expect(heading(his, 'Wednesday, 2 June')).toBeVisible();
  await expect(onCalendar).toBeHidden();
  await tab(his, 'Friends').click();
  await expect(button(his, 'Mara @mara')).toBeVisible();
  await expect(onFriends).toBeHidden();
  await expect(button(hers, 'I’m free')).toBeVisible();
});

test('acceptance 11: an event of a green group shows green in the Calendar', async ({
  server,
  open,
}) => {
  const [jonas, mara] = [await server.member('Jonas'), await server.member('Mara')];
  await server.befriend(jonas, mara);
  const page = await open('/friends', { as: jonas });
  await button(page, /^New group/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kickers');
  await page.getByRole('radio', { name: 'Green' }).click();
  await button(page, 'Create group').click();

  await tab(page, 'Calendar').click();
  await dayButton(page, '5 June').click();
  await button(page, 'Create event').click();
  await planEvent(page, { title: 'Football', group: 'Kickers' });
  await button(page, 'Back').click();

  const row = agendaRows(page, 'Football');
  await expect(row).toContainText('Kickers');
  await expect(row.getByTestId('source-bar')).toHaveCSS('background-color', GREEN);
  await expect(dayButton(page, '5 June').getByTestId('dot')).toHaveCSS('background-color', GREEN);
});

test('a full day keeps own plans first, an invitation takes one tap, and toggles are remembered', async ({
  server,
  open,
}) => {
  const [jonas, lea] = [await server.member('Jonas'), await server.member('Lea')];
  await server.befriend(jonas, lea);
  const place = await server.place();
  await jonas.post('/events', {
    title: 'Cards',
    startAt: at('2027-06-01 22:00'),
    placeId: place.id,
  });
  await server.publicEvents(
    Array.from({ length: 45 }, (_, index) => ({
      title: `Reading ${index + 1}`,
      startAt: at(`2027-06-01 15:${index + 10}`),
    })),
  );
  const page = await open('/calendar', { as: jonas });
  await expect(agendaRows(page)).toHaveText([/Cards.*°/, /Reading 1/, /Reading 2/, /Reading 3/]);

  const dinner = { title: 'Dinner', startAt: at('2027-06-01 19:00'), inviteeIds: [jonas.id] };
  const { id } = await lea.post('/events', dinner);
  const invitations = page.getByRole('region', { name: 'Invitations' });
  await expect(invitations).toContainText('Lea invites you');
  await expect(agendaRows(page, 'Dinner')).toContainText('By Lea');
  await expectAccessible(page);
  await button(invitations, 'No').click();
  await expect(agendaRows(page, 'Dinner')).toContainText('You declined');
  await button(page, 'Undo').click();
  await button(invitations, 'Going').click();
  await expect(agendaRows(page, 'Dinner')).toContainText('2 going');
  await expect(invitations).toBeHidden();
  await lea.post(`/events/${id}/cancel`);
  await expect(agendaRows(page, 'Dinner')).toContainText('Cancelled');

  await button(page, '42 more public events').click();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(agendaRows(page, 'Reading 45')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 15_000 });
  await button(page, 'Show fewer').click();

  await toggle(page, 'Public').click();
  await toggle(page, 'Mine').click();
  await expect(heading(page, 'This day’s events are hidden')).toBeVisible();
  await page.waitForFunction(() =>
    Object.values(localStorage).some((kept) => /own\W+false/.test(kept)),
  );
  await page.reload();
  await expect(toggle(page, 'Public')).not.toBeChecked();
  await expect(toggle(page, 'Friends')).toBeChecked();
  await button(page, 'Show everything').click();
  await expect(agendaRows(page)).toHaveCount(5);
});

test('the month folds and turns by drag, keeps Saarland’s days in New York, and works offline', async ({
  server,
  open,
}) => {
  const mara = await server.member('Mara');
  const party = { startAt: at('2027-06-11 23:00'), endAt: at('2027-06-12 05:00') };
  await mara.post('/events', { ...party, title: 'Party' });
  await mara.post('/events', { title: 'Stargazing', startAt: '2027-06-11T22:30:00Z' });
  await mara.post('/events', { title: 'Hike', startAt: at('2027-07-17 10:00') });
  await server.publicEvent({ startAt: at('2027-07-17 20:00') });
  const page = await open('/calendar', { as: mara });
  // July's grid.
  await page.waitForFunction(() => /from\W+2027-06-28/.test(localStorage['debei.offlineCache']));
  await expect(dayButton(page, '12 June')).toBeHidden();

  await drag(dayButton(page, '4 June'), 0, 160);
  await expect(button(page, 'Show one week')).toBeVisible();
  await expect(heading(page, 'Tuesday, 1 June')).toBeVisible();
  await expectAccessible(page);
  await drag(dayButton(page, '30 June'), 0, -160);
  await expect(button(page, 'Show the whole month')).toBeVisible();
  await drag(dayButton(page, '5 June'), -160, 0);
  await expect(heading(page, 'Tuesday, 8 June')).toBeVisible();
  await dayButton(page, '11 June').click();
  await expect(agendaRows(page)).toHaveText([/23:0005:00Party/]);

  await page.context().setOffline(true);
  await dayButton(page, '12 June').click();
  await expect(agendaRows(page)).toHaveText([/until05:00Party/, /00:30Stargazing/]);
  await button(page, 'Show the whole month').click();
  await button(page, 'Next month').click();
  await dayButton(page, '17 July').click();
  await expect(agendaRows(page)).toHaveText([/Hike/]);
  await expect(shown(page, '1 public event will show when you’re back online.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(agendaRows(page, 'Public event')).toBeVisible();
  await button(page, 'Today').click();
  await expect(heading(page, 'June 2027')).toBeVisible();
});
