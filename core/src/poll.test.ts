import { expect, test } from 'vitest';
import { leadingOption } from './poll';
import { comingOccurrences } from './recurrence';
import { atLocal, timeOf } from './time';
import { asAllDay, asTimed, withOption, withoutOption } from './timing';

const option = (going, maybe) => ({ counts: { going, maybe, no: 0 } });

test('the leading day has the most yeses, then the most maybes, and there is none while all are level', () => {
  const options = [option(2, 5), option(3, 0), option(3, 1), option(3, 1)];
  expect(leadingOption(options)).toBe(options[2]);
  expect(leadingOption([option(1, 0), option(1, 0)])).toBeNull();
});

const night = {
  startAt: atLocal('2027-06-04', '19:00'),
  endAt: atLocal('2027-06-05', '02:00'),
  allDay: false,
  recurrence: 'none',
  recurrenceUntil: null,
  skippedDates: [],
  weeks: null,
};

test('a poll starts with its earliest day, and all its days last alike', () => {
  const poll = withOption(
    withOption(withOption(night, '2027-06-04'), '2027-06-06', '15:00'),
    '2027-06-02',
  );
  expect(
    comingOccurrences(poll, atLocal('2027-06-01')).map(
      (date) => `${date.occurrenceDate} ${timeOf(date.startAt)} ${timeOf(date.endAt)}`,
    ),
  ).toEqual(['2027-06-02 19:00 02:00', '2027-06-04 19:00 02:00', '2027-06-06 15:00 22:00']);
  expect(withoutOption(poll, '2027-06-02')).toMatchObject({
    startAt: night.startAt,
    endAt: night.endAt,
  });
  expect(asAllDay(poll).dateOptions.map(timeOf)).toEqual(['00:00', '00:00', '00:00']);
  expect(asTimed(asAllDay(poll), poll).dateOptions.map(timeOf)).toEqual([
    '19:00',
    '19:00',
    '19:00',
  ]);
});
