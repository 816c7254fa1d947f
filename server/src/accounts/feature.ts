import type { Feature } from '../feature';
import { avatarRoutes } from './avatar-routes';
import { profileRoutes } from './profile-routes';
import { purgeDeletedAccounts } from './purge';
import { forgetExpiredRequests } from './sign-in/mailbox';
import { signInRoutes } from './sign-in/routes';

export const accounts: Feature = {
  async routes(api, ctx) {
    signInRoutes(api, ctx);
    profileRoutes(api, ctx);
    await api.register(async (scope) => avatarRoutes(scope, ctx));
  },
  jobs: [forgetExpiredRequests, purgeDeletedAccounts],
};
