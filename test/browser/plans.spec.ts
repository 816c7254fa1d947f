import { DAY, HOUR } from '@debei/core/time';
import { askToConfirm } from '@debei/server/features/plans/asking';
import type { Page } from '@playwright/test';
import { at } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { agendaRows, dayButton } from './steps/calendar';
import { button, field } from './steps/controls';
import { answerButton, choose, expectAnswer } from './steps/event';
import { saveEvent } from './steps/event-form';

const option = (page: Page, date: string) =>
  page
    .getByRole('listitem')
    .filter({ has: page.getByRole('group', { name: date }), visible: true });

async function invite(page: Page, ...names: string[]) {
  await button(page, /^.*Invite friends/).click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await choose(page, 'Done');
}

test('a dinner finds its date', async ({ server, open }) => {
  const [nele, mara, tom] = await Promise.all(
    ['Nele', 'Mara', 'Tom'].map((name) => server.member(name)),
  );
  await server.befriend(nele, mara);
  await mara.post('/events', { title: 'Choir', startAt: at('2027-06-02 19:30') });

  const host = await open('/events/new', { as: nele });
  await field(host, 'Title').fill('Dinner');
  await host.getByRole('checkbox', { name: 'Let them vote' }).click();
  for (const day of ['Friday', 'Saturday', 'Today']) await button(host, day).click();
  await field(host, 'Start time on Saturday, 5 June').fill('18:00');
  await button(host, /^Place: /).click();
  await host.getByRole('searchbox').fill('Lindenallee 12, Homburg');
  await host.keyboard.press('Enter');
  await invite(host, 'Mara');
  const id = await saveEvent(host);
  await expect(shown(host, '3 days to choose from')).toBeVisible();

  const guest = await open('/calendar', { as: mara });
  await button(guest, 'Vote').click();
  await expect(option(guest, '2 June')).toContainText('You already have: Choir (19:30)');
  await expect(option(guest, '5 June')).toContainText(/\d+°/);
  await button(option(guest, '2 June'), 'No').click();
  await button(option(guest, '5 June'), 'Going').click();
  await expectAccessible(guest);
  await guest.context().setOffline(true);
  await guest.goBack();
  await dayButton(guest, '5 June').click();
  await agendaRows(guest, 'Tentative').click();
  await expect(option(guest, '5 June')).toContainText('2 can');
  await guest.context().setOffline(false);

  await tom.post(`/invites/${(await nele.post(`/events/${id}/invite-link`)).token}/accept`);
  await tom.post(`/events/${id}/rsvp`, { answer: 'maybe', occurrenceDate: '2027-06-05' });
  await expect(option(host, '5 June')).toContainText(/2 can · 1 maybe.*Best day/);
  await button(host, 'Pick the date').click();
  await choose(host, 'Pick Sat 5 Jun');

  await expect(shown(guest, 'Saturday, 18:00')).toBeVisible();
  await expectAnswer(guest, 'Going');
  await expect.poll(() => server.mailer.to(tom.email).at(-1)?.text).toContain('The date is set');

  await button(host, 'Plan it again').click();
  await expect(button(host, /Invite friends.*Tom/)).toBeVisible();
  const again = await nele.get(`/events/${await saveEvent(host)}`);
  expect(again.unanswered.map(({ displayName }) => displayName).sort()).toEqual(['Mara', 'Tom']);
});

test('a weekly game fills its places, with one player reached only by mail', async ({
  server,
  open,
  travel,
}) => {
  const [jonas, mara, ute, sven] = await Promise.all(
    ['Jonas', 'Mara', 'Ute', 'Sven'].map((name) => server.member(name)),
  );
  await server.befriend(jonas, mara, ute, sven);
  const utesMail = async (words: string) => {
    const find = () => server.mailer.to(ute.email).find(({ text }) => text.includes(words));
    await expect.poll(find).toBeTruthy();
    return /http\S+\/answer/.exec(find().text)[0];
  };

  const host = await open('/events/new', { as: jonas });
  await field(host, 'Title').fill('Football');
  await button(host, 'Thursday').click();
  await host.getByRole('checkbox', { name: 'Weekly' }).click();
  await host.getByRole('switch', { name: 'Confirm each week' }).click();
  await button(host, /^Limit and companions/).click();
  await host.getByLabel('Number of places').fill('3');
  await host.getByRole('radio', { name: '+1' }).click();
  await choose(host, 'Done');
  await invite(host, 'Mara', 'Ute', 'Sven');
  const path = `/events/${await saveEvent(host)}`;

  const player = await open(path, { as: mara });
  await answerButton(player, 'Going').click();
  await button(player, 'One more companion').click();
  await expect(shown(host, /^Full$/)).toBeVisible();

  const mailbox = await open(await utesMail('invites you'));
  await button(mailbox, /Going/).click();
  await expect(shown(mailbox, /waiting list/)).toBeVisible();
  await expect(shown(host, 'Full · 1 waiting')).toBeVisible();
  await expectAccessible(host);
  await button(player, 'One companion fewer').click();
  await utesMail('A place came free');

  await button(host, 'Remind').click();
  await choose(host, 'Remind');
  await expect(shown(host, 'Reminded today')).toBeVisible();
  await button(host, /^Guest list/).click();
  await button(host, /Sven/).click();
  await button(host.getByRole('group', { name: 'Answer for Thursday' }), 'Going').click();
  await expect(shown(host, 'No. 1 · Entered by the host')).toBeVisible();

  await travel(6 * DAY + 8 * HOUR);
  await askToConfirm.run(server.ctx);
  await mailbox.goto(await utesMail('Are you in this time?'));
  await button(mailbox, /Going/).click();
  await host.goto(path);
  await expect(shown(host, 'You and Ute')).toBeVisible();

  await button(host, /^Change this date/).click();
  await field(host, 'Start date').fill('2027-06-11');
  await button(host, 'Save').click();
  await expect(shown(host, 'Friday, 19:00')).toBeVisible();
  await expect.poll(() => server.mailer.to(ute.email).at(-1).text).toContain('11 June');
  await button(host, 'Edit').first().click();
  await field(host, 'Start time').fill('20:00');
  await button(host, 'Save').click();
  await expect(button(host, /^Change this date/)).toBeVisible();
  const { items } = await jonas.get('/calendar?from=2027-06-01&to=2027-06-20');
  expect(items.map(({ startAt }) => startAt)).toEqual(
    ['03 19:00', '11 19:00', '17 20:00'].map((time) => at(`2027-06-${time}`)),
  );
});

test('a double tap answers one invitation, not the next one too', async ({ server, open }) => {
  const [nele, mara] = [await server.member('Nele'), await server.member('Mara')];
  await server.befriend(nele, mara);
  for (const [title, day] of [
    ['Brunch', 3],
    ['Cinema', 4],
  ])
    await nele.post('/events', {
      title,
      startAt: at(`2027-06-0${day} 19:00`),
      inviteeIds: [mara.id],
    });
  const page = await open('/calendar', { as: mara });
  const { x, y } = await button(page, 'No').boundingBox();
  // However slow the machine, the second tap comes 300 ms after the first.
  await page.clock.setFixedTime(at('2027-06-01 12:05'));
  await page.mouse.click(x + 20, y + 20);
  await expect(page.getByRole('group', { name: 'Your answer to Cinema' })).toBeVisible();
  await page.clock.setFixedTime(at('2027-06-01 12:05:00.300'));
  await page.mouse.click(x + 22, y + 21);
  await expect(button(page, 'No')).toHaveAttribute('aria-pressed', 'false');
  expect((await mara.get('/calendar/invitations')).items).toMatchObject([{ title: 'Cinema' }]);

  await page.clock.setFixedTime(at('2027-06-01 12:05:01'));
  await page.mouse.click(x + 22, y + 21);
  await expect(shown(page, 'You declined: Cinema')).toBeVisible();
});
