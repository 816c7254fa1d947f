import type { Instant } from '../time';
import { isIcy, isSnowy, isStormy, isWet, wholeDegrees } from './sky';

/** The most pressing first. */
export const HINT_KINDS = ['storm', 'ice', 'snow', 'rain', 'heat', 'frost'] as const;
export type HintKind = (typeof HINT_KINDS)[number];

interface Hint {
  kind: HintKind;
  /** Null when it holds from the first hour on. */
  from: Instant | null;
}

interface Conditions {
  tempC: number;
  precipProb: number | null;
  code: number;
}

const LIKELY_PERCENT = 50;
const HEAT_C = 30;

// Judged by the figure that people see, so that hint and temperature agree.
const isFrosty = ({ tempC }: Conditions): boolean => wholeDegrees(tempC) <= 0;
const isLikelyWet = ({ code, precipProb }: Conditions): boolean =>
  isWet(code) || (precipProb !== null && precipProb >= LIKELY_PERCENT);

export const isSnowLikely = (hour: Conditions): boolean =>
  isWet(hour.code) ? isSnowy(hour.code) : isLikelyWet(hour) && isFrosty(hour);

const APPLIES: Record<HintKind, (hour: Conditions) => boolean> = {
  storm: ({ code }) => isStormy(code),
  ice: ({ code }) => isIcy(code),
  snow: isSnowLikely,
  rain: isLikelyWet,
  heat: ({ tempC }) => wholeDegrees(tempC) >= HEAT_C,
  frost: isFrosty,
};

/** The one thing worth knowing about an event's hours, if there is any. */
export function hintFor(hours: readonly (Conditions & { at: Instant })[]): Hint | null {
  for (const kind of HINT_KINDS) {
    const onset = hours.find(APPLIES[kind]);
    if (onset) return { kind, from: onset === hours[0] ? null : onset.at };
  }
  return null;
}
