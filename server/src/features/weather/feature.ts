import { plus } from '@debei/core/time';
import { SNAPSHOT_LIFE } from '@debei/core/weather/snapshot';
import type { Feature } from '../../platform/feature';
import { chore } from '../accounts/write';
import { weatherRoutes } from './routes';
import type { Snapshots } from './snapshots';
import { weatherStores } from './stores';
import type { WeatherSource } from './weather-source';

declare module '../../platform/context' {
  interface Parts {
    /** Null where the operator has connected none. */
    weather: WeatherSource | null;
  }
  interface Context {
    snapshots: Snapshots;
  }
}

const pruneSnapshots = chore('prune-weather-snapshots', 30, ({ stores, now }) =>
  stores.weatherSnapshots.removeFetchedUntil(plus(now, -SNAPSHOT_LIFE)),
);

export const weatherFeature: Feature = {
  stores: weatherStores,
  routes: weatherRoutes,
  jobs: [pruneSnapshots],
};
