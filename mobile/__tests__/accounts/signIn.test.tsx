import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { VerifyScreen } from '@/components/auth/VerifyScreen';
import { SetupScreen } from '@/components/setup/SetupScreen';
import { signedOut } from '@/store/session';
import { press, type } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';
import { accountRoutes, bodiesOf } from './steps';

const INVITE = 'A'.repeat(22);
const ids = { clientId: expect.any(String), deviceId: expect.any(String) };
const user = aUser({ setupDone: false });
const session = { token: 'fresh', user, invite: null, inviteGone: false };
const joined = { ...session, invite: { eventId: 'party', changed: true, previousAnswer: null } };
const screens = {
  '(tabs)/_layout': () => null,
  '(tabs)/index': () => null,
  '(auth)/sign-in': SignInScreen,
  '(auth)/verify': VerifyScreen,
  'events/[id]': () => null,
  setup: SetupScreen,
};

const visit = (path, routes = {}) =>
  renderApp(path, {
    user: null,
    screens,
    routes: {
      'POST /auth/magic-link': {},
      'POST /auth/verify': session,
      'GET /me': user,
      ...routes,
    },
  });

test('a whole code signs in by itself, and a new member goes on to Setup', async () => {
  const app = await visit(`/sign-in?invite=${INVITE}`, { 'POST /auth/verify': joined });
  await type('Your name', 'Mara ');
  await type('E-mail address', ' Mara@Example.org ');
  await press('Send sign-in link');
  await type('Code from the e-mail', 'k7qm-2xh');
  expect(bodiesOf(app, 'POST /auth/magic-link')).toEqual([
    { email: 'mara@example.org', displayName: 'Mara', inviteToken: INVITE, locale: 'en', ...ids },
  ]);
  expect(bodiesOf(app, 'POST /auth/verify')).toEqual([]);

  await type('Code from the e-mail', 'k7qm-2xhd');
  expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
  expect(screen.getByText('You’re going!')).toBeOnTheScreen();
  expect(await app.services.tokenStorage.load()).toBe('fresh');
});

async function askForPasswordCode(way) {
  await press('Sign in with password');
  await press(way);
  await type('E-mail address', 'mara@example.org');
  await press('Send code');
}

test('a password is chosen once the code is right, and a code that has lapsed by then is said so', async () => {
  const app = await visit('/sign-in', {
    'POST /auth/check-code': ({ body }) =>
      body.code === 'K7QM2XHD' ? { hasAccount: false } : refusal('invalid_code'),
    'POST /auth/verify': refusal('invalid_code'),
  });
  await askForPasswordCode('Create account');
  await type('Code from the e-mail', 'AAAABBBB');
  expect(await screen.findByText(/This code is wrong/)).toBeOnTheScreen();
  await type('Code from the e-mail', 'AAAA-BBBB');
  expect(bodiesOf(app, 'POST /auth/check-code')).toHaveLength(1);

  await type('Code from the e-mail', 'K7QM2XHD');
  await type('Password', 'lyoner im ring');
  await pass(1000);
  expect(await AsyncStorage.getItem('debei.signIn')).not.toContain('lyoner');
  await press('Create account');
  expect(await screen.findByText(/Your code is no longer valid/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();

  const email = 'mara@example.org';
  expect(bodiesOf(app, 'POST /auth/magic-link')).toEqual([
    { email, purpose: 'password', locale: 'en', ...ids },
  ]);
  expect(bodiesOf(app, 'POST /auth/verify')).toEqual([
    { email, code: 'K7QM2XHD', password: 'lyoner im ring', account: 'new', ...ids },
  ]);
});

test.each([
  ['Create account', true, 'Just sign in', undefined, undefined],
  ['Create account', true, 'Choose a new password', 'Save and sign in', 'existing'],
  ['Forgot your password?', false, 'Create account', 'Create account', 'new'],
])(
  '"%s" (has an account: %s) offers "%s", and each step outlasts the app',
  async (way, hasAccount, choice, saveLabel, account) => {
    const start = () => visit('/', { 'POST /auth/check-code': { hasAccount } });
    let app = await start();
    async function restart() {
      await pass(1000);
      app.unmount();
      app = await start();
    }
    await askForPasswordCode(way);
    await screen.findByText('Check your inbox');
    const [{ email, clientId, deviceId }] = bodiesOf(app, 'POST /auth/magic-link');
    await restart();
    await type('Code from the e-mail', 'K7QM2XHD');
    await restart();
    await press(choice);
    const password = saveLabel && 'lyoner im ring';
    if (password) {
      await restart();
      await type(hasAccount ? 'New password' : 'Password', password);
      await press(saveLabel);
    }
    expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
    expect(bodiesOf(app, 'POST /auth/verify')).toEqual([
      { email, clientId, deviceId, code: 'K7QM2XHD', password, account },
    ]);
  },
);

test('a barred password leads straight to a mailed code, and the device is known afterwards', async () => {
  const app = await visit('/sign-in', { 'POST /auth/password': refusal('too_many_passwords') });
  async function tryPassword() {
    await press('Sign in with password');
    await type('E-mail address', 'mara@example.org');
    await type('Password', 'lyoner im ring');
    await press('Sign in');
    await screen.findByText(/You can still sign in by e-mail/);
  }
  await tryPassword();
  await press('Send sign-in link');
  await type('Code from the e-mail', 'K7QM2XHD');
  expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
  expect(bodiesOf(app, 'POST /auth/magic-link')[0].purpose).toBeUndefined();

  act(() => void app.store.dispatch(signedOut('requested')));
  await tryPassword();
  const [first, second] = bodiesOf(app, 'POST /auth/password');
  expect(first).toMatchObject({ ...ids, deviceId: second.deviceId });
  expect(second.clientId).not.toBe(first.clientId);
});

test('a mail that cannot be sent is said so in the chosen language, and the address stays', async () => {
  await visit('/sign-in', { 'POST /auth/magic-link': refusal('mail_unavailable') });
  await type('E-mail address', 'mara@example.org');
  await press('English, switch to German');
  await press('Anmeldelink senden');
  expect(await screen.findByText(/Die E-Mail .* nicht/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-Mail-Adresse')).toHaveDisplayValue('mara@example.org');
});

test('after too many mails the screen points to the latest link, and still takes a code', async () => {
  await visit('/sign-in', { 'POST /auth/magic-link': refusal('too_many_mails') });
  await type('E-mail address', 'mara@example.org');
  await press('Send sign-in link');
  expect(await screen.findByText(/already sent several e-mails/)).toBeOnTheScreen();
  expect(screen.getByText(/tap the link in our latest e-mail/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code from the e-mail')).toBeOnTheScreen();
});

test("Back, on Android the system's, returns to the address to correct it", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await visit('/sign-in');
  await type('E-mail address', 'mraa@example.org');
  await press('Send sign-in link');
  await screen.findByText('Check your inbox');
  if (Platform.OS === 'android') act(() => void listen.mock.lastCall[1]());
  else await press('Back');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('mraa@example.org');
});

test('a mailed link is spent by its button, and one tap takes a guest past Setup', async () => {
  const app = await visit('/verify?token=mailed', {
    'POST /auth/verify': joined,
    ...accountRoutes(user),
  });
  expect(bodiesOf(app, 'POST /auth/verify')).toEqual([]);
  await press('Sign in');
  await press('Straight to the event');
  await pass(100);
  expect(bodiesOf(app, 'POST /auth/verify')).toEqual([{ token: 'mailed', ...ids }]);
  expect(app.getPathname()).toBe('/events/party');
});

test('a fresh link works on the screen that has just refused a spent one', async () => {
  await visit('/verify?token=spent', {
    'POST /auth/verify': ({ body }) => (body.token === 'spent' ? refusal('invalid_code') : session),
  });
  await press('Sign in');
  expect(screen.getByText('This link no longer works')).toBeOnTheScreen();
  act(() => router.navigate('/verify?token=fresh'));
  await press('Sign in');
  expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
});
