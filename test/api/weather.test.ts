import { HOUR, MINUTE, plus, SECOND } from '@debei/core/time';
import { PREVIEW_RATE } from '@debei/server/features/weather/routes';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Member } from '../support/arrange';
import { at, START } from '../support/clock';
import { describeApi } from '../support/use-server';

const SAARBRUECKEN = { lat: 49.2341, lng: 6.9969 };
const MERZIG = { lat: 49.443, lng: 6.639 };
const EVENING = { startAt: at('2027-06-02 20:00'), endAt: at('2027-06-02 23:00') };
const env = { WEATHER_CREDIT: 'Made-up weather', WEATHER_CREDIT_URL: 'https://weather.example' };

describeApi(
  'weather',
  (server) => {
    let mara: Member;
    beforeEach(async () => {
      mara = await server.member('Mara');
      Object.assign(server.weather, { mode: 'ok', requests: 0 });
      await server.stores.weatherSnapshots.removeFetchedUntil(at('2099-01-01 00:00'));
    });
    afterEach(() => void vi.restoreAllMocks());

    const anEvent = (fields = {}) => server.publicEvent({ ...SAARBRUECKEN, ...EVENING, ...fields });
    const card = ({ id }, query = '') => mara.get(`/events/${id}/weather${query}`);
    const chips = (dates: string[]) => mara.get(`/weather/chips?dates=${dates.join()}`);
    const preview = (fields = {}, as = mara) =>
      as.get(`/weather/preview?${new URLSearchParams({ ...SAARBRUECKEN, ...EVENING, ...fields })}`);
    const week = (fields = {}, as = mara) =>
      as.get(`/weather/week?${new URLSearchParams({ ...SAARBRUECKEN, time: '19:00', ...fields })}`);

    test('a card has the start, the hours, one hint and the credit', async () => {
      expect(await card(await anEvent())).toEqual({
        status: 'ok',
        eventKey: '49.23,7@2027-06-02T18',
        tempC: 17,
        precipProb: 10,
        code: 2,
        isDay: true,
        fetchedAt: START,
        validForMs: HOUR,
        hours: [
          { at: at('2027-06-02 20:00'), tempC: 17, precipProb: 10, code: 2, isDay: true },
          { at: at('2027-06-02 21:00'), tempC: 16, precipProb: 25, code: 3, isDay: true },
          { at: at('2027-06-02 22:00'), tempC: 15, precipProb: 65, code: 61, isDay: false },
        ],
        hint: { kind: 'rain', from: at('2027-06-02 22:00') },
        credit: { text: 'Made-up weather', url: 'https://weather.example' },
      });
    });

    test('a long event shows six hours, and its hint looks further', async () => {
      const { hours, hint } = await card(await anEvent({ startAt: at('2027-06-02 14:00') }));
      expect(hours).toHaveLength(6);
      expect(hint).toEqual({ kind: 'rain', from: at('2027-06-02 22:00') });
    });

    test('an all-day event has the weather at midday, not at midnight', async () => {
      const event = await anEvent({ allDay: true, startAt: at('2027-06-03 00:00'), endAt: null });
      expect(await card(event)).toMatchObject({ eventKey: '49.23,7@2027-06-03T10', isDay: true });
    });

    test.each([
      { tempC: 0, precipProb: 0, code: 0 },
      { tempC: -0.4, precipProb: null, code: 42 },
    ])('%j comes through the cache unchanged', async (forecast) => {
      vi.spyOn(server.weather, 'get').mockResolvedValue(forecast);
      const event = await anEvent();
      expect([await card(event), await card(event)]).toMatchObject([forecast, forecast]);
    });

    test.each([
      ['without coordinates', { lat: null, lng: null }],
      ['when cancelled', { status: 'cancelled' }],
      ['once started', { startAt: START }],
      ['over 168 hours ahead', { startAt: plus(START, 168 * HOUR + SECOND), endAt: null }],
    ])('is hidden %s, and asks nobody', async (_, fields) => {
      expect(await card(await anEvent(fields))).toEqual({ status: 'hidden' });
      expect(server.weather.requests).toBe(0);
    });

    test('follows the date of a series', async () => {
      const series = await anEvent({ recurrence: 'weekly', skippedDates: ['2027-06-16'] });
      expect(await card(series, '?occurrenceDate=2027-06-09')).toEqual({ status: 'hidden' });
      server.clock.set(at('2027-06-03 12:00'));
      expect(await card(series, '?occurrenceDate=2027-06-02')).toEqual({ status: 'hidden' });
      for (const query of ['', '?occurrenceDate=2027-06-09'])
        expect((await card(series, query)).eventKey).toBe('49.23,7@2027-06-09T18');
      for (const day of ['2027-06-08', '2027-06-16'])
        await expect(card(series, `?occurrenceDate=${day}`)).rejects.toMatchObject({
          code: 'not_an_occurrence',
        });
    });

    test("an edit never shows the old place's weather, and an unknown address has none", async () => {
      vi.spyOn(server.weather, 'get').mockImplementation(async (lat) => ({
        tempC: lat,
        precipProb: 0,
        code: 0,
      }));
      const event = await mara.post('/events', { title: 'Picnic', ...EVENING });
      const movedTo = async (freeAddress) =>
        card(await mara.patch(`/events/${event.id}`, { freeAddress }));
      expect((await movedTo('Lebacher Straße 5, Saarbrücken')).tempC).toBeCloseTo(49.23, 1);
      expect((await movedTo('66663')).tempC).toBeCloseTo(49.44, 1);
      expect(await movedTo('bei uns im Garten')).toEqual({ status: 'hidden' });
    });

    test('neighbours share snapshots, and the source learns only rounded coordinates', async () => {
      const get = vi.spyOn(server.weather, 'get');
      await card(await anEvent());
      await card(await anEvent({ lat: 49.2288, lng: 7.0031, startAt: at('2027-06-02 20:45') }));
      expect(server.weather.requests).toBe(1);
      expect(get.mock.calls.map(([lat, lng]) => [lat, lng])).toEqual(Array(3).fill([49.23, 7]));
    });

    test('rests after a failure, then caches for an hour', async () => {
      const event = await anEvent({ lat: 49.5 });
      async function viewAt(time: string) {
        server.clock.set(at(`2027-06-01 ${time}`));
        const { status, fetchedAt } = await card(event);
        return [fetchedAt ?? status, server.weather.requests];
      }
      server.weather.mode = 'failing';
      expect(await viewAt('12:00:00')).toEqual(['unavailable', 1]);
      server.weather.mode = 'ok';
      expect(await viewAt('12:00:10')).toEqual(['unavailable', 1]);
      expect(await viewAt('12:01:00')).toEqual([at('2027-06-01 12:01'), 2]);
      expect(await viewAt('13:00:59')).toEqual([at('2027-06-01 12:01'), 2]);
      expect(await viewAt('13:01:00')).toEqual([at('2027-06-01 13:01'), 3]);
    });

    test('a retry reaches the source during its rest, but only so often', async () => {
      const event = await anEvent({ lat: 49.52 });
      server.weather.mode = 'failing';
      await Promise.all([card(event), preview({ lat: 49.53 })]);
      for (let step = 3; step < PREVIEW_RATE.points; step++) await card(event, '?retry=true');
      server.weather.mode = 'ok';
      expect((await card(event)).status).toBe('unavailable');
      expect((await card(event, '?retry=true')).status).toBe('ok');
      expect((await preview({ lat: 49.53, retry: true })).status).toBe('ok');
      expect(server.weather.requests).toBe(PREVIEW_RATE.points + 1);
      await expect(card(event, '?retry=true')).rejects.toMatchObject({ code: 'too_many_previews' });
    });

    test('chips and days say when some are missing, and not for a date that has none', async () => {
      const [event, nowhere] = [
        await anEvent({ lat: 49.54 }),
        await anEvent({ lat: null, lng: null }),
      ];
      const both = () =>
        Promise.all([
          chips([event, nowhere].map(({ id }) => `${id}:2027-06-02`)),
          week({ lat: 49.54 }),
        ]);
      server.weather.mode = 'failing';
      expect(await both()).toMatchObject(Array(2).fill({ items: [], outage: 'temporary' }));
      server.weather.mode = 'ok';
      server.clock.advance(30 * SECOND);
      expect((await both()).map(({ items, outage }) => [items.length, outage])).toEqual([
        [1, null],
        [7, null],
      ]);
    });

    test('a date that was moved has the weather of its own place and time', async () => {
      const series = await mara.post('/events', {
        title: 'Run',
        freeAddress: 'Saarbrücken',
        recurrence: 'weekly',
        ...EVENING,
      });
      await mara.patch(`/events/${series.id}/dates/2027-06-02`, {
        freeAddress: 'Merzig',
        startAt: at('2027-06-02 18:00'),
      });
      const { items } = await chips([`${series.id}:2027-06-02`]);
      expect([...items, await card(series)]).toMatchObject(
        Array(2).fill({ eventKey: expect.stringMatching(/^49\.4.*T16$/) }),
      );
    });

    test('trying every hour of the day at one place costs one request', async () => {
      for (let hour = 0; hour < 24; hour++) {
        const time = `${String(hour).padStart(2, '0')}:00`;
        const startAt = at(`2027-06-07 ${time}`);
        expect((await preview({ startAt, endAt: plus(startAt, 12 * HOUR) })).status).toBe('ok');
        expect((await week({ time })).outage).toBeNull();
      }
      expect(server.weather.requests).toBe(1);
    });

    test('never falls back on an expired snapshot, and lets only that place rest', async () => {
      const event = await anEvent({ lat: 49.51 });
      await card(event);
      server.clock.advance(HOUR);
      server.weather.mode = 'failing';
      expect(await card(event)).toEqual({ status: 'unavailable' });
      server.weather.mode = 'ok';
      expect((await card(await anEvent())).status).toBe('ok');
    });

    test('is as old as the oldest of its hours', async () => {
      await card(await anEvent());
      server.clock.advance(40 * MINUTE);
      const earlier = await anEvent({ startAt: at('2027-06-02 19:00') });
      expect(await card(earlier)).toMatchObject({ fetchedAt: START, validForMs: 20 * MINUTE });
    });

    test('a job prunes expired snapshots and keeps the others', async () => {
      const old = await card(await anEvent());
      server.clock.advance(40 * MINUTE);
      const young = await card(await anEvent(MERZIG));
      server.clock.advance(20 * MINUTE);
      await server.runJobs();
      const kept = await server.stores.weatherSnapshots.byKeys([old.eventKey, young.eventKey]);
      expect(kept).toMatchObject([{ eventKey: young.eventKey }]);
    });

    test('tells strangers nothing of a private event', async () => {
      const jonas = await server.member('Jonas');
      const input = { title: 'Dinner', freeAddress: 'Merzig', ...EVENING };
      const [his, hers] = [await jonas.post('/events', input), await mara.post('/events', input)];
      await expect(card(his)).rejects.toMatchObject({ status: 404 });
      const { items } = await chips([his, hers].map(({ id }) => `${id}:2027-06-02`));
      expect(items).toMatchObject([{ eventId: hers.id }]);
    });

    test('a page of chips costs one request a place, and its cards none', async () => {
      const events = [
        await anEvent(),
        await anEvent({ startAt: at('2027-06-02 09:00'), endAt: null }),
        await anEvent(MERZIG),
      ];
      const without = [await anEvent({ lat: null, lng: null }), { id: randomUUID() }];
      const { items } = await chips([
        ...[...events, ...without].map(({ id }) => `${id}:2027-06-02`),
        `${events[0].id}:2027-06-03`,
      ]);
      expect(items.map(({ eventId }) => eventId)).toEqual(events.map(({ id }) => id));
      for (const { eventId, occurrenceDate, ...chip } of items)
        expect(await card({ id: eventId })).toMatchObject(chip);
      expect(server.weather.requests).toBe(2);
    });

    test('refuses more than a page of chips, and lists that it cannot read', async () => {
      const date = `${randomUUID()}:2027-06-02`;
      expect((await chips(Array(100).fill(date))).items).toEqual([]);
      await expect(chips(Array(101).fill(date))).rejects.toMatchObject({
        fields: { dates: 'too_many:100' },
      });
      for (const wrong of ['', 'x', randomUUID(), `${randomUUID()}:2027-02-30`, `${date}:1`])
        await expect(chips([wrong])).rejects.toMatchObject({ code: 'invalid_input' });
    });

    test('the preview is what the card will be', async () => {
      expect(await preview()).toEqual(await card(await anEvent()));
      expect(server.weather.requests).toBe(1);
    });

    test.each([
      [{ lat: 40.7, lng: -74 }, { lat: 'outside_region' }],
      [{ lat: '' }, { lat: 'required' }],
      [{ lng: 'east' }, { lng: 'invalid' }],
      [{ endAt: EVENING.startAt }, { endAt: 'end_before_start' }],
    ])('refuses a preview for %j', async (input, fields) => {
      await expect(preview(input)).rejects.toMatchObject({ status: 400, fields });
    });

    test('a week keeps its time of day over a clock change, and costs one request', async () => {
      server.clock.set(at('2027-10-29 20:00'));
      const { items } = await week({}, await server.member('Lea'));
      expect(items.map(({ eventKey }) => eventKey.slice(-5)).join(' ')).toBe(
        '30T17 31T18 01T18 02T18 03T18 04T18',
      );
      expect(server.weather.requests).toBe(1);
    });

    test.each([{ lat: 40.7 }, { time: '25:00' }])('refuses a week for %j', async (input) => {
      await expect(week(input)).rejects.toMatchObject({ code: 'invalid_input' });
    });

    test('bounds the previews of each member', async () => {
      for (let step = 0; step < PREVIEW_RATE.points; step++)
        await preview({ lng: 6.8 + step / 100 });
      for (const ask of [preview, week])
        await expect(ask(MERZIG)).rejects.toMatchObject({ code: 'too_many_previews' });
      expect(server.weather.requests).toBe(PREVIEW_RATE.points);
      expect((await preview(MERZIG, await server.member('Lea'))).status).toBe('ok');
    });
  },
  { env },
);
