import type { Feature } from '../../platform/feature';
import { personalRows } from '../accounts/personal-rows';
import { calendarFeedRoutes } from './routes';
import { calendarFeedStores } from './stores';

export const calendarFeedFeature: Feature = {
  stores: calendarFeedStores,
  routes: calendarFeedRoutes,
  personalData: {
    'calendarFeeds.userId': { calendarFeeds: personalRows('calendarFeeds', 'userId', ['served']) },
  },
};
