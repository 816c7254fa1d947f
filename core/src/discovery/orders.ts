/** The ways to order events. Each gives a rank; ties go by start, then id. */
import { distanceKm, type MaybePositioned, type Position } from '../distance';
import { isNearby, scoreOf, TOP_SCORE, type Taste } from '../score';
import { CATEGORIES } from '../vocabulary';
import { readNumber, readPosition } from './cursor';
import type { Scannable } from './lane';
import { pinIdOf, type Listable } from './listing';
import type { Programme } from './programme';
import type { Filter } from './selection';

export interface Order {
  name: string;
  /** From 0, which comes first. Null leaves the event out. */
  rankOf(event: Listable): number | null;
  /** What a cursor holds in place of the rank, and the way back. */
  markOf(event: Listable): string;
  rankAt(mark: string): number;
  /** Calls `read` for parts that make up the programme, each with a rank that none in it beats. */
  divide<Event extends Listable>(
    programme: Programme<Event>,
    read: (part: Scannable<Event>, bestRank: number) => void,
    filter: Filter,
  ): void;
}

export const soonest: Order = {
  name: 'soonest',
  rankOf: () => 0,
  markOf: () => '',
  rankAt: () => 0,
  divide: (programme, read) => read(programme, 0),
};

/** Further than anything on earth, so that unknown distances come last. */
const UNKNOWN_KM = 100_000;

export const rankByDistance = (origin: Position | null, target: MaybePositioned): number =>
  distanceKm(origin, target) ?? UNKNOWN_KM;

export const nearest = (origin: Position): Order => ({
  name: 'nearest',
  rankOf: (event) => rankByDistance(origin, event),
  markOf: pinIdOf,
  rankAt: (mark) => rankByDistance(origin, readPosition(mark)),
  divide(programme, read, { q }) {
    // A search through each position would have each of them build a sieve of its own.
    if (q) return read(programme, 0);
    for (const spot of programme.spots.values()) read(spot, rankByDistance(origin, spot));
  },
});

function anyNearbyKm(spots: Iterable<MaybePositioned>, origin: Position | null): number | null {
  for (const spot of origin ? spots : []) {
    const km = distanceKm(origin, spot);
    if (isNearby(km)) return km;
  }
  return null;
}

export function byScore(taste: Taste, origin: Position | null, minScore: number): Order {
  const score = (event: Listable): number => scoreOf(event, taste, distanceKm(origin, event));
  const rankFor = (points: number): number | null =>
    points < minScore ? null : TOP_SCORE - points;
  return {
    name: 'score',
    rankOf: (event) => rankFor(score(event)),
    markOf: (event) => String(score(event)),
    rankAt: (mark) => TOP_SCORE - readNumber(mark),
    divide(programme, read) {
      const km = anyNearbyKm(programme.spots.values(), origin);
      for (const recommended of [true, false]) {
        const scores = CATEGORIES.map((category) => scoreOf({ recommended, category }, taste, km));
        const bestRank = rankFor(Math.max(...scores));
        if (bestRank !== null) read(recommended ? programme.picks : programme.unpicked, bestRank);
      }
    },
  };
}
