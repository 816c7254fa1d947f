import type { Counts } from './answers';

/** The option that most can make, with maybes breaking a tie. Null while none stands out. */
export function leadingOption<Option extends { counts: Counts }>(
  options: readonly Option[],
): Option | null {
  const lead = ({ counts: a }: Option, { counts: b }: Option): number =>
    a.going - b.going || a.maybe - b.maybe;
  const best = options.find((option) => options.every((other) => lead(option, other) >= 0));
  return best && options.some((other) => lead(best, other) > 0) ? best : null;
}
