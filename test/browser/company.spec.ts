import { DAY } from '@debei/core/time';
import { chatAmong, say } from '../support/chat';
import { at } from '../support/clock';
import { publish } from '../support/curation';
import { expect, expectAccessible, shown, test } from './fixtures';
import { bubble, expectMessages, write } from './steps/chat';
import { button, field } from './steps/controls';
import { answerButton, choose, CLIPBOARD } from './steps/event';

test('someone with no friends finds a meetup, and a friend there', async ({
  server,
  open,
  travel,
}) => {
  const [finn, host] = [
    await server.member('Finn', { interests: ['games', 'food'] }),
    await server.member('Mara'),
  ];
  const lea = await server.member('Lea', { interests: ['games'] });
  await server.publicEvent({ title: 'Organ recital' });
  const meetup = await chatAmong(server, host, [], {
    title: 'Games night',
    visibility: 'public-request',
  });
  await say(host, meetup, 'Among friends');
  await publish(await server.curator(), meetup);
  await lea.post(`${meetup.path}/rsvp`, { answer: 'going', openToMeet: true });
  await say(lea, meetup, 'Anyone new here?');

  const page = await open('/friends', { as: finn });
  await button(page, /Don’t know anyone yet/).click();
  await expect(page.getByTestId('event-row')).toHaveText([/Games night/]);
  await page.getByTestId('event-row').click();
  await expect(shown(page, /One person here would like to meet people/)).toBeVisible();
  await answerButton(page, 'Going').click();
  const switcher = page.getByRole('switch', { name: /I’d like to meet people/ });
  await expect(switcher).not.toBeChecked();
  await switcher.click();
  await expect(button(page, /Lea.*You both like: Games/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Chat($|,)/).click();
  await expectMessages(page, ['Anyone new here?']);
  await bubble(page, 'Anyone new here?').getByText('Lea').click();
  await expect(button(page, 'Add friend')).toBeVisible();

  await travel(2 * DAY);
  await page.goto('/friends');
  await button(page, 'Send Lea a friend request').click();
  await expect(shown(page, 'Sent requests')).toBeVisible();
  await lea.post(`/friends/requests/${(await lea.get('/friends/requests')).items[0].id}/accept`);
  await expect(shown(page, 'All friends')).toBeVisible();
  await expect(shown(page, '@lea')).toHaveCount(1);

  await host.post('/friends/requests', { username: finn.username });
  await button(page, 'Decline Mara').click();
  await expect(button(page, 'Accept Mara')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, 'Accept Mara')).toBeVisible();
});

test('a stranger joins a team by its link, and friends meet before a concert', async ({
  server,
  open,
}) => {
  const [jonas, nele, finn] = [
    await server.member('Jonas'),
    await server.member('Nele'),
    await server.member('Finn'),
  ];
  await server.befriend(jonas, nele);
  const group = await server.group(jonas);
  await jonas.post('/events', {
    title: 'Weekly game',
    startAt: at('2027-06-03 18:00'),
    recurrence: 'weekly',
    groupId: group.id,
    wholeGroup: true,
  });

  const page = await open(`/groups/${group.id}`, { as: jonas, permissions: CLIPBOARD });
  await button(page, /Invite by link/).click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  const joining = await open(await page.evaluate(() => navigator.clipboard.readText()), {
    as: finn,
  });
  await button(joining, 'Join group').click();
  await button(joining, /Weekly game/).click();
  await expect(answerButton(joining, 'Going')).toBeVisible();
  await expect(shown(page, '@finn')).toBeVisible();

  const concert = await server.publicEvent({
    title: 'Jazz',
    startAt: at('2027-06-05 20:00'),
    place: await server.place(),
  });
  await nele.post(`/events/${concert.id}/rsvp`, { answer: 'going' });
  await page.goto(`/events/${concert.id}`);
  await button(page, /Meet beforehand/).click();
  await expect(field(page, 'Title')).toHaveValue('Before: Jazz');
  await button(page, 'Save').click();
  await button(page, /Jazz.*Afterwards/).click();
  await expect(page).toHaveURL(`/events/${concert.id}`);
  expect((await nele.get('/calendar/invitations')).items).toMatchObject([
    { startAt: at('2027-06-05 19:00'), placeName: 'Alte Werft', visibility: 'private' },
  ]);
});

test('a plan and its chat that were never opened can be read offline', async ({ server, open }) => {
  const [host, nele] = [await server.member('Jonas'), await server.member('Nele')];
  const plan = await chatAmong(server, host, [nele], { description: 'Ring twice' });
  await say(host, plan, 'First');
  const page = await open('/chats', { as: nele });
  const kept = [plan.path, `${plan.path}/messages`].map(async (path) =>
    (
      await page.waitForResponse((reply) => new URL(reply.url()).pathname === `/api${path}`)
    ).finished(),
  );
  await Promise.all(kept);
  await say(host, plan, 'Second');
  await expect(shown(page, 'Jonas: Second')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await page.route('**/api/**', (route) => route.abort());
  await page.getByTestId('chat-row').click();
  await expectMessages(page, ['First', 'Second']);
  await write(page, 'Never mind');
  await bubble(page, 'Never mind').click();
  await choose(page, 'Discard');
  await expectMessages(page, ['First', 'Second']);
  await button(page, /^Indoor football/)
    .filter({ visible: true })
    .click();
  await expect(shown(page, 'Ring twice')).toBeVisible();
});
