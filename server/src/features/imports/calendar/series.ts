/** From the entries that share a UID to events: single ones, and a weekly one for each plain weekday. */
import { daysLater, horizonOf, isWeeklyDay, untilAfterLastDate } from '@debei/core/recurrence';
import {
  DAY,
  dayOf,
  daysBetween,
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
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** The part of a series that one entry words: the first, or one that changes all later dates. */
interface Stretch {
  entry: Entry;
  /** By the rule, on the clock of the series. `to` is excluded. */
  from: Wall;
  to: Wall;
  timesAt: (wall: Wall) => Timed;
}

function rowOf(entry: Entry, times: Timed, seriesDate: Instant | null): FileEvent {
  return { ...entry.details, ...times, ...ONCE, allDay: entry.start.isDate, seriesDate };
}

/** What the clock of a series shows at an instant. */
const wallAt = (ms: number, { zone }: Stamp): Wall => 2 * ms - msOf(zone(ms));

/** The rule's UNTIL on the clock of the series. */
function lastWall({ until }: ICAL.Recur, start: Stamp): Wall {
  if (!until || until.year > 2999) return Infinity;
  const wall = wallOf(until);
  if (until.isDate) return wall + DAY - 1;
  return until.zone === ICAL.Timezone.utcTimezone ? wallAt(wall, start) : wall;
}

function stretchesOf(series: Entry, changes: Entry[]): Stretch[] {
  const parts = changes
    .flatMap((entry) =>
      entry.replaces && entry.replacesLater
        ? { entry, from: wallAt(msOf(instantOf(entry.replaces)), series.start) }
        : [],
    )
    .sort((a, b) => a.from - b.from);
  return [{ entry: series, from: -Infinity }, ...parts].map(({ entry, from }, index) => ({
    entry,
    from,
    to: parts[index]?.from ?? Infinity,
    timesAt: (wall) => entry.timesAt(entry === series ? wall : wall - from + entry.start.wall),
  }));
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

/** The first date of each weekday of a rule that says only "every week on these days". */
function plainWeekdays({ freq, interval, parts }: ICAL.Recur, { wall }: Stamp): Wall[] | null {
  const own = floatingTime(wall).dayOfWeek() - 1;
  const weekdays = parts.BYDAY?.map((name) => WEEKDAYS.indexOf(name)) ?? [own];
  const isPlain =
    freq === 'WEEKLY' && interval === 1 && Object.keys(parts).every((part) => part === 'BYDAY');
  if (!isPlain || weekdays.includes(-1)) return null;
  return [...new Set(weekdays)]
    .map((day) => wall + ((day - own + 7) % 7) * DAY)
    .sort((a, b) => a - b);
}

/** Zones change their clocks on different days, so the first year and the coming one are compared. */
function keepsRegionTime(
  startIn: (week: number) => Instant,
  lastWeek: number,
  now: Instant,
): boolean {
  const startAt = startIn(0);
  return [0, Math.max(0, Math.floor((msOf(now) - msOf(startAt)) / WEEK))]
    .flatMap((first) => Array.from({ length: WEEKS_COMPARED }, (_, index) => first + index))
    .every((week) => week > lastWeek || startIn(week) === plusLocalDays(startAt, week * 7));
}

/** Null where the rule is no plain weekly one. */
function asWeekly(
  series: Entry,
  stretch: Stretch,
  replaced: Stamp[],
  now: Instant,
): FileEvent[] | null {
  const {
    start,
    rules: [rule, ...otherRules],
  } = series;
  const firsts = rule && otherRules.length === 0 && plainWeekdays(rule, start);
  if (!firsts) return null;
  const gaps = [...series.excluded, ...replaced];
  const isGap = namedIn(gaps, start);

  const rows: FileEvent[] = [];
  for (const [index, ruleFirst] of firsts.entries()) {
    const weeksCounted = rule.count
      ? Math.floor((rule.count - 1 - index) / firsts.length)
      : Infinity;
    // The start is a date of the series even where UNTIL lies before it.
    const ruleLast = Math.max(lastWall(rule, start), start.wall);
    const last = Math.min(ruleLast, ruleFirst + weeksCounted * WEEK, stretch.to - 1);
    const first = ruleFirst + Math.max(0, Math.ceil((stretch.from - ruleFirst) / WEEK)) * WEEK;
    const lastWeek = Math.floor((last - first) / WEEK);
    if (lastWeek < 0) continue;

    const startIn = (week: number): Instant => stretch.timesAt(first + week * WEEK).startAt;
    if (stretch.entry.start.zone !== regionZone && !keepsRegionTime(startIn, lastWeek, now))
      return null;
    const skipped = gaps
      .map(({ wall }) => Math.round((wall - first) / WEEK))
      .filter((week) => week >= 0 && week <= lastWeek && isGap(start.zone(first + week * WEEK)));
    rows.push({
      ...rowOf(stretch.entry, stretch.timesAt(first), start.zone(first)),
      recurrence: 'weekly',
      recurrenceUntil:
        lastWeek < WEEKS_FOR_EVER ? untilAfterLastDate(dayOf(startIn(lastWeek))) : null,
      skippedDates: [...new Set(skipped.map((week) => dayOf(startIn(week))))].sort(),
    });
  }
  return rows;
}

/** The rules' dates for the next twelve weeks, on the clock of the series. */
function comingWalls(
  { start, rules }: Entry,
  stretch: Stretch,
  now: Instant,
  expand: RuleExpander,
): Wall[] {
  const sample = stretch.timesAt(start.wall);
  const reach = (instant: Instant): number => msOf(instant) - msOf(instantOf(start));
  const horizon = horizonOf(now);
  // A day to spare on both sides covers every zone's offset.
  const from = msOf(now) - reach(effectiveEnd(sample)) - DAY;
  const to = msOf(horizon) - reach(sample.startAt) + DAY;
  return rules
    .flatMap((rule) => expand(rule, start.wall, from, Math.min(lastWall(rule, start), to)))
    .filter((wall) => stretch.timesAt(wall).startAt < horizon);
}

function eventsIn(
  series: Entry,
  stretch: Stretch,
  replaced: Stamp[],
  now: Instant,
  expand: RuleExpander,
): FileEvent[] {
  const { start, added, excluded } = series;
  const weekly = asWeekly(series, stretch, replaced, now);
  const walls = [start.wall, ...(weekly ? [] : comingWalls(series, stretch, now, expand))];
  const dates = new Map([
    ...walls
      .filter((wall) => wall >= stretch.from && wall < stretch.to)
      .map((wall) => [start.zone(wall), stretch.timesAt(wall)] as const),
    ...(stretch.entry === series ? added : []).map((times) => [times.startAt, times] as const),
  ]);
  const [isReplaced, isExcluded] = [namedIn(replaced, start), namedIn(excluded, start)];
  const singles = [...dates]
    .filter(([slot, times]) => effectiveEnd(times) > now && !isReplaced(slot))
    .filter(([slot]) => !weekly?.some((row) => weeklyDateAt(row, slot)))
    // Excluded dates come out as cancelled, since an earlier import may have listed them.
    .map(([slot, times]) => ({
      ...rowOf(stretch.entry, times, slot),
      cancelled: stretch.entry.details.cancelled || isExcluded(slot),
    }));
  return [...(weekly ?? []), ...singles];
}

/** The date of a weekly row that the rule puts at `slot`. */
function weeklyDateAt(row: FileEvent, slot: Instant): Timed | null {
  const first = row.seriesDate ?? row.startAt;
  const days = daysBetween(dayOf(first), dayOf(slot));
  const date = daysLater(row, days);
  return plusLocalDays(first, days) === slot && isWeeklyDay(row, date.occurrenceDate) ? date : null;
}

/** `changes` are the entries that stand in for dates of the series. */
export function eventsOf(
  entry: Entry,
  changes: Entry[],
  now: Instant,
  expand: RuleExpander,
): FileEvent[] {
  const { start, replaces, rules, added } = entry;
  if (replaces || rules.length + added.length === 0)
    return [rowOf(entry, entry.timesAt(start.wall), replaces && instantOf(replaces))];
  const replaced = changes.flatMap((change) => (!change.replacesLater && change.replaces) || []);
  return stretchesOf(entry, changes)
    .filter((stretch) => !stretch.entry.isPrivate)
    .flatMap((stretch) => eventsIn(entry, stretch, replaced, now, expand));
}

/** A moved date stays a date of its weekly event, unless it has a title of its own. */
export function withMovedDates(rows: FileEvent[]): FileEvent[] {
  const weekly = rows.filter(({ recurrence }) => recurrence === 'weekly');
  return rows.filter((row) => {
    const { recurrence, seriesDate: slot, title, cancelled } = row;
    const series = recurrence === 'none' && slot && weekly.find((each) => weeklyDateAt(each, slot));
    if (!series || (title !== series.title && !cancelled)) return true;
    if (!cancelled) (series.moved ??= []).push(row);
    return false;
  });
}

/** Whether a series may have dates after `instant`. */
export const goesOnAfter = (
  { rules, start }: Entry,
  instant: Instant,
  expand: RuleExpander,
): boolean =>
  rules.some((rule) =>
    rule.count
      ? expand(rule, start.wall, start.wall, msOf(instant)).length < rule.count
      : lastWall(rule, start) > msOf(instant),
  );
