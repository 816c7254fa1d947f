import { accountsFeature } from './features/accounts/feature';
import { availabilityFeature } from './features/availability/feature';
import { calendarFeedFeature } from './features/calendar-feed/feature';
import { calendarFeature } from './features/calendar/feature';
import { chatFeature } from './features/chat/feature';
import { companyFeature } from './features/company/feature';
import { curationFeature } from './features/curation/feature';
import { devicesFeature } from './features/devices/feature';
import { discoverFeature } from './features/discover/feature';
import { eventsFeature } from './features/events/feature';
import { friendsFeature } from './features/friends/feature';
import { groupsFeature } from './features/groups/feature';
import { importsFeature } from './features/imports/feature';
import { invitationsFeature } from './features/invitations/feature';
import { legalFeature } from './features/legal/feature';
import { moderationFeature } from './features/moderation/feature';
import { noticesFeature } from './features/notices/feature';
import { picturesFeature } from './features/pictures/feature';
import { placesFeature } from './features/places/feature';
import { plansFeature } from './features/plans/feature';
import { privacyFeature } from './features/privacy/feature';
import { publicPagesFeature } from './features/public-pages/feature';
import { remindersFeature } from './features/reminders/feature';
import { signInFeature } from './features/sign-in/feature';
import { teamsFeature } from './features/teams/feature';
import { weatherFeature } from './features/weather/feature';
import type { Feature } from './platform/feature';

/** The lowest first. A feature imports only those before it; the lint rule reads this list. */
export const features: readonly Feature[] = [
  accountsFeature,
  devicesFeature,
  noticesFeature,
  friendsFeature,
  groupsFeature,
  eventsFeature,
  weatherFeature,
  remindersFeature,
  plansFeature,
  placesFeature,
  chatFeature,
  invitationsFeature,
  teamsFeature,
  companyFeature,
  picturesFeature,
  discoverFeature,
  publicPagesFeature,
  legalFeature,
  availabilityFeature,
  calendarFeature,
  calendarFeedFeature,
  signInFeature,
  importsFeature,
  moderationFeature,
  curationFeature,
  privacyFeature,
];
