import type { Feature } from '../feature';
import { discoverRoutes } from './routes';

export const discover: Feature = { routes: discoverRoutes };
