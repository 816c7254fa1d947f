import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { anyOf, insertRows, putRows } from '../../platform/db/sql';
import type { GroupMemberRow, GroupRow } from './tables';

const ofMember = prepared(
  (userId: string) => sql<GroupRow>`
    select groups.* from groups join "groupMembers" on "groupId" = id where "userId" = ${userId}`,
);

export const groupStores = (db: Db) => ({
  groups: {
    put: (groups: readonly GroupRow[]): Promise<void> => putRows(db, 'groups', ['id'], groups),
    async remove(ids: readonly string[]): Promise<void> {
      await db.deleteFrom('groups').where('id', '=', anyOf(ids)).execute();
    },
    /** Changes to these groups and their members take turns. */
    lock: (ids: readonly string[]): Promise<GroupRow[]> =>
      db
        .selectFrom('groups')
        .selectAll()
        .where('id', '=', anyOf(ids))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute(),
    ofMember: (userId: string): Promise<GroupRow[]> => ofMember(db, userId),
  },

  groupMembers: {
    add: (members: readonly GroupMemberRow[]): Promise<void> =>
      insertRows(db, 'groupMembers', members),
    async remove(groupIds: readonly string[], userIds: readonly string[]): Promise<void> {
      await db
        .deleteFrom('groupMembers')
        .where('groupId', '=', anyOf(groupIds))
        .where('userId', '=', anyOf(userIds))
        .execute();
    },
    ofGroups: (groupIds: readonly string[]): Promise<GroupMemberRow[]> =>
      db.selectFrom('groupMembers').selectAll().where('groupId', '=', anyOf(groupIds)).execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof groupStores> {}
}
