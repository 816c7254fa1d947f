/** From a calendar's entry to events: one, a weekly one, or one for each date of its rule. */
import { horizonOf, untilAfterLastDate } from '@debei/core/recurrence';
import {
  DAY,
  dayOf,
  effectiveEnd,
  msOf,
  plusLocalDays,
  type Instant,
  type Timed,
} from '@debei/core/time';
import ICAL from 'ical.js';
import { ONCE, type FileEvent } from '../rows';
import { instantOf, type Entry, type Stamp } from './entry';
import type { RuleExpander } from './rules';
import { floatingTime, wallOf, type Wall } from './wall';
import { regionZone } from './zones';

const WEEK = 7 * DAY;
const WEEKS_COMPARED = 53;
/** Some calendars write "for ever" as a last date centuries away. */
const WEEKS_FOR_EVER = 5200;

function rowOf(entry: Entry, times: Timed, seriesDate: Instant | null): FileEvent {
  return { ...entry.details, ...times, ...ONCE, allDay: entry.start.isDate, seriesDate };
}

/** The rule's UNTIL on the clock of the series. */
function lastWall({ until }: ICAL.Recur, { zone }: Stamp): Wall {
  if (!until || until.year > 2999) return Infinity;
  const wall = wallOf(until);
  if (until.isDate) return wall + DAY - 1;
  return until.zone === ICAL.Timezone.utcTimezone ? 2 * wall - msOf(zone(wall)) : wall;
}

/** Whether `stamps` name a date. One without a time names all of its day. */
function namedIn(stamps: Stamp[], series: Stamp): (startAt: Instant) => boolean {
  const named = new Set(
    stamps.map((stamp) =>
      stamp.isDate || series.isDate ? dayOf(instantOf(stamp)) : instantOf(stamp),
    ),
  );
  return (startAt) => named.has(startAt) || named.has(dayOf(startAt));
}

function isPlainWeekly({ freq, interval, parts }: ICAL.Recur, start: Stamp): boolean {
  const weekday = ICAL.Recur.numericDayToIcalDay(floatingTime(start.wall).dayOfWeek());
  return (
    freq === 'WEEKLY' &&
    interval === 1 &&
    Object.entries(parts).every(([part, values]) => part === 'BYDAY' && String(values) === weekday)
  );
}

/** Zones change their clocks on different days, so the first year and the coming one are compared. */
function keepsRegionTime({ wall, zone }: Stamp, lastWeek: number, now: Instant): boolean {
  if (zone === regionZone) return true;
  const startAt = zone(wall);
  return [0, Math.max(0, Math.floor((msOf(now) - wall) / WEEK))]
    .flatMap((first) => Array.from({ length: WEEKS_COMPARED }, (_, index) => first + index))
    .every(
      (week) => week > lastWeek || zone(wall + week * WEEK) === plusLocalDays(startAt, week * 7),
    );
}

function asWeekly(entry: Entry, replaced: Stamp[], now: Instant): FileEvent | null {
  const {
    start,
    rules: [rule, ...otherRules],
  } = entry;
  if (!rule || otherRules.length > 0 || entry.added.length > 0 || !isPlainWeekly(rule, start))
    return null;
  const weeksUntil = Math.floor((lastWall(rule, start) - start.wall) / WEEK);
  const lastWeek = Math.max(0, Math.min(weeksUntil, (rule.count || Infinity) - 1));
  if (!keepsRegionTime(start, lastWeek, now)) return null;

  const startIn = (week: number): Instant => start.zone(start.wall + week * WEEK);
  const gaps = [...entry.excluded, ...replaced];
  const skipped = gaps
    .map(({ wall }) => Math.round((wall - start.wall) / WEEK))
    .filter((week) => week >= 0 && week <= lastWeek)
    .map(startIn)
    .filter(namedIn(gaps, start));
  return {
    ...rowOf(entry, entry.timesAt(start.wall), null),
    recurrence: 'weekly',
    recurrenceUntil:
      lastWeek < WEEKS_FOR_EVER ? untilAfterLastDate(dayOf(startIn(lastWeek))) : null,
    skippedDates: [...new Set(skipped.map(dayOf))].sort(),
  };
}

/** Excluded dates come out as cancelled, since an earlier import may have listed them. */
function asSingleDates(
  entry: Entry,
  replaced: Stamp[],
  now: Instant,
  expand: RuleExpander,
): FileEvent[] {
  const { start } = entry;
  const first = entry.timesAt(start.wall);
  const horizon = horizonOf(now);
  // A day to spare on both sides covers every zone's offset.
  const from = msOf(now) - (msOf(effectiveEnd(first)) - msOf(first.startAt)) - DAY;
  const byRule = entry.rules
    .flatMap((rule) =>
      expand(rule, start.wall, from, Math.min(lastWall(rule, start), msOf(horizon) + DAY)),
    )
    .map(entry.timesAt)
    .filter(({ startAt }) => startAt < horizon);
  const dates = new Map([first, ...byRule, ...entry.added].map((times) => [times.startAt, times]));
  const isReplaced = namedIn(replaced, start);
  const isExcluded = namedIn(entry.excluded, start);
  return [...dates.values()]
    .filter((times) => effectiveEnd(times) > now && !isReplaced(times.startAt))
    .map((times) => ({
      ...rowOf(entry, times, times.startAt),
      cancelled: entry.details.cancelled || isExcluded(times.startAt),
    }));
}

/** `replaced` are the dates of the series that have entries of their own. */
export function eventsOf(
  entry: Entry,
  replaced: Stamp[],
  now: Instant,
  expand: RuleExpander,
): FileEvent[] {
  const { start, replaces, rules, added } = entry;
  if (replaces || rules.length + added.length === 0) {
    return [rowOf(entry, entry.timesAt(start.wall), replaces && instantOf(replaces))];
  }
  const weekly = asWeekly(entry, replaced, now);
  return weekly ? [weekly] : asSingleDates(entry, replaced, now, expand);
}

/** Whether a series without coming dates may still have some beyond the horizon. */
export const mayResume = ({ rules, start }: Entry, now: Instant, expand: RuleExpander): boolean =>
  rules.some((rule) =>
    rule.count
      ? expand(rule, start.wall, start.wall, msOf(now)).length < rule.count
      : lastWall(rule, start) > msOf(now),
  );
