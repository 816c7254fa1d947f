export interface Position {
  lat: number;
  lng: number;
}
export interface MaybePositioned {
  lat: number | null;
  lng: number | null;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

export const positionOf = ({ lat, lng }: MaybePositioned): Position | null =>
  lat === null || lng === null ? null : { lat, lng };

export function haversineKm(a: Position, b: Position): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Unrounded, or null when either end is unknown. */
export function distanceKm(origin: Position | null, target: MaybePositioned): number | null {
  const position = positionOf(target);
  return origin && position ? haversineKm(origin, position) : null;
}
