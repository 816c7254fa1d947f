import type { Instant, Span } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { anyOf, insertRows, putRows } from '../../platform/db/sql';
import type { GuestRow, Participant } from './tables';
import { participantsIn } from './tie-stores';

export const guestStores = (db: Db) => ({
  guests: {
    put: (rows: readonly GuestRow[]): Promise<void> =>
      putRows(db, 'guests', ['eventId', 'userId'], rows),
    /** Those who are on the list already, or were removed from it, stay as they are. */
    add: (rows: readonly GuestRow[]): Promise<void> =>
      insertRows(db, 'guests', rows, { skipTaken: true }),
    ofEvents: (eventIds: readonly string[]): Promise<GuestRow[]> =>
      db.selectFrom('guests').selectAll().where('eventId', '=', anyOf(eventIds)).execute(),
    async remove(userId: string, eventIds: readonly string[]): Promise<void> {
      await db
        .deleteFrom('guests')
        .where('userId', '=', userId)
        .where('eventId', '=', anyOf(eventIds))
        .execute();
    },
    /** A removal stays on record. */
    async uninvite(people: readonly Participant[]): Promise<void> {
      await sql`delete from guests where status <> 'removed'
        and ("eventId", "userId") in (select * from ${participantsIn(JSON.stringify(people))})`.execute(
        db,
      );
    },

    /** Notes one member's invitations to one event, and counts their earlier ones to each of these people. */
    async noteSent(
      inviterId: string,
      eventId: string,
      userIds: readonly string[],
      { from, to }: Span,
    ): Promise<{ inAll: number; toEvent: number }[]> {
      const { rows } = await sql<{ inAll: number; toEvent: number }>`
        with noted as (
          insert into "recentInvitations" select ${inviterId}, unnest(${userIds}::uuid[]), ${eventId}, ${to})
        select count(*) as "inAll", count(*) filter (where "eventId" = ${eventId}) as "toEvent"
        from "recentInvitations"
        where "inviterId" = ${inviterId} and "userId" = ${anyOf(userIds)} and "createdAt" > ${from}
        group by "userId"`.execute(db);
      return rows;
    },

    async forgetSent(before: Instant): Promise<void> {
      await db.deleteFrom('recentInvitations').where('createdAt', '<=', before).execute();
    },

    ofEvent: (eventId: string): Promise<GuestRow[]> =>
      db.selectFrom('guests').selectAll().where('eventId', '=', eventId).execute(),
    /** Without those who were removed. */
    current: (eventIds: readonly string[]): Promise<GuestRow[]> =>
      db
        .selectFrom('guests')
        .selectAll()
        .where('eventId', '=', anyOf(eventIds))
        .where('status', '<>', 'removed')
        .execute(),
    ofUser: (userId: string): Promise<GuestRow[]> =>
      db.selectFrom('guests').selectAll().where('userId', '=', userId).execute(),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof guestStores> {}
}
