import type { Feature } from '../../platform/feature';
import { accountDeleted } from '../accounts/hooks';
import { personalRows } from '../accounts/personal-rows';
import { peopleShutOut } from '../events/hooks';
import { serveAnswerPage } from './answer-page';
import { serveLinkPages } from './link-route';
import { inviteRoutes } from './routes';
import { linkStores } from './stores';

export const invitationsFeature: Feature = {
  stores: linkStores,
  routes: inviteRoutes,
  pages(app, ctx) {
    serveLinkPages(app, ctx);
    serveAnswerPage(app, ctx);
  },
  reactions: [
    peopleShutOut.on(({ stores }, people) => stores.links.revokeUsedBy(people)),
    accountDeleted.on(({ stores }, { userId }) => stores.links.revoke({ inviterId: userId })),
  ],
  personalData: {
    'links.inviterId': {
      sharedLinks: personalRows('links', 'inviterId', ['eventId', 'revoked', 'createdAt']),
    },
    'linkUses.userId':
      "It holds another person's link; the visit is among the invitations received",
  },
};
