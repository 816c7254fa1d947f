import type { Position } from '@debei/core/distance';
import { DISTRICT_SHAPES } from '@debei/core/region/boundaries';
import { boundsOf, isWithin, type Bounds } from '@debei/core/region/shape';
import { geoMercator } from 'd3-geo';
import type { Size } from './types';

export interface Point {
  x: number;
  y: number;
}

/** The middle of the view, and a zoom at which the world is 256 × 2^zoom points wide. */
export interface Camera extends Position {
  zoom: number;
}

export const TILE = 256;
export const MAX_ZOOM = 17;
/** Room for a whole pin between its position and an edge. */
export const PIN_ROOM = 32;

const { west, south, east, north } = boundsOf(
  DISTRICT_SHAPES.flatMap(({ ring }) => ring.map(([lng, lat]) => ({ lat, lng }))),
);
export const REGION_CORNERS: Position[] = [
  { lat: south, lng: west },
  { lat: north, lng: east },
];

/** Everything is projected onto one plane at this zoom, which a camera then shifts and scales. */
const PLANE_ZOOM = 12;
export const projection = geoMercator()
  .scale((TILE * 2 ** PLANE_ZOOM) / (2 * Math.PI))
  .center([west, north])
  .translate([0, 0]);

export const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(value, most));

export const scaleAt = (zoom: number): number => 2 ** (zoom - PLANE_ZOOM);

export function toPlane({ lat, lng }: Position): Point {
  const [x, y] = projection([lng, lat]) ?? [0, 0];
  return { x, y };
}

function fromPlane({ x, y }: Point): Position {
  const [lng, lat] = projection.invert?.([x, y]) ?? [0, 0];
  return { lat, lng };
}

/** Turns points of the plane into points of the view, counted from its top left. */
export function viewOf(camera: Camera, { width, height }: Size): (point: Point) => Point {
  const middle = toPlane(camera);
  const scale = scaleAt(camera.zoom);
  return ({ x, y }) => ({
    x: (x - middle.x) * scale + width / 2,
    y: (y - middle.y) * scale + height / 2,
  });
}

/** The camera moved by so many points of its view. */
export function shifted(camera: Camera, by: Point): Camera {
  const { x, y } = toPlane(camera);
  const scale = scaleAt(camera.zoom);
  return { ...fromPlane({ x: x + by.x / scale, y: y + by.y / scale }), zoom: camera.zoom };
}

/** Zooms so that what lies at `anchor`, counted from the view's middle, stays there. */
export const zoomedAround = (camera: Camera, anchor: Point, zoom: number): Camera =>
  shifted({ ...shifted(camera, anchor), zoom }, { x: -anchor.x, y: -anchor.y });

export const boundsSeen = (camera: Camera, { width, height }: Size, margin = 0): Bounds =>
  boundsOf(
    [-1, 1].map((side) =>
      shifted(camera, { x: side * (width / 2 + margin), y: side * (height / 2 + margin) }),
    ),
  );

/** The closest camera that shows all these positions with a margin around them. */
export function cameraFitting(positions: readonly Position[], size: Size, margin: number): Camera {
  const bounds = boundsOf(positions);
  const from = toPlane({ lat: bounds.north, lng: bounds.west });
  const to = toPlane({ lat: bounds.south, lng: bounds.east });
  const room = (length: number): number => Math.max(length - 2 * margin, length / 2);
  const scale = Math.min(room(size.width) / (to.x - from.x), room(size.height) / (to.y - from.y));
  return {
    ...fromPlane({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }),
    zoom: Math.min(PLANE_ZOOM + Math.log2(scale), MAX_ZOOM),
  };
}

/** All pins in sight, from no closer than where the region fills the view. */
export function cameraOverAll(pins: readonly Position[], size: Size): Camera {
  const fitting = cameraFitting(pins.length > 0 ? pins : REGION_CORNERS, size, PIN_ROOM);
  const filling = cameraFitting(REGION_CORNERS, { ...size, width: Infinity }, 2 * PIN_ROOM);
  return { ...fitting, zoom: Math.min(fitting.zoom, filling.zoom) };
}

/** Up to so many pins, each one is worth a view from further out. */
const FEW_PINS = 12;
/** The share of many pins that may lie beyond the left edge, and beyond the right. */
const FRINGE = 0.12;

/**
 * The view that a map opens with. Saarland is wide and a phone is tall, so with many pins the far
 * east and west are a swipe away, unless that is where the member is.
 */
export function overviewOf(
  pins: readonly Position[],
  size: Size,
  origin?: Position | null,
): Camera {
  if (pins.length <= FEW_PINS) return cameraOverAll(pins, size);
  const fringe = Math.floor(pins.length * FRINGE);
  const middle = [...pins].sort((a, b) => a.lng - b.lng).slice(fringe, -fringe);
  const all = boundsOf(pins);
  const { west, east } = boundsOf(origin ? [...middle, origin] : middle);
  const corners = [
    { lat: all.south, lng: Math.max(west, all.west) },
    { lat: all.north, lng: Math.min(east, all.east) },
  ];
  return cameraOverAll(corners, size);
}

/** The overview within what a note at the foot leaves of the view. */
export function overviewAbove(
  noteHeight: number,
  ...[pins, { width, height }, origin]: Parameters<typeof overviewOf>
): Camera {
  const covered = Math.min(noteHeight, height / 2);
  const overview = overviewOf(pins, { width, height: height - covered }, origin);
  return shifted(overview, { x: 0, y: covered / 2 });
}

/** Alike to the eye: a platform's map never comes to rest exactly where it was sent. */
export const isSameView = (a: Camera, b: Camera): boolean =>
  Math.abs(a.zoom - b.zoom) < 0.1 && isWithin(a, boundsSeen(b, { width: 16, height: 16 }));

const VILLAGE_ZOOM = 13;

export const closeUpOf = ({ lat, lng }: Position): Camera => ({ lat, lng, zoom: VILLAGE_ZOOM });
