import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { signedIn, signedOut, userUpdated } from '@/store/session';
import { page } from '../support/server';
import { aUser, tokenOf } from '../support/users';
import { start } from './miniApp';

const routes = { 'GET /plans/:id': { title: 'Picnic' } };
const member = aUser();
const newcomer = aUser({ setupDone: false });

async function signIn(app, user, destination) {
  app.server.routes['GET /me'] = user;
  await act(async () => app.store.dispatch(signedIn({ token: tokenOf(user), user, destination })));
}

test('a visitor of a deep link signs in, returns to it, and can go back to the tabs', async () => {
  const app = await start('/groups/7?date=2027-06-11', { user: null, routes });
  expect(app.getPathname()).toBe('/sign-in');
  expect(router.canGoBack()).toBe(false);
  expect(app.server.requestsTo('GET /plans/7')).toEqual([]);

  await signIn(app, member);
  await screen.findByText(/Picnic/i);
  expect(app.getPathnameWithParams()).toBe('/groups/7?date=2027-06-11');

  act(() => router.back());
  expect(app.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
  expect(app.store.getState().session.destination).toBeNull();
});

test('a visitor who opened an event has Discover beneath it, and comes back from sign-in', async () => {
  const app = await start('/events/7', { user: null, routes });
  await screen.findByText(/Picnic/i);
  act(() => router.push('/groups/7'));
  expect(app.getPathname()).toBe('/sign-in');
  act(() => router.back());
  expect(app.getPathname()).toBe('/events/7');
  act(() => router.back());
  expect(screen.getByText('Home of a visitor')).toBeVisible();
  fireEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
  await signIn(app, member);
  expect(app.getPathname()).toBe('/calendar');
});

test.each([
  ['/i/abc', 'Invitation'],
  ['/verify', 'Verify'],
  ['/credits', 'Credits'],
  ['/no/such/page', 'Nothing here'],
])('%s is open to visitors', async (path, text) => {
  const app = await start(path, { user: null });
  expect(screen.getByText(text)).toBeVisible();
  expect(app.getPathname()).toBe(path);
});

test.each([
  [undefined, '/'],
  ['/calendar', '/calendar'],
  ['/events/7', '/events/7'],
])('with the destination %s, Setup ends at %s', async (destination, path) => {
  const app = await start('/verify', { user: null, routes });
  await signIn(app, newcomer, destination);
  expect(app.getPathname()).toBe('/setup');

  await act(async () => app.store.dispatch(userUpdated(member)));
  expect(app.getPathname()).toBe(path);
});

test('a link that is opened before Setup is done waits until after it', async () => {
  const app = await start('/events/7', { user: newcomer, routes });
  expect(app.getPathname()).toBe('/setup');
  await act(async () => app.store.dispatch(userUpdated(member)));
  expect(app.getPathname()).toBe('/events/7');
});

test('a mailed link stays open for someone signed in, until it is used', async () => {
  const app = await start('/verify');
  expect(app.getPathname()).toBe('/verify');
  await signIn(app, aUser({ id: 'b', username: 'ben', displayName: 'Ben' }));
  expect(screen.getByText('Home of Ben')).toBeVisible();
});

test('a member who is sent to sign in for an invitation gets the invitation', async () => {
  const app = await start('/sign-in?invite=abc');
  expect(app.getPathname()).toBe('/i/abc');
});

test('the next account does not start where the last one signed out', async () => {
  const app = await start('/events/7', { routes });
  await act(async () => app.store.dispatch(signedOut('requested')));
  expect(app.getPathname()).toBe('/sign-in');
  await signIn(app, aUser({ id: 'b', username: 'ben' }));
  expect(app.getPathname()).toBe('/');
});

test('the tab bar marks the open tab and switches', async () => {
  const app = await start('/');
  expect(screen.getAllByRole('tab')).toHaveLength(5);
  expect(screen.getByRole('tab', { name: 'Discover' })).toBeSelected();
  fireEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
  expect(app.getPathname()).toBe('/calendar');
  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('the Friends tab counts the requests that wait', async () => {
  await start('/', { routes: { 'GET /friends/requests': page([{ direction: 'incoming' }]) } });
  expect(await screen.findByRole('tab', { name: 'Friends, 1 new' })).toBeVisible();
});
