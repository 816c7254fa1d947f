import type { Feature } from '../feature';
import { profileRoutes } from './profile-routes';

export const accounts: Feature = { routes: profileRoutes };
