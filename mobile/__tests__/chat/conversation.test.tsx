import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { api } from '@/api/base';
import { splitAtLinks } from '@/components/chat/messages/links';
import { rowsOf } from '@/components/chat/messages/rows';
import { pass } from '../support/time';
import { ChatEmitter, jonas, mara, start } from './chatApp';

const FOOTBALL = '/events/football/chat';
const fromJonas = (text, channelId = 'football') => ({ channelId, author: jonas, text });

test('what was sent while the socket was down shows once, without reopening the chat', async () => {
  const chats = new ChatEmitter();
  const { services } = await start(chats, FOOTBALL);
  act(() => {
    services.socket.drop();
    chats.post(fromJonas('While away'));
    services.socket.connect();
    chats.post(fromJonas('Afterwards'));
  });
  await pass(500);

  // The list reuses its views, so their order in the tree says nothing.
  const { data } = screen.UNSAFE_getByProps({ keyboardDismissMode: 'on-drag' }).props;
  expect(data.map(({ text }) => text)).toEqual(['While away', 'Afterwards']);
  expect(screen.getAllByTestId('message')).toHaveLength(2);
});

test('messages that arrived live can be read offline after a restart', async () => {
  const chats = new ChatEmitter();
  const app = await start(chats, FOOTBALL);
  await act(async () => chats.post(fromJonas('Gate 3')));
  await pass(2000);
  app.unmount();

  await start(chats, FOOTBALL, { reachable: false });
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Gate 3')).toBeOnTheScreen();
});

test('the badge counts what arrives, and reading in the foreground clears it', async () => {
  const chats = new ChatEmitter();
  const { server, services, store } = await start(chats, '/');
  await act(async () => ['One', 'Two'].forEach((text) => chats.post(fromJonas(text, 'brunch'))));
  fireEvent.press(await screen.findByRole('button', { name: 'Chats and news, 2 new' }));
  fireEvent.press(await screen.findByText('Our brunch'));
  await pass(2000);
  const marks = () => server.requestsTo('PUT /events/brunch/chat/read').map(({ body }) => body.seq);
  expect(marks()).toEqual([2]);
  const [isSilenced] = services.notifications.silence.mock.lastCall;
  expect([{ channelId: 'brunch' }, { channelId: 'football' }].map(isSilenced)).toEqual([
    true,
    false,
  ]);

  act(() => void store.dispatch(api.internalActions.onFocusLost()));
  await act(async () => chats.post(fromJonas('Three', 'brunch')));
  await pass(2000);
  expect(marks()).toEqual([2]);
  act(() => void store.dispatch(api.internalActions.onFocus()));
  await pass(2000);
  expect(marks()).toEqual([2, 3]);
});

test('a link opens on a tap, and a long press copies or reports', async () => {
  const chats = new ChatEmitter();
  chats.store(fromJonas('See example.org/map!'));
  const { server, services } = await start(chats, FOOTBALL);

  fireEvent.press(screen.getByText('example.org/map'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/map');
  fireEvent(screen.getByTestId('message'), 'longPress');
  fireEvent.press(screen.getByText('Copy text'));
  await screen.findByText('Text copied');
  expect(services.sharing.copy).toHaveBeenCalledWith('See example.org/map!');

  fireEvent(screen.getByTestId('message'), 'longPress');
  for (const step of ['Report message', 'Spam or scam', 'Send report'])
    fireEvent.press(await screen.findByText(step));
  await pass(500);
  expect(JSON.stringify(server.requestsTo('POST /reports')[0].body)).toContain('"message-1"');
});

test.each([
  [{ access: 'read' }, /you can only read along/],
  [{ access: 'closed', status: 'cancelled' }, /its chat is closed/],
  [{ access: 'none', joined: false }, /to read and write here/],
  [{ joined: false }, 'You left this chat'],
])('a chat with %j has no input, and says why', async (chat, reason) => {
  await start(new ChatEmitter(), FOOTBALL, { chat });
  expect(screen.getByText(reason)).toBeVisible();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a run of empty lines shows as one', async () => {
  const chats = new ChatEmitter();
  chats.store(fromJonas(`One\nTwo${'\n '.repeat(900)}\nThree`));
  await start(chats, FOOTBALL);
  expect(screen.getByText('One\nTwo\n\nThree', { normalizer: (text) => text })).toBeVisible();
});

test('only web addresses become links, and no character is lost', () => {
  const text =
    'z.B. (https://example.org/ä?x=1), javascript:alert(1) file:///a ftp://example.org 🎉';
  const pieces = splitAtLinks(text);
  expect(pieces.map((piece) => piece.text).join('')).toBe(text);
  expect(pieces.flatMap(({ href }) => href ?? [])).toEqual(['https://example.org/ä?x=1']);
});

test('days change at midnight in Saarland, and a pause starts a new run of bubbles', () => {
  const items = ['21:30', '21:58', '21:59', '22:00'].map((time) => ({
    ...fromJonas(time),
    id: time,
    sentAt: `2027-06-11T${time}:00.000Z`,
  }));
  const rows = rowsOf({ items, toSeq: 4 }, [], mara);
  expect(rows.map(({ startsDay }) => startsDay)).toEqual([true, false, false, true]);
  expect(rows.map(({ startsRun }) => startsRun)).toEqual([true, true, false, true]);
});
