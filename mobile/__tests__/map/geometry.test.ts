import { LOCALITIES } from '@debei/core/region/localities';
import { isWithin } from '@debei/core/region/shape';
import { townNamed, TOWNS } from '@debei/core/region/towns';
import fc from 'fast-check';
import {
  boundsSeen,
  cameraOverAll,
  MAX_ZOOM,
  overviewAbove,
  overviewOf,
  PIN_ROOM,
  shifted,
  toPlane,
  viewOf,
  zoomedAround,
} from '@/components/map/camera';
import { placeNames } from '@/components/map/drawn/placeNames';
import { indexMarkers } from '@/components/map/markers';
import { cameraOf, regionOf } from '@/components/map/platform/region';

fc.configureGlobal({ seed: 1, numRuns: 60 });

const between = (min, max) =>
  fc.noBias(fc.integer({ min: 0, max: 1e5 })).map((share) => min + ((max - min) * share) / 1e5);
const position = { lat: between(49.11, 49.64), lng: between(6.36, 7.4) };
const anyCamera = fc.record({ ...position, zoom: between(8, MAX_ZOOM) });
const anySize = fc.record({ width: between(320, 560), height: between(160, 900) });
const anyPins = fc
  .array(fc.record({ ...position, count: fc.integer({ min: 1, max: 9 }) }), {
    maxLength: 80,
    size: 'max',
  })
  .map((pins) => pins.map((pin, index) => ({ ...pin, id: `${index}`, label: `Halle ${index}` })));

const total = (items) => items.reduce((sum, { count }) => sum + count, 0);

test('the widest view shows each pin once, and loses no count', () => {
  fc.assert(
    fc.property(anyPins, anySize, (pins, size) => {
      const camera = cameraOverAll(pins, size);
      const markers = indexMarkers(pins)(boundsSeen(camera, size), camera.zoom);
      expect(markers.flatMap((marker) => marker.pins).sort((a, b) => a.id - b.id)).toEqual(pins);
      expect(total(markers)).toBe(total(pins));
    }),
  );
});

test('a map opens on all of a few pins, and closer on most of many with the member’s town', () => {
  const size = { width: 390, height: 640 };
  const seenAtFirst = (pins, origin) =>
    pins.filter((pin) => isWithin(pin, boundsSeen(overviewOf(pins, size, origin), size)));
  expect(overviewOf(TOWNS, size).zoom).toBeGreaterThan(cameraOverAll(TOWNS, size).zoom + 0.5);
  expect(seenAtFirst(TOWNS).length).toBeGreaterThan(TOWNS.length * 0.75);
  for (const [index, town] of TOWNS.entries()) {
    const few = TOWNS.slice(index, index + 12);
    expect(seenAtFirst(few)).toEqual(few);
    expect(seenAtFirst(TOWNS, town)).toContain(town);
  }
});

test('a note at the foot covers no pin of the overview', () => {
  const size = { width: 320, height: 400 };
  const toView = viewOf(overviewAbove(90, TOWNS, size), size);
  const lowest = Math.max(...TOWNS.map((town) => toView(toPlane(town)).y));
  expect(Math.round(lowest) + PIN_ROOM).toBeLessThanOrEqual(400 - 90);
});

test('zooming keeps the ground under the finger', () => {
  const anyAnchor = fc.record({ x: between(-200, 200), y: between(-300, 300) });
  fc.assert(
    fc.property(anyCamera, anyAnchor, between(8, MAX_ZOOM), (camera, anchor, zoom) => {
      const before = shifted(camera, anchor);
      const after = shifted(zoomedAround(camera, anchor, zoom), anchor);
      expect(after.lat).toBeCloseTo(before.lat, 7);
      expect(after.lng).toBeCloseTo(before.lng, 7);
    }),
  );
});

test('the platform’s regions and our zoom levels agree', () => {
  fc.assert(
    fc.property(anyCamera, anySize, (camera, size) => {
      expect(cameraOf(regionOf(camera, size), size).zoom).toBeCloseTo(camera.zoom, 5);
    }),
  );
});

test('names cover neither each other nor a marker, and stay by their places', () => {
  const overlap = (a, b) =>
    a !== b &&
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2;
  const crowded = fc.record({ ...position, zoom: between(8, 13) });
  fc.assert(
    fc.property(anyPins, crowded, anySize, (pins, camera, size) => {
      const pointOf = (place) => viewOf(camera, size)(toPlane(place));
      const names = placeNames({ camera, size, taken: pins, pins });
      const boxes = [...names, ...pins.map((pin) => ({ ...pointOf(pin), width: 38, height: 38 }))];
      for (const name of names) {
        expect(boxes.filter((box) => overlap(name, box))).toEqual([]);
        expect(Math.abs(name.y - pointOf(name).y)).toBeLessThan(56);
      }
    }),
  );
});

test('a town under a marker is named below it', () => {
  const saarbruecken = { lat: 49.2326, lng: 7.0098 };
  const size = { width: 390, height: 600 };
  const [first] = placeNames({ camera: { ...saarbruecken, zoom: 9 }, size, taken: [saarbruecken] });
  expect(first).toMatchObject({ text: 'Saarbrücken', x: 195, y: 332 });
});

test.each([
  ['Lebach', 8, { ...townNamed('Lebach'), label: 'Lebach' }],
  [
    'Dudweiler',
    13,
    { ...LOCALITIES.find(({ name }) => name === 'Dudweiler'), label: 'Saarbrücken' },
  ],
  ['Saarbrücken', 12, { lat: 49.234, lng: 6.999, label: 'Alte Feuerwache' }],
])('a marker in %s has that caption at zoom %d', (text, zoom, pin) => {
  const size = { width: 390, height: 600 };
  const names = placeNames({ camera: { ...pin, zoom }, size, taken: [pin], pins: [pin] });
  expect(names.find(({ x, y }) => x === 195 && y === 332)).toMatchObject({ text });
});

test('close up, venues with an exact position are named', () => {
  const exact = { id: '1', name: 'Werft', lat: 49.24, lng: 7.01, approximate: false };
  const venues = [exact, { ...exact, id: '2', name: 'Kegelbahn', lat: 49.241, approximate: true }];
  const namesAt = (zoom) =>
    placeNames({ camera: { ...exact, zoom }, size: { width: 390, height: 600 }, taken: [], venues })
      .filter(({ kind }) => kind === 'venue')
      .map(({ text }) => text);
  expect([namesAt(13), namesAt(16)]).toEqual([[], ['Werft']]);
});
