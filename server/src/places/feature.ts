import type { Feature } from '../feature';
import { placeRoutes } from './routes';

export const places: Feature = { routes: placeRoutes };
