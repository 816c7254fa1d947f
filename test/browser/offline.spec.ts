import { chatAmong, say } from '../support/chat';
import { at } from '../support/clock';
import { expect, shown, test } from './fixtures';
import { expectMessages, mark, write } from './steps/chat';
import { button, tab } from './steps/controls';
import { answerButton, expectAnswer } from './steps/event';

test('without the server, what was seen stays after a restart, and all refreshes on return', async ({
  server,
  open,
}) => {
  const [jonas, mara] = [await server.member('Jonas'), await server.member('Mara')];
  const chat = await chatAmong(server, jonas, [mara], { startAt: at('2027-06-01 18:00') });
  await say(jonas, chat, 'Gate 3');
  await server.publicEvent({ title: 'Jazz by the river', place: await server.place() });
  const page = await open('/', { as: mara });
  const see = (text: string | RegExp) => expect(shown(page, text).first()).toBeVisible();

  async function lookAround(onEachScreen = async () => {}) {
    const screens = [
      [() => tab(page, 'Discover').click(), 'Jazz by the river'],
      [() => tab(page, 'Places').click(), 'Alte Werft'],
      [() => tab(page, 'Discover').click(), 'Jazz by the river'],
      [() => button(page, /^Chats/).click(), 'Jonas: Gate 3'],
      [() => page.getByTestId('chat-row').click(), /^Gate 3$/],
      [() => button(page, /^Indoor football/).click(), 'Maybe'],
    ] as const;
    for (const [go, text] of screens) {
      await go();
      await see(text);
      await onEachScreen();
    }
  }
  await lookAround();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('debei.offlineCache')))
    .toContain('getEvent');

  // The app's own files still load, as they do on a phone.
  let isReachable = false;
  await page.route('**/api/**', (route) => (isReachable ? route.continue() : route.abort()));
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isReachable ? socket.connectToServer() : socket.close(),
  );
  await page.goto('/');
  await see(/^Offline$/);
  await button(page, /^Create/).click();
  await see(/You’re offline/);
  await lookAround(() => see(/^Offline$/));
  await answerButton(page, 'Maybe').click();
  await see('You’re offline. This needs a connection.');
  await expectAnswer(page, 'Going');

  await button(page, 'Chat').click();
  await write(page, 'On my way');
  await page.reload();
  await expect(mark(page, 'On my way', 'Waiting to be sent')).toBeVisible();

  await say(jonas, chat, 'Gate 4 after all');
  await jonas.patch(chat.path, { title: 'Outdoor football' });
  await server.publicEvent({ title: 'Night market' });
  isReachable = true;
  await expectMessages(page, ['Gate 3', 'Gate 4 after all', 'On my way']);
  await see('Outdoor football');
  await expect(shown(page, /^Offline$/)).toHaveCount(0);
  await button(page, 'Back').click();
  await see('Night market');
  await button(page, /^Chats/).click();
  await see('You: On my way');
});

test('a screen whose script cannot be fetched says so, and opens by itself on return', async ({
  server,
  open,
}) => {
  const page = await open('/profile', { as: await server.member('Mara') });
  await expect(button(page, /^Blocked/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, /^Blocked/).click();
  await expect(shown(page, 'No connection')).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Blocked/ })).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: /^Blocked/ })).toBeVisible();
});
