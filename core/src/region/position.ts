/** What can be said of a bare position. */
import type { Position } from '../distance';
import { townAt } from './boundaries';
import { LOCALITIES } from './localities';
import { neighbourAt } from './neighbours';
import { TOWNS } from './towns';

/** The town that an event or a place at this position is said to be in. */
export const townNameAt = (position: Position): string | null =>
  (townAt(position) ?? neighbourAt(position))?.name ?? null;

/** Nothing lies on a town's very centre unless it was put there for want of a better position. */
export const isTownCentre = ({ lat, lng }: Position): boolean =>
  TOWNS.some((town) => town.lat === lat && town.lng === lng);

/** The locality that an approximate position stands for. A town's centre stands for the whole town. */
export const localityCentredAt = (position: Position): string | undefined =>
  isTownCentre(position)
    ? undefined
    : LOCALITIES.find(({ lat, lng }) => lat === position.lat && lng === position.lng)?.name;
