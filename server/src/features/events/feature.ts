import type { Feature } from '../../platform/feature';
import { personalRows } from '../accounts/personal-rows';
import { answerChangeStores } from './answers/change-stores';
import { latestAnswerStores } from './answers/latest-stores';
import { answerRoutes } from './answers/routes';
import { answerStores } from './answers/stores';
import { turnoutStores } from './answers/turnout-stores';
import { calendarFileRoute } from './calendar-route';
import { pruneCatalogueChanges } from './catalogue/catalogue';
import { catalogueStores } from './catalogue/stores';
import { guestStores } from './guest-stores';
import { forgetSentInvitations } from './invitation-limit';
import { acceptWatchers } from './live-updates';
import { EVENT_NOTICES } from './notices';
import { pictureStores } from './picture-stores';
import { eventReactions } from './reactions';
import { eventRoutes } from './routes';
import { STANDING_NOTICES } from './standing-notices';
import { eventStores } from './stores';
import { tieStores } from './tie-stores';

export const eventsFeature: Feature = {
  stores: (db) => ({
    ...eventStores(db),
    ...tieStores(db),
    ...pictureStores(db),
    ...guestStores(db),
    ...answerStores(db),
    ...answerChangeStores(db),
    ...latestAnswerStores(db),
    ...turnoutStores(db),
    ...catalogueStores(db),
  }),
  routes(api, ctx) {
    eventRoutes(api, ctx);
    answerRoutes(api, ctx);
    calendarFileRoute(api, ctx);
  },
  socket: (ctx) => (connection) => acceptWatchers(ctx, connection),
  jobs: [forgetSentInvitations, pruneCatalogueChanges],
  reactions: eventReactions,
  notices: { ...EVENT_NOTICES, ...STANDING_NOTICES },
  personalData: {
    'events.hostId': {
      hostedEvents: async ({ stores }, id) =>
        (await stores.events.byKey('hostId', [id])).map(({ clientKey, ...event }) => event),
    },
    'answers.userId': {
      answers: personalRows('answers', 'userId', [
        'eventId',
        'occurrenceDate',
        'firstDate',
        'answer',
        'companions',
        'queued',
        'inherited',
        'byHost',
        'openToMeet',
        'updatedAt',
      ]),
    },
    'recentInvitations.inviterId': 'Kept for two hours at most, to limit invitations',
    'recentInvitations.userId': 'Kept for two hours at most, to limit invitations',
    'guests.userId': {
      invitationsReceived: personalRows('guests', 'userId', ['eventId', 'createdAt']),
    },
    'guests.inviterId': {
      invitationsSent: personalRows('guests', 'inviterId', ['eventId', 'createdAt']),
    },
  },
};
