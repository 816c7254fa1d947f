import type { Feature } from '../../platform/feature';
import { personalRows } from '../accounts/personal-rows';
import { reminderJob } from './job';
import { reminderNotice } from './notice';
import { reminderStores } from './stores';

export const remindersFeature: Feature = {
  stores: reminderStores,
  jobs: [reminderJob],
  notices: { reminder: reminderNotice },
  personalData: {
    'reminders.userId': { reminders: personalRows('reminders', 'userId', ['eventId', 'dueAt']) },
  },
};
