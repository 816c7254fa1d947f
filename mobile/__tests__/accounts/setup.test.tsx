import { act, fireEvent, screen } from '@testing-library/react-native';
import { SetupScreen } from '@/components/setup/SetupScreen';
import { destinationSet, selectUser } from '@/store/session';
import { press, type } from '../support/controls';
import { renderScreen } from '../support/renderScreen';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';
import { accountRoutes, bodiesOf } from './steps';

const user = aUser({ setupDone: false, locationMode: 'home' });
const start = ({ routes, services } = {}) =>
  renderScreen(<SetupScreen />, { user, services, routes: { ...accountRoutes(user), ...routes } });

async function skip(steps) {
  for (let step = 0; step < steps; step++) await press('Skip');
}

test('skipping every step asks for nothing and saves nothing else', async () => {
  const app = start();
  await skip(4);
  expect(bodiesOf(app, 'PATCH /me')).toEqual([{ setupDone: true }]);
  expect(app.services.location.request).not.toHaveBeenCalled();
  expect(app.services.notifications.request).not.toHaveBeenCalled();
});

test('someone who came by a group’s link reads that they are in, and can go straight there', async () => {
  const { store } = start({
    routes: { 'GET /groups': { items: [{ id: 'team', name: 'Hallenkicker' }], nextCursor: null } },
  });
  act(() => void store.dispatch(destinationSet('/groups/team')));
  expect(await screen.findByText('You’ve joined “Hallenkicker”.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Straight to the group' })).toBeOnTheScreen();

  act(() => void store.dispatch(destinationSet('/groups/of-strangers')));
  expect(screen.queryByText(/joined/)).toBeNull();
});

test('personalisation that was switched off again stays off through further choices', async () => {
  const app = start();
  await skip(1);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Games' }));
  fireEvent.press(screen.getByRole('switch', { checked: true }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Concerts' }));
  await press('Next');
  fireEvent.press(screen.getByRole('radio', { name: /My current location/ }));
  await pass(100);
  expect(bodiesOf(app, 'PATCH /me')).toEqual([
    { interests: ['concert', 'games'] },
    { locationMode: 'device' },
  ]);
});

test('allowing the location turns personalisation on', async () => {
  start();
  await skip(2);
  fireEvent.press(screen.getByRole('radio', { name: /My current location/ }));
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('refusing notifications ends Setup all the same', async () => {
  const request = jest.fn(async () => 'blocked');
  const { store } = start({ services: { notifications: { request } } });
  await skip(3);
  await press('Continue');
  expect(request).toHaveBeenCalledTimes(1);
  expect(selectUser(store.getState()).setupDone).toBe(true);
});

test('a username is offered from the name, until one is typed', async () => {
  const guest = { ...user, displayName: 'Guest 678', username: 'gast12345678' };
  renderScreen(<SetupScreen />, { user: guest });
  await type('Name', 'Jörg');
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('joerg678');
  await type('Username', 'jay');
  await type('Name', 'Jörg Müller');
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('jay');
});

test('a failed save keeps the step and what was typed, and can be retried', async () => {
  const { server, store } = start({ routes: { 'PATCH /me': refusal('internal') } });
  await type('Name', 'Mara Klein');
  await press('Next');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mara Klein');
  expect(selectUser(store.getState()).displayName).toBe('Mara');

  Object.assign(server.routes, accountRoutes(user));
  await press('Retry');
  expect(screen.getByText('What are you into?')).toBeOnTheScreen();
  expect(selectUser(store.getState()).displayName).toBe('Mara Klein');
});

test('a chosen photo is uploaded at once', async () => {
  start({
    services: {
      photos: { pick: async () => ({ file: new Blob(['jpeg']), uri: 'file:///me.jpg' }) },
    },
    routes: { 'PUT /me/avatar': { ...user, avatarUrl: 'http://localhost/api/avatars/1' } },
  });
  await press('Add a photo');
  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});
