import type { Position } from '../distance';
import { DAY, msOf, type Instant } from '../time';

const J2000 = Date.UTC(2000, 0, 1, 12);
const AXIAL_TILT = 23.44;
/** Where the sun's centre stands as its upper edge sets. */
const SUNSET_ALTITUDE = -0.833;

const sin = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
const cos = (degrees: number): number => sin(degrees + 90);

/** Whether the sun is above the horizon. */
export function isDaylight({ lat, lng }: Position, at: Instant): boolean {
  const days = (msOf(at) - J2000) / DAY;
  const sunLongitude = 280.46 + 0.9856474 * days + 1.915 * sin(357.528 + 0.9856003 * days);
  const siderealTime = 280.46 + 360.9856474 * days + lng;
  const alongAxis = sin(AXIAL_TILT) * sin(sunLongitude);
  const towardsMeridian =
    cos(siderealTime) * cos(sunLongitude) + sin(siderealTime) * cos(AXIAL_TILT) * sin(sunLongitude);
  return sin(lat) * alongAxis + cos(lat) * towardsMeridian > sin(SUNSET_ALTITUDE);
}
