import type { Feature } from '../feature';
import { avatarRoutes } from './avatar-routes';
import { purgeDeletedAccounts } from './deletion';
import { forgetExpiredRequests } from './mailbox';
import { profileRoutes } from './profile-routes';
import { signInRoutes } from './sign-in-routes';

export const accounts: Feature = {
  async routes(api, ctx) {
    signInRoutes(api, ctx);
    profileRoutes(api, ctx);
    await api.register(async (scope) => avatarRoutes(scope, ctx));
  },
  jobs: [forgetExpiredRequests, purgeDeletedAccounts],
};
