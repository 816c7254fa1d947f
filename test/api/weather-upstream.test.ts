import { HOUR, MINUTE, plus, SECOND } from '@debei/core/time';
import {
  createForecastSource,
  MOST_CONCURRENT_REQUESTS,
  MOST_WAITING_REQUESTS,
} from '@debei/server/features/weather/forecast-source';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import type { Member } from '../support/arrange';
import { createClient } from '../support/client';
import { at, START, TestClock } from '../support/clock';
import {
  hang,
  sendForecast,
  startForecastServer,
  type Answer,
  type Hourly,
} from '../support/forecast-server';
import { startServer, type TestServer } from '../support/test-server';

const EVENING = '2027-06-02T18:00:00.000Z';
const EVENING_SLOT = 24 + 18;
const UNAVAILABLE = { status: 'unavailable' };

const clock = new TestClock();
let upstream: Awaited<ReturnType<typeof startForecastServer>>;
let server: TestServer;
let mara: Member;

const adapter = () => createForecastSource({ WEATHER_URL: upstream.url });

beforeAll(async () => {
  upstream = await startForecastServer(clock);
  server = await startServer({ clock, parts: { weather: adapter() } });
});
beforeEach(async () => {
  clock.set(START);
  mara = await server.member('Mara');
  Object.assign(upstream, { answer: sendForecast, requests: [] });
});
afterAll(async () => {
  await upstream.close();
  await server.close();
});

/** Each at a place of its own, so that it starts cold. */
let places = 0;
const anEvent = (fields = {}) =>
  server.publicEvent({ lat: (4900 + ++places) / 100, lng: 7, startAt: EVENING, ...fields });
const card = ({ id }, client = mara) => client.get(`/events/${id}/weather`);

async function anotherProcess(weather = adapter()) {
  const other = await startServer({ clock, database: server.database, parts: { weather } });
  return { ...createClient(other.url, mara.token), close: other.close };
}

const changed =
  (change: (hourly: Hourly) => object): Answer =>
  (response, hourly) =>
    sendForecast(response, { ...hourly, ...change(hourly) });
const filled = (name: string, value: unknown) =>
  changed(({ time }) => ({ [name]: time.map(() => value) }));
const withoutSlot = (slot: number) =>
  changed((hourly) =>
    Object.fromEntries(Object.entries(hourly).map(([name, all]) => [name, all.toSpliced(slot, 1)])),
  );
const refusing =
  (status: number): Answer =>
  (response) =>
    response.writeHead(status).end('{"error":true,"reason":"No"}');

test('asks once, with rounded coordinates, and reads the chance from the next slot', async () => {
  const { hours } = await card(await anEvent({ lat: 49.23456, lng: 6.87654 }));
  expect(upstream.requests.map(({ pathname, search }) => pathname + search)).toEqual([
    '/v1/forecast?latitude=49.23&longitude=6.88&hourly=temperature_2m,precipitation_probability,weather_code&timeformat=unixtime&forecast_days=9',
  ]);
  expect(hours).toMatchObject([
    { at: EVENING, tempC: 18.4, precipProb: 19, code: 2 },
    { tempC: 19.4, precipProb: 20 },
    { tempC: 20.4, precipProb: 21 },
  ]);
});

test.each([
  ['rain from 18:00 to 19:00', [3, 61, 2, 1], [61, 2, 2]],
  ['rain that ended at 18:00', [63, 3, 2, 95], [3, 3, 95]],
  ['clouds alone', [0, 1, 2, 3], [0, 1, 2]],
])('reads the codes of %s for the right hours', async (_, slots, codes) => {
  upstream.answer = changed(({ weather_code }) => ({
    weather_code: weather_code.toSpliced(EVENING_SLOT, 4, ...slots),
  }));
  expect((await card(await anEvent())).hours.map(({ code }) => code)).toEqual(codes);
});

test('a reply that comes after the caller gave up is stored, and ends the rest', async () => {
  const answer = (upstream.answer = vi.fn(hang));
  const event = await anEvent();
  expect(await card(event)).toEqual(UNAVAILABLE);
  sendForecast(...answer.mock.calls[0]);
  await expect.poll(() => card(event), { timeout: 10_000 }).toMatchObject({ tempC: 18.4 });
  expect(upstream.requests).toHaveLength(1);
  upstream.answer = sendForecast;
  expect(
    (await card(await anEvent({ lat: event.lat, startAt: plus(EVENING, 24 * HOUR) }))).status,
  ).toBe('ok');
});

test('finds the hour by its time, not its index', async () => {
  upstream.answer = withoutSlot(3);
  expect((await card(await anEvent())).tempC).toBe(18.4);
});

test('on 29 October, 19:00 on 1 November has the 18:00Z temperature', async () => {
  clock.set(at('2027-10-29 12:00'));
  const event = await anEvent({ startAt: at('2027-11-01 19:00') });
  expect((await card(event, await server.member('Lea'))).tempC).toBe(18.4);
});

test('has all hours of an event that is 168 hours away, also late in the day', async () => {
  clock.set('2027-06-01T23:59:00.000Z');
  const startAt = plus(clock.now(), 168 * HOUR);
  const { hours } = await card(await anEvent({ startAt, endAt: plus(startAt, 20 * HOUR) }));
  expect(hours.map(({ precipProb }) => precipProb)).toEqual([0, 1, 2, 3, 4, 5]);
});

test.each([
  ['null', filled('precipitation_probability', null)],
  ['absent', changed(() => ({ precipitation_probability: undefined }))],
  ['impossible', filled('precipitation_probability', 255)],
])('a probability that is %s stays unknown', async (_, answer) => {
  upstream.answer = answer;
  expect(await card(await anEvent())).toMatchObject({ tempC: 18.4, precipProb: null });
});

async function expectRecovery(mend: () => unknown) {
  const event = await anEvent();
  expect(await card(event)).toEqual(UNAVAILABLE);
  const eventKey = `${event.lat},7@2027-06-02T18`;
  expect(await server.stores.weatherSnapshots.byKeys([eventKey])).toEqual([]);

  await mend();
  upstream.requests = [];
  clock.advance(29 * SECOND);
  expect(await card(event)).toEqual(UNAVAILABLE);
  expect(upstream.requests).toEqual([]);
  clock.advance(SECOND);
  expect(await card(event)).toMatchObject({ eventKey, tempC: 18.4 });
}

test.each<[string, Answer]>([
  ['a hang', hang],
  ['400', refusing(400)],
  ['429', refusing(429)],
  ['500', refusing(500)],
  ['a cut-off body', (response, hourly) => response.end(JSON.stringify({ hourly }).slice(0, -9))],
  ['a dropped connection', (response) => response.write('{"hourly":', () => response.destroy())],
  ['HTML', (response) => response.end('<!doctype html><h1>Welcome</h1>')],
  ['null temperatures', filled('temperature_2m', null)],
  ['null codes', filled('weather_code', null)],
  ['no codes at all', changed(() => ({ weather_code: undefined }))],
  ['impossible temperatures', filled('temperature_2m', -9999)],
  ['codes that fit no column', filled('weather_code', 2 ** 40)],
  ['a shifted series', changed((hourly) => ({ temperature_2m: hourly.temperature_2m.slice(1) }))],
  ['a missing hour', withoutSlot(EVENING_SLOT)],
])('survives %s, stores nothing and recovers after its rest', (_, answer) => {
  upstream.answer = answer;
  return expectRecovery(() => (upstream.answer = sendForecast));
});

test('survives a refused connection', async () => {
  await upstream.close();
  await expectRecovery(upstream.reopen);
});

test('signs in with the user and password in WEATHER_URL', async () => {
  const answer = (upstream.answer = vi.fn(sendForecast));
  const WEATHER_URL = upstream.url.replace('//', '//debei:p%40ss@');
  await createForecastSource({ WEATHER_URL }).get(49, 7, new Date(EVENING));
  expect(answer.mock.calls[0][0].req.headers.authorization).toBe(`Basic ${btoa('debei:p@ss')}`);
});

test('a later hour that is missing is left out, and harms no other event there', async () => {
  upstream.answer = withoutSlot(EVENING_SLOT + 1);
  const event = await anEvent();
  const hours = [{ tempC: 18.4, precipProb: null }, { tempC: 20.4 }];
  expect([await card(event), await card(event)]).toMatchObject([{ hours }, { hours }]);
  expect(upstream.requests).toHaveLength(1);
  const nextDay = await anEvent({ lat: event.lat, startAt: plus(EVENING, 24 * HOUR) });
  expect((await card(nextDay)).status).toBe('ok');
});

test('a forecast that is under way holds up neither the event nor cached cards', async () => {
  const [cached, cold] = [await anEvent(), await anEvent()];
  await card(cached);
  const reached = new Promise<Parameters<Answer>>((resolve) => {
    upstream.answer = (...exchange) => resolve(exchange);
  });
  const waiting = card(cold);
  const exchange = await reached;
  expect((await mara.get(`/events/${cold.id}`)).id).toBe(cold.id);
  expect((await card(cached)).status).toBe('ok');
  sendForecast(...exchange);
  expect((await waiting).status).toBe('ok');
});

test('look-ups for one place share a request whatever their hours, and nothing is kept', async () => {
  const source = adapter();
  const tempAfter = async (hours: number) =>
    (await source.get(49.231 + hours / 1e5, 7, new Date(plus(EVENING, hours * HOUR)))).tempC;
  expect(await Promise.all([0, 1.5, 100].map(tempAfter))).toEqual([18.4, 19.4, 22.4]);
  expect(upstream.requests).toHaveLength(1);
  await tempAfter(0);
  expect(upstream.requests).toHaveLength(2);
});

test('sends only so many requests at once, and counts the wait into their time', async () => {
  const deadline = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
  onTestFinished(() => timeout.mockRestore());
  upstream.answer = (response) => response.write('{"hourly":');
  const source = adapter();
  const lookUp = (_: unknown, place: number) => source.get(49 + place / 100, 7, new Date(EVENING));

  const outcomes = Promise.allSettled(Array.from({ length: 30 }, lookUp));
  expect(timeout.mock.calls).toEqual(Array(30).fill([15 * SECOND]));
  await expect
    .poll(() => upstream.requests.length, { timeout: 10_000 })
    .toBe(MOST_CONCURRENT_REQUESTS);
  deadline.abort();
  expect(await outcomes).toMatchObject(Array(30).fill({ status: 'rejected' }));
  expect(upstream.requests).toHaveLength(MOST_CONCURRENT_REQUESTS);

  timeout.mockRestore();
  upstream.answer = sendForecast;
  expect(await Promise.all(Array.from({ length: 30 }, lookUp))).toHaveLength(30);
});

test('refuses at once when too many requests wait, and takes them again afterwards', async () => {
  const source = adapter();
  const lookUp = (_: unknown, place: number) => source.get(49 + place / 100, 7, new Date(EVENING));
  const length = MOST_CONCURRENT_REQUESTS + MOST_WAITING_REQUESTS + 1;
  const outcomes = await Promise.allSettled(Array.from({ length }, lookUp));
  expect(outcomes[MOST_WAITING_REQUESTS - 1].status).toBe('fulfilled');
  expect(outcomes.at(-1)).toMatchObject({ reason: { message: expect.stringMatching(/behind/) } });
  expect(await lookUp(null, length)).toHaveProperty('tempC');
});

test('200 viewers of a cold event cause one request, and none for the next hour', async () => {
  const event = await anEvent();
  for (const minutes of [0, 59]) {
    clock.set(plus(START, minutes * MINUTE));
    const cards = await Promise.all(Array.from({ length: 200 }, () => card(event)));
    expect(cards).toMatchObject(Array(200).fill({ tempC: 18.4, fetchedAt: START }));
    expect(upstream.requests).toHaveLength(1);
  }
});

test('two processes ask at most once each', async () => {
  const other = await anotherProcess();
  onTestFinished(other.close);
  const event = await anEvent();
  const views = Array.from({ length: 200 }, (_, index) => card(event, index % 2 ? mara : other));
  expect(await Promise.all(views)).toMatchObject(Array(200).fill({ tempC: 18.4 }));
  expect(upstream.requests.length).toBeLessThanOrEqual(2);
});

test('what one process fetched serves the others, and outlives a restart', async () => {
  const event = await anEvent();
  const first = await anotherProcess();
  const fetched = await card(event, first);
  await first.close();
  const restarted = await anotherProcess();
  onTestFinished(restarted.close);
  expect([await card(event), await card(event, restarted)]).toEqual([fetched, fetched]);
  expect(upstream.requests).toHaveLength(1);
});

test('without WEATHER_URL, every reply says that no forecast will come', async () => {
  const other = await anotherProcess(createForecastSource({}));
  onTestFinished(other.close);
  const event = await anEvent();
  const outage = 'permanent';
  expect(await card(event, other)).toEqual({ ...UNAVAILABLE, outage });
  for (const path of [
    `chips?dates=${event.id}:2027-06-02`,
    'week?lat=49.3&lng=7&time=19:00',
    `preview?lat=49.3&lng=7&startAt=${EVENING}`,
  ])
    expect(await other.get(`/weather/${path}`)).toMatchObject({ outage });
});
