/** The recommendation score. Friends, popularity and partners never change it. */
import type { Category } from './vocabulary';

export const REASONS = ['pick', 'interest', 'nearby'] as const;
export type Reason = (typeof REASONS)[number];

export const NEARBY_KM = 15;

type Points = Record<Reason, number>;
const POINTS: Points = { pick: 3, interest: 2, nearby: 1 };
const sum = ({ pick, interest, nearby }: Points): number => pick + interest + nearby;
export const TOP_SCORE = sum(POINTS);

export interface Taste {
  personalise: boolean;
  interests: readonly Category[];
}

export interface Scorable {
  recommended: boolean;
  category: Category;
}

const isNearby = (km: number | null): boolean => km !== null && km < NEARBY_KM;

/** Rounded for showing. What counts as nearer than 15 km never reads "15 km". */
export const wholeKm = (km: number): number =>
  isNearby(km) ? Math.min(Math.round(km), NEARBY_KM - 1) : Math.round(km);

const pointsFor = (
  { recommended, category }: Scorable,
  { personalise, interests }: Taste,
  km: number | null,
): Points => ({
  pick: recommended ? POINTS.pick : 0,
  interest: personalise && interests.includes(category) ? POINTS.interest : 0,
  nearby: personalise && isNearby(km) ? POINTS.nearby : 0,
});

export const scoreOf = (event: Scorable, taste: Taste, km: number | null): number =>
  sum(pointsFor(event, taste, km));

export function reasonsFor(event: Scorable, taste: Taste, km: number | null): Reason[] {
  const points = pointsFor(event, taste, km);
  return REASONS.filter((reason) => points[reason] > 0);
}
