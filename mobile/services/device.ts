import { Outbox } from '@debei/core/chat/outbox';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { calendarApp } from './calendarApp';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { documents } from './documents';
import { location } from './location';
import { mapsApp } from './mapsApp';
import { notifications } from './notifications';
import { serverOrigin } from './serverOrigin';
import { sharing } from './sharing';
import { createSocket } from './socket';
import { tokenStorageAt } from './tokenStorage';
import type { Services } from './types';

const socket = createSocket(serverOrigin);

export const deviceServices: Services = {
  calendarApp,
  camera,
  connectivity,
  documents,
  leftTokens: tokenStorageAt('debei.left'),
  location,
  mapsApp,
  notifications,
  outbox: new Outbox(AsyncStorage, socket),
  photos: { pick: async (purpose) => (await import('./photos')).pickPhoto(purpose) },
  sharing,
  socket,
  tokenStorage: tokenStorageAt('debei.token'),
};
