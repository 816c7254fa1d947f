import type { Position } from '@debei/core/distance';
import { invalidInput } from '../../platform/refusal';

/** The device's position comes in a header, which keeps it out of logs and cache keys. */
export function readGeoPosition(header: string | string[] | undefined): Position | null {
  if (!header) return null;
  const parts = String(header).split(';');
  const [lat = NaN, lng = NaN] = parts.map((part) => (part.trim() ? Number(part) : NaN));
  if (parts.length === 2 && Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  throw invalidInput({ 'Geo-Position': 'invalid' });
}
