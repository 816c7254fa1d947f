import type { Feature } from '../feature';
import { friendRoutes } from './routes';

export const friends: Feature = { routes: friendRoutes };
