/** What only saves work must never lose a match. */
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haversineKm } from '../distance';
import { Reach } from './reach';
import { classesOf, TextIndex } from './text-index';

function passing(texts, words) {
  const textIndex = new TextIndex(texts);
  return texts.filter((_, index) => textIndex.next(classesOf(words), index) === index);
}

test('the textIndex passes every text that holds the words', () => {
  const unit = fc.constantFrom(...'abcdé %🎸');
  const texts = fc.array(fc.string({ unit }), { maxLength: 100, size: 'max' });
  const words = fc.array(fc.string({ unit, minLength: 1, maxLength: 4 }), {
    minLength: 1,
    maxLength: 2,
  });
  fc.assert(
    fc.property(texts, words, (all, wanted) => {
      const holdsWords = (text) => wanted.every((word) => text.includes(word));
      expect(passing(all, wanted).filter(holdsWords)).toEqual(all.filter(holdsWords));
    }),
  );
});

test('the textIndex jumps over texts that lack a word', () => {
  const texts = Array.from({ length: 100 }, (_, index) =>
    [31, 32, 97].includes(index) ? 'jazz' : 'rock',
  );
  const textIndex = new TextIndex(texts);
  expect([0, 32, 33].map((start) => textIndex.next(classesOf(['jazz']), start))).toEqual([
    31, 32, 97,
  ]);
  expect(textIndex.next(classesOf(['jazz']), 98)).toBeGreaterThanOrEqual(100);
});

test('a reach ends exactly at its distance, anywhere on earth', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const position = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(position, position, fc.constantFrom(1, 0.01), (origin, far, share) => {
      const target = {
        lat: origin.lat + (far.lat - origin.lat) * share,
        lng: origin.lng + (far.lng - origin.lng) * share,
      };
      const km = haversineKm(origin, target);
      fc.pre(km > 0.001);
      expect(new Reach(origin, km).holds(target)).toBe(true);
      expect(new Reach(origin, km - 0.0001).holds(target)).toBe(false);
    }),
    { numRuns: 500 },
  );
});

test('an unknown distance is out of any reach', () => {
  expect(new Reach(null, 50_000).holds({ lat: 49, lng: 7 })).toBe(false);
  expect(new Reach({ lat: 49, lng: 7 }, 50_000).holds({ lat: null, lng: null })).toBe(false);
});
