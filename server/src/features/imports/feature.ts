import type { Feature } from '../../platform/feature';
import { accountDeleted } from '../accounts/hooks';
import { personalRows } from '../accounts/personal-rows';
import { deskRoutes } from './desk/routes';
import { deskStores } from './desk/stores';
import { earlierChatJob } from './listings/earlier-chat';
import { listingStores } from './listings/stores';
import { IMPORT_NOTICES } from './notices';
import { offerRoutes } from './offers/routes';
import { offerStores } from './offers/stores';
import type { ImportReader } from './read';
import { importRoutes } from './routes';
import { applyRun, forgetRuns } from './runs';
import { fetchPlacePictures, fetchSourcePictures } from './sources/pictures';
import { refreshDueSources } from './sources/refresh';
import { sourceRoutes } from './sources/routes';
import { sourceStores } from './sources/stores';
import { importStores } from './stores';
import { explainRefusedFiles } from './uploads';

declare module '../../platform/context' {
  interface Parts {
    readImport: ImportReader;
  }
}

export const importsFeature: Feature = {
  stores: (db) => ({
    ...importStores(db),
    ...sourceStores(db),
    ...listingStores(db),
    ...deskStores(db),
    ...offerStores(db),
  }),
  async routes(api, ctx) {
    explainRefusedFiles(api);
    sourceRoutes(api, ctx);
    deskRoutes(api, ctx);
    await importRoutes(api, ctx);
    await offerRoutes(api, ctx);
  },
  jobs: [
    earlierChatJob,
    applyRun,
    forgetRuns,
    refreshDueSources,
    fetchSourcePictures,
    fetchPlacePictures,
  ],
  notices: IMPORT_NOTICES,
  reactions: [accountDeleted.on(({ stores }, { userId }) => stores.offers.removeOf(userId))],
  personalData: {
    'importRuns.curatorId': {
      imports: personalRows('importRuns', 'curatorId', ['options', 'state', 'createdAt']),
    },
    'programmeOffers.userId': {
      programmeOffers: personalRows('programmeOffers', 'userId', [
        'name',
        'contact',
        'address',
        'fileName',
        'state',
        'reason',
        'createdAt',
      ]),
    },
  },
};
