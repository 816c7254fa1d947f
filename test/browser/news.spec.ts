import { party } from '../api/notices/party';
import { at } from '../support/clock';
import { expect, expectAccessible, shown, test } from './fixtures';
import { agendaRows, dayButton } from './steps/calendar';
import { button, tab } from './steps/controls';
import { choose, pickTool } from './steps/event';

test('a guest answers in the news, and sees a change until she has opened the event', async ({
  server,
  open,
}) => {
  const { mara, lea, path } = await party(server);
  const page = await open('/calendar', { as: lea });
  await expect(tab(page, 'Calendar, 1 new')).toBeVisible();
  await button(page, 'Chats and news, 1 new').click();
  await button(page.getByTestId('news-row'), 'Going').click();
  await expect.poll(() => lea.get(path)).toMatchObject({ myAnswer: 'going' });

  await mara.patch(path, { startAt: at('2027-06-06 19:00'), freeAddress: 'Homburg' });
  await expect(shown(page, '→ Homburg')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'Chats and news')).toBeVisible();
  await expect(tab(page, 'Calendar, 1 new')).toBeHidden();

  await dayButton(page, '6 June').click();
  await agendaRows(page, '→ Sun 6 Jun, 19:00').click();
  await expect(page.getByRole('heading', { name: 'Party' })).toBeVisible();
  await expect.poll(() => lea.get('/activity/unseen')).toEqual({ items: [], unread: 0 });
  await expect(page.getByRole('img', { name: 'Place: was Merzig, now Homburg' })).toBeVisible();
  await page.goBack();
  await expect(agendaRows(page, 'Party')).not.toContainText('→');

  await page.goto(`${path}/chat`);
  await expect(page.getByTestId('chat-line')).toContainText('Merzig → Homburg');
});

test('a guest who only reads mail answers there, and hears why it is cancelled', async ({
  server,
  open,
}) => {
  const { mara, lea, path, linkTo, mailsTo } = await party(server);
  await expect.poll(() => server.mailer.to(lea.email)).toHaveLength(1);
  const guest = await open(linkTo('answer', lea));
  await button(guest, 'Going').click();
  await expect(guest.getByRole('heading', { name: 'You’re going' })).toBeVisible();
  await expectAccessible(guest);

  const host = await open('/chats?tab=news', { as: mara });
  await shown(host, 'Lea and Jonas said yes.').click();
  await expect(host).toHaveURL(path);
  await pickTool(host, 'Cancel event');
  await host.getByLabel('Reason').fill('I have the flu');
  await choose(host, 'Cancel event');
  await expect(shown(host, 'Why it’s cancelled')).toBeVisible();
  await expect
    .poll(() => mailsTo(lea))
    .toMatchObject([{ text: expect.stringContaining('the flu') }]);

  await guest.goto(linkTo('unsubscribe', lea));
  await button(guest, 'Stop all e-mails').click();
  await expect(guest.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
});
