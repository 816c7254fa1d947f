import type { Feature } from '../feature';
import { noticeJob } from './notify';

export const notices: Feature = { jobs: [noticeJob] };
