import { plus } from '@debei/core/time';
import { SNAPSHOT_LIFE } from '@debei/core/weather/snapshot';
import type { Feature } from '../feature';
import type { Job } from '../jobs/jobs';
import { weatherRoutes } from './routes';
import { Snapshots } from './snapshots';

const pruneSnapshots: Job = {
  name: 'prune-weather-snapshots',
  everyMinutes: 30,
  run: ({ stores, clock }) =>
    stores.weatherSnapshots.removeFetchedUntil(plus(clock.now(), -SNAPSHOT_LIFE)),
};

export const weather: Feature = {
  routes: (api, ctx) => weatherRoutes(api, { ...ctx, snapshots: new Snapshots(ctx) }),
  jobs: [pruneSnapshots],
};
