/** The recommendation score. Friends, popularity and partners never change it. */
import type { Category } from './vocabulary';

export const REASONS = ['pick', 'interest', 'nearby'] as const;
export type Reason = (typeof REASONS)[number];

export const NEARBY_KM = 15;
const POINTS: Record<Reason, number> = { pick: 3, interest: 2, nearby: 1 };

export interface Taste {
  personalise: boolean;
  interests: readonly Category[];
}

export interface Scorable {
  recommended: boolean;
  category: Category;
}

export function reasonsFor(event: Scorable, taste: Taste, distanceKm: number | null): Reason[] {
  const reasons: Reason[] = event.recommended ? ['pick'] : [];
  if (!taste.personalise) return reasons;
  if (taste.interests.includes(event.category)) reasons.push('interest');
  if (distanceKm !== null && distanceKm < NEARBY_KM) reasons.push('nearby');
  return reasons;
}

export const scoreOf = (reasons: readonly Reason[]): number =>
  reasons.reduce((score, reason) => score + POINTS[reason], 0);
