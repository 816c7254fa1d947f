import type { Revision } from '../events/calendar-file';

export interface CalendarFeedRow {
  userId: string;
  /** Kept readable, so that each of the member's devices can show the address. Null once ended. */
  token: string | null;
  /** The highest that any entry has had, so that one which leaves and returns still rises. */
  sequence: number;
  /** By UID: the entries as they were last served. */
  served: Record<string, Revision & { digest: string }>;
}

declare module '../../platform/db/database' {
  interface Database {
    calendarFeeds: CalendarFeedRow;
  }
}
