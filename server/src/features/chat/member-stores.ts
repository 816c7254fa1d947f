import type { Schedule } from '@debei/core/recurrence';
import type { Instant } from '@debei/core/time';
import type { Guarded, Ties } from '@debei/core/visibility';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import { onlyRow, type Operand } from '../../platform/db/sql';
import type { Online } from '../../platform/sockets/presence';
import { personJson } from '../accounts/stores';
import { mayLastUntil } from '../events/may-last';
import type { EventRow, Participant } from '../events/tables';
import { participantsIn, tiesJson } from '../events/tie-stores';
import { hiddenFrom } from '../friends/stores';
import type { AuthoredMessage } from './message-stores';
import type { ChatMessageRow } from './tables';

export const UNREAD_COUNTED = 100;

/** Whether someone is going or maybe on any date, for use inside a query that reads `events`. */
export const attendsAnyDate = (userId: Operand): RawBuilder<boolean> => sql`exists(
  select from answers given where given."eventId" = events.id and given."userId" = ${userId} and answer <> 'no' and not inherited)`;

/** The facts for core's rules on who sees an event and who may use its chat. */
export interface Standing {
  ties: Ties;
  attends: boolean;
  joined: boolean;
}

/** A chat as one member sees it. Only a member has unread messages and a last one. */
export interface Overview
  extends
    Standing,
    Guarded,
    Schedule,
    Pick<
      EventRow,
      'id' | 'chatChannelId' | 'title' | 'category' | 'picture' | 'allDay' | 'status'
    > {
  muted: boolean;
  unread: number;
  joinedAt: Instant | null;
  /** When anyone last wrote, or else when they joined. */
  activeAt: Instant | null;
  /** They may read the messages above this number. */
  readsAfter: number;
  last: AuthoredMessage | null;
}

export type ChatKey = { activeAt: Instant; id: string };

const overviewOf = (userId: Operand) => {
  const shown = sql`from "chatMessages" message
    where "eventId" = member."eventId" and not removed and line is null
      and ("authorId" = any(array(${hiddenFrom(userId)}))) is not true`;
  const readsAfter = sql`case when "wasPublic" then coalesce(
    (select "readsAfter" from "chatBookmarks" where "eventId" = events.id and "userId" = ${userId}),
    (select "openAfter" from chats where "eventId" = events.id), 0) else 0 end`;
  return sql<Overview>`
    select events.id, "chatChannelId", title, category, picture, "allDay", status, visibility, "hostId", review, paused,
      "startAt", "endAt", recurrence, "recurrenceUntil", to_json("skippedDates") as "skippedDates", "cancelledAt",
      "ownDates", "dateOptions",
      ${tiesJson(userId)} as ties, ${attendsAnyDate(userId)} as attends,
      member."eventId" is not null as joined, coalesce(muted, false) as muted, "joinedAt", "activeAt", ${readsAfter} as "readsAfter",
      (select count(*) from (
        select ${shown} and seq > "readSeq" and "authorId" is distinct from ${userId}
        limit ${sql.lit(UNREAD_COUNTED)}) counted) as unread,
      (select to_json(last) from (
        select message.*, ${personJson(sql`"authorId"`)} as author ${shown} and seq > ${readsAfter}
        order by seq desc limit 1) last) as last`;
};

const memberships = (userId: Operand) => sql`
  select "eventId", muted, "readSeq", "joinedAt", "lastSentAt", coalesce("lastSentAt", "joinedAt") as "activeAt"
  from "chatMembers" left join chats using ("eventId") where "userId" = ${userId}`;

const oneOverview = (eventId: Operand, userId: Operand) => sql<Overview>`
  ${overviewOf(userId)}
  from events left join (${memberships(userId)}) member on "eventId" = id where id = ${eventId}`;

const overview = prepared(oneOverview);

const overviews = prepared(
  (pairs: string) => sql<Overview & Participant>`
    select * from ${participantsIn(pairs)},
      lateral (${oneOverview(sql`pair."eventId"`, sql`pair."userId"`)} offset 0) overview`,
);

// Only the chats on the page are looked into.
const latest = prepared(
  (userId: string, now: Instant, activeAt: Instant, id: string, limit: number) => sql<Overview>`
    ${overviewOf(userId)}
    from (
      select * from (${memberships(userId)} order by "activeAt" desc, "eventId" desc offset 0) sorted
      where ("activeAt", "eventId") < (${activeAt}, ${id}) and ("lastSentAt" is not null or
        (select status = 'active' and ${mayLastUntil(now)} from events where id = "eventId"))
      order by "activeAt" desc, "eventId" desc limit (select ${limit}::int)
    ) member join events on id = "eventId"
    order by "activeAt" desc, id desc`,
);

type Sender = Standing & { earlier: Pick<ChatMessageRow, 'id' | 'seq'> | null };

const sender = prepared(
  (eventId: string, userId: string, clientId: string) => sql<Sender>`
    select ${tiesJson(userId)} as ties, ${attendsAnyDate(userId)} as attends,
      exists(select from "chatMembers" where "eventId" = events.id and "userId" = ${userId}) as joined,
      (select json_build_object('id', id, 'seq', seq) from "chatMessages"
        where "authorId" = ${userId} and "clientId" = ${clientId}) as earlier
    from events where id = ${eventId}`,
);

const online = prepared(
  (eventId: string, authorId: string | null) => sql<Online & { ties: Ties }>`
    select "sessionId", "userId", ${tiesJson(sql`presence."userId"`)} as ties
    from events, "chatMembers" join presence using ("userId")
    where id = ${eventId} and "eventId" = ${eventId}
      and "userId" not in (${hiddenFrom(authorId)})`,
);

const join = prepared(
  (people: string, now: Instant, byChoice: boolean) => sql`
    insert into "chatMembers" ("eventId", "userId", muted, "readSeq", "joinedAt")
    select "eventId", "userId", muted is true, greatest("readSeq", coalesce("readsAfter", "openAfter", 0)), ${now}::timestamptz
    from ${participantsIn(people)}
      left join "chatBookmarks" using ("eventId", "userId") left join chats using ("eventId")
    where ${byChoice}::boolean or "staysOut" is not true
    on conflict do nothing`,
);

export const chatMemberStores = (db: Db) => ({
  chatMembers: {
    /** Whoever left by choice comes back only by choice. */
    join: async (
      people: readonly Participant[],
      now: Instant,
      { byChoice = false } = {},
    ): Promise<void> => void (await join(db, JSON.stringify(people), now, byChoice)),
    async leave(people: readonly Participant[], { byChoice = false } = {}): Promise<void> {
      await sql`
        with gone as (
          delete from "chatMembers"
          where ("eventId", "userId") in (select * from ${participantsIn(JSON.stringify(people))})
          returning "eventId", "userId", "readSeq", muted, ${byChoice}::boolean)
        insert into "chatBookmarks" ("eventId", "userId", "readSeq", muted, "staysOut") table gone
        on conflict ("eventId", "userId") do update
        set ("readSeq", muted, "staysOut") = (excluded."readSeq", excluded.muted, excluded."staysOut")`.execute(
        db,
      );
    },

    /** Closes all that was said so far to newcomers. The event's guests keep what they could read. */
    async closeHistory(eventId: string): Promise<void> {
      await sql`
        with closed as (update chats set "openAfter" = "lastSeq" where "eventId" = ${eventId})
        insert into "chatBookmarks" as kept ("eventId", "userId", "readsAfter")
        select "eventId", "userId", "openAfter" from chats, (
          select "userId" from answers where "eventId" = ${eventId} and not inherited
          union select "userId" from guests where "eventId" = ${eventId} and status <> 'removed'
          union select "hostId" from events where id = ${eventId}) early
        where "eventId" = ${eventId}
        on conflict ("eventId", "userId") do update set "readsAfter" = coalesce(kept."readsAfter", excluded."readsAfter")`.execute(
        db,
      );
    },
    overview: async ({ eventId, userId }: Participant): Promise<Overview | undefined> =>
      (await overview(db, eventId, userId))[0],
    overviews: (pairs: readonly Participant[]) => overviews(db, JSON.stringify(pairs)),
    /** The latest before `key`. It may leave out a silent chat whose event is over or cancelled. */
    latest: (
      userId: string,
      now: Instant,
      { activeAt, id }: ChatKey,
      limit: number,
    ): Promise<Overview[]> => latest(db, userId, now, activeAt, id, limit),
    /** With the message that they have sent under this `clientId` before, if any. */
    sender: async ({ eventId, userId }: Participant, clientId: string): Promise<Sender> =>
      onlyRow(await sender(db, eventId, userId, clientId)),
    /** The members' sessions that are online, without those of people whom a block parts from the author. */
    online: (eventId: string, authorId: string | null) => online(db, eventId, authorId),
    async setMuted(member: Participant, muted: boolean): Promise<void> {
      await db
        .updateTable('chatMembers')
        .set({ muted })
        .where((eb) => eb.and(member))
        .execute();
    },
    /** The mark never moves back. */
    async markRead(member: Participant, readSeq: number): Promise<void> {
      await db
        .updateTable('chatMembers')
        .set({ readSeq })
        .where((eb) => eb.and(member))
        .where('readSeq', '<', readSeq)
        .execute();
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof chatMemberStores> {}
}
