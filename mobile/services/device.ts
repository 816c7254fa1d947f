import { camera } from './camera';
import { connectivity } from './connectivity';
import { documents } from './documents';
import { location } from './location';
import { mapsApp } from './mapsApp';
import { notifications } from './notifications';
import { serverOrigin } from './serverOrigin';
import { sharing } from './sharing';
import { createSocket } from './socket';
import { tokenStorage } from './tokenStorage';
import type { Services } from './types';

export const deviceServices: Services = {
  camera,
  connectivity,
  documents,
  location,
  mapsApp,
  notifications,
  photos: { pick: async () => (await import('./photos')).pickPhoto() },
  sharing,
  socket: createSocket(serverOrigin),
  tokenStorage,
};
