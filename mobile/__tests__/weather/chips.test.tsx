import { HOUR, MINUTE, plus, SECOND } from '@debei/core/time';
import { screen } from '@testing-library/react-native';
import { WeatherChip } from '@/components/weather/WeatherChip';
import { WeatherChips } from '@/components/weather/WeatherChips';
import { renderScreen } from '../support/renderScreen';
import { page, refusal } from '../support/server';
import { pass } from '../support/time';
import { aForecast, date, NOW, venue } from './forecasts';

const CHIPS = 'GET /weather/chips';

const aPage = (name, length, fields = {}) =>
  page(Array.from({ length }, (_, row) => ({ id: name + row, ...venue, ...date, ...fields })));
const chip = (event) => <WeatherChip key={event.id} {...event} eventId={event.id} />;

/** Like a virtualised list, it mounts only three rows. */
const list = (pages, firstRow = 0) => (
  <WeatherChips pages={pages}>
    {pages
      .flatMap(({ items }) => items)
      .slice(firstRow, firstRow + 3)
      .map(chip)}
  </WeatherChips>
);

async function show(ui, reply = () => page([aForecast()])) {
  const { server } = renderScreen(ui, { routes: { [CHIPS]: reply } });
  await pass(100);
  const sizesAsked = () =>
    server.requestsTo(CHIPS).map(({ query }) => query.dates.split(',').length);
  return { server, sizesAsked };
}
const shownChips = () => screen.queryAllByLabelText('Partly cloudy, 3°');

beforeEach(() => jest.setSystemTime(new Date(NOW)));

test.each([
  ['answers', undefined, 3],
  ['fails', refusal('internal'), 0],
])('scrolling costs one request a page when the server %s', async (_, reply, chips) => {
  const pages = [aPage('a', 20), aPage('b', 12)];
  const { sizesAsked } = await show(list(pages.slice(0, 1)), reply);
  for (const firstRow of [5, 18, 29, 0]) {
    screen.rerender(list([...pages], firstRow));
    await pass(2 * SECOND);
    expect(shownChips()).toHaveLength(chips);
  }
  expect(sizesAsked()).toEqual([20, 12]);
});

test('asks nothing for pages on which no event has a forecast', async () => {
  const { sizesAsked } = await show(
    list([
      aPage('far', 1, { startAt: plus(NOW, 200 * HOUR) }),
      aPage('nowhere', 1, { lat: null, lng: null }),
      aPage('off', 1, { status: 'cancelled' }),
    ]),
  );
  expect(sizesAsked()).toEqual([]);
});

test('splits a list that is longer than the server allows', async () => {
  const { sizesAsked } = await show(list([aPage('a', 130)]));
  expect(sizesAsked()).toEqual([100, 30]);
});

test('a chip outside a list asks for itself', async () => {
  const { server } = await show(aPage('a', 1).items.map(chip));
  expect(shownChips()).toHaveLength(1);
  expect(server.requestsTo(CHIPS)).toMatchObject([{ query: { dates: 'a0:2027-01-09' } }]);
});

test("a phone's clock that is hours ahead neither hides chips nor repeats requests", async () => {
  jest.setSystemTime(new Date(plus(NOW, 3 * HOUR)));
  const { sizesAsked } = await show(list([aPage('a', 3)]), page([aForecast({ fetchedAt: NOW })]));
  await pass(5 * MINUTE);
  expect(shownChips()).toHaveLength(3);
  expect(sizesAsked()).toEqual([3]);
});

test('a moved event loses its chip at once, while its neighbours keep theirs', async () => {
  const [first, ...others] = aPage('a', 3).items;
  const { sizesAsked } = await show(list([page([first, ...others])]));
  screen.rerender(list([page([{ ...first, lat: 49.44 }, ...others])]));
  expect(shownChips()).toHaveLength(2);
  await pass(100);
  expect(sizesAsked()).toEqual([3, 3]);
});

test('chips are renewed after an hour, and go if that fails', async () => {
  const { server, sizesAsked } = await show(list([aPage('a', 3)]));
  await pass(HOUR);
  await pass(2 * MINUTE);
  expect(shownChips()).toHaveLength(3);
  expect(sizesAsked()).toEqual([3, 3]);

  server.routes[CHIPS] = refusal('internal');
  await pass(HOUR);
  await pass(100);
  expect(shownChips()).toEqual([]);
});

test.each([
  ['the source', { ...page([]), outage: 'temporary' }],
  ['our server', refusal('internal')],
])('chips return after an outage of %s, and then ask no more', async (_, reply) => {
  const { server, sizesAsked } = await show(list([aPage('a', 3)]), reply);
  for (const wait of [10 * SECOND, 100]) await pass(wait);
  server.routes[CHIPS] = page([aForecast()]);
  for (const wait of [35 * SECOND, 100, 5 * MINUTE]) await pass(wait);
  expect(shownChips()).toHaveLength(3);
  expect(sizesAsked()).toEqual([3, 3, 3]);
});
