import type { groupStores } from '@debei/server/groups/stores';
import type { MemoryDb } from './memory-db';

export function memoryGroupStores(db: MemoryDb): ReturnType<typeof groupStores> {
  const groups = db.table('groups');
  const members = db
    .table('groupMembers')
    .references('groupId', groups)
    .references('userId', db.table('users'));
  return {
    groups: {
      add: async (rows) => groups.insert(rows),
      update: async (id, changes) => void groups.update({ id }, changes),
      remove: async (id) => void groups.remove({ id }),
      lock: async (id) => groups.find({ id })[0],
      ofMember: async (userId) =>
        groups.find({ id: members.find({ userId }).map(({ groupId }) => groupId) }),
    },
    groupMembers: {
      add: async (rows) => members.insert(rows),
      remove: async (groupId, userId) => void members.remove({ groupId, userId }),
      ofGroups: async (groupId) => members.find({ groupId }),
    },
  };
}
