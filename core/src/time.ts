/** All zone arithmetic. People see Saarland's clock, whatever zone a phone or server is in. */
import { tzOffset } from '@date-fns/tz/tzOffset';

export const REGION_ZONE = 'Europe/Berlin';

/** ISO 8601 in UTC with milliseconds, so `<` and `>` compare two of them. */
export type Instant = string;
/** A date on the region's calendar, `YYYY-MM-DD`. */
export type Day = string;
/** Includes `from` and excludes `to`. */
export interface Span {
  from: Instant;
  to: Instant;
}
export interface Timed {
  startAt: Instant;
  endAt: Instant | null;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
const ASSUMED_LENGTH = 3 * HOUR;

const padded = (value: number): string => (value < 10 ? `0${value}` : `${value}`);

function utcDayOf(date: Date): Day {
  const year = date.getUTCFullYear();
  if (!(year >= 1000 && year <= 9999)) return date.toISOString().replace(/T.*/, '');
  return `${year}-${padded(date.getUTCMonth() + 1)}-${padded(date.getUTCDate())}`;
}

/** Gives what `toISOString` does, in a third of its time. A calendar needs thousands. */
export function toInstant(time: number | string | Date): Instant {
  const date = new Date(time);
  const minute = `${padded(date.getUTCHours())}:${padded(date.getUTCMinutes())}`;
  const fraction = String(date.getUTCMilliseconds()).padStart(3, '0');
  return `${utcDayOf(date)}T${minute}:${padded(date.getUTCSeconds())}.${fraction}Z`;
}

export const msOf = (instant: Instant): number => Date.parse(instant);
export const plus = (instant: Instant, ms: number): Instant => toInstant(msOf(instant) + ms);

const offsetsAtMidnight = new Map<number, number>();
const askOffset = (ms: number): number => tzOffset(REGION_ZONE, new Date(ms)) * MINUTE;

function offsetAtMidnight(utcDay: number): number {
  let offset = offsetsAtMidnight.get(utcDay);
  if (offset === undefined) offsetsAtMidnight.set(utcDay, (offset = askOffset(utcDay * DAY)));
  return offset;
}

/** Intl is slow, so it is asked once a day, and for each instant only where the clocks change. */
export function offsetAt(ms: number): number {
  const utcDay = Math.floor(ms / DAY);
  const offset = offsetAtMidnight(utcDay);
  return offset === offsetAtMidnight(utcDay + 1) ? offset : askOffset(ms);
}

/** The region's wall clock as `YYYY-MM-DDTHH:mm:ss.sss`. */
export function wallClockOf(instant: Instant): string {
  const ms = msOf(instant);
  return toInstant(ms + offsetAt(ms)).slice(0, -1);
}

export function dayOf(instant: Instant): Day {
  const ms = msOf(instant);
  return utcDayOf(new Date(ms + offsetAt(ms)));
}

/** The region's time of day, `HH:mm`. */
export const timeOf = (instant: Instant): string => wallClockOf(instant).slice(11, 16);

function fromWallClock(wall: number): Instant {
  const before = offsetAt(wall - DAY);
  const after = offsetAt(wall + DAY);
  const onlyAfterFits = offsetAt(wall - before) !== before && offsetAt(wall - after) === after;
  return toInstant(wall - (onlyAfterFits ? after : before));
}

/** A time that spring skips moves an hour on; one that autumn repeats is the first of the two. */
export const atLocal = (day: Day, time = '00:00'): Instant =>
  fromWallClock(Date.parse(`${day}T${time}Z`));

/** The same wall-clock time, some days later. */
export function plusLocalDays(instant: Instant, days: number): Instant {
  if (days === 0) return instant;
  const ms = msOf(instant);
  return fromWallClock(ms + offsetAt(ms) + days * DAY);
}

export const addDays = (day: Day, days: number): Day =>
  utcDayOf(new Date(Date.parse(day) + days * DAY));
export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;
export const mondayOf = (day: Day): Day => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));

/** Whole days, the last one included. */
export const daySpan = (first: Day, last: Day = first): Span => ({
  from: atLocal(first),
  to: atLocal(addDays(last, 1)),
});

/** Friday 18:00 to Monday 00:00: the coming weekend, or the current one once begun. */
export function weekendSpan(now: Instant): Span {
  const monday = mondayOf(dayOf(now));
  return { from: atLocal(addDays(monday, 4), '18:00'), to: atLocal(addDays(monday, 7)) };
}

/** 18:00 to 04:00. Before 04:00 it is the night in progress. */
export function tonightSpan(now: Instant): Span {
  const evening = addDays(dayOf(now), timeOf(now) < '04:00' ? -1 : 0);
  return { from: atLocal(evening, '18:00'), to: atLocal(addDays(evening, 1), '04:00') };
}

/** For listing and expiry only: an assumed end is never shown. */
export const effectiveEnd = ({ startAt, endAt }: Timed): Instant =>
  endAt ?? plus(startAt, ASSUMED_LENGTH);

export const spanOf = (timed: Timed): Span => ({ from: timed.startAt, to: effectiveEnd(timed) });
export const overlaps = (a: Span, b: Span): boolean => a.from < b.to && b.from < a.to;
/** Most dates start after `instant`, which spares working out their end. */
export const endsAfter = (timed: Timed, instant: Instant): boolean =>
  timed.startAt >= instant || effectiveEnd(timed) > instant;
export const isRunning = (timed: Timed, now: Instant): boolean =>
  timed.startAt <= now && now < effectiveEnd(timed);

/** The last calendar day that something is on. An end at midnight stays on the day before. */
export const lastDayOf = ({ startAt, endAt }: Timed): Day =>
  dayOf(endAt ? plus(endAt, -1) : startAt);

export function daysCovered(timed: Timed): Day[] {
  const first = dayOf(timed.startAt);
  const length = daysBetween(first, lastDayOf(timed)) + 1;
  return Array.from({ length }, (_, index) => addDays(first, index));
}
