import { SECOND } from '@debei/core/time';

/** How long anyone waits for a forecast. */
export const WEATHER_TIMEOUT = 3 * SECOND;

export interface Forecast {
  tempC: number;
  /** In whole percent, for the hour that begins; null where the source has none. */
  precipProb: number | null;
  /** A WMO weather code. */
  code: number;
}

export interface WeatherSource {
  /** The forecast for the hour in which `date` lies. Rejects when there is none. */
  get(lat: number, lng: number, date: Date): Promise<Forecast>;
}

/** The source works, but lacks this one hour. Its other hours are still good. */
export class MissingHour extends Error {}
