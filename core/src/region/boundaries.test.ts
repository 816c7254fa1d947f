import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DISTRICT_SHAPES, TOWN_SHAPES, townAt } from './boundaries';
import { shapeFinder } from './shape';
import { nearestTown, TOWNS } from './towns';

test('every town holds its own centre', () => {
  expect(TOWNS.map(townAt)).toEqual(TOWNS);
});

test('the boundary decides, not the nearest centre', () => {
  const dudweiler = { lat: 49.277, lng: 7.037 };
  expect(nearestTown(dudweiler).name).toBe('Sulzbach/Saar');
  expect(townAt(dudweiler)?.name).toBe('Saarbrücken');
});

test('just across the border counts as the town there, further away as none', () => {
  const schengen = { lat: 49.471, lng: 6.365 };
  const zweibruecken = { lat: 49.249, lng: 7.364 };
  expect(shapeFinder(TOWN_SHAPES)(schengen)).toBeUndefined();
  expect(townAt(schengen)?.name).toBe('Perl');
  expect(townAt(zweibruecken)).toBeNull();
  expect(townAt({ lat: 0, lng: 0 })).toBeNull();
});

test('towns fill their districts with no gap or overlap', () => {
  const districtAt = shapeFinder(DISTRICT_SHAPES);
  const finders = TOWN_SHAPES.map((shape) => shapeFinder([shape]));
  const degrees = (min, max) =>
    fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((millionths) => millionths / 1e6);
  fc.assert(
    fc.property(fc.record({ lat: degrees(49, 49.75), lng: degrees(6.25, 7.5) }), (position) => {
      const district = districtAt(position);
      expect(finders.filter((holds) => holds(position))).toHaveLength(district ? 1 : 0);
      if (district) expect(townAt(position)?.district).toBe(district.name);
    }),
    { numRuns: 1000 },
  );
});
