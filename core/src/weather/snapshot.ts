/** A snapshot is the forecast for one square kilometre or so and one hour. Events share it. */
import type { Position } from '../distance';
import { HOUR, msOf, SECOND, type Instant } from '../time';
import { headlineHour, type Start } from './coverage';

export const SNAPSHOT_LIFE = HOUR;
export const REST_AFTER_FAILURE = 30 * SECOND;

interface Fetched {
  fetchedAt: Instant;
}

const twoDecimals = (degrees: number): number => Math.round(degrees * 100) / 100;

export const roundPosition = ({ lat, lng }: Position): Position => ({
  lat: twoDecimals(lat),
  lng: twoDecimals(lng),
});

export const placeKey = ({ lat, lng }: Position): string =>
  `${twoDecimals(lat)},${twoDecimals(lng)}`;

/** `49.24,7@2027-06-05T18` */
export const snapshotKey = (position: Position, hour: Instant): string =>
  `${placeKey(position)}@${hour.slice(0, 13)}`;

export const headlineKey = (position: Position, start: Start): string =>
  snapshotKey(position, headlineHour(start));

export const lifeLeft = ({ fetchedAt }: Fetched, now: Instant): number =>
  msOf(fetchedAt) + SNAPSHOT_LIFE - msOf(now);

export const older = <Item extends Fetched>(a: Item, b: Item): Item =>
  b.fetchedAt < a.fetchedAt ? b : a;
