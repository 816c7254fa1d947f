import { distinct } from '@debei/core/collections';
import type { Feature } from '../../platform/feature';
import { accountDeleted } from '../accounts/hooks';
import { announceTies } from '../friends/announce';
import { groupsByName, presentGroups } from './list';
import { lockRosters, takeOut } from './members';
import { groupRoutes } from './routes';
import { groupStores } from './stores';

export const groupsFeature: Feature = {
  stores: groupStores,
  routes: groupRoutes,
  reactions: [
    accountDeleted.on(async (tx, { userId }) => {
      const groups = await tx.stores.groups.ofMember(userId);
      const rosters = await lockRosters(
        tx.stores,
        groups.map(({ id }) => id),
      );
      await takeOut(tx.stores, rosters, userId);
      announceTies(tx, 'groups', distinct(rosters.flatMap(({ memberIds }) => memberIds)));
    }),
  ],
  personalData: {
    'groupMembers.userId': {
      groups: async (ctx, id) => presentGroups(ctx, await groupsByName(ctx, id)),
    },
    'groups.ownerId': 'An owner is a member too',
  },
};
