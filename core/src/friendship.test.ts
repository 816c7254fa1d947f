import fc from 'fast-check';
import { expect, it } from 'vitest';
import { afterAsking, afterClosing, isOpenFor, type Bond } from './friendship';

const asking = { requesterId: 'mara', addresseeId: 'jonas' };
const steps = fc.array(fc.constantFrom('ask', 'withdraw'));

const take = (bond: Bond, step: 'ask' | 'withdraw'): Bond =>
  step === 'ask' ? afterAsking(bond, asking) : { ...bond, status: afterClosing(bond, 'mara') };

it('looks the same to the one asking whether they wait or were declined', () => {
  fc.assert(
    fc.property(steps, (taken) => {
      let waiting: Bond = { ...asking, status: 'pending' };
      let refused: Bond = { ...asking, status: afterClosing(waiting, 'jonas') };
      for (const step of taken) {
        waiting = take(waiting, step, false);
        refused = take(refused, step);
        expect(isOpenFor(refused, 'mara')).toBe(isOpenFor(waiting, 'mara'));
        expect(isOpenFor(refused, 'jonas')).toBe(false);
        expect([waiting.status, refused.status]).not.toContain('accepted');
      }
    }),
  );
});

it.each([
  ['pending', 'accepted'],
  ['declined', 'accepted'],
  ['withdrawn', 'pending'],
  ['abandoned', 'pending'],
] as const)('answers a %s request with one in return as %s', (status, outcome) => {
  const inReturn = { requesterId: 'jonas', addresseeId: 'mara' };
  expect(afterAsking({ ...asking, status }, inReturn, false).status).toBe(outcome);
});
