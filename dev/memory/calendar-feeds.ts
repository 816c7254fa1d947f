import type { calendarFeedStores } from '@debei/server/features/calendar-feed/stores';
import type { MemoryDb } from './memory-db';

export function memoryCalendarFeedStores(db: MemoryDb): ReturnType<typeof calendarFeedStores> {
  const feeds = db.table('calendarFeeds').references('userId', db.table('users'));
  return {
    calendarFeeds: {
      find: async (key) => feeds.find(key)[0],
      put: async (feed) => feeds.put([feed], 'userId'),
    },
  };
}
