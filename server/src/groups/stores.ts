import type { Db } from '../db/database';
import { anyOf, insertRows } from '../db/sql';
import type { GroupMemberRow, GroupRow } from './tables';

export const groupStores = (db: Db) => ({
  groups: {
    add: (groups: readonly GroupRow[]): Promise<void> => insertRows(db, 'groups', groups),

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

    ofGroups: (groupIds: readonly string[]): Promise<GroupMemberRow[]> =>
      db.selectFrom('groupMembers').selectAll().where('groupId', '=', anyOf(groupIds)).execute(),
  },
});
