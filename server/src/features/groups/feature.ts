import type { Feature } from '../../platform/feature';
import { listGroupInvitations } from './joining';
import { joiningRoutes } from './joining-routes';
import { serveGroupLinkPages } from './link-page';
import { groupsByName, presentGroups } from './list';
import { groupReactions } from './reactions';
import { groupRoutes } from './routes';
import { groupStores } from './stores';

export const groupsFeature: Feature = {
  stores: groupStores,
  routes(api, ctx) {
    groupRoutes(api, ctx);
    joiningRoutes(api, ctx);
  },
  pages: serveGroupLinkPages,
  reactions: groupReactions,
  personalData: {
    'groupMembers.userId': {
      groups: async (ctx, id) => presentGroups(ctx, id, await groupsByName(ctx, id)),
    },
    'groups.ownerId': 'An owner is a member too',
    'groupInvitations.userId': { groupInvitations: listGroupInvitations },
  },
};
