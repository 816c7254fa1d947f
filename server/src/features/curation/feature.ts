import type { Feature } from '../../platform/feature';
import { personalRows } from '../accounts/personal-rows';
import { curationRoutes } from './routes';
import { curationStores } from './stores';

export const curationFeature: Feature = {
  stores: curationStores,
  routes: curationRoutes,
  personalData: {
    'publications.authorId': {
      publishedEvents: personalRows('publications', 'authorId', ['eventId']),
    },
  },
};
