import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { atLocal, dayOf, HOUR, MINUTE, plus, timeOf } from '../time';
import { headlineHour, isInForecastWindow, shownAmong, watchedHours } from './coverage';
import { isDaylight } from './daylight';
import { hintFor } from './hint';
import { skyOf, wholeDegrees } from './sky';
import { headlineKey, roundPosition } from './snapshot';

const SAARBRUECKEN = { lat: 49.2341, lng: 6.9969 };
const saturday = (time: string) => atLocal('2027-06-05', time);

describe('the window', () => {
  test('runs from 168 hours before the start until the start', () => {
    const startAt = atLocal('2027-11-01', '19:00');
    const offsets = [-168 * HOUR - 1, -168 * HOUR, -1, 0];
    const isOpen = offsets.map((ms) => isInForecastWindow({ startAt }, plus(startAt, ms)));
    expect(isOpen).toEqual([false, true, true, false]);
  });

  test('stays open on the morning of an all-day event', () => {
    const fair = { startAt: saturday('00:00'), allDay: true };
    expect(isInForecastWindow(fair, saturday('11:59'))).toBe(true);
    expect(isInForecastWindow(fair, saturday('12:00'))).toBe(false);
  });
});

describe('the hours', () => {
  test.each([
    ['20:00', '23:00', false, '20:00 21:00 22:00'],
    ['19:30', '21:15', false, '19:00 20:00 21:00'],
    ['19:10', '19:20', false, '19:00'],
    ['23:00', null, false, '23:00 00:00 01:00'],
    ['10:00', '22:00', false, '10:00 11:00 12:00 13:00 14:00 15:00'],
    ['00:00', null, true, '10:00 12:00 14:00 16:00 18:00 20:00'],
  ])('from %s to %s, all day: %s', (start, end, allDay, expected) => {
    const event = { startAt: saturday(start), endAt: end && saturday(end), allDay };
    expect(shownAmong(watchedHours(event), event).map(timeOf).join(' ')).toBe(expected);
  });

  test("are at most six, and always hold the headline's", () => {
    const minutes = fc.integer({ min: 1, max: 525_600 });
    fc.assert(
      fc.property(minutes, fc.option(minutes), fc.boolean(), (offset, length, allDay) => {
        const moment = plus(atLocal('2027-01-01'), offset * MINUTE);
        const startAt = allDay ? atLocal(dayOf(moment)) : moment;
        const event = { startAt, endAt: length ? plus(startAt, length * MINUTE) : null, allDay };
        const shown = shownAmong(watchedHours(event), event);
        expect(shown.length).toBeLessThanOrEqual(6);
        expect(shown).toContain(headlineHour(event));
      }),
    );
  });
});

describe("a snapshot's key", () => {
  const start = { startAt: saturday('20:45') };

  test('is the rounded position and the UTC hour', () => {
    expect(headlineKey(SAARBRUECKEN, start)).toBe('49.23,7@2027-06-05T18');
  });

  test('is the same for a position that was rounded before', () => {
    const degrees = fc.double({ min: -90, max: 90, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: degrees, lng: degrees }), (position) => {
        expect(headlineKey(roundPosition(position), start)).toBe(headlineKey(position, start));
      }),
    );
  });
});

test.each([
  ['2027-06-21', '05:00', false],
  ['2027-06-21', '06:00', true],
  ['2027-06-21', '21:00', true],
  ['2027-06-21', '22:00', false],
  ['2027-12-21', '08:00', false],
  ['2027-12-21', '09:00', true],
  ['2027-12-21', '16:00', true],
  ['2027-12-21', '17:00', false],
])('in Saarbrücken on %s at %s the sun is up: %s', (day, time, expected) => {
  expect(isDaylight(SAARBRUECKEN, atLocal(day, time))).toBe(expected);
});

test('every WMO code has a sky by day and night, and any other a neutral one', () => {
  const codes = '0 1 2 3 45 48 51 53 55 56 57 61 63 65 66 67 71 73 75 77 80 81 82 85 86 95 96 99';
  for (const isDay of [true, false]) {
    const known = [...Array(200).keys()].filter((code) => skyOf({ code, isDay }) !== 'unknown');
    expect(known.join(' ')).toBe(codes);
    expect(skyOf({ code: 0, isDay })).toBe(isDay ? 'sunny' : 'clear');
  }
});

test('degrees are whole, and never -0', () => {
  expect([0, -0, -0.4, -0.5, 0.5, 21.49].map(wholeDegrees)).toEqual([0, 0, 0, -1, 1, 21]);
});

describe('the hint', () => {
  const mild = { tempC: 15, precipProb: 10, code: 2 };
  const hintOf = (...hours: object[]) =>
    hintFor(hours.map((hour, index) => ({ ...mild, ...hour, at: saturday(`${20 + index}:00`) })));

  test.each([
    ['rain', { code: 61, precipProb: null }],
    ['rain', { precipProb: 50 }],
    ['snow', { code: 73, tempC: 1 }],
    ['snow', { precipProb: 70, tempC: -4 }],
    ['ice', { code: 66, tempC: -1 }],
    ['storm', { code: 95, precipProb: 90, tempC: 31 }],
    ['heat', { tempC: 29.5 }],
    ['frost', { tempC: 0.4 }],
  ])('is %s for %j', (kind, hour) => {
    expect(hintOf({}, {}, hour, hour)).toEqual({ kind, from: saturday('22:00') });
    expect(hintOf(hour, {})).toEqual({ kind, from: null });
  });

  test('prefers a later storm to earlier rain', () => {
    expect(hintOf({ code: 63 }, { code: 96 })).toEqual({ kind: 'storm', from: saturday('21:00') });
  });

  test('is absent when there is nothing to say', () => {
    expect(hintOf({ precipProb: 49 }, { tempC: 0.5 }, { tempC: 29.4 }, { code: 70 })).toBeNull();
  });
});
