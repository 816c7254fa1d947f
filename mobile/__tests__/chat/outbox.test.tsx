import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { signedIn, signedOut } from '@/store/session';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { tokenOf } from '../support/users';
import { ChatEmitter, jonas, mara, start, stored, write } from './chatApp';

const FOOTBALL = '/events/football/chat';
const press = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

async function setOnline(app, online) {
  app.server.reachable = online;
  act(() => app.services.connectivity.set(online));
  await pass(100);
}

async function withQueuedMessage() {
  const chats = new ChatEmitter();
  chats.store({ channelId: 'football', author: jonas, text: 'Secret place' });
  const app = await start(chats, FOOTBALL);
  await setOnline(app, false);
  await write('Secret plan');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Secret draft');
  await pass(2000);
  for (const text of ['place', 'plan', 'draft']) expect(await stored()).toContain(`Secret ${text}`);
  return { chats, app };
}

async function signIn(app, user) {
  app.server.routes['GET /me'] = user;
  await act(async () => app.store.dispatch(signedIn({ token: tokenOf(user), user })));
  await setOnline(app, true);
  await pass(2000);
}

test('what was queued offline shows after a restart, and goes before what is written then', async () => {
  const chats = new ChatEmitter();
  const first = await start(chats, FOOTBALL);
  await setOnline(first, false);
  await write('1');
  await write('2');
  act(() => router.push('/events/brunch/chat'));
  await write('a');
  await pass(2000);
  first.unmount();

  const second = await start(chats, FOOTBALL, { reachable: false });
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getAllByLabelText('Waiting to be sent')).toHaveLength(2);
  second.unmount();

  chats.losesAnswers = true;
  await start(chats, FOOTBALL);
  await write('3');
  chats.losesAnswers = false;
  await pass(10_000);

  expect([chats.textsIn('football'), chats.textsIn('brunch')]).toEqual([['1', '2', '3'], ['a']]);
  expect(screen.getAllByTestId('message')).toHaveLength(3);
  expect(screen.getAllByLabelText('Sent')).toHaveLength(3);
});

test('signing out warns of an unsent message, and drops it', async () => {
  const { chats, app } = await withQueuedMessage();
  act(() => router.push('/account'));
  press('Sign out');
  await screen.findByText(/One .*message hasn’t been sent yet/);
  press('Sign out');
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out anyway' }));
  await pass(1000);
  expect(await stored()).not.toContain('Secret');

  await signIn(app, mara);
  expect(chats.received).toEqual([]);
});

test('after a session expired, a message waits for its author', async () => {
  const { chats, app } = await withQueuedMessage();
  await act(async () => app.store.dispatch(signedOut('expired')));
  await signIn(app, mara);
  expect(chats.received).toEqual(['Secret plan']);
});

test.each(['requested', 'expired', 'deleted', null])(
  'no message of one account is shown, kept or sent for the next (sign-out: %s)',
  async (reason) => {
    const { chats, app } = await withQueuedMessage();
    chats.messages.length = 0;
    if (reason) await act(async () => app.store.dispatch(signedOut(reason)));
    await signIn(app, jonas);
    act(() => router.push(FOOTBALL));
    await pass(1000);

    expect(screen.getByText('No messages yet')).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    expect(await stored()).not.toContain('Secret');
    expect(chats.received).toEqual([]);
  },
);

test('a refused message says why, and can be sent again', async () => {
  const chats = new ChatEmitter();
  await start(chats, FOOTBALL);
  chats.refusal = { code: 'chat_closed' };
  await write('Too late');
  expect(screen.getByText('Not sent. This chat is closed.')).toBeOnTheScreen();

  chats.refusal = null;
  press('Retry');
  await pass(100);
  expect(chats.textsIn('football')).toEqual(['Too late']);
  expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
});

test('a refused message can be found and discarded after its chat has gone', async () => {
  const { chats, app } = await withQueuedMessage();
  act(() => router.replace('/chats'));
  chats.refusal = { code: 'not_found' };
  app.server.routes['GET /events/:id/chat'] = refusal('not_found');
  await setOnline(app, true);
  await screen.findByText('One of your messages wasn’t sent.');

  press('View');
  await pass(1000);
  expect(screen.getByText('Not sent. You’re no longer in this chat.')).toBeOnTheScreen();
  expect(screen.queryByText('Secret place')).toBeNull();
  press('Discard');
  await screen.findByText('Discard this message?');
  press('Discard');
  await pass(100);
  expect(await stored()).not.toContain('Secret plan');
});

test('a text that is too long, or that the device cannot store, stays in the input', async () => {
  const chats = new ChatEmitter();
  await start(chats, FOOTBALL);
  await write('x'.repeat(2001));
  expect(screen.getByText('Too long: 2,001 of at most 2,000 characters')).toBeVisible();

  await pass(2000);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await write('Hello');
  expect(screen.getByText(/couldn’t be saved on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  expect(chats.received).toEqual([]);
});
