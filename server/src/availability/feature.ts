import type { Feature } from '../feature';
import { availabilityRoutes } from './routes';

export const availability: Feature = { routes: availabilityRoutes };
