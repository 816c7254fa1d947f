import type { Feature } from '../../platform/feature';
import { personalRows } from '../accounts/personal-rows';
import { peopleJoined } from '../events/hooks';
import { blockedGuestNotice, warnOfBlockedGuests } from './blocked';
import { companyRoutes } from './routes';
import { companyStores } from './stores';

/** Whom members run into at events: those they may want as friends, and those they have blocked. */
export const companyFeature: Feature = {
  stores: companyStores,
  routes: companyRoutes,
  reactions: [peopleJoined.on(warnOfBlockedGuests)],
  notices: { blockedGuest: blockedGuestNotice },
  personalData: {
    'passedOver.userId': { notSuggested: personalRows('passedOver', 'userId', ['personId']) },
    'passedOver.personId': 'It is another member’s choice',
    'blockWarnings.blockerId': {
      blockWarnings: personalRows('blockWarnings', 'blockerId', ['eventId']),
    },
    'blockWarnings.blockedId': 'Nobody learns who has blocked them',
  },
};
