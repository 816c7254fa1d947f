import type { Feature } from '../../platform/feature';
import { askToConfirm } from './asking';
import { planRoutes } from './routes';
import { planStores } from './stores';

export const plansFeature: Feature = {
  stores: planStores,
  routes: planRoutes,
  jobs: [askToConfirm],
};
