import type { Instant } from '@debei/core/time';
import type { Participant } from '../events/tables';

/** The last reminder of an event that someone got. */
export interface ReminderRow extends Participant {
  dueAt: Instant;
  startAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    reminders: ReminderRow;
  }
}
