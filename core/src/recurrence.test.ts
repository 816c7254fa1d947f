import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  comingOccurrences,
  countDates,
  defaultOccurrence,
  lastDateOf,
  occurrenceOn,
  occurrencesIn,
  untilAfterLastDate,
  untilAfterWeeks,
} from './recurrence';
import { addDays, atLocal, HOUR, overlaps, plus, spanOf, timeOf } from './time';

const weekly = (day, time, fields = {}) => ({
  startAt: atLocal(day, time),
  endAt: null,
  recurrence: 'weekly',
  recurrenceUntil: null,
  skippedDates: [],
  ...fields,
});
const startOn = (schedule, day) => occurrenceOn(schedule, day, atLocal(day))?.startAt.slice(0, 16);

test('Tuesdays stay at 19:00 across both clock changes', () => {
  const series = weekly('2027-03-16', '19:00');
  expect(
    ['2027-03-23', '2027-03-30', '2027-10-26', '2027-11-02'].map((day) => startOn(series, day)),
  ).toEqual(['2027-03-23T18:00', '2027-03-30T17:00', '2027-10-26T17:00', '2027-11-02T18:00']);
});

test('Sundays at 02:30 move on in spring, return after it, and happen once in autumn', () => {
  const series = weekly('2027-03-21', '02:30');
  expect(startOn(series, '2027-03-28')).toBe('2027-03-28T01:30');
  expect(startOn(series, '2027-04-04')).toBe('2027-04-04T00:30');
  const autumn = { from: atLocal('2027-10-30'), to: atLocal('2027-11-02') };
  expect(occurrencesIn(series, autumn, autumn.from).map((date) => date.startAt)).toEqual([
    '2027-10-31T00:30:00.000Z',
  ]);
});

test.each([
  '2027-04-13',
  untilAfterWeeks(atLocal('2027-03-16', '19:00'), 4),
  untilAfterLastDate('2027-04-06'),
])('weekly from 16 March until %s gives four dates', (recurrenceUntil) => {
  const series = weekly('2027-03-16', '19:00', { recurrenceUntil });
  expect(comingOccurrences(series, atLocal('2027-03-15'))).toHaveLength(4);
  expect(countDates(series.startAt, recurrenceUntil)).toBe(4);
  expect(lastDateOf(series.startAt, recurrenceUntil)).toBe('2027-04-06');
  expect(defaultOccurrence(series, atLocal('2027-08-01')).occurrenceDate).toBe('2027-04-06');
});

test('an endless series reaches twelve weeks from now, however old it is', () => {
  const dates = comingOccurrences(weekly('2020-01-07', '19:00'), atLocal('2027-06-01', '12:00'));
  expect([dates.length, dates[0].occurrenceDate, dates.at(-1).occurrenceDate]).toEqual([
    12,
    '2027-06-01',
    '2027-08-17',
  ]);
});

const seriesOverAClockChange = fc
  .record({
    day: fc
      .tuple(fc.constantFrom('2027-02-20', '2027-09-25'), fc.nat(35))
      .map(([day, later]) => addDays(day, later)),
    time: fc.constantFrom('00:00', '01:30', '02:00', '02:30', '03:00', '19:00', '23:45'),
    hours: fc.option(fc.constantFrom(0.5, 3, 9, 60)),
    weeks: fc.integer({ min: 1, max: 11 }),
    skipped: fc.uniqueArray(fc.nat(10), { maxLength: 3 }),
  })
  .map(({ day, time, hours, weeks, skipped }) => ({
    days: Array.from({ length: weeks }, (_, week) => addDays(day, week * 7)).filter(
      (_, week) => !skipped.includes(week),
    ),
    time,
    series: weekly(day, time, {
      endAt: hours && plus(atLocal(day, time), hours * HOUR),
      recurrenceUntil: addDays(day, weeks * 7),
      skippedDates: skipped.map((week) => addDays(day, week * 7)),
    }),
  }));

test('a series has one date a week at its wall-clock time, each ending after it starts', () => {
  fc.assert(
    fc.property(seriesOverAClockChange, ({ series, days, time }) => {
      const dates = comingOccurrences(series, series.startAt);
      expect(dates.map((date) => date.occurrenceDate)).toEqual(days);
      for (const { occurrenceDate, startAt, endAt } of dates) {
        expect(timeOf(startAt)).toBe(
          occurrenceDate === '2027-03-28' ? time.replace(/^02/, '03') : time,
        );
        expect(endAt === null || endAt > startAt).toBe(true);
      }
    }),
  );
});

test('any window holds exactly the dates that overlap it', () => {
  fc.assert(
    fc.property(
      seriesOverAClockChange,
      fc.nat(1500),
      fc.integer({ min: 1, max: 400 }),
      ({ series }, offset, length) => {
        const from = plus(series.startAt, offset * HOUR);
        const window = { from, to: plus(from, length * HOUR) };
        expect(occurrencesIn(series, window, series.startAt)).toEqual(
          comingOccurrences(series, series.startAt).filter((date) =>
            overlaps(spanOf(date), window),
          ),
        );
      },
    ),
  );
});
