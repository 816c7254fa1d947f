/** What only saves work must never lose a match. */
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haversineKm } from '../distance';
import { Reach } from './reach';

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
