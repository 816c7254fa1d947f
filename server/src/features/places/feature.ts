import type { Feature } from '../../platform/feature';
import { placeRoutes } from './routes';
import { placeStores } from './stores';

export const placesFeature: Feature = { stores: placeStores, routes: placeRoutes };
