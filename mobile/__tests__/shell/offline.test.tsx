import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { api, FETCH_ANEW } from '@/api/base';
import { Screen } from '@/components/ui/Screen';
import { CACHE_LIMITS, CACHE_VERSION } from '@/store/offlineCache';
import { renderScreen } from '../support/renderScreen';
import { page, refusal } from '../support/server';
import { pass } from '../support/time';
import { miniApi, onJoined, start } from './miniApp';

const routes = {
  'GET /plans/:id': { title: 'Picnic' },
  'GET /plans': ({ query }) => page([`p${query.cursor}`], String(Number(query.cursor) + 1)),
};

async function quit(app) {
  await pass(2000);
  app.unmount();
}

test('after a restart without a server the cache shows, and is refreshed on its return', async () => {
  await quit(await start('/events/1', { routes }));

  const app = await start('/events/1', {
    reachable: false,
    routes: { 'GET /plans/1': { title: 'Barbecue' } },
  });
  await pass(100);
  expect(screen.getByText(/Picnic/i)).toBeVisible();
  expect(app.store.getState().connection.online).toBe(false);
  expect(screen.queryByText('Retry')).toBeNull();

  app.server.reachable = true;
  await pass(4000);
  expect(screen.getByText(/Barbecue/i)).toBeVisible();
  expect(app.services.socket.token).not.toBeNull();
});

test('the first pages of a long list outlast a restart, and paging goes on from them', async () => {
  const first = await start('/plans', { routes });
  for (let last = 0; last < 6; last++)
    fireEvent.press(await screen.findByText(new RegExp(`p${last}$`)));
  await quit(first);

  const app = await start('/plans', { routes, reachable: false });
  await screen.findByText('p0,p1,p2,p3,p4');
  app.server.reachable = true;
  await pass(4000);
  fireEvent.press(screen.getByText('p0,p1,p2,p3,p4'));
  await screen.findByText('p0,p1,p2,p3,p4,p5');
});

test('an opened event is there offline even after it was invalidated; an unopened one says why not', async () => {
  const app = await start('/events/1', { routes });
  await screen.findByText(/Picnic/i);
  act(() => router.back());
  await act(async () => app.store.dispatch(api.util.invalidateTags(['Event'])));
  app.server.reachable = false;

  act(() => router.push('/events/1'));
  await screen.findByText(/Picnic/i);
  act(() => router.push('/events/2'));
  await screen.findByText('No connection');
});

test('what is fetched ahead is kept even if something changes while it is on its way', async () => {
  const { store } = renderScreen(<></>, { routes });
  act(() => {
    void store.dispatch(miniApi.endpoints.plan.initiate(1, FETCH_ANEW));
    store.dispatch(api.util.invalidateTags(['Event']));
  });
  await pass(10);
  expect(JSON.stringify(store.getState().offlineCache)).toContain('Picnic');
});

test('an event that is no longer visible leaves the screen and the cache', async () => {
  await quit(await start('/events/1', { routes }));
  const app = await start('/events/1');
  await screen.findByText('This is no longer available.');
  expect(JSON.stringify(app.store.getState().offlineCache)).not.toContain('Picnic');
});

test('a cache of another version is dropped', async () => {
  await quit(await start('/events/1', { routes }));
  const _persist = JSON.stringify({ version: CACHE_VERSION - 1, rehydrated: true });
  await AsyncStorage.mergeItem('debei.offlineCache', JSON.stringify({ _persist }));
  await start('/events/1', { reachable: false });
  await screen.findByText('No connection');
});

test('the cache keeps the newest replies within its limits, and large ones push out no others', async () => {
  let title = 'short';
  const { store } = renderScreen(<></>, { routes: { 'GET /plans/:id': () => ({ title }) } });
  const kept = () => store.getState().offlineCache.replies;
  async function load(endpoint, id) {
    act(() => void store.dispatch(miniApi.endpoints[endpoint].initiate(id)));
    await pass(10);
  }

  await load('quietPlan', 0);
  for (let id = 0; id < 50; id++) await load('plan', id);
  expect(kept()).toHaveLength(CACHE_LIMITS.repliesPerEndpoint + 1);
  expect(kept().at(-1).key).toBe('quietPlan(0)');

  title = 'x'.repeat(200_000);
  for (let id = 50; id < 58; id++) await load('plan', id);
  title = 'x'.repeat(CACHE_LIMITS.replySize);
  await load('plan', 58);
  expect(kept().map(({ key }) => key)).toEqual([
    'plan(57)',
    'plan(56)',
    'plan(55)',
    'plan(54)',
    'quietPlan(0)',
  ]);
});

test('the banner follows the device’s network', async () => {
  const { services } = renderScreen(<Screen>{null}</Screen>);
  act(() => services.connectivity.set(false));
  expect(screen.getByText('Offline')).toBeVisible();
  await act(async () => services.connectivity.set(true));
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a server without its database counts as offline', async () => {
  const down = refusal('unavailable');
  await start('/events/1', { routes: { 'GET /plans/1': down, 'GET /health': down } });
  await screen.findByText('No connection');
});

test('a failed refresh keeps the data and offers Retry, unless the query is quiet', async () => {
  const app = await start('/events/1', { routes });
  await screen.findByText(/Picnic/i);
  app.server.routes['GET /plans/:id'] = refusal('internal');
  act(() => void app.store.dispatch(miniApi.endpoints.quietPlan.initiate('1')));
  await pass(100);
  expect(screen.queryByText('Retry')).toBeNull();

  await act(async () => app.store.dispatch(api.util.invalidateTags(['Event'])));
  await screen.findByText('Something went wrong on our side.');
  expect(screen.getByText(/Picnic/i)).toBeVisible();
  app.server.routes['GET /plans/:id'] = { title: 'Barbecue' };
  fireEvent.press(screen.getByText('Retry'));
  await screen.findByText(/Barbecue/i);
});

test('a write is refused offline, and a failed one can be retried', async () => {
  const app = await start('/events/1', {
    routes: { ...routes, 'POST /plans/1/join': refusal('internal') },
  });
  const button = await screen.findByText(/Picnic/i);
  act(() => app.services.connectivity.set(false));
  fireEvent.press(button);
  await screen.findByText('You’re offline. This needs a connection.');
  expect(app.server.requestsTo('POST /plans/1/join')).toEqual([]);

  await act(async () => app.services.connectivity.set(true));
  fireEvent.press(button);
  const retry = await screen.findByText('Retry');
  expect(onJoined).not.toHaveBeenCalled();
  app.server.routes['POST /plans/1/join'] = { joined: true };
  fireEvent.press(retry);
  await pass(100);
  expect(onJoined.mock.calls).toEqual([[{ joined: true }]]);
});

test('an endpoint that does not ask for it is not kept', async () => {
  const { store } = renderScreen(<></>, { routes });
  act(() => void store.dispatch(miniApi.endpoints.privatePlan.initiate(1)));
  await pass(10);
  expect(miniApi.endpoints.privatePlan.select(1)(store.getState()).data).toEqual({
    title: 'Picnic',
  });
  expect(store.getState().offlineCache.replies).toEqual([]);
});
