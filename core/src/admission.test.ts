import { expect, test } from 'vitest';
import { doorsAt, doorsMinutesFor } from './admission';
import { atLocal, timeOf } from './time';

test.each([
  ['2027-06-05', '20:00', '18:30', 90],
  ['2027-06-05', '00:30', '23:00', 90],
  ['2027-03-28', '03:30', '01:30', 60],
])('on %s, for a start at %s, doors at %s open %i minutes before', (day, start, doors, minutes) => {
  const startAt = atLocal(day, start);
  expect(doorsMinutesFor(startAt, doors)).toBe(minutes);
  expect(timeOf(doorsAt(startAt, minutes))).toBe(doors);
});
