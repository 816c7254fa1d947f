import type { Feature } from '../../platform/feature';
import { noticeJob, noticeMailJob } from './notify';
import { noticeStores } from './stores';

export const noticesFeature: Feature = {
  stores: noticeStores,
  jobs: [noticeJob, noticeMailJob],
};
