import type { Position } from '@debei/core/distance';
import { LOCALITIES } from '@debei/core/region/localities';
import { isWithin } from '@debei/core/region/shape';
import { TOWNS } from '@debei/core/region/towns';
import type { PlacePin } from '@debei/core/schemas/place';
import { shorten } from '@debei/core/text';
import { boundsSeen, clamp, toPlane, viewOf, type Camera, type Point } from '../camera';
import type { Pin, PinMapProps, Size } from '../types';

/** A rectangle around its middle. */
type Box = Point & Size;

interface Name extends Position {
  key: string;
  text: string;
  kind: 'town' | 'locality' | 'pin' | 'venue';
}
export type PlacedName = Name & Box;

export interface Scene extends Pick<PinMapProps, 'venues'> {
  camera: Camera;
  size: Size;
  /** Where markers stand. */
  taken: readonly Position[];
  origin?: Position | null;
  /** The pins that stand alone, and may be named. */
  pins?: readonly Pin[];
  /** A town that is named before all others. */
  highlightedTown?: string;
}

const LOCALITY_ZOOM = 11;
const PIN_ZOOM = 12.5;
const VENUE_ZOOM = 14;
const MARKER = { width: 42, height: 42 };
const ORIGIN = { width: 18, height: 18 };
const LINE_HEIGHT = 16;
/** How near to a name a marker must be to stand on it. */
const REACH = 24;
const CAPTION_SHIFTS = [32, -32];
const NUDGES = [0, 8, -8];
/** Air between two names, which keeps the map calm. */
const NAME_GAP = 8;

const TOWN_NAMES = [...TOWNS]
  .sort((a, b) => a.rank - b.rank)
  .map(({ name, lat, lng }): Name => ({ key: name, text: name, kind: 'town', lat, lng }));

const LOCALITY_NAMES = LOCALITIES.map(({ name, town, lat, lng }): Name => ({
  key: `${name}, ${town}`,
  text: name,
  kind: 'locality',
  lat,
  lng,
}));

const isAt = (a: Position, b: Position): boolean => a.lat === b.lat && a.lng === b.lng;

/** A pin that stands for a quarter comes with its town's name, as all the other quarters' do. */
function nameOfPin(pin: Pin): Name {
  const { id, label, lat, lng } = pin;
  const locality = LOCALITIES.find((each) => each.town === label && isAt(each, pin));
  return { key: `pin ${id}`, text: shorten(locality?.name ?? label, 24), kind: 'pin', lat, lng };
}

const nameOfVenue = ({ id, name, lat, lng, approximate }: PlacePin): Name[] =>
  approximate ? [] : [{ key: id, text: shorten(name, 24), kind: 'venue', lat, lng }];

/** A generous estimate for 12 pt text, which cannot be measured before it is drawn. */
const widthOf = (text: string): number =>
  4 + 6.6 * text.length + 3 * (text.match(/[A-ZÄÖÜmw]/g)?.length ?? 0);

const collide = (a: Box, b: Box, gap = 0): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap;

/** Gives names a spot in order of importance, and leaves out those that find no free one. */
export function placeNames(scene: Scene): PlacedName[] {
  const { camera, size, taken, origin, pins = [], venues = [], highlightedTown } = scene;
  const toView = viewOf(camera, size);
  const sight = boundsSeen(camera, size);
  // Or a larger neighbour's name would become the caption of a town's own pin.
  const leads = (town: Name): boolean =>
    town.key === highlightedTown || pins.some((pin) => isAt(pin, town));
  const names = [
    ...(camera.zoom >= PIN_ZOOM ? pins.map(nameOfPin) : []),
    ...TOWN_NAMES.filter(leads),
    ...TOWN_NAMES.filter((town) => !leads(town)),
    ...(camera.zoom >= LOCALITY_ZOOM ? LOCALITY_NAMES : []),
    ...(camera.zoom >= VENUE_ZOOM ? venues.flatMap(nameOfVenue) : []),
  ].filter((name) => isWithin(name, sight));

  const markers = taken.map((position) => ({ ...toView(toPlane(position)), ...MARKER }));
  const obstacles = origin ? [...markers, { ...toView(toPlane(origin)), ...ORIGIN }] : markers;
  const captioned = new Set<Box>();
  const placed: PlacedName[] = [];
  const isFree = (box: Box): boolean =>
    Math.abs(box.y - size.height / 2) < (size.height - box.height) / 2 &&
    !obstacles.some((obstacle) => collide(box, obstacle)) &&
    !placed.some((other) => collide(box, other, NAME_GAP));

  for (const name of names) {
    // A marker that stands on a name gets it as its caption. No other name strays from its place.
    const point = toView(toPlane(name));
    const width = widthOf(name.text);
    // Close up a town is wider than its name, which must not give way to a quarter's.
    const isWide = name.kind === 'town' && camera.zoom >= LOCALITY_ZOOM && camera.zoom < PIN_ZOOM;
    const across = isWide ? (width + MARKER.width) / 2 : REACH;
    const marker = markers.find(
      ({ x, y }) => Math.hypot((x - point.x) / across, (y - point.y) / REACH) < 1,
    );
    if (marker && captioned.has(marker)) continue;
    if (marker) captioned.add(marker);

    const { x, y } = marker ?? point;
    const inside = clamp(x, width / 2, size.width - width / 2);
    const spot = (marker ? CAPTION_SHIFTS : NUDGES)
      .map((shift) => ({ x: inside, y: y + shift, width, height: LINE_HEIGHT }))
      .find(isFree);
    if (spot) placed.push({ ...name, ...spot });
  }
  return placed;
}
