import { HOUR, MINUTE, plus, SECOND } from '@debei/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { Linking } from 'react-native';
import { WeatherCard } from '@/components/weather/WeatherCard';
import { WeatherPreview } from '@/components/weather/WeatherPreview';
import { renderScreen } from '../support/renderScreen';
import { page, refusal } from '../support/server';
import { pass } from '../support/time';
import { aForecast, date, NOW, saturday, venue } from './forecasts';

const CARD = 'GET /events/:id/weather';
const PREVIEW = 'GET /weather/preview';
const WEEK = 'GET /weather/week';
const never = () => new Promise(() => {});

const card = (fields = {}) => (
  <WeatherCard event={{ id: 'jazz', ...venue, occurrence: date, ...fields }} />
);

async function show(ui, reply = () => aForecast(), options = {}) {
  const view = renderScreen(ui, {
    routes: { [CARD]: reply, [PREVIEW]: reply, [WEEK]: page([]) },
    ...options,
  });
  await pass(100);
  return view;
}

beforeEach(() => jest.setSystemTime(new Date(NOW)));

describe('the weather card', () => {
  test('sums up the start and expands to the hours', async () => {
    await show(card(), undefined, { language: 'de' });
    for (const text of [
      '3°',
      'Leicht bewölkt',
      '10 % Regen zum Start',
      'Ab 22 Uhr Regen möglich',
      'Stand 17:40',
    ])
      expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByText('21:00')).toBeNull();

    fireEvent.press(screen.getByRole('button', { expanded: false }));
    expect(screen.getByLabelText('21:00, Bedeckt, −2°')).toBeOnTheScreen();
    expect(screen.getByLabelText('22:00, Leichter Regen, 2°, 65 % Regen')).toBeOnTheScreen();
  });

  test.each([
    [{ tempC: 0, code: 0, isDay: true }, 'Sunny', Sun],
    [{ tempC: -0.4, code: 0, isDay: false }, 'Clear', Moon],
    [{ tempC: 0.4, code: 42 }, 'Forecast', Thermometer],
  ])('shows %j as 0° and %s', async (fields, sky, icon) => {
    await show(card(), aForecast({ ...fields, precipProb: 0 }));
    for (const text of ['0°', sky, /^0% rain/]) expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByProps({ icon })).toHaveLength(1);
  });

  test('leaves out a chance of rain that is not known', async () => {
    await show(card(), aForecast({ precipProb: null }));
    expect(screen.getByText('3°')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  test('links the credit', async () => {
    await show(card(), aForecast({ credit: { text: 'Made up', url: 'https://weather.example' } }));
    fireEvent.press(screen.getByRole('link', { name: 'Made up' }));
    expect(Linking.openURL).toHaveBeenCalledWith('https://weather.example');
  });

  test.each([
    ['without coordinates', { lat: null, lng: null }],
    ['when cancelled', { status: 'cancelled' }],
    ['a year ahead', { occurrence: { ...date, startAt: plus(NOW, 9000 * HOUR) } }],
  ])('is hidden %s, and asks nothing', async (_, fields) => {
    const { server } = await show(card(fields));
    expect(screen.queryByLabelText('Weather')).toBeNull();
    expect(server.requestsTo(CARD)).toEqual([]);
  });

  test.each([
    ['comes 168 hours before the start', 168 * HOUR + MINUTE, [0, 1]],
    ['goes at the start', MINUTE, [1, 0]],
  ])('%s, also on an open screen', async (_, lead, [before, after]) => {
    await show(card({ occurrence: { ...date, startAt: plus(NOW, lead) } }));
    expect(screen.queryAllByLabelText('Weather')).toHaveLength(before);
    await pass(MINUTE);
    expect(screen.queryAllByLabelText('Weather')).toHaveLength(after);
  });

  test.each([
    ['no forecast', { status: 'unavailable' }],
    ['a failed request', refusal('internal')],
  ])('after %s it retries on a tap, and later by itself', async (_, reply) => {
    const { server } = await show(card(), reply);
    fireEvent.press(screen.getByRole('button'));
    for (const wait of [100, 30 * SECOND]) await pass(wait);
    expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();

    server.routes[CARD] = aForecast();
    for (const wait of [10 * SECOND, 100]) await pass(wait);
    expect(screen.getByText('3°')).toBeOnTheScreen();
    expect(server.requestsTo(CARD).map(({ query }) => query.retry)).toEqual([
      undefined,
      'true',
      undefined,
    ]);
  });

  test('with no weather source it is one line, and never asks again', async () => {
    const { server } = await show(card(), { status: 'unavailable', outage: 'permanent' });
    await pass(5 * MINUTE);
    expect(screen.getByLabelText('Weather')).toHaveTextContent('Forecast unavailable');
    expect(server.requestsTo(CARD)).toHaveLength(1);
  });

  test.each([0, 10, 180, -180])(
    "renews a forecast when it is an hour old, with the phone's clock %i minutes ahead",
    async (minutes) => {
      jest.setSystemTime(new Date(plus(NOW, minutes * MINUTE)));
      const aged = { fetchedAt: plus(NOW, -59 * MINUTE), validForMs: MINUTE };
      const { server } = await show(card(), aForecast(aged));
      server.routes[CARD] = aForecast({ tempC: 5, fetchedAt: plus(NOW, MINUTE) });
      await pass(59 * SECOND);
      expect(screen.getByText('As of 16:41')).toBeOnTheScreen();
      for (const wait of [2 * SECOND, 5 * MINUTE]) {
        await pass(wait);
        expect(screen.getByText('5°')).toBeOnTheScreen();
      }
      expect(server.requestsTo(CARD)).toHaveLength(2);
    },
  );

  test('offline, shows the kept forecast only within its hour', async () => {
    const { server, services } = await show(card());
    server.reachable = false;
    act(() => services.connectivity.set(false));
    async function reopenAfter(ms) {
      screen.rerender(<></>);
      await pass(ms);
      screen.rerender(card());
      await pass(100);
    }
    await reopenAfter(50 * MINUTE);
    expect(screen.getByText('3°')).toBeOnTheScreen();
    await reopenAfter(10 * MINUTE);
    expect(screen.queryByText('3°')).toBeNull();
    expect(screen.getByText('It loads once you are back online.')).toBeOnTheScreen();
  });

  test.each([
    ['while the new one loads', never],
    ['even if the server still names it', () => aForecast()],
  ])("drops the old place's weather after an edit, %s", async (_, reply) => {
    const { server } = await show(card());
    server.routes[CARD] = reply;
    screen.rerender(card({ lat: 49.44 }));
    expect(screen.queryByText('3°')).toBeNull();
    await pass(100);
    expect(screen.getByLabelText('Loading the forecast')).toBeOnTheScreen();
    expect(server.requestsTo(CARD)).toHaveLength(2);
  });

  test('follows the date being viewed', async () => {
    const { server } = await show(card());
    server.routes[CARD] = aForecast({ tempC: 7, eventKey: '49.23,7@2027-01-10T19' });
    const startAt = plus(date.startAt, 24 * HOUR);
    screen.rerender(card({ occurrence: { occurrenceDate: '2027-01-10', startAt, endAt: null } }));
    expect(await screen.findByText('7°')).toBeOnTheScreen();
    expect(server.requestsTo(CARD).at(-1).query).toEqual({ occurrenceDate: '2027-01-10' });
  });
});

describe("the form's preview", () => {
  const preview = (fields = {}) => (
    <WeatherPreview position={{ ...venue }} startAt={date.startAt} endAt={null} {...fields} />
  );

  test('waits for a place and a time, and says when a forecast will come', async () => {
    const { server } = await show(preview({ position: null }));
    screen.rerender(preview({ startAt: null }));
    expect(screen.queryByText(/./)).toBeNull();
    screen.rerender(preview({ startAt: plus(NOW, 200 * HOUR) }));
    await pass(SECOND);
    expect(screen.getByText(/appears seven days before/)).toBeOnTheScreen();
    expect(server.requestsTo(PREVIEW)).toEqual([]);
  });

  test('promises no forecast where there is no weather source', async () => {
    const routes = { [WEEK]: { ...page([]), outage: 'permanent' } };
    await show(preview({ startAt: plus(NOW, 200 * HOUR) }), undefined, { routes });
    expect(screen.queryByText(/./)).toBeNull();
  });

  test('asks once the input has settled, and ignores an end before the start', async () => {
    const { server } = await show(preview());
    expect(screen.getByText('3°')).toBeOnTheScreen();
    server.routes[PREVIEW] = aForecast({ tempC: 6, eventKey: '49.23,7@2027-01-09T14' });
    for (const time of ['17:00', '16:00', '15:00']) {
      screen.rerender(preview({ startAt: saturday(time), endAt: saturday('09:00') }));
      expect(screen.queryByText('3°')).toBeNull();
      await pass(100);
    }
    await pass(SECOND);
    expect(screen.getByText('6°')).toBeOnTheScreen();
    expect(server.requestsTo(PREVIEW).map(({ query }) => query)).toEqual([
      { lat: '49.23', lng: '7', startAt: saturday('20:00'), allDay: 'false' },
      { lat: '49.23', lng: '7', startAt: saturday('15:00'), allDay: 'false' },
    ]);
  });

  test('names the limit that it ran into', async () => {
    await show(preview(), refusal('too_many_previews'));
    expect(screen.getByText(/Too many forecasts/)).toBeOnTheScreen();
  });
});
