import type { Feature } from '../feature';
import { calendarRoutes } from './routes';

export const calendar: Feature = { routes: calendarRoutes };
