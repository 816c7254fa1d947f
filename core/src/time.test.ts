import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  atLocal,
  dayOf,
  daysCovered,
  daySpan,
  timeOf,
  toInstant,
  tonightSpan,
  weekendSpan,
} from './time';

const at = (local) => atLocal(...local.split(' '));
const berlin = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Berlin',
  dateStyle: 'short',
  timeStyle: 'short',
});
const nearClockChange = fc
  .tuple(
    fc.constantFrom('2027-03-28T01:00Z', '2027-10-31T01:00Z', '2031-03-30T01:00Z'),
    fc.integer({ min: -3000, max: 3000 }),
  )
  .map(([change, minutes]) => toInstant(Date.parse(change) + minutes * 60_000));

test('day and time agree with Intl on both sides of a clock change', () => {
  fc.assert(
    fc.property(nearClockChange, (instant) => {
      expect(`${dayOf(instant)} ${timeOf(instant)}`).toBe(berlin.format(new Date(instant)));
    }),
  );
});

test('a wall-clock time leads back to the first instant that shows it', () => {
  fc.assert(
    fc.property(nearClockChange, (instant) => {
      const back = atLocal(dayOf(instant), timeOf(instant));
      expect(berlin.format(new Date(back))).toBe(berlin.format(new Date(instant)));
      expect(back <= instant).toBe(true);
    }),
  );
});

test('11 June 22:30Z is 12 June at 00:30', () => {
  expect([dayOf('2027-06-11T22:30:00.000Z'), timeOf('2027-06-11T22:30:00.000Z')]).toEqual([
    '2027-06-12',
    '00:30',
  ]);
});

test('23:00 to 05:00 is on two days; 20:00 to 00:00 and an open end are on one', () => {
  expect(daysCovered({ startAt: at('2027-06-11 23:00'), endAt: at('2027-06-12 05:00') })).toEqual([
    '2027-06-11',
    '2027-06-12',
  ]);
  expect(daysCovered({ startAt: at('2027-06-11 20:00'), endAt: at('2027-06-12 00:00') })).toEqual([
    '2027-06-11',
  ]);
  expect(daysCovered({ startAt: at('2027-06-11 23:00'), endAt: null })).toEqual(['2027-06-11']);
});

test('the day of the autumn change has 25 hours', () => {
  expect(daySpan('2027-10-31')).toEqual({
    from: '2027-10-30T22:00:00.000Z',
    to: '2027-10-31T23:00:00.000Z',
  });
});

test.each(['2027-06-07 00:00', '2027-06-11 17:59', '2027-06-12 12:00', '2027-06-13 23:59'])(
  'at %s the weekend is Friday 18:00 to Monday 00:00',
  (now) =>
    expect(weekendSpan(at(now))).toEqual({
      from: at('2027-06-11 18:00'),
      to: at('2027-06-14 00:00'),
    }),
);

test.each(['2027-06-11 04:00', '2027-06-11 23:00', '2027-06-12 03:59'])(
  'at %s tonight is the night of 11 June',
  (now) =>
    expect(tonightSpan(at(now))).toEqual({
      from: at('2027-06-11 18:00'),
      to: at('2027-06-12 04:00'),
    }),
);

test('an instant is written as `toISOString` writes it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -9e13, max: 9e14 }),
      (ms) => toInstant(ms) === new Date(ms).toISOString(),
    ),
  );
});
