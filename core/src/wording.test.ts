import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, atLocal } from './time';
import { dateWording } from './wording';

const THURSDAY = '2027-01-07';
const de = dateWording('de', THURSDAY);
const en = dateWording('en', THURSDAY);
const at = (days: number, time?: string) => atLocal(addDays(THURSDAY, days), time);

describe('days', () => {
  test.each([
    ['2027-01-05', 'Dienstag, 5. Januar', 'Tuesday, 5 January'],
    ['2027-01-06', 'Gestern', 'Yesterday'],
    ['2027-01-07', 'Heute', 'Today'],
    ['2027-01-08', 'Morgen', 'Tomorrow'],
    ['2027-01-09', 'Samstag, 9. Januar', 'Saturday, 9 January'],
    ['2028-03-01', 'Mittwoch, 1. März 2028', 'Wednesday, 1 March 2028'],
  ])('%s is headed "%s"', (day, german, english) => {
    expect([de.dayHeading(day), en.dayHeading(day)]).toEqual([german, english]);
  });

  test('months and weekdays have long and short names', () => {
    const names = [de.month, de.shortMonth, de.weekday, de.shortWeekday, de.dayAndMonth];
    expect(names.map((name) => name(THURSDAY))).toEqual([
      'Januar 2027',
      'Jan',
      'Donnerstag',
      'Do',
      '7. Jan.',
    ]);
  });
});

describe('when', () => {
  test.each([
    [0, 'Heute 20:00', 'Today 20:00'],
    [2, 'Sa. 20:00', 'Sat 20:00'],
    [6, 'Mi. 20:00', 'Wed 20:00'],
    [7, 'Do., 14. Jan., 20:00', 'Thu 14 Jan, 20:00'],
    [-3, 'Mo., 4. Jan., 20:00', 'Mon 4 Jan, 20:00'],
  ])('in %i days reads "%s"', (days, german, english) => {
    const event = { startAt: at(days, '20:00') };
    expect([de.when(event), en.when(event)]).toEqual([german, english]);
  });

  test('follows the clock in Saarland, not that of the process', () => {
    expect(en.when({ startAt: '2027-06-11T22:30:00.000Z' })).toBe('Sat 12 Jun, 00:30');
  });

  test('names no hour for a whole day', () => {
    expect(de.when({ startAt: at(1), allDay: true })).toBe('Morgen, ganztägig');
  });

  test('never words two days alike', () => {
    const offsets = fc.uniqueArray(
      fc.oneof(fc.integer({ min: -9, max: 9 }), fc.integer({ min: -4000, max: 4000 })),
    );
    fc.assert(
      fc.property(offsets, fc.constantFrom(de, en), (days, { when }) => {
        expect(new Set(days.map((day) => when({ startAt: at(day, '20:00') }))).size).toBe(
          days.length,
        );
      }),
    );
  });
});

describe('timeRange', () => {
  test.each([
    ['Samstag, 20:00 bis 23:00', at(2, '20:00'), at(2, '23:00'), false],
    ['Samstag, 20:00', at(2, '20:00'), null, false],
    ['Samstag, 20:00 bis 00:00', at(2, '20:00'), at(3), false],
    ['Heute, 23:00 bis morgen, 05:00', at(0, '23:00'), at(1, '05:00'), false],
    ['Samstag, 10:00 bis Sonntag, 17. Januar, 18:00', at(2, '10:00'), at(10, '18:00'), false],
    ['Samstag, ganztägig', at(2), at(3), true],
    ['Samstag bis Sonntag', at(2), at(4), true],
  ])('%s', (expected, startAt, endAt, allDay) => {
    expect(de.timeRange({ startAt, endAt, allDay })).toBe(expected);
  });

  test('gives the whole date when it may be read on another day', () => {
    const event = { startAt: at(0, '20:00'), endAt: at(0, '23:00') };
    expect(dateWording('en').timeRange(event)).toBe('Thursday, 7 January 2027, 20:00 to 23:00');
  });
});
