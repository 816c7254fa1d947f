import type { Feature } from '../../platform/feature';
import { calendarRoutes } from './routes';
import { calendarStores } from './stores';

export const calendarFeature: Feature = { stores: calendarStores, routes: calendarRoutes };
