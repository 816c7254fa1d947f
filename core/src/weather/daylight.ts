import { getPosition } from 'suncalc';
import type { Position } from '../distance';
import type { Instant } from '../time';

/** Whether the sun is above the horizon. */
export const isDaylight = ({ lat, lng }: Position, at: Instant): boolean =>
  getPosition(new Date(at), lat, lng).altitude > 0;
