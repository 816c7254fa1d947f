import { distinct } from '@debei/core/collections';
import type { Ties } from '@debei/core/visibility';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { eachOf, type Operand } from '../../platform/db/sql';
import { forEachRequest } from '../../platform/db/together';
import type { Online } from '../../platform/sockets/presence';
import { areFriends, friendIdsOf } from '../friends/stores';
import { eventFromJson } from './from-json';
import type { EventRow, Participant } from './tables';

/** The facts for core's visibility rule, for use inside a query that reads `events`. */
export const tiesJson = (userId: Operand): RawBuilder<Ties> => sql`json_build_object(
  'guest', (select tie.status from guests tie where tie."eventId" = events.id and tie."userId" = ${userId}),
  'friendOfHost', ${areFriends(sql`events."hostId"`, userId)},
  'inGroup', exists(select from "groupMembers" tie where tie."groupId" = events."groupId" and tie."userId" = ${userId} offset 0),
  'blocked', exists(select from blocks
    where "blockerId" = any(array[events."hostId", ${userId}]) and "blockedId" = any(array[events."hostId", ${userId}])))`;

/** An event with one member's ties to it. */
type TiedEvent = EventRow & { ties: Ties };

const withEvents = forEachRequest<
  { viewer: string; ids: readonly string[] },
  { events: TiedEvent[] }
>(
  sql`viewer uuid, ids uuid[]`,
  sql`select array(select tied from (
    select events.*, ${tiesJson(sql`viewer`)} as ties from events where id = any(ids)) tied) as events`,
);

const ofPairs = prepared(
  (pairs: string) => sql<Participant & { ties: Ties }>`
    select pair.*, ${tiesJson(sql`pair."userId"`)} as ties
    from ${participantsIn(pairs)} join events on id = pair."eventId"`,
);

const online = prepared(
  (eventIds: readonly string[]) => sql<Online & Participant & { ties: Ties }>`
    select events.id as "eventId", "sessionId", "userId", ${tiesJson(sql`near."userId"`)} as ties
    from ${eachOf(eventIds)} id join events using (id), lateral (
      select events."hostId" as "userId"
      union select "userId" from guests where "eventId" = events.id
      union select "userId" from answers where "eventId" = events.id and visibility = 'public'
      union select "userId" from "groupMembers" where "groupId" = events."groupId"
      union select * from (${friendIdsOf(sql`events."hostId"`)}) friend where visibility = 'friends'
    ) near join presence using ("userId")`,
);

/** Participants in JSON as the table `pair`. */
export const participantsIn = (json: string): RawBuilder<Participant> =>
  sql`json_to_recordset(${json}) pair ("eventId" uuid, "userId" uuid)`;

export const tieStores = (db: Db) => ({
  ties: {
    withEvents: async (userId: string, ids: readonly string[]): Promise<TiedEvent[]> =>
      (await withEvents(db, { viewer: userId, ids })).events.map(eventFromJson),
    of: (pairs: readonly Participant[]) => ofPairs(db, JSON.stringify(pairs)),
    /** Whether they came through the host, or before the event was public. */
    async knowsHost(guest: Participant, hostId: string): Promise<boolean> {
      const row = await db
        .selectFrom('guests')
        .select(['early', 'inviterId'])
        .where((eb) => eb.and(guest))
        .executeTakeFirst();
      return row?.early === true || row?.inviterId === hostId;
    },

    /** The sessions online of those who are in some way near these events. Not all of them see them. */
    online: (eventIds: readonly string[]) => online(db, distinct(eventIds)),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof tieStores> {}
}
