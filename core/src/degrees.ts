const DEGREES = /^([+-]?\d{1,3}(?:[.,]\d+)?(?:e[+-]?\d+)?)\s*°?\s*[NEO]?$/i;

/** A latitude or longitude as people write it: "49,235" or "6.997° E". NaN for anything else. */
export const parseDegrees = (written: string): number =>
  Number(DEGREES.exec(written.normalize('NFKC').trim())?.[1]?.replace(',', '.'));

/** To about a metre. */
export const writeDegrees = (degrees: number): string => String(Number(degrees.toFixed(5)));

/** The two halves of a pair as maps copy it, "49.235, 6.997", or null if it is none. */
export function splitDegrees(written: string): [string, string] | null {
  const halves = written.match(/[+-]?\d+[.,]\d+\s*°?\s*[a-z]?/gi)?.map((half) => half.trim());
  const [lat, lng, more] = halves ?? [];
  return lat && lng && !more ? [lat, lng] : null;
}
