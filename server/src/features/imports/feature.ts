import type { Feature } from '../../platform/feature';
import { personalRows } from '../accounts/personal-rows';
import type { ImportReader } from './read';
import { importRoutes } from './routes';
import { applyRun, forgetRuns } from './runs';
import { importStores } from './stores';

declare module '../../platform/context' {
  interface Parts {
    readImport: ImportReader;
  }
}

export const importsFeature: Feature = {
  stores: importStores,
  routes: importRoutes,
  jobs: [applyRun, forgetRuns],
  personalData: {
    'importRuns.curatorId': {
      imports: personalRows('importRuns', 'curatorId', ['options', 'state', 'createdAt']),
    },
  },
};
