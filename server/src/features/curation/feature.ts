import type { Feature } from '../../platform/feature';
import { curationRoutes } from './routes';
import { curationStores } from './stores';

export const curationFeature: Feature = {
  stores: curationStores,
  routes: curationRoutes,
};
