import type { Feature } from '../../platform/feature';
import { askToConfirm } from './asking';
import { PLAN_NOTICES } from './notices';
import { planRoutes } from './routes';
import { planStores } from './stores';

export const plansFeature: Feature = {
  stores: planStores,
  routes: planRoutes,
  jobs: [askToConfirm],
  notices: PLAN_NOTICES,
};
