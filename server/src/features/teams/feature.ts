import type { Feature } from '../../platform/feature';
import { groupInvitationNotice } from './notices';
import { teamRoutes } from './routes';

/** Where groups and events meet. */
export const teamsFeature: Feature = {
  routes: teamRoutes,
  notices: { groupInvitation: groupInvitationNotice },
};
