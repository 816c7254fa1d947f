import type { eventStores } from '@debei/server/events/stores';
import type { MemoryDb } from './memory-db';

export function memoryEventStores(db: MemoryDb): ReturnType<typeof eventStores> {
  const events = db
    .table('events')
    .references('originalId', db.table('events'), 'set null')
    .references('hostId', db.table('users'), 'set null')
    .references('groupId', db.table('groups'), 'set null');
  return {
    events: {
      async add(rows) {
        for (const row of rows) {
          if (row.clientKey) events.insertUnique(row, ['clientKey']);
          else events.insert([row]);
        }
      },
      replace: async (rows) => rows.forEach((row) => events.update({ id: row.id }, row)),
      remove: async (id) => void events.remove({ id }),
      byIds: async (id) => events.find({ id }),
      byKey: async (column, values) => events.find({ [column]: values }),
      lock: async (id) => events.find({ id }),
    },
  };
}
