import { readFile } from 'node:fs/promises';
import { at } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button } from './steps/controls';
import {
  CLIPBOARD,
  answerButton,
  choose,
  copyShareLink,
  expectAnswer,
  pickTool,
} from './steps/event';

test('a public event: answering, live changes, its address and its calendar file', async ({
  server,
  open,
}) => {
  const [me, friend, stranger] = await Promise.all(
    ['Lea', 'Mara', 'Samir'].map((name) => server.member(name)),
  );
  await server.befriend(me, friend);
  const { id } = await server.publicEvent({
    title: 'Jazz night',
    startAt: at('2027-06-05 20:00'),
    endAt: at('2027-06-05 23:00'),
    place: await server.place(),
  });
  const path = `/events/${id}`;
  const page = await open(path, { as: me, permissions: CLIPBOARD });
  await expect(shown(page, 'Saturday, 20:00 to 23:00')).toBeVisible();

  await answerButton(page, 'Going').click();
  await expect.poll(() => me.get(path)).toMatchObject({ myAnswer: 'going' });
  await friend.post(`${path}/rsvp`, { answer: 'going' });
  await expect(shown(page, 'You and Mara')).toBeVisible();
  await expectAccessible(page);
  await stranger.post(`${path}/rsvp`, { answer: 'going' });
  await expect(shown(page, 'You, Mara and 1 other')).toBeVisible();

  const curating = await open(path, { as: await server.curator() });
  await curating.getByRole('switch', { name: 'Recommended' }).click();
  await expect(shown(page, 'Curator’s pick')).toBeVisible();

  await button(page, 'Map: Copy address').click();
  await expect(shown(page, 'Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Uferweg 1');

  const download = page.waitForEvent('download');
  await button(page, 'Add to my calendar').click();
  expect((await download).suggestedFilename()).toBe('Jazz night.ics');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('SUMMARY:Jazz night');

  await button(page, /^Guest list/).click();
  await expect(button(page, /^Mara/)).toBeVisible();
  await expect(shown(page, 'Samir')).toBeHidden();
});

// Renders on every frame would keep a slow phone from ever finishing a lazily loaded screen.
test('a skeleton pulses without a render', async ({ server, open }) => {
  const { id } = await server.publicEvent();
  const page = await open('/api/health', {
    reducedMotion: 'no-preference',
    as: await server.member(),
  });
  await page.route(`**/api/events/${id}*`, () => undefined);
  await page.goto(`/events/${id}`);
  await expect(button(page, 'Back')).toBeVisible();
  const skeleton = page.getByRole('progressbar', { name: 'Loading' }).last();
  const motion = () =>
    skeleton.evaluate(async (element) => {
      const before = element.innerHTML;
      for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame);
      const pulses = element.getAnimations({ subtree: true }).length > 0;
      return { pulses, renders: element.innerHTML !== before };
    });
  await expect.poll(motion).toEqual({ pulses: true, renders: false });
});

test('a host invites, sees who answered, removes a guest and resets the links', async ({
  server,
  open,
}) => {
  const [host, jonas, lea] = await Promise.all(
    ['Mara', 'Jonas', 'Lea'].map((name) => server.member(name)),
  );
  await server.befriend(host, jonas, lea);
  const { id } = await host.post('/events', { title: 'Barbecue', startAt: at('2027-06-05 18:00') });
  const path = `/events/${id}`;
  const page = await open(path, { as: host, permissions: CLIPBOARD });

  await button(page, 'Invite friends').click();
  for (const name of ['Jonas', 'Lea']) await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await button(page, 'Invite 2 people').click();

  await button(page, /^Guest list/).click();
  await expect(page.getByRole('heading', { name: 'No answer yet' })).toBeVisible();
  await jonas.post(`${path}/rsvp`, { answer: 'no' });
  await expect(page.getByRole('heading', { name: 'Not coming' })).toBeVisible();
  await expectAccessible(page);

  const invited = await open(path, { as: lea });
  await expect(shown(invited, 'Mara invited you')).toBeVisible();
  await button(page, /^Lea/).click();
  await choose(page, 'Remove from event');
  await button(page, 'Remove').click();
  await expect(shown(invited, 'This event is no longer available')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No answer yet' })).toBeHidden();

  await button(page, 'Back').click();
  const oldLink = await copyShareLink(page);
  await pickTool(page, 'Reset links');
  await choose(page, 'Reset links');
  await expect(shown(page, 'Links reset')).toBeVisible();
  expect((await fetch(oldLink)).status).toBe(410);
  expect((await fetch(await copyShareLink(page))).status).toBe(200);
});

test('a series: answers for one date or all, skipping a date, cancelling every date', async ({
  server,
  open,
}) => {
  const host = await server.member('Mara');
  const { id } = await host.post('/events', {
    title: 'Kick-about',
    startAt: at('2027-06-03 18:00'),
    recurrence: 'weekly',
    recurrenceUntil: '2027-07-01',
  });
  const page = await open(`/events/${id}`, { as: host });
  const dates = page.getByRole('group', { name: 'Dates' }).getByRole('button');
  await expect(shown(page, 'until 24 Jun')).toBeVisible();

  await dates.nth(1).click();
  await answerButton(page, 'No').click();
  await expectAccessible(page);
  await choose(page, 'Only this date');
  await expect(dates).toContainText(['1 going', '0 going', '1 going', '1 going']);

  await dates.nth(2).click();
  await expectAnswer(page, 'Going');
  await button(page, /^Skip this date/).click();
  await choose(page, 'Skip date');
  await expect(dates).toContainText(['1 going', '0 going', 'Skipped', '1 going']);
  await expect(shown(page, 'Thursday, 17 June is skipped')).toBeVisible();
  await expectAccessible(page);
  await dates.nth(2).click();
  await choose(page, 'Restore date');

  await answerButton(page, 'Going').click();
  await choose(page, 'All dates');
  await expect(dates).toContainText(['1 going', '1 going', '1 going', '1 going']);
  await expect
    .poll(() => host.get(`/events/${id}?occurrenceDate=2027-06-10`))
    .toMatchObject({ myAnswer: 'going' });

  await pickTool(page, 'Cancel series');
  await expect(shown(page, 'This ends every date')).toBeVisible();
  await choose(page, 'Cancel series');
  await expect(shown(page, 'This event is cancelled')).toBeVisible();
});
