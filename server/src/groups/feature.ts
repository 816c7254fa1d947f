import type { Feature } from '../feature';
import { groupRoutes } from './routes';

export const groups: Feature = { routes: groupRoutes };
