import type { Feature } from '../../platform/feature';
import { removePicturesOfAccount, removeUnusedPictures } from './removal';
import { pictureRoutes } from './routes';

export const picturesFeature: Feature = {
  routes: pictureRoutes,
  jobs: [removeUnusedPictures],
  reactions: [removePicturesOfAccount],
  personalData: {
    'pictures.uploaderId': {
      uploadedPictures: async ({ stores }, userId) =>
        (await stores.users.rowsIn('pictures', 'uploaderId', userId)).map(
          ({ id, createdAt, screen }) => ({
            id,
            createdAt,
            image: `data:image/jpeg;base64,${screen.toString('base64')}`,
          }),
        ),
    },
  },
};
