import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasOlder, isBehind, newestOnly, transcriptOf, withMessage, withPage } from './transcript';

const LAST = 20;
const seq = fc.integer({ min: 1, max: LAST });
const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
const numbersIn = ({ items }) => items.map((message) => message.seq);

const pageOf = (fromSeq, toSeq, { hidden = [], edition = 'first' } = {}) =>
  transcriptOf({
    items: numbers(fromSeq, toSeq).flatMap((seq) => (hidden.includes(seq) ? [] : { seq })),
    fromSeq,
    toSeq,
    lastSeq: toSeq,
    edition,
  });

test('whatever arrives in whatever order, a transcript has each message of its stretch once', () => {
  const arrivals = fc.array(fc.oneof(seq, seq, fc.tuple(seq, seq)), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(fc.uniqueArray(seq), arrivals, (hidden, all) => {
      let held = pageOf(1, 0);
      for (const arrival of all) {
        if (Array.isArray(arrival))
          held = withPage(held, pageOf(Math.min(...arrival), Math.max(...arrival), { hidden }));
        else if (!hidden.includes(arrival)) held = withMessage(held, { seq: arrival });
        for (const each of [held, newestOnly(held, 3)])
          expect(each.items).toEqual(pageOf(each.fromSeq, each.toSeq, { hidden }).items);
      }
    }),
  );
});

test('messages that all arrive need no page, however they were shuffled', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(numbers(1, LAST), { minLength: LAST }), (order) => {
      const held = order.reduce((so, seq) => withMessage(so, { seq }), pageOf(1, 0));
      expect(numbersIn(held)).toEqual(numbers(1, LAST));
      expect(isBehind(held)).toBe(false);
    }),
  );
});

test('a message after a gap waits until a page shows that nothing is missing', () => {
  const waiting = withMessage(pageOf(1, 1), { seq: 3 });
  expect([numbersIn(waiting), isBehind(waiting)]).toEqual([[1], true]);
  const filled = withPage(waiting, pageOf(2, 2, { hidden: [2] }));
  expect([numbersIn(filled), isBehind(filled)]).toEqual([[1, 3], false]);
});

test('a new edition drops what was read before it', () => {
  const held = withPage(pageOf(1, 5), pageOf(4, 5, { edition: 'second' }));
  expect([numbersIn(held), hasOlder(held)]).toEqual([[4, 5], true]);
});
