import type { Feature } from '../../platform/feature';
import { personalRows } from '../accounts/personal-rows';
import { deviceRoutes } from './routes';
import { deviceStores } from './stores';

export const devicesFeature: Feature = {
  stores: deviceStores,
  routes: deviceRoutes,
  personalData: { 'devices.userId': { devices: personalRows('devices', 'userId', ['platform']) } },
};
