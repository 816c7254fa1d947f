import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { positionChanged } from '@/store/position';
import { signedIn, signedOut } from '@/store/session';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { aUser, tokenOf } from '../support/users';
import { miniApi, start } from './miniApp';

const mara = aUser();
const ben = aUser({ id: 'b', username: 'ben', displayName: 'Ben', email: 'ben@example.org' });

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

function heldReply() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  return { reply: () => held, release: (reply) => act(async () => release(reply)) };
}

async function signIn(app, user, token = tokenOf(user)) {
  app.server.routes['GET /me'] = user;
  await act(async () => app.store.dispatch(signedIn({ token, user })));
}

test.each(['requested', 'expired', 'deleted', null])(
  'nothing of one account is shown, kept or sent for the next (sign-out: %s)',
  async (reason) => {
    const slow = heldReply();
    const app = await start('/events/1', {
      routes: { 'GET /plans/1': { title: 'Secret party' }, 'GET /plans/2': slow.reply },
    });
    await screen.findByText(/Secret party/i);
    act(() => router.push('/events/2'));
    await pass(2000);
    expect(await stored()).toContain('Secret party');

    if (reason) {
      await act(async () => app.store.dispatch(signedOut(reason)));
      expect(app.services.socket.token).toBeNull();
      expect(await app.services.tokenStorage.load()).toBeNull();
      expect(await stored()).not.toMatch(/Secret|mara/i);
    }
    const sentBefore = app.server.requestsTo('.*').length;
    app.server.routes['GET /plans/1'] = heldReply().reply;
    await signIn(app, ben);
    expect(app.server.requestsTo('GET /plans/2')[0].signal.aborted).toBe(true);
    await slow.release(({ headers }) =>
      headers.authorization.endsWith('mara') ? { title: 'Secret dinner' } : refusal('not_found'),
    );
    act(() => router.push('/events/1'));
    await pass(2000);

    expect(screen.getByText('Skeleton')).toBeVisible();
    expect(screen.queryByText(/Secret|Mara/i, { includeHiddenElements: true })).toBeNull();
    expect(JSON.stringify(app.store.getState())).not.toMatch(/Secret|mara/i);
    expect(await stored()).not.toMatch(/Secret|mara/i);
    const tokens = app.server.requestsTo('.*').map(({ headers }) => headers.authorization);
    expect(new Set(tokens.slice(sentBefore))).toEqual(new Set([`Bearer ${tokenOf(ben)}`]));
    expect(app.services.socket.token).toBe(tokenOf(ben));
    expect(app.services.notifications.dismissAll).toHaveBeenCalled();
  },
);

test('a 401 signs out and says so', async () => {
  const app = await start('/events/1', { routes: { 'GET /plans/1': refusal('unauthorized') } });
  await screen.findByText('You were signed out. Please sign in again.');
  expect(app.getPathname()).toBe('/sign-in');
});

test('a late 401 for a replaced token leaves the session alone', async () => {
  const slow = heldReply();
  const app = await start('/events/1', { routes: { 'GET /plans/1': slow.reply } });
  await signIn(app, mara, 'renewed');
  await slow.release(refusal('unauthorized'));
  await pass(100);
  expect(app.store.getState().session.token).toBe('renewed');
});

test.each(['wrong_credentials', 'forbidden', 'internal', 'unavailable'])(
  '%s signs nobody out',
  async (code) => {
    const app = await start('/events/1', { routes: { 'GET /plans/1': refusal(code) } });
    await pass(100);
    expect(screen.queryByText('Skeleton')).toBeNull();
    expect(app.store.getState().session.user).toEqual(mara);
  },
);

test('the token and the position are sent, and never stored with the rest', async () => {
  const app = await start('/', { routes: { 'GET /plans/1': { title: 'Picnic' } } });
  await act(async () => {
    app.store.dispatch(positionChanged({ lat: 49.2351, lng: 6.9971 }));
    app.store.dispatch(miniApi.endpoints.plan.initiate('1'));
  });
  await pass(2000);

  expect(app.server.requestsTo('GET /plans/1')[0].headers).toMatchObject({
    authorization: `Bearer ${tokenOf(mara)}`,
    'geo-position': '49.2351;6.9971',
  });
  expect(await stored()).toContain('Picnic');
  expect(await stored()).not.toMatch(/token-of|49\.2351/);
});

test('a cache whose token is gone is wiped at start', async () => {
  const first = await start('/events/1', { routes: { 'GET /plans/1': { title: 'Secret party' } } });
  await pass(2000);
  first.unmount();

  await start('/', { user: null });
  await pass(2000);
  expect(await stored()).not.toMatch(/Secret|mara/i);
});

test('a sign-in or sign-out in another browser tab carries over', async () => {
  let report;
  const app = await start('/', {
    user: null,
    routes: { 'GET /me': ben },
    services: { tokenStorage: { onChange: (listener) => void (report = listener) } },
  });
  await act(async () => report(tokenOf(ben)));
  await screen.findByText('Home of Ben');
  await act(async () => report(null));
  expect(app.getPathname()).toBe('/sign-in');
});
