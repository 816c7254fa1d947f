/** Which events have a forecast, when, and for which hours. */
import { positionOf, type MaybePositioned, type Position } from '../distance';
import {
  atLocal,
  dayOf,
  effectiveEnd,
  HOUR,
  msOf,
  plus,
  type Instant,
  type Span,
  type Timed,
} from '../time';

const LEAD_TIME = 168 * HOUR;
const MOST_SHOWN_HOURS = 6;
const MOST_WATCHED_HOURS = 12;
/** An all-day event starts at midnight, but people come by day. */
const ALL_DAY = { opens: '10:00', headline: '12:00', closes: '21:00' };

export interface Start {
  startAt: Instant;
  allDay?: boolean;
}
export interface Venue extends MaybePositioned {
  status: 'active' | 'cancelled';
}
/** A place and time to forecast. */
export interface Outing extends Position, Timed, Start {}

const hourOf = (instant: Instant): Instant => `${instant.slice(0, 13)}:00:00.000Z`;

const momentOf = ({ startAt, allDay }: Start): Instant =>
  allDay ? atLocal(dayOf(startAt), ALL_DAY.headline) : startAt;

/** Null for an event that is cancelled or has no coordinates. */
export const forecastPosition = (event: Venue): Position | null =>
  event.status === 'cancelled' ? null : positionOf(event);

export const forecastWindow = (start: Start): Span => ({
  from: plus(start.startAt, -LEAD_TIME),
  to: momentOf(start),
});

export function isInForecastWindow(start: Start, now: Instant): boolean {
  const { from, to } = forecastWindow(start);
  return from <= now && now < to;
}

/** The hour that stands for the whole event. */
export const headlineHour = (start: Start): Instant => hourOf(momentOf(start));

/** The hours that a hint may be about. */
export function watchedHours(timed: Timed & Start): Instant[] {
  const onTheDay = (time: string): Instant => atLocal(dayOf(timed.startAt), time);
  const first = timed.allDay ? onTheDay(ALL_DAY.opens) : hourOf(timed.startAt);
  const end = timed.allDay ? onTheDay(ALL_DAY.closes) : effectiveEnd(timed);
  const length = Math.min(Math.ceil((msOf(end) - msOf(first)) / HOUR), MOST_WATCHED_HOURS);
  return Array.from({ length }, (_, index) => plus(first, index * HOUR));
}

/** Every hour that a forecast can be about at `now`. An all-day event's last is 21 hours in. */
export const forecastHours = (now: Instant): Instant[] =>
  Array.from({ length: LEAD_TIME / HOUR + 23 }, (_, index) => plus(hourOf(now), index * HOUR));

/** Those of the watched hours that get a tile: the first six, or every second of a whole day. */
export const shownAmong = <Hour>(watched: readonly Hour[], { allDay }: Start): Hour[] =>
  watched.filter((_, index) => !allDay || index % 2 === 0).slice(0, MOST_SHOWN_HOURS);
