/** The WMO weather codes that forecast servers give. */
const SKIES = {
  0: 'clear',
  1: 'mostlyClear',
  2: 'partlyCloudy',
  3: 'overcast',
  45: 'fog',
  48: 'freezingFog',
  51: 'lightDrizzle',
  53: 'drizzle',
  55: 'heavyDrizzle',
  56: 'freezingDrizzle',
  57: 'freezingDrizzle',
  61: 'lightRain',
  63: 'rain',
  65: 'heavyRain',
  66: 'freezingRain',
  67: 'freezingRain',
  71: 'lightSnow',
  73: 'snow',
  75: 'heavySnow',
  77: 'snowGrains',
  80: 'lightShowers',
  81: 'showers',
  82: 'heavyShowers',
  85: 'snowShowers',
  86: 'heavySnowShowers',
  95: 'thunderstorm',
  // The WMO's table has hail for these two. Open-Meteo gives them without knowing of any.
  96: 'thunderstorm',
  99: 'heavyThunderstorm',
} as const;
const SKIES_BY_DAY = { ...SKIES, 0: 'sunny', 1: 'mostlySunny' } as const;

type Code = keyof typeof SKIES;
export type Sky = (typeof SKIES | typeof SKIES_BY_DAY)[Code] | 'unknown';

export function skyOf({ code, isDay }: { code: number; isDay: boolean }): Sky {
  const skies: Partial<Record<number, Sky>> = isDay ? SKIES_BY_DAY : SKIES;
  return skies[code] ?? 'unknown';
}

export const isWet = (code: number): boolean => code > 50 && code in SKIES;
export const isIcy = (code: number): boolean => [56, 57, 66, 67].includes(code);
export const isSnowy = (code: number): boolean => [71, 73, 75, 77, 85, 86].includes(code);
export const isStormy = (code: number): boolean => [95, 96, 99].includes(code);

/** Halves round away from zero, and nothing becomes -0. */
export const wholeDegrees = (tempC: number): number =>
  Math.sign(tempC) * Math.round(Math.abs(tempC)) || 0;
