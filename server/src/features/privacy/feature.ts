import type { Feature } from '../../platform/feature';
import { deletedSessionStores, forgetDeletedSessions } from './deleted-sessions';
import { purgeDeletedAccounts } from './purge';
import { privacyRoutes } from './routes';

/** A member's copy of their data, and the end of their account. */
export const privacyFeature: Feature = {
  stores: deletedSessionStores,
  routes: privacyRoutes,
  jobs: [purgeDeletedAccounts, forgetDeletedSessions],
};
