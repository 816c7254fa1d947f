import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { ruleExpander } from './rules';

test('a monthly rule that is taken up years later gives the dates that it would from its start', () => {
  const days = fc.constantFrom(
    'BYDAY=-1FR',
    'BYDAY=2TU,4TU',
    'BYMONTHDAY=1,15',
    'BYMONTHDAY=31',
    'BYMONTHDAY=-1',
    'BYDAY=5MO',
    'BYDAY=MO,FR;BYSETPOS=-1',
  );
  const [from, to] = [Date.UTC(2027, 5, 1), Date.UTC(2027, 11, 1)];
  fc.assert(
    fc.property(days, fc.integer({ min: 1, max: 3 }), fc.nat(500), (by, interval, day) => {
      const rule = ICAL.Recur.fromString(`FREQ=MONTHLY;INTERVAL=${interval};${by}`);
      const start = Date.UTC(2025, 0, 1 + day, 19);
      const { expand } = ruleExpander();
      const [first] = expand(rule, start, start, to);
      fc.pre(first !== undefined);
      expect(expand(rule, first, from, to)).toEqual(
        expand(rule, first, first, to).filter((wall) => wall >= from),
      );
    }),
  );
});
