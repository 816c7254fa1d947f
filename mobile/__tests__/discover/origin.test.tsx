import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { selectPosition } from '@/store/position';
import { signedOut } from '@/store/session';
import { page } from '../support/server';
import { pass } from '../support/time';
import { aCard, openDiscover, tap } from './discover';

const HERE = { lat: 49.235, lng: 6.997 };
const me = { locationMode: 'device', homeTown: 'Merzig' };
const granted = async () => 'granted';

/** A device whose fix comes when the test says so. */
function slowDevice() {
  let deliver;
  return {
    permission: granted,
    freshFix: () => new Promise((resolve) => (deliver = resolve)),
    async answer(fix) {
      deliver(fix);
      await pass(100);
    },
  };
}

async function returnToApp() {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
  await pass(100);
}

beforeEach(() => AppState.addEventListener.mockClear());

test('the list loads from the home town, and again once the fix arrives', async () => {
  const location = slowDevice();
  const app = await openDiscover({ me, location });
  expect(screen.getByText('Jazz night')).toBeOnTheScreen();
  expect(screen.getByText('Around Merzig')).toBeOnTheScreen();
  expect(app.lastListing().headers).not.toHaveProperty('geo-position');

  await location.answer(HERE);
  expect(screen.getByText('Near you')).toBeOnTheScreen();
  expect(app.lastListing().headers['geo-position']).toBe('49.235;6.997');
  expect(app.services.location.request).not.toHaveBeenCalled();
});

test('a recent fix serves at once, and a few metres more reload nothing', async () => {
  const location = { ...slowDevice(), recentFix: async () => HERE };
  const app = await openDiscover({ me, location });
  const listing = app.lastListing();
  expect(listing.headers['geo-position']).toBe('49.235;6.997');

  await location.answer({ ...HERE, lat: 49.2352 });
  expect(app.lastListing()).toBe(listing);
});

test('a fix that never comes is said so, and can be tried again', async () => {
  const location = slowDevice();
  await openDiscover({ me: { locationMode: 'device' }, location });
  expect(screen.getByText('Finding you…')).toBeOnTheScreen();
  expect(screen.getByText('Jazz night')).toBeOnTheScreen();

  await location.answer(null);
  expect(screen.queryByText('Distance')).toBeNull();
  await tap('Location: No position found');
  await tap('Retry');
  await location.answer(HERE);
  expect(screen.getByText(/Near Saarbrücken/)).toBeOnTheScreen();
});

test.each([
  ['turning location off', () => tap(/^Location:/).then(() => tap('No location', 'radio'))],
  ['signing out', ({ store }) => act(async () => store.dispatch(signedOut('requested')))],
])('a fix that arrives after %s is dropped', async (_name, leave) => {
  const location = slowDevice();
  const app = await openDiscover({ me, location });
  await leave(app);
  await location.answer(HERE);
  expect(selectPosition(app.store.getState())).toBeNull();
});

test('a refusal may be asked about again, and one for good leads to the settings', async () => {
  let permission = 'undetermined';
  const answers = ['denied', 'blocked'];
  const { services } = await openDiscover({
    me: { ...me, locationMode: 'home' },
    location: {
      permission: async () => permission,
      request: async () => (permission = answers.shift()),
      freshFix: async () => HERE,
    },
  });
  await tap('Location: Around Merzig');
  await tap('My current location', 'radio');
  expect(screen.getByText('Location wasn’t allowed')).toBeOnTheScreen();
  expect(screen.getByText('For now, distances count from Merzig.')).toBeOnTheScreen();

  await tap('Find me');
  await tap('Open settings');
  expect(services.location.openSettings).toHaveBeenCalled();

  permission = 'granted';
  await returnToApp();
  expect(screen.getByText(/Near Saarbrücken/)).toBeOnTheScreen();
  expect(screen.queryByText('Location is blocked')).toBeNull();
});

test('stored lists tell nothing of the position, and are measured anew offline', async () => {
  const aPlace = (name, lat, distanceKm) => ({ ...aCard().place, id: name, name, lat, distanceKm });
  const places = [aPlace('Werft', 49.245, 1.112), aPlace('Autokino', 48.995, 26.687)];
  const location = { permission: granted, freshFix: async () => HERE };
  const routes = { 'GET /places': page(places) };
  const first = await openDiscover({ me, location, routes, path: '/places' });
  await pass(2000);
  first.unmount();
  const stored = await AsyncStorage.getItem('debei.offlineCache');
  expect(stored).toMatch(/Autokino.*Werft/);
  expect(stored).not.toMatch(/distanceKm\W+\d/);

  const device = slowDevice();
  await openDiscover({ me, location: device, path: '/places', reachable: false });
  await device.answer({ ...HERE, lat: 49.265 });
  const [nearest, next] = screen.getAllByTestId('place-row');
  expect(nearest).toHaveTextContent(/Werft.*2\.2\skm/);
  expect(next).toHaveTextContent(/Autokino.*30\skm/);
});

test('far from Saarland and without a home town, nothing is measured or sent', async () => {
  const location = { permission: granted, freshFix: async () => ({ lat: 52.52, lng: 13.4 }) };
  const app = await openDiscover({ me: { locationMode: 'device' }, location });
  expect(screen.getByText('Far from Saarland')).toBeOnTheScreen();
  expect(app.lastListing().headers).not.toHaveProperty('geo-position');
});
