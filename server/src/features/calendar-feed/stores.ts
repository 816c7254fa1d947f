import type { Db } from '../../platform/db/database';
import { putRows } from '../../platform/db/sql';
import type { CalendarFeedRow } from './tables';

export const calendarFeedStores = (db: Db) => ({
  calendarFeeds: {
    find: (key: { userId: string } | { token: string }): Promise<CalendarFeedRow | undefined> =>
      db
        .selectFrom('calendarFeeds')
        .selectAll()
        .where((eb) => eb.and(key))
        .executeTakeFirst(),
    put: (feed: CalendarFeedRow): Promise<void> => putRows(db, 'calendarFeeds', ['userId'], [feed]),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof calendarFeedStores> {}
}
