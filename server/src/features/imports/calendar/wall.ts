import { toInstant } from '@debei/core/time';
import ICAL from 'ical.js';

/** What a clock shows, in no particular zone: milliseconds, counted as if it were UTC. */
export type Wall = number;

export const wallOf = ({ year, month, day, hour, minute, second }: ICAL.Time): Wall =>
  Date.UTC(year, month - 1, day, hour, minute, second);

export const floatingTime = (wall: Wall): ICAL.Time =>
  ICAL.Time.fromDateTimeString(toInstant(wall).slice(0, 19));
