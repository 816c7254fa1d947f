import { DAY } from '../time';

/** Discover shows what has not ended and starts within so many days. */
export const WINDOW_DAYS = 60;

export const ONGOING_AFTER = DAY;

/** Began over a day ago and lasts over three days, as an exhibition does. In milliseconds. */
export const isOngoing = (start: number, end: number, now: number): boolean =>
  start < now - ONGOING_AFTER && end - start > 3 * DAY;
