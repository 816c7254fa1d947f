import { DAY } from '../time';

/** Discover shows what has not ended and starts within so many days. */
export const WINDOW_DAYS = 60;

/** An event that began longer ago and lasts longer than this is ongoing, as exhibitions are. */
export const ONGOING = { begunFor: DAY, lasting: 3 * DAY };
