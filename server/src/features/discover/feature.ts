import type { Feature } from '../../platform/feature';
import { discoverRoutes } from './routes';

export const discoverFeature: Feature = { routes: discoverRoutes };
