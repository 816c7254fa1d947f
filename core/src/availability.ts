/** From "I'm free" to a plan. */
import {
  atLocal,
  dayOf,
  daySpan,
  HOUR,
  MINUTE,
  msOf,
  plus,
  timeOf,
  toInstant,
  tonightSpan,
  type Day,
  type Instant,
  type Span,
} from './time';
import type { Category, Mood } from './vocabulary';

export interface FreeTime extends Span {
  mood: Mood | null;
}

export const isCurrent = ({ to }: Span, now: Instant): boolean => now < to;

export const PRESETS = {
  today: (now: Instant): Span => daySpan(dayOf(now)),
  tonight: tonightSpan,
};
export type Preset = keyof typeof PRESETS;

export const presetOf = ({ from, to }: Span, now: Instant): Preset | undefined =>
  (['today', 'tonight'] as const).find((preset) => {
    const span = PRESETS[preset](now);
    return span.from === from && span.to === to;
  });

/** The events that suit a mood. A new plan takes the first category. */
export const MOOD_CATEGORIES: Record<Mood, readonly [Category, ...Category[]]> = {
  sport: ['sport'],
  games: ['games'],
  food: ['food'],
  drinks: ['nightlife', 'festival'],
  culture: ['culture', 'theatre', 'concert'],
  chill: ['other', 'food', 'games', 'culture'],
};

const later = (a: Instant, b: Instant): Instant => (a > b ? a : b);
const earlier = (a: Instant, b: Instant): Instant => (a < b ? a : b);

/** The time that both cover, if any. */
function intersect(a: Span, b: Span): Span | null {
  const shared = { from: later(a.from, b.from), to: earlier(a.to, b.to) };
  return shared.from < shared.to ? shared : null;
}

export const restOf = (span: Span, now: Instant): Span | null =>
  intersect(span, { from: now, to: span.to });

/** What is left of a free time on one day. The small hours belong to the evening before. */
export function freeOn(span: Span, day: Day, now: Instant): Span | null {
  const rest = restOf(span, now);
  if (!rest || dayOf(rest.from) > day) return null;
  const from = dayOf(rest.from) === day ? rest.from : tonightSpan(atLocal(day)).to;
  return intersect(rest, { from, to: tonightSpan(atLocal(day, '12:00')).to });
}

const QUARTER = 15 * MINUTE;
const NOTICE = 30 * MINUTE;
const PLAN_LENGTH = 3 * HOUR;
const USUAL_TIMES = ['18:00', '10:00'];

/**
 * A time to propose within a free time that has not ended: with notice, on a quarter hour, and in
 * the small hours only if no usual time is left.
 */
export function proposeTime({ from, to }: Span, now: Instant): Span {
  const soonest = toInstant(Math.ceil((msOf(now) + NOTICE) / QUARTER) * QUARTER);
  const first = later(from, soonest);
  const usual =
    timeOf(first) <= '04:00' ? USUAL_TIMES.map((time) => atLocal(dayOf(first), time)) : [];
  const start = [...usual, first].find((time) => time < to);
  if (!start) return { from: soonest, to: plus(soonest, HOUR) };
  return { from: start, to: earlier(to, plus(start, PLAN_LENGTH)) };
}

/** The most people who are free at once, and when; of equally many, the earliest. */
export function bestOverlap<Free extends Span>(
  times: readonly Free[],
): { span: Span; among: Free[] } | null {
  let best: { span: Span; among: Free[] } | null = null;
  for (const from of times.map((time) => time.from).sort()) {
    const among = times.filter((time) => time.from <= from && from < time.to);
    if (among.length > (best?.among.length ?? 0))
      best = { span: { from, to: among.map(({ to }) => to).reduce(earlier) }, among };
  }
  return best;
}

const LEAST_STAY = 30 * MINUTE;

/** What an event must overlap to suit a free time: one that only touches its edge is no use. */
export function withoutEdges({ from, to }: Span): Span {
  const margin = Math.min(LEAST_STAY, (msOf(to) - msOf(from)) / 3);
  return { from: plus(from, margin), to: plus(to, -margin) };
}
