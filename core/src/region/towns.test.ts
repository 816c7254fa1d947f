import fc from 'fast-check';
import { expect, test } from 'vitest';
import { haversineKm } from '../distance';
import { searchTowns } from './town-search';
import { isFarFromRegion, nearestTown, townNamed, TOWNS } from './towns';

const search = (query) => searchTowns(query).map(({ name }) => name);

test('there are 52 towns in six districts, listed alphabetically', () => {
  const names = search('');
  expect(new Set(names).size).toBe(52);
  expect(names).toEqual(names.toSorted((a, b) => a.localeCompare(b, 'de')));
  expect(new Set(TOWNS.map(({ district }) => district)).size).toBe(6);
});

test.each([
  ['saarbruecken', 'Saarbrücken'],
  [' Sankt Wendel ', 'St. Wendel'],
  ['St.Ingbert', 'St. Ingbert'],
  ['GROSSROSSELN', 'Großrosseln'],
  ['Dillingen', 'Dillingen/Saar'],
  ['Sulzbach (Saar)', 'Sulzbach/Saar'],
  ['Losheim', 'Losheim am See'],
  ['Saar', undefined],
  ['Trier', undefined],
  ['', undefined],
])('the town named "%s" is %s', (typed, name) => {
  expect(townNamed(typed)?.name).toBe(name);
});

test.each([
  ['ueberh', ['Überherrn']],
  ['sank', ['St. Ingbert', 'St. Wendel']],
  ['Dudweiler', ['Saarbrücken']],
  ['St. Johann', ['Saarbrücken']],
  ['sankt joh', ['Saarbrücken']],
  ['Saarbrücken St. Joh', ['Saarbrücken']],
  ['arnual', ['Saarbrücken']],
  ['Alt-Saarbrücken', ['Saarbrücken']],
  ['Kirrberg', ['Homburg']],
  ['Kirkel-Neuhäusel', ['Kirkel']],
  ['66111', ['Saarbrücken']],
  ['66125 Saarbrücken-Dudweiler', ['Saarbrücken']],
  ['limbach', ['Kirkel', 'Schmelz']],
  ['sankt we', ['St. Wendel']],
  ['see losheim', ['Losheim am See']],
  ['illingen', ['Illingen', 'Dillingen/Saar']],
  ['xyz', []],
])('searching "%s" lists %j', (query, names) => {
  expect(search(query)).toEqual(names);
});

test('a town stays in the list with every letter typed', () => {
  for (const { name } of TOWNS) {
    for (const typed of [
      name,
      name.replace('ü', 'ue').replace('ß', 'ss').replace('St.', 'Sankt'),
    ]) {
      for (let end = 1; end <= typed.length; end++) {
        expect(search(typed.slice(0, end))).toContain(name);
      }
    }
  }
});

test('no town is nearer than the nearest', () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees(48, 51), lng: degrees(5, 9) }), (position) => {
      const least = Math.min(...TOWNS.map((town) => haversineKm(position, town)));
      expect(haversineKm(position, nearestTown(position))).toBe(least);
    }),
  );
});

test.each([
  ['Saarbrücken', 49.235, 6.997, false],
  ['Trier', 49.756, 6.641, false],
  ['Mannheim', 49.488, 8.467, true],
  ['New York', 40.71, -74.01, true],
])('whether %s is far from the region', (_name, lat, lng, far) => {
  expect(isFarFromRegion({ lat, lng })).toBe(far);
});
