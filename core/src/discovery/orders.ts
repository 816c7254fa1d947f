/** The ways to order events. Each gives a rank; ties go by start, then id. */
import { groupBy } from '../collections';
import { distanceKm, type MaybePositioned, type Position } from '../distance';
import { NEARBY_KM, scoreOf, TOP_SCORE, type Taste } from '../score';
import { CATEGORIES } from '../vocabulary';
import { readNumber, readPosition } from './cursor';
import type { Scannable, Scope } from './date-index';
import { categoryBits, pinIdOf, type Listable } from './listing';
import type { Programme } from './programme';
import { Reach } from './reach';

interface Reader<Event> {
  /** `rank` is that of every event in the part, where they have the same. */
  read: (part: Scannable<Event>, rank?: number) => void;
  /** Whether an event of this rank could still make the page. */
  wants: (rank: number) => boolean;
}

export interface Order {
  name: string;
  /** From 0, which comes first. Null leaves the event out. */
  rankOf(event: Listable): number | null;
  /** Set if all events have the same. */
  onlyRank?: number;
  /** What a cursor holds in place of the rank, and the way back. */
  markOf(event: Listable): string;
  rankAt(mark: string): number;
  /** Hands the programme to the reader in parts, the most promising first. */
  divide<Event extends Listable>(
    programme: Programme<Event>,
    reader: Reader<Event>,
    scope: Scope,
  ): void;
}

export const soonest: Order = {
  name: 'soonest',
  rankOf: () => 0,
  onlyRank: 0,
  markOf: () => '',
  rankAt: () => 0,
  divide: (programme, { read }) => read(programme),
};

/** Further than anything on earth, so that unknown distances come last. */
const UNKNOWN_KM = 100_000;
/** Positions are read in widening rings, and the last has no limit. */
const RINGS_KM = [1.5, 5, 12, 25, Infinity];

export const rankByDistance = (origin: Position | null, target: MaybePositioned): number =>
  distanceKm(origin, target) ?? UNKNOWN_KM;

export const nearest = (origin: Position): Order => ({
  name: 'nearest',
  rankOf: (event) => rankByDistance(origin, event),
  markOf: pinIdOf,
  rankAt: (mark) => rankByDistance(origin, readPosition(mark)),
  divide(programme, { read, wants }, scope) {
    if (programme.hasFewerDatesThanSpots(scope)) return read(programme);
    let done = -1;
    for (const radius of RINGS_KM) {
      const km = Math.min(radius, scope.reach?.km ?? Infinity);
      const ring = (
        km < Infinity ? programme.spotsAround(new Reach(origin, km)) : programme.allSpots
      )
        .map((spot) => ({ spot, rank: rankByDistance(origin, spot) }))
        .filter(({ rank }) => rank > done && rank <= km)
        .sort((a, b) => a.rank - b.rank);
      for (const { spot, rank } of ring) {
        if (!wants(rank)) return;
        read(spot, rank);
      }
      if (km === scope.reach?.km || !wants(km)) return;
      done = km;
    }
  },
});

/** Where events of one score can be. */
interface Tier {
  score: number;
  recommended: boolean;
  categories: number;
  onlyNearby: boolean;
}

/** Found by trying the score on every kind of event, the best first. */
function tiersFor(taste: Taste, anyNearby: boolean): Tier[] {
  const tiers: Tier[] = [];
  for (const recommended of [true, false]) {
    for (const km of anyNearby ? [0, null] : [null]) {
      const scores = groupBy(CATEGORIES, (category) =>
        scoreOf({ recommended, category }, taste, km),
      );
      for (const [score, names] of scores) {
        const same = tiers.find((tier) => tier.score === score && tier.recommended === recommended);
        const categories = categoryBits(names) | (same?.categories ?? 0);
        if (same) Object.assign(same, { categories, onlyNearby: false });
        else tiers.push({ score, recommended, categories, onlyNearby: km !== null });
      }
    }
  }
  return tiers.sort((a, b) => b.score - a.score);
}

export function byScore(taste: Taste, origin: Position | null, minScore: number): Order {
  const scoreFor = (event: Listable): number => scoreOf(event, taste, distanceKm(origin, event));
  return {
    name: 'score',
    rankOf(event) {
      const score = scoreFor(event);
      return score < minScore ? null : TOP_SCORE - score;
    },
    markOf: (event) => String(scoreFor(event)),
    rankAt: (mark) => TOP_SCORE - readNumber(mark),
    divide(programme, { read }) {
      const nearby = new Reach(origin, NEARBY_KM);
      for (const tier of tiersFor(taste, programme.spotsAround(nearby).length > 0)) {
        if (tier.score < minScore) return;
        const source = tier.recommended ? programme.picks : programme;
        const belongs = (event: Listable): boolean =>
          event.recommended === tier.recommended && scoreFor(event) === tier.score;
        const scan: typeof source.scan = (scope, visit) =>
          source.scan(
            {
              ...scope,
              categories: scope.categories & tier.categories,
              reach: tier.onlyNearby ? nearby : scope.reach,
            },
            (date) => !belongs(date.event) || visit(date),
          );
        read({ scan }, TOP_SCORE - tier.score);
      }
    },
  };
}
