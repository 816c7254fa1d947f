import { removeMessage } from '@debei/server/features/chat/messages';
import { sendMessage } from '@debei/server/features/chat/send';
import { chatAmong, say, textsOf } from '../support/chat';
import type { TestServer } from '../support/test-server';
import { expect, expectAccessible, shown, test } from './fixtures';
import { bubble, composer, expectMessages, mark, write } from './steps/chat';
import { button } from './steps/controls';
import { choose, CLIPBOARD } from './steps/event';

async function football(server: TestServer) {
  const [jonas, mara] = [await server.member('Jonas'), await server.member('Mara')];
  const chat = await chatAmong(server, jonas, [mara]);
  return { jonas, mara, chat, path: `${chat.path}/chat` };
}

test('acceptance 9: a message written offline shows a clock, then appears once for all', async ({
  server,
  open,
}) => {
  const { jonas, mara, chat, path } = await football(server);
  const [writing, reading] = [await open(path, { as: mara }), await open(path, { as: jonas })];
  const otherTab = await writing.context().newPage();
  await otherTab.goto(path);
  await write(reading, 'Coming?');
  for (const tab of [writing, otherTab]) await expectMessages(tab, ['Coming?']);

  await writing.context().setOffline(true);
  await expect(shown(writing, 'Offline')).toBeVisible();
  await write(writing, 'In the tunnel');
  await write(otherTab, 'Five minutes');
  for (const tab of [writing, otherTab])
    await expect(tab.getByRole('img', { name: 'Waiting to be sent' })).toHaveCount(2);
  await write(reading, 'Hello?');
  await expectAccessible(writing);

  await writing.context().setOffline(false);
  const all = ['Coming?', 'Hello?', 'In the tunnel', 'Five minutes'];
  for (const page of [writing, otherTab, reading]) await expectMessages(page, all);
  await expect(mark(writing, 'In the tunnel', 'Sent')).toBeVisible();
  expect(textsOf((await jonas.get(`${chat.path}/messages`)).items)).toEqual(all);
});

test('from the badge into a chat: read, write, copy, mute, leave and return', async ({
  server,
  open,
}) => {
  const { jonas, mara, chat, path } = await football(server);
  const page = await open('/', { as: mara, permissions: CLIPBOARD });
  await expect(button(page, /^Chats and news/)).toBeVisible();
  const [rude] = await say(jonas, chat, '<b>Rude</b>', 'Gate 3');
  await button(page, 'Chats and news, 2 new').click();
  await expect(page.getByTestId('chat-row')).toContainText('Jonas: Gate 3');
  await expectAccessible(page);
  await page.getByTestId('chat-row').click();
  await expectMessages(page, ['<b>Rude</b>', 'Gate 3']);

  await server.write((tx) => removeMessage(tx, rude.id));
  await composer(page).click();
  for (const key of ['O', 'K', 'Shift+Enter', '!', 'Enter', 'B', 'y', 'e'])
    await page.keyboard.press(key);
  await expectMessages(page, ['Gate 3', 'OK\n!']);

  await bubble(page, 'Gate 3').click({ delay: 1000 });
  await expectAccessible(page);
  await choose(page, 'Copy text');
  await expect(shown(page, 'Text copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Gate 3');
  await button(page, 'Jonas').click();
  await expect(page.getByRole('dialog', { name: 'Jonas' })).toContainText('@jonas');
  await choose(page, 'Close');

  await button(page, 'Mute chat').click();
  await expect.poll(() => mara.get(path)).toMatchObject({ muted: true, unread: 0 });
  await button(page, 'Back').click();
  await expect(page.getByTestId('chat-row')).toHaveAccessibleName(/Draft: Bye Muted$/);
  await page.getByTestId('chat-row').click();
  await expect(composer(page)).toHaveValue('Bye');
  await button(page, 'Chat options').click();
  await expectAccessible(page);
  await choose(page, 'Leave chat');
  await expect(page.getByRole('dialog', { name: 'Leave this chat?' })).toBeVisible();
  await choose(page, 'Leave chat');
  await expect(shown(page, 'No chats yet')).toBeVisible();

  await page.goto(chat.path);
  await button(page, 'Chat').click();
  await button(page, 'Rejoin chat').click();
  await expectMessages(page, ['Gate 3', 'OK\n!']);
  await jonas.delete(`${chat.path}/guests/${mara.id}`);
  await expect(shown(page, 'This event is no longer available')).toBeVisible();
  await expectMessages(page, []);
});

test('a long chat opens at its end, loads older pages on scroll and holds still', async ({
  server,
  open,
}) => {
  const { jonas, mara, chat, path } = await football(server);
  const texts = Array.from({ length: 120 }, (_, index) => `Message ${index + 1}`);
  for (const text of texts)
    await sendMessage(server.ctx, jonas, { channelId: chat.channelId, clientId: text, text });
  const page = await open(path, { as: mara });
  await expect(bubble(page, 'Message 120')).toBeInViewport({ ratio: 1 });
  await expectMessages(page, texts.slice(-50));
  await say(jonas, chat, 'Live');
  await expect(bubble(page, 'Live')).toBeInViewport({ ratio: 1 });

  // As when a keyboard opens.
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(bubble(page, 'Live')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 390, height: 844 });

  await page.mouse.move(200, 300);
  await expect(async () => {
    await page.mouse.wheel(0, -700);
    await expect(bubble(page, 'Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expectMessages(page, [...texts, 'Live']);
  await bubble(page, 'Message 30').scrollIntoViewIfNeeded();
  const reading = await bubble(page, 'Message 30').boundingBox();

  await say(jonas, chat, 'Meanwhile');
  await expect(button(page, 'Go to the newest message, 1 new')).toBeVisible();
  expect(await bubble(page, 'Message 30').boundingBox()).toEqual(reading);
  await write(page, 'Read it all');
  await expect(bubble(page, 'Meanwhile')).toBeInViewport();
});
