import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press } from '../support/controls';
import { renderApp } from '../support/renderApp';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';
import { accountRoutes, bodiesOf } from './steps';

const openProfile = (routes = {}, user = aUser()) =>
  renderApp('/profile', { user, routes: { ...accountRoutes(user), ...routes } });

test.each([
  ['member', 0],
  ['curator', 1],
])("a %s has %i ways to the curator's desk", async (role, ways) => {
  await openProfile({}, aUser({ role }));
  await screen.findByText('@mara');
  expect(screen.queryAllByText('Curator’s desk')).toHaveLength(ways);
});

test('a switch that cannot be saved flips back and says so', async () => {
  await openProfile({ 'PATCH /me': refusal('internal') });
  const personalise = await screen.findByRole('switch', { name: /Personal recommendations/ });
  fireEvent.press(personalise);
  expect(await screen.findByText('Something went wrong on our side.')).toBeOnTheScreen();
  expect(personalise).not.toBeChecked();
});

test('a language chosen offline reaches the account once back online', async () => {
  const app = await openProfile();
  app.server.reachable = false;
  await act(async () => app.services.connectivity.set(false));
  fireEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));
  expect(await screen.findByText('Mein Konto löschen')).toBeOnTheScreen();

  app.server.reachable = true;
  await act(async () => app.services.connectivity.set(true));
  await pass(1000);
  expect(bodiesOf(app, 'PATCH /me')).toEqual([{ locale: 'de' }]);
});

test('the data goes to the share sheet, and legal pages and credits open', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { services } = await openProfile({
    'GET /me/export': { answers: [] },
    'GET /legal': { terms: null, privacy: 'https://example.org/privacy', imprint: null },
  });
  await press(/Download my data/);
  expect(JSON.parse(services.sharing.shareFile.mock.lastCall[0].text)).toEqual({ answers: [] });
  await press('Privacy');
  expect(openURL).toHaveBeenCalledWith('https://example.org/privacy');
  expect(screen.queryByText('Terms of use')).toBeNull();
  await press('Credits');
  expect(await screen.findByText(/OpenStreetMap/)).toBeOnTheScreen();
});

test('without the server, signing out warns and still clears the device', async () => {
  const app = await openProfile();
  app.server.reachable = false;
  await press('Sign out');
  await press('Sign out');
  expect(await app.services.tokenStorage.load()).not.toBeNull();
  await press('Sign out anyway');
  expect(await app.services.tokenStorage.load()).toBeNull();
  expect(app.getPathname()).toBe('/sign-in');
});

test('deletion says what happens, and signs out only once it has happened', async () => {
  const app = await openProfile({ 'DELETE /me': refusal('internal') });
  await press('Delete my account');
  expect(screen.getByText(/messages stay, under “Deleted user”/)).toBeOnTheScreen();
  await press('Delete account for good');
  expect(app.getPathname()).toBe('/profile');

  app.server.routes['DELETE /me'] = {};
  await press('Delete account for good');
  expect(app.getPathname()).toBe('/sign-in');
});
