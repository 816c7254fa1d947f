import type { Feature } from '../../platform/feature';
import { headcountStores } from './headcount-stores';
import { calendarRoutes } from './routes';
import { calendarStores } from './stores';

export const calendarFeature: Feature = {
  stores: (db) => ({ ...calendarStores(db), ...headcountStores(db) }),
  routes: calendarRoutes,
};
