import fc from 'fast-check';
import { expect, test } from 'vitest';
import { errandIn, isAppPath, signInPath } from './addresses';

const ORIGIN = 'https://debei.example';
const path = fc
  .string({ unit: fc.constantFrom(...'/\\.a@:?&=#%+ \t\n') })
  .map((rest) => `/${rest}`);

test("an app's path never leads to another host", () => {
  fc.assert(
    fc.property(
      path.filter(isAppPath),
      (next) => void expect(new URL(next, ORIGIN).origin).toBe(ORIGIN),
    ),
  );
});

test('an errand reads back from its address', () => {
  const errands = fc.record(
    {
      inviteToken: fc.stringMatching(/^[A-Za-z0-9]{22}$/),
      eventId: fc.uuid(),
      occurrenceDate: fc.constant('2027-06-05'),
      answer: fc.constantFrom('going', 'maybe', 'no'),
      next: path.filter(isAppPath),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(errands, (errand) => {
      const { searchParams } = new URL(signInPath(errand), ORIGIN);
      expect(errandIn(Object.fromEntries(searchParams))).toEqual(errand);
    }),
  );
});
