import type { Feature } from '../../platform/feature';
import { accountDeleted } from '../accounts/hooks';
import { personalRows } from '../accounts/personal-rows';
import { forgetOldCallers } from './callers';
import { forgetExpiredRequests } from './mailbox';
import { signInRoutes } from './routes';
import { signInStores } from './stores';

export const signInFeature: Feature = {
  stores: signInStores,
  routes: signInRoutes,
  jobs: [forgetExpiredRequests, forgetOldCallers],
  reactions: [
    accountDeleted.on(async ({ stores }, { userId }) => {
      const [user] = await stores.users.byIds([userId]);
      if (user?.email) await stores.signInRequests.take({ email: user.email });
      await stores.knownCallers.removeOf(userId);
    }),
  ],
  personalData: {
    'knownCallers.userId': {
      knownDevicesAndNetworks: personalRows('knownCallers', 'userId', [
        'kind',
        'signedInAt',
        'expiresAt',
      ]),
    },
  },
};
