import { at } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { button, field } from './steps/controls';
import { choose, expectAnswer } from './steps/event';
import { pickVenue, planEvent, saveEvent, typeAddress } from './steps/event-form';

const forecast = (page) => page.getByRole('region', { name: 'Weather' });

test('acceptance 3: an end before the start blocks saving', async ({ server, open }) => {
  const mara = await server.member('Mara');
  const page = await open('/events/new', { as: mara });
  const writes = [];
  page.on('request', (request) => request.method() === 'POST' && writes.push(request));
  await expect(field(page, 'Title')).toBeFocused();
  await field(page, 'Title').fill('Pizza');
  await field(page, 'End time').fill('18:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('End must be after start');
  await expectAccessible(page);

  await field(page, 'End time').fill('21:00');
  await field(page, 'Start time').fill('08:00');
  await expect(field(page, 'End time')).toHaveValue('10:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Must not be in the past');
  expect(writes).toEqual([]);

  const id = await planEvent(page, { day: '2027-06-02' });
  await expectAnswer(page, 'Going');
  expect(await mara.get(`/events/${id}`)).toMatchObject({
    title: 'Pizza',
    startAt: at('2027-06-02 08:00'),
    endAt: at('2027-06-02 10:00'),
    visibility: 'private',
  });
});

test('acceptance 5: the weather card comes and goes with the place', async ({ server, open }) => {
  await server.place();
  const page = await open('/events/new?day=2027-06-02', { as: await server.member('Mara') });
  await field(page, 'Title').fill('Dancing');
  await expect(forecast(page)).toBeHidden();
  await pickVenue(page, 'Alte Werft');
  await button(page, 'Thursday, Sunny, 21°').click();
  await expect(forecast(page)).toContainText('21°');
  await button(page, /^Tomorrow, Partly cloudy/).click();
  await saveEvent(page);
  await expect(shown(page, 'Alte Werft, Saarbrücken')).toBeVisible();
  await expect(forecast(page)).toContainText('°');

  await button(page, 'Edit').first().click();
  await button(page, 'Clear Place').click();
  await saveEvent(page);
  await expect(page.getByRole('heading', { name: 'Dancing' })).toBeVisible();
  await expect(forecast(page)).toBeHidden();

  await button(page, 'Edit').first().click();
  await typeAddress(page, 'bei uns im Garten');
  await button(page, 'Choose town').click();
  await page.getByRole('radio', { name: 'Merzig' }).click();
  await expect(shown(page, 'Address in Merzig')).toBeVisible();
  await saveEvent(page);
  await expect(shown(page, 'bei uns im Garten, Merzig').first()).toBeVisible();
  await expect(forecast(page)).toContainText('°');
});

test('a weekly event for a group and one more friend', async ({ server, open }) => {
  const [mara, jonas, lea, samir] = await Promise.all(
    ['Mara', 'Jonas', 'Lea', 'Samir'].map((name) => server.member(name)),
  );
  await server.befriend(mara, jonas, lea, samir);
  const group = await server.group(mara, [jonas, lea]);
  const page = await open(`/events/new?groupId=${group.id}`, { as: mara });
  await field(page, 'Title').fill('Five-a-side');
  await page.getByRole('radio', { name: 'Sport' }).click();
  await page.getByRole('checkbox', { name: 'Weekly' }).click();
  await expect(shown(page, 'Every Tuesday')).toBeVisible();
  await page.getByRole('radio', { name: '8 weeks' }).click();
  await expect(shown(page, '8 dates, the last on Tue 20 Jul')).toBeVisible();
  await page.getByRole('radio', { name: 'Until a date' }).click();
  await field(page, 'Last date').fill('2027-06-22');
  await expect(shown(page, '4 dates, the last on Tue 22 Jun')).toBeVisible();
  await expectAccessible(page);

  await button(page, /Invite friends/).click();
  await expect(page.getByRole('checkbox', { name: 'Jonas' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Samir' }).click();
  await choose(page, 'Done');
  await expect(shown(page, 'Samir')).toBeVisible();
  await button(page, /^Visibility/).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Ask to make it public' }).click();

  const event = await mara.get(`/events/${await saveEvent(page)}`);
  expect(event).toMatchObject({
    category: 'sport',
    visibility: 'friends',
    review: 'pending',
    group: { color: group.color },
  });
  expect(event.occurrences.map(({ startAt }) => startAt)).toEqual(
    ['01', '08', '15', '22'].map((day) => at(`2027-06-${day} 19:00`)),
  );
  expect(event.unanswered.map(({ displayName }) => displayName).sort()).toEqual([
    'Jonas',
    'Lea',
    'Samir',
  ]);
});

test('a double tap and a retry after a lost reply make one event', async ({ server, open }) => {
  const curator = await server.curator();
  const page = await open('/events/new?visibility=public', { as: curator });
  await page.route(
    '**/api/events',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 500, json: { code: 'internal' } });
    },
    { times: 1 },
  );
  await field(page, 'Title').fill('Jaz night');
  await button(page, 'Save').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await field(page, 'Title').fill('Jazz night');
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('heading', { name: 'Jazz night' })).toBeVisible();
  expect((await curator.get('/events')).items).toMatchObject([{ title: 'Jazz night' }]);
});

test('leaving a changed form asks first, and going offline loses nothing', async ({
  server,
  open,
}) => {
  const place = await server.place();
  const page = await open(`/places/${place.id}`, { as: await server.member('Mara') });
  const plan = button(page, 'Plan something here');
  const goBack = () => page.evaluate(() => history.back());
  await plan.click();
  await expect(button(page, 'Place: Alte Werft')).toBeVisible();
  await button(page, 'Close').click();

  for (const leave of [() => button(page, 'Close').click(), goBack]) {
    await plan.click();
    await field(page, 'Title').fill('Dancing');
    await leave();
    await choose(page, 'Keep editing');
    await expect(field(page, 'Title')).toHaveValue('Dancing');
    await expect(page).toHaveURL(/events\/new/);
    await leave();
    await choose(page, 'Discard');
    await expect(page).toHaveURL(`/places/${place.id}`);
  }

  await plan.click();
  await field(page, 'Title').fill('Dancing');
  await expect(button(page, 'Start over')).toBeHidden();

  await page.context().setOffline(true);
  await expect(shown(page, 'You can save once you’re back online')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await page.context().setOffline(false);
  await saveEvent(page);
  await expect(page.getByRole('heading', { name: 'Dancing' })).toBeVisible();
  await goBack();
  await expect(plan).toBeVisible();
});

test('a curator duplicates a public event, and edits it beside another', async ({
  server,
  open,
}) => {
  const [curator, other] = [await server.curator(), await server.curator('Other')];
  const original = await server.publicEvent({
    title: 'Flea market',
    startAt: at('2027-05-22 10:00'),
  });
  const page = await open(`/events/new?copyOf=${original.id}`, { as: curator });
  await expect(field(page, 'Start date')).toHaveValue('2027-06-05');
  await page.getByRole('checkbox', { name: 'All day' }).click();
  await field(page, 'End date').fill('2027-06-06');
  await field(page, 'Organiser').fill('Town hall');
  await field(page, 'Link').fill('www.example.org/market');
  await page.getByRole('switch', { name: 'Recommended' }).click();
  await expectAccessible(page);
  const id = await saveEvent(page);

  await button(page, 'Edit').first().click();
  await field(page, 'Title').fill('Big flea market');
  const refetch = page.waitForResponse(`**/api/events/${id}*`);
  await other.patch(`/events/${id}`, { title: 'Market', description: 'Bring cash' });
  await refetch;
  await saveEvent(page);
  expect(id).not.toBe(original.id);
  expect(await other.get(`/events/${id}`)).toMatchObject({
    title: 'Big flea market',
    description: 'Bring cash',
    allDay: true,
    startAt: at('2027-06-05 00:00'),
    endAt: at('2027-06-07 00:00'),
    visibility: 'public',
    organiser: 'Town hall',
    link: 'https://www.example.org/market',
    recommended: true,
  });
});
