import type { Feature } from '../../platform/feature';
import { deskMailJob, deskNotice } from './desk-mail';
import { curationRoutes } from './routes';
import { curationStores } from './stores';

export const curationFeature: Feature = {
  stores: curationStores,
  routes: curationRoutes,
  jobs: [deskMailJob],
  notices: { desk: deskNotice },
};
