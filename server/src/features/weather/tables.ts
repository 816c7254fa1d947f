import type { Instant } from '@debei/core/time';
import type { Forecast } from './weather-source';

export interface WeatherSnapshot extends Forecast {
  /** The rounded coordinates and the UTC hour. */
  eventKey: string;
  fetchedAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    weatherSnapshots: WeatherSnapshot;
  }
}
