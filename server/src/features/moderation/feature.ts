import type { Feature } from '../../platform/feature';
import { personalRows } from '../accounts/personal-rows';
import { forgetOldReports } from './cases';
import { SUSPENSION_NOTICES } from './notices';
import { moderationRoutes } from './routes';
import { moderationStores } from './stores';

export const moderationFeature: Feature = {
  stores: moderationStores,
  routes: moderationRoutes,
  notices: SUSPENSION_NOTICES,
  jobs: [forgetOldReports],
  personalData: {
    'reports.reporterId': {
      reports: personalRows('reports', 'reporterId', ['kind', 'reason', 'note', 'createdAt']),
    },
    'reports.subjectId': 'It would give away who reported them',
  },
};
