import { act, screen } from 'expo-router/testing-library';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';
import { miniApi, start } from './miniApp';

async function startConnected(path) {
  const app = await start(path, { routes: { 'GET /plans/1': { title: 'Picnic' } } });
  act(() => app.services.socket.receive('connect'));
  await pass(1000);
  app.server.routes['GET /plans/1'] = { title: 'Barbecue' };
  async function receive(...events) {
    act(() => events.forEach((event) => app.services.socket.receive(...event)));
    await pass(1000);
  }
  return Object.assign(app, { receive });
}

test('a burst of changes fetches the changed event once, and no other', async () => {
  const app = await startConnected('/events/1');
  const before = app.server.requestsTo('GET /plans/1').length;
  await app.receive(['stale', { topic: 'event', id: '2' }]);
  expect(screen.getByText(/Picnic/i)).toBeVisible();

  await app.receive(...Array(20).fill(['stale', { topic: 'event', id: '1' }]));
  expect(screen.getByText(/Barbecue/i)).toBeVisible();
  expect(app.server.requestsTo('GET /plans/1')).toHaveLength(before + 1);
});

test('a reconnect refreshes what is on screen', async () => {
  const app = await startConnected('/events/1');
  await app.receive(['disconnect'], ['connect']);
  expect(screen.getByText(/Barbecue/i)).toBeVisible();
});

test('a profile changed on another device arrives', async () => {
  const app = await startConnected('/');
  app.server.routes['GET /me'] = aUser({ displayName: 'Marie' });
  await app.receive(['stale', { topic: 'me' }]);
  expect(screen.getByText('Home of Marie')).toBeVisible();
});

test('a session that the server ends is noticed without a tap', async () => {
  const app = await startConnected('/');
  app.server.routes['GET /me'] = refusal('unauthorized');
  await app.receive(['disconnect']);
  expect(app.getPathname()).toBe('/sign-in');
});

test("other people's answers fetch the event again, but no list that lacks it", async () => {
  const app = await startConnected('/events/1');
  app.server.routes['GET /plans/month'] = { title: 'June' };
  act(() => void app.store.dispatch(miniApi.endpoints.month.initiate()));
  await pass(100);

  await app.receive(['stale', { topic: 'event', id: '1', only: 'answers' }]);
  expect(screen.getByText(/Barbecue/i)).toBeVisible();
  expect(app.server.requestsTo('GET /plans/month')).toHaveLength(1);
  await app.receive(['stale', { topic: 'event', id: '1' }]);
  expect(app.server.requestsTo('GET /plans/month')).toHaveLength(2);
});
