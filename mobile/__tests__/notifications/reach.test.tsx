import { screen } from 'expo-router/testing-library';
import { HowReached } from '@/components/notifications/HowReached';
import { renderScreen } from '../support/renderScreen';
import { aUser } from '../support/users';

test.each([
  [[], {}, /^Debei reaches you by e-mail at .+@/],
  [['ios'], {}, /on your phone. If that fails, by e-mail.$/],
  [['web'], { mail: false }, /by push in your browser.$/],
  [['android', 'web'], { push: false }, /^Debei reaches you by e-mail/],
  [[], { mail: false }, /only when you open Debei/],
])('with %j and %j, Profile says how one is reached', async (platforms, off, words) => {
  const user = aUser({ notifications: { ...aUser().notifications, ...off } });
  await renderScreen(<HowReached />, { user, routes: { 'GET /me/reach': { platforms } } });
  expect(await screen.findByText(words)).toBeTruthy();
});
