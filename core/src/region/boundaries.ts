import type { Position } from '../distance';
import districtShapes from './data/district-shapes.json' with { type: 'json' };
import townShapes from './data/town-shapes.json' with { type: 'json' };
import { shapeFinder, type Shape } from './shape';
import { townNamed, type Town } from './towns';

export const TOWN_SHAPES = townShapes as Shape[];
export const DISTRICT_SHAPES = districtShapes as Shape[];

const shapeAt = shapeFinder(TOWN_SHAPES);

/** One kilometre at Saarland's latitude, in degrees. */
const KILOMETRE = { lat: 0.009, lng: 0.0138 };
const DIRECTIONS = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

/** Offsets from a position: none, then three widening circles. */
const SURROUNDINGS: Position[] = [
  { lat: 0, lng: 0 },
  ...[0.1, 0.4, 1].flatMap((km) =>
    DIRECTIONS.map((angle) => ({
      lat: Math.cos(angle) * km * KILOMETRE.lat,
      lng: Math.sin(angle) * km * KILOMETRE.lng,
    })),
  ),
];

/**
 * The municipality that holds a position, else the nearest one within a kilometre: the borders
 * are simplified, and some venues straddle the state's.
 */
export function townAt({ lat, lng }: Position): Town | null {
  for (const offset of SURROUNDINGS) {
    const shape = shapeAt({ lat: lat + offset.lat, lng: lng + offset.lng });
    if (shape) return townNamed(shape.name);
  }
  return null;
}
