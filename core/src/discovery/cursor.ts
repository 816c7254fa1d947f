/**
 * A cursor names the last item of a page. It travels in addresses, so it holds that item's
 * position and never its distance, which would tell where the member is.
 */
import type { MaybePositioned } from '../distance';

export class InvalidCursor extends Error {}

const SEPARATOR = '_';

export const writeCursor = (order: string, ...parts: (string | number)[]): string =>
  [order, ...parts].join(SEPARATOR);

/** The parts of a cursor that was written for `order`. */
export function readCursor(cursor: string, order: string, length: number): string[] {
  const [writtenFor, ...parts] = cursor.split(SEPARATOR);
  if (writtenFor !== order || parts.length !== length) throw new InvalidCursor();
  return parts;
}

export function readNumber(part: string | undefined): number {
  if (!part || !Number.isFinite(Number(part))) throw new InvalidCursor();
  return Number(part);
}

/** Reads what `pinIdOf` wrote. */
export function readPosition(part: string | undefined): MaybePositioned {
  if (!part) return { lat: null, lng: null };
  const [lat, lng] = part.split(',');
  return { lat: readNumber(lat), lng: readNumber(lng) };
}
