import type { Db } from '../db/database';
import { anyOf, insertRows } from '../db/sql';
import type { GroupMemberRow, GroupRow } from './tables';

export const groupStores = (db: Db) => ({
  groups: {
    add: (groups: readonly GroupRow[]): Promise<void> => insertRows(db, 'groups', groups),

    async update(id: string, changes: Partial<GroupRow>): Promise<void> {
      await db.updateTable('groups').set(changes).where('id', '=', id).execute();
    },

    async remove(id: string): Promise<void> {
      await db.deleteFrom('groups').where('id', '=', id).execute();
    },

    /** In a transaction: changes to this group and its members take turns. */
    lock: (id: string): Promise<GroupRow | undefined> =>
      db.selectFrom('groups').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),

    ofMember: (userId: string): Promise<GroupRow[]> =>
      db
        .selectFrom('groups')
        .innerJoin('groupMembers', 'groupId', 'id')
        .selectAll('groups')
        .where('userId', '=', userId)
        .execute(),
  },

  groupMembers: {
    add: (members: readonly GroupMemberRow[]): Promise<void> =>
      insertRows(db, 'groupMembers', members),

    async remove(groupId: string, userId: string): Promise<void> {
      await db
        .deleteFrom('groupMembers')
        .where((eb) => eb.and({ groupId, userId }))
        .execute();
    },

    ofGroups: (groupIds: readonly string[]): Promise<GroupMemberRow[]> =>
      db.selectFrom('groupMembers').selectAll().where('groupId', '=', anyOf(groupIds)).execute(),
  },
});
