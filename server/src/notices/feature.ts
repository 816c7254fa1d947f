import type { Feature } from '../feature';
import { cancellationMailJob } from './cancellation';
import { chatPushJob } from './chat-push';
import { noticeJob } from './notify';
import { reminderJob } from './reminders';
import { noticeRoutes } from './routes';

export const notices: Feature = {
  routes: noticeRoutes,
  jobs: [chatPushJob, noticeJob, cancellationMailJob, reminderJob],
};
