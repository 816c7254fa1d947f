import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countDates, untilAfterWeeks } from './recurrence';
import {
  addDays,
  atLocal,
  DAY,
  dayOf,
  daysBetween,
  daysCovered,
  HOUR,
  MINUTE,
  msOf,
  plus,
  timeOf,
} from './time';
import {
  asAllDay,
  asTimed,
  movedAhead,
  suggestedStart,
  withEndDay,
  withEndTime,
  withStartDay,
  withStartTime,
} from './timing';

const at = (text) => atLocal(`2027-${text.slice(0, 5)}`, text.slice(6));
const timing = (startAt, fields = {}) => ({
  startAt,
  endAt: null,
  allDay: false,
  recurrence: 'none',
  recurrenceUntil: null,
  weeks: null,
  ...fields,
});

const anyDay = fc
  .tuple(fc.constantFrom('2027-03-28', '2027-10-31'), fc.integer({ min: -8, max: 8 }))
  .map(([clockChange, days]) => addDays(clockChange, days));
const anyInstant = fc
  .tuple(anyDay, fc.nat(47))
  .map(([day, halves]) => plus(atLocal(day), halves * 30 * MINUTE));
const anySeries = fc
  .tuple(anyInstant, fc.integer({ min: 1, max: 100 }), fc.constantFrom(4, 8, 12))
  .map(([startAt, hours, weeks]) =>
    timing(startAt, {
      endAt: plus(startAt, hours * HOUR),
      recurrence: 'weekly',
      recurrenceUntil: untilAfterWeeks(startAt, weeks),
      weeks,
    }),
  );
const length = ({ startAt, endAt }) => msOf(endAt) - msOf(startAt);

test.each([
  ['06-01 12:00', undefined, '06-01 19:00'],
  ['06-01 18:50', undefined, '06-01 20:00'],
  ['06-01 23:30', undefined, '06-02 19:00'],
  ['06-01 21:10', '2027-06-05', '06-05 19:00'],
  ['06-01 21:10', '2027-05-20', '06-01 22:00'],
  ['06-01 22:50', undefined, '06-02 19:00'],
])('at %s, for %s, suggests %s', (now, day, start) => {
  expect(suggestedStart(at(now), day)).toBe(at(start));
});

test('moving the start keeps the length and the number of dates', () => {
  fc.assert(
    fc.property(anySeries, anyInstant, (series, to) => {
      const moved = withStartTime(withStartDay(series, dayOf(to)), timeOf(to));
      expect(moved.startAt).toBe(atLocal(dayOf(to), timeOf(to)));
      expect(length(moved)).toBe(length(series));
      expect(countDates(moved.startAt, moved.recurrenceUntil)).toBe(series.weeks);
    }),
  );
});

test('an end that was picked before its earlier start stays as picked', () => {
  const endFirst = withEndTime(timing(at('06-01 19:00')), '17:00');
  expect(withStartTime(withStartDay(endFirst, '2027-06-05'), '14:00')).toMatchObject({
    startAt: at('06-05 14:00'),
    endAt: at('06-05 17:00'),
  });
});

test('all day covers the same whole days wherever it moves, and can be taken back', () => {
  fc.assert(
    fc.property(anySeries, anyDay, (series, day) => {
      const moved = withStartDay(asAllDay(series), day);
      expect([moved.startAt, timeOf(moved.endAt)]).toEqual([atLocal(day), '00:00']);
      expect(daysCovered(moved)).toHaveLength(daysCovered(asAllDay(series)).length);
      const back = asTimed(asAllDay(series), series);
      expect([timeOf(back.startAt), length(back)]).toEqual([
        timeOf(series.startAt),
        length(series),
      ]);
    }),
  );
});

test.each([
  ['06-01 23:00', 1],
  ['06-02 02:00', 1],
  ['06-02 11:00', 2],
  ['06-03 01:00', 2],
])('from 19:00 on 1 June until %s, all day covers %i days', (end, days) => {
  expect(daysCovered(asAllDay(timing(at('06-01 19:00'), { endAt: at(end) })))).toHaveLength(days);
});

test('only an end in the small hours goes to the next day', () => {
  const evening = timing(at('06-01 19:00'));
  const night = withEndTime(evening, '02:00');
  expect(night.endAt).toBe(at('06-02 02:00'));
  expect(withEndTime(night, '23:00').endAt).toBe(at('06-01 23:00'));
  expect(withEndTime(night, '18:00').endAt).toBe(at('06-01 18:00'));
  expect(withEndTime(withEndDay(evening, '2027-06-02'), '18:00').endAt).toBe(at('06-02 18:00'));
});

test('an end day that was picked stays, whatever time follows', () => {
  fc.assert(
    fc.property(anyInstant, fc.integer({ min: 1, max: 3 }), anyInstant, (startAt, days, other) => {
      const day = addDays(dayOf(startAt), days);
      expect(dayOf(withEndTime(withEndDay(timing(startAt), day), timeOf(other), true).endAt)).toBe(
        day,
      );
    }),
  );
});

test('a copy of a past series starts within a week, on its weekday, with as many dates', () => {
  fc.assert(
    fc.property(anySeries, fc.nat(5000), (series, hours) => {
      const now = plus(series.startAt, hours * HOUR);
      const { startAt, recurrenceUntil } = movedAhead({ ...series, weeks: null }, now);
      expect(startAt > now && startAt <= plus(now, 7 * DAY + HOUR)).toBe(true);
      expect(daysBetween(dayOf(series.startAt), dayOf(startAt)) % 7).toBe(0);
      expect(countDates(startAt, recurrenceUntil)).toBe(series.weeks);
    }),
  );
});
