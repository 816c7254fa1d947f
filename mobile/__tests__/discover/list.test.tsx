import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { page, refusal } from '../support/server';
import { showMap } from '../support/showMap';
import { pass } from '../support/time';
import { aCard, openDiscover, tap } from './discover';

const me = { locationMode: 'home', homeTown: 'Merzig' };

test('typing asks the server once, when it pauses', async () => {
  const { server } = await openDiscover();
  for (const typed of ['j', 'ja', 'jaz', 'jazz ']) {
    fireEvent.changeText(screen.getByLabelText('Search events and places'), typed);
    await pass(100);
  }
  await pass(500);
  expect(server.requestsTo('GET /events').map(({ query }) => query)).toEqual([
    { ongoing: 'exclude' },
    { q: 'jazz', ongoing: 'exclude' },
  ]);
});

test('an exhibition is folded away, until it is searched for', async () => {
  const stillOn = { count: 1, titles: ['Old masters'] };
  await openDiscover({
    routes: {
      'GET /events': ({ query }) =>
        query.ongoing === 'only'
          ? page([aCard({ title: 'Old masters' })])
          : { ...page([]), stillOn },
    },
  });
  expect(screen.getByRole('button', { name: /^Still on/ })).toBeOnTheScreen();
  expect(screen.queryByText('Nothing is listed yet')).toBeNull();
  expect(screen.queryByTestId('event-row')).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Search events and places'), 'masters');
  await pass(500);
  expect(await screen.findByTestId('event-row')).toHaveTextContent(/Old masters/);
});

test('chips, sheets and the slider become one query', async () => {
  const app = await openDiscover({ me });
  await tap('Weekend');
  await tap('Category');
  await tap('Concerts', 'checkbox');
  await tap('Food', 'checkbox');
  await tap('Apply');
  await tap('Distance');
  fireEvent(screen.UNSAFE_getByProps({ tapToSeek: true }), 'valueChange', 3);
  await tap('Apply');
  await tap('Nearest first');
  await tap('Free');

  expect(app.lastListing().query).toEqual({
    from: '2027-06-04T16:00:00.000Z',
    to: '2027-06-06T22:00:00.000Z',
    category: 'concert,food',
    maxKm: '10',
    sort: 'nearest',
    free: 'true',
    ongoing: 'exclude',
  });
  expect(JSON.stringify(app.store.getState().offlineCache)).not.toContain('maxKm');
});

test('"Today" moves on at midnight', async () => {
  const app = await openDiscover();
  await tap('Today');
  jest.setSystemTime(new Date('2027-06-01T21:59:30Z'));
  await pass(120_000);
  expect(app.lastListing().query).toMatchObject({ from: '2027-06-02', to: '2027-06-02' });
});

test('a pull refreshes the list and the ranking', async () => {
  const { server } = await openDiscover();
  server.routes['GET /events'] = page([aCard({ title: 'Flea market' })]);
  server.routes['GET /events/recommended'] = page([aCard({ title: 'Opera', reasons: ['pick'] })]);
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await pass(100);
  expect(screen.getByText('Flea market')).toBeOnTheScreen();
  expect(screen.getByText('Opera')).toBeOnTheScreen();
});

test('coming back from another tab refreshes the list', async () => {
  const { server } = await openDiscover();
  await tap('Places', 'tab');
  server.routes['GET /events'] = page([aCard({ title: 'Flea market' })]);
  await tap('Discover', 'tab');
  expect(await screen.findByText('Flea market')).toBeOnTheScreen();
});

test('a change of settings ranks again while a forecast hangs', async () => {
  const pick = (title) => page([aCard({ title, reasons: ['pick'] })]);
  const { server } = await openDiscover({
    routes: {
      'GET /events/recommended': pick('Opera'),
      'GET /weather/chips': () => new Promise(() => {}),
    },
  });
  expect(server.requestsTo('GET /weather/chips')).not.toEqual([]);

  server.routes['GET /events/recommended'] = pick('Flea market');
  await tap('Why this? Opera');
  await tap(/^Personal/, 'switch');
  expect(screen.getByText('Flea market', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('while a filter is slow, the answer to the one before does not pass for its own', async () => {
  const { server } = await openDiscover();
  server.routes['GET /events'] = ({ query }) => (query.from ? new Promise(() => {}) : page([]));
  await tap('Today');
  await pass(1000);
  expect(screen.queryByText('Jazz night')).toBeNull();

  await tap('Today');
  await tap('Friends going');
  expect(screen.getByText('No events match these filters')).toBeOnTheScreen();
  await tap('Weekend');
  expect(screen.queryByText('No events match these filters')).toBeNull();
});

test('a page that fails keeps the rows before it, and can be asked for again', async () => {
  let second = refusal('internal');
  const routes = {
    'GET /events': ({ query }) => (query.cursor ? second : page([aCard()], 'next')),
  };
  const { server } = await openDiscover({ routes });
  await pass(1000);
  expect(server.requestsTo('GET /events')).toHaveLength(2);

  second = page([aCard({ title: 'Opera' })]);
  await tap('Load more');
  expect(screen.getAllByTestId('event-row')).toHaveLength(2);
});

test('offline the list stays, other filters say so, and nothing can be created', async () => {
  const app = await openDiscover();
  app.server.reachable = false;
  await act(async () => app.services.connectivity.set(false));
  await pass(100);
  expect(screen.getByText('Jazz night')).toBeOnTheScreen();

  await tap('Create event');
  expect(screen.getByText(/Creating an event needs a connection/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');

  await tap('Today');
  expect(screen.queryByText('Jazz night')).toBeNull();
  expect(screen.queryByText('No events match these filters')).toBeNull();
});

test('a pin on the phone’s map shows its event', async () => {
  const pin = { id: 'pin', lat: 49.235, lng: 6.997, count: 1, category: 'concert', label: 'Jazz' };
  const app = await openDiscover({ routes: { 'GET /events/pins': page([pin]) } });
  await tap('Show map');
  await showMap();
  fireEvent.press(await screen.findByLabelText('Jazz'));
  expect(await screen.findByText('Jazz night')).toBeOnTheScreen();
  expect(app.lastListing().query).toEqual({ pin: 'pin' });
});

test('a place hands its position to the phone’s maps app', async () => {
  const place = { ...aCard().place, distanceKm: null, eventCount: 0, events: page([]) };
  const { services } = await openDiscover({
    path: '/places/werft',
    routes: { 'GET /places/:id': place },
  });
  await tap('Map: Route');
  expect(services.mapsApp.show).toHaveBeenCalledWith(
    expect.objectContaining({ lat: 49.235, lng: 6.997, label: 'Alte Werft' }),
  );
});
