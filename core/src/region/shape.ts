import type { Position } from '../distance';

export interface Shape {
  name: string;
  /** Closed and clockwise. */
  ring: [lng: number, lat: number][];
}
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const boundsOf = (positions: readonly Position[]): Bounds =>
  positions.reduce(
    ({ west, south, east, north }, { lat, lng }) => ({
      west: Math.min(west, lng),
      south: Math.min(south, lat),
      east: Math.max(east, lng),
      north: Math.max(north, lat),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );

export const isWithin = ({ lat, lng }: Position, { west, south, east, north }: Bounds): boolean =>
  lng >= west && lng <= east && lat >= south && lat <= north;

/** From inside, a ray to the east crosses the border an odd number of times. */
function isInside({ lat, lng }: Position, { ring }: Shape): boolean {
  let inside = false;
  ring.reduce((from, to) => {
    if (from[1] > lat !== to[1] > lat) {
      const crossing = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
      if (lng < crossing) inside = !inside;
    }
    return to;
  });
  return inside;
}

/** Makes a look-up for the shape that holds a position. */
export function shapeFinder(shapes: readonly Shape[]): (position: Position) => Shape | undefined {
  const boxed = shapes.map((shape) => ({
    shape,
    bounds: boundsOf(shape.ring.map(([lng, lat]) => ({ lat, lng }))),
  }));
  return (position) =>
    boxed.find(({ shape, bounds }) => isWithin(position, bounds) && isInside(position, shape))
      ?.shape;
}
