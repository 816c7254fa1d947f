import { haversineKm, type Position } from '../distance';
import neighbours from './data/neighbours.json' with { type: 'json' };

export interface Neighbour extends Position {
  name: string;
  names: string[];
  /** Whole in Germany, the department's digits in France. */
  postcodes: string[];
}

/** The towns within 50 km of Saarland, abroad too, the largest first. */
export const NEIGHBOURS: readonly Neighbour[] = neighbours.map((town) => ({
  ...town,
  name: town.names[0] ?? '',
}));

/** We have no borders for them, so only what lies this near a centre is surely in that town. */
const SURELY_KM = 2.5;

export const neighbourAt = (position: Position): Neighbour | undefined =>
  NEIGHBOURS.map((town) => ({ town, km: haversineKm(position, town) }))
    .filter(({ km }) => km < SURELY_KM)
    .sort((a, b) => a.km - b.km)[0]?.town;
