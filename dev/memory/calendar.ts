import type { calendarStores } from '@debei/server/calendar/stores';
import type { MemoryDb } from './memory-db';

export const memoryCalendarStores = (db: MemoryDb): ReturnType<typeof calendarStores> => ({
  calendar: {
    eventsAround: async ({ ids, hostIds, groupIds }) =>
      db
        .table('events')
        .find(
          ({ id, hostId, groupId }) =>
            ids.includes(id) || hostIds.includes(hostId ?? '') || groupIds.includes(groupId ?? ''),
        ),
  },
});
