import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { VerifyScreen } from '@/components/auth/VerifyScreen';
import { SetupScreen } from '@/components/setup/SetupScreen';
import { press, type } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';
import { accountRoutes, bodiesOf } from './steps';

const INVITE = 'A'.repeat(22);
const clientId = expect.any(String);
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
    { email: 'mara@example.org', displayName: 'Mara', inviteToken: INVITE, locale: 'en', clientId },
  ]);
  expect(bodiesOf(app, 'POST /auth/verify')).toEqual([]);

  await type('Code from the e-mail', 'k7qm-2xhd');
  expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
  expect(await app.services.tokenStorage.load()).toBe('fresh');
});

test('a new password leaves the device only along with the code', async () => {
  const app = await visit('/sign-in', { 'POST /auth/verify': refusal('invalid_code') });
  await press('Sign in with password');
  await press('Create account');
  await type('E-mail address', 'mara@example.org');
  await type('Password', 'lyoner im ring');
  await press('Send code');
  await type('Code from the e-mail', 'K7QM2XHD');
  expect(await screen.findByText(/This code is wrong/)).toBeOnTheScreen();
  await type('Code from the e-mail', 'K7QM-2XHD');

  expect(bodiesOf(app, 'POST /auth/magic-link')).toEqual([
    { email: 'mara@example.org', purpose: 'password', locale: 'en', clientId },
  ]);
  expect(bodiesOf(app, 'POST /auth/verify')).toEqual([
    {
      email: 'mara@example.org',
      code: 'K7QM2XHD',
      password: 'lyoner im ring',
      account: 'new',
      clientId,
    },
  ]);
});

test.each([
  ['Create account', 'Password', 'account_exists', 'Just sign in', undefined],
  ['Forgot your password?', 'New password', 'no_account', 'Create account', 'lyoner im ring'],
])(
  '"%s" goes on after the app was ended, and asks when the account is not as expected',
  async (way, label, surprise, choice, password) => {
    const first = await visit('/sign-in');
    await press('Sign in with password');
    await press(way);
    await type('E-mail address', 'mara@example.org');
    await type(label, 'lyoner im ring');
    await press('Send code');
    await pass(1000);
    first.unmount();
    expect(await AsyncStorage.getItem('debei.signIn')).not.toContain('lyoner');

    const app = await visit('/', {
      'POST /auth/verify': ({ body }) => (body.account ? refusal(surprise) : session),
    });
    await type('New password', 'lyoner im ring');
    await type('Code from the e-mail', 'K7QM2XHD');
    await press(choice);
    expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
    const [{ email, clientId }] = bodiesOf(first, 'POST /auth/magic-link');
    expect(bodiesOf(app, 'POST /auth/verify')[1]).toEqual({
      email,
      clientId,
      code: 'K7QM2XHD',
      password,
    });
  },
);

test('a mail that cannot be sent is said so in the chosen language, and the address stays', async () => {
  await visit('/sign-in', { 'POST /auth/magic-link': refusal('mail_unavailable') });
  await type('E-mail address', 'mara@example.org');
  await press('English, switch to German');
  await press('Anmeldelink senden');
  expect(await screen.findByText(/Die E-Mail .* nicht/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-Mail-Adresse')).toHaveDisplayValue('mara@example.org');
});

test('after five mails the newest code can still be entered', async () => {
  await visit('/sign-in', { 'POST /auth/magic-link': refusal('too_many_mails') });
  await type('E-mail address', 'mara@example.org');
  await press('Send sign-in link');
  expect(await screen.findByText(/already sent several e-mails/)).toBeOnTheScreen();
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
  expect(bodiesOf(app, 'POST /auth/verify')).toEqual([{ token: 'mailed', clientId }]);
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
