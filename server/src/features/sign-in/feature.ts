import type { Feature } from '../../platform/feature';
import { accountDeleted } from '../accounts/hooks';
import { forgetExpiredRequests } from './mailbox';
import { signInRoutes } from './routes';
import { signInStores } from './stores';

export const signInFeature: Feature = {
  stores: signInStores,
  routes: signInRoutes,
  jobs: [forgetExpiredRequests],
  reactions: [
    accountDeleted.on(async ({ stores }, { userId }) => {
      const [user] = await stores.users.byIds([userId]);
      if (user?.email) await stores.signInRequests.take({ email: user.email });
    }),
  ],
};
