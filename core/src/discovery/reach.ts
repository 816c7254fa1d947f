import { distanceKm, type MaybePositioned, type Position } from '../distance';

/** Slightly under the true 111.19, so that a box is never too small. */
const KM_PER_DEGREE = 111;

/** All that lies within some kilometres of an origin. An unknown distance is out of any reach. */
export class Reach {
  private readonly south: number;
  private readonly north: number;
  private readonly west: number;
  private readonly east: number;

  constructor(
    private readonly origin: Position | null,
    readonly km: number,
  ) {
    const { lat = NaN, lng = NaN } = origin ?? {};
    const height = km / KM_PER_DEGREE;
    const width = height / Math.cos((Math.min(90, Math.abs(lat) + height) * Math.PI) / 180);
    const wraps = Math.abs(lng) + width > 180;
    this.south = lat - height;
    this.north = lat + height;
    this.west = wraps ? -Infinity : lng - width;
    this.east = wraps ? Infinity : lng + width;
  }

  /** By the box around the circle, which settles most cases at a fraction of the cost. */
  mayHold(lat: number, lng: number): boolean {
    return lat >= this.south && lat <= this.north && lng >= this.west && lng <= this.east;
  }

  holds(target: MaybePositioned): boolean {
    if (!this.mayHold(target.lat ?? NaN, target.lng ?? NaN)) return false;
    return (distanceKm(this.origin, target) ?? Infinity) <= this.km;
  }
}

/** Null for no limit. */
export const reachOf = (origin: Position | null, km: number | undefined): Reach | null =>
  km === undefined ? null : new Reach(origin, km);
