import type { Feature } from '../../platform/feature';
import { listBlocked } from './blocks';
import { listFriends } from './list';
import { friendAcceptedNotice, friendRequestNotice } from './notices';
import { friendReactions } from './reactions';
import { listRequests } from './requests';
import { friendRoutes } from './routes';
import { friendStores } from './stores';

export const friendsFeature: Feature = {
  stores: friendStores,
  routes: friendRoutes,
  reactions: friendReactions,
  notices: { friendRequest: friendRequestNotice, friendAccepted: friendAcceptedNotice },
  personalData: {
    'friendships.requesterId': {
      friends: async (ctx, id) =>
        (await listFriends(ctx, id)).map(({ username, displayName }) => ({
          username,
          displayName,
        })),
    },
    'friendships.addresseeId': { friendRequests: listRequests },
    'blocks.blockerId': { blocked: listBlocked },
    'blocks.blockedId': 'Nobody learns who has blocked them',
  },
};
