import { act, screen } from 'expo-router/testing-library';
// After the testing library, which stands in for expo-linking.
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { signedIn, userUpdated } from '@/store/session';
import { press } from '../support/controls';
import { EVENT_ID, anEventDetail } from '../support/events';
import { renderApp } from '../support/renderApp';
import { refusal } from '../support/server';
import { pass } from '../support/time';
import { aUser } from '../support/users';

const TOKEN = 'A1b2C3d4E5f6G7h8I9j0Kl';
const LINK = `/i/${TOKEN}`;
const EVENT = `/events/${EVENT_ID}`;
const ACCEPT = 'POST /invites/:token/accept';
const accepted = { eventId: EVENT_ID, changed: true, previousAnswer: null };
const expoLinking = jest.requireMock('expo-linking');

beforeEach(() => jest.setSystemTime(new Date('2027-06-01T10:00:00Z')));

/** Without a path, the router asks the system which link started the app. */
async function start(path, { routes, ...options } = {}) {
  const app = await renderApp(path, {
    ...options,
    routes: {
      [`GET /invites/${TOKEN}`]: { ...anEventDetail(), eventId: EVENT_ID, sharerFirstName: 'Lea' },
      [`GET ${EVENT}`]: anEventDetail(),
      [`DELETE ${EVENT}/rsvp`]: anEventDetail(),
      [ACCEPT]: accepted,
      ...routes,
    },
  });
  await pass(100);
  return app;
}

describe.each([`debei:/${LINK}`, `https://debei.example${LINK}`])('%s', (url) => {
  function startFrom(firstUrl) {
    jest.spyOn(expoLinking, 'getLinkingURL').mockReturnValue(firstUrl);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(firstUrl);
    return start(null);
  }

  test('starts the app, joins once and ends at the event', async () => {
    const app = await startFrom(url);
    expect(app.getPathname()).toBe(EVENT);
    await press('Back');
    expect(app.getPathname()).toBe('/');
    expect(app.server.requestsTo(ACCEPT)).toHaveLength(1);
  });

  test('reaches the app while it runs', async () => {
    const listen = jest.spyOn(expoLinking, 'addEventListener');
    const app = await startFrom(null);
    await act(() => listen.mock.lastCall[1]({ url }));
    await pass(100);
    expect(app.getPathname()).toBe(EVENT);
  });
});

test('a visitor joins by way of sign-in, which accepts the link for them', async () => {
  const app = await start(LINK, { user: null });
  expect(screen.getByText('Lea invites you')).toBeOnTheScreen();
  expect(screen.queryByText('Open in app')).toBeNull();
  await press('Join');
  expect(app.getPathnameWithParams()).toBe(`/sign-in?invite=${TOKEN}&answer=going`);

  app.server.routes['GET /me'] = aUser();
  act(() => void app.store.dispatch(signedIn({ token: 't', user: aUser(), destination: EVENT })));
  await pass(100);
  expect(app.getPathname()).toBe(EVENT);
  expect(app.server.requestsTo(ACCEPT)).toEqual([]);
});

test('Undo withdraws a first answer', async () => {
  const { server } = await start(LINK);
  await press('Undo');
  expect(server.requestsTo(`DELETE ${EVENT}/rsvp`)).toHaveLength(1);
});

test('there is nothing to undo for someone who was going already', async () => {
  const app = await start(LINK, { routes: { [ACCEPT]: { ...accepted, changed: false } } });
  expect(app.getPathname()).toBe(EVENT);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('during Setup the link is accepted, and Setup then ends at the event', async () => {
  const app = await start(LINK, { user: aUser({ setupDone: false }) });
  expect(app.server.requestsTo(ACCEPT)).toHaveLength(1);
  expect(app.getPathname()).toBe('/setup');
  act(() => void app.store.dispatch(userUpdated(aUser())));
  await pass(100);
  expect(app.getPathname()).toBe(EVENT);
});

test('a link opened offline is accepted once the connection is back', async () => {
  const app = await start('/');
  app.server.reachable = false;
  await act(async () => app.services.connectivity.set(false));
  act(() => router.push(LINK));
  expect(await screen.findByText('No connection')).toBeOnTheScreen();

  app.server.reachable = true;
  await act(async () => app.services.connectivity.set(true));
  await pass(100);
  expect(app.getPathname()).toBe(EVENT);
});

test('after a failure, Join tries again', async () => {
  const app = await start(LINK, { routes: { [ACCEPT]: refusal('internal') } });
  app.server.routes[ACCEPT] = accepted;
  await press('Join');
  expect(app.getPathname()).toBe(EVENT);
});

test.each([
  ['is dead', LINK, { user: null, routes: { [`GET /invites/${TOKEN}`]: refusal('link_gone') } }],
  ['keeps a removed guest out', LINK, { routes: { [ACCEPT]: refusal('link_gone') } }],
  ['was cut short', '/i/A1b2', {}],
])('a link that %s is no longer available', async (_why, path, options) => {
  await start(path, options);
  expect(screen.getByText('This event is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Jazz night')).toBeNull();
});
