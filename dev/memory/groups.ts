import type { groupStores } from '@debei/server/features/groups/stores';
import type { GroupRow } from '@debei/server/features/groups/tables';
import { personIn } from './accounts';
import type { MemoryDb } from './memory-db';

export const groupsIn = (db: MemoryDb, userId: string): GroupRow[] =>
  db.table('groups').find({
    id: db
      .table('groupMembers')
      .find({ userId })
      .map(({ groupId }) => groupId),
  });

export const namedGroupsIn = (db: MemoryDb, userId: string): GroupRow[] =>
  groupsIn(db, userId).filter(({ ownerId }) => !personIn(db, ownerId)?.suspendedAt);

export function memoryGroupStores(db: MemoryDb): ReturnType<typeof groupStores> {
  const groups = db.table('groups');
  const members = db
    .table('groupMembers')
    .references('groupId', groups)
    .references('userId', db.table('users'));
  const links = db.table('groupLinks').references('groupId', groups);
  const invitations = db
    .table('groupInvitations')
    .references('groupId', groups)
    .references('userId', db.table('users'));

  return {
    groupLinks: {
      add: async (link) => links.insert([link]),
      find: async (key) => links.find(key)[0],
      remove: async (groupId) => void links.remove({ groupId }),
    },
    groupInvitations: {
      add: async (rows) => invitations.put(rows, 'groupId', 'userId'),
      ofGroups: async (groupId) => invitations.find({ groupId }),
      take: async (userId, groupId) => invitations.remove({ userId, groupId }),
    },
    groups: {
      byIds: async (id) => groups.find({ id }),
      put: async (rows) =>
        rows.forEach(
          (row) => groups.insertUnique(row, ['id']) || groups.update({ id: row.id }, row),
        ),
      remove: async (id) => void groups.remove({ id }),
      lock: async (id) => groups.find({ id }),
      ofMember: async (userId) => groupsIn(db, userId),
    },
    groupMembers: {
      add: async (rows) => members.insert(rows),
      remove: async (groupId, userId) => void members.remove({ groupId, userId }),
      ofGroups: async (groupId) => members.find({ groupId }),
    },
  };
}
