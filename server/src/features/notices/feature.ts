import type { Feature } from '../../platform/feature';
import { personalRows } from '../accounts/personal-rows';
import { noticeJob, noticeMailJob } from './notify';
import { noticeRoutes } from './routes';
import { noticeStores } from './stores';

export const noticesFeature: Feature = {
  stores: noticeStores,
  routes: noticeRoutes,
  jobs: [noticeJob, noticeMailJob],
  personalData: { 'devices.userId': { devices: personalRows('devices', 'userId', ['platform']) } },
};
