import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { anyOf, insertRows, putRows } from '../../platform/db/sql';
import type { GroupInvitationRow, GroupLinkRow, GroupMemberRow, GroupRow } from './tables';

/** For use inside a query that reads `groups`: its name is its owner's words. */
export const ownerIsActive = sql`(select "suspendedAt" is null from users where users.id = "ownerId")`;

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

    byIds: (ids: readonly string[]): Promise<GroupRow[]> =>
      db.selectFrom('groups').selectAll().where('id', '=', anyOf(ids)).execute(),
  },

  groupLinks: {
    add: (link: GroupLinkRow): Promise<void> => insertRows(db, 'groupLinks', [link]),

    find: (key: Partial<GroupLinkRow>): Promise<GroupLinkRow | undefined> =>
      db
        .selectFrom('groupLinks')
        .selectAll()
        .where((eb) => eb.and(key))
        .executeTakeFirst(),

    async remove(groupIds: readonly string[]): Promise<void> {
      await db.deleteFrom('groupLinks').where('groupId', '=', anyOf(groupIds)).execute();
    },
  },

  groupInvitations: {
    add: (rows: readonly GroupInvitationRow[]): Promise<void> =>
      insertRows(db, 'groupInvitations', rows, { skipTaken: true }),

    ofGroups: (groupIds: readonly string[]): Promise<GroupInvitationRow[]> =>
      db
        .selectFrom('groupInvitations')
        .selectAll()
        .where('groupId', '=', anyOf(groupIds))
        .execute(),

    take: (userId: string, groupIds: readonly string[]): Promise<GroupInvitationRow[]> =>
      db
        .deleteFrom('groupInvitations')
        .where('userId', '=', userId)
        .where('groupId', '=', anyOf(groupIds))
        .returningAll()
        .execute(),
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
