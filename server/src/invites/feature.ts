import type { Feature } from '../feature';
import { inviteRoutes } from './routes';

export const invites: Feature = { routes: inviteRoutes };
