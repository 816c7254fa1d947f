import type { Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { putRows } from '../../platform/db/sql';
import type { Participant } from '../events/tables';
import { attendsAnyDate } from './member-stores';

/** What someone has been told of a chat outside the app. */
interface ChatAlertRow extends Participant {
  /** A push or a mail has covered the messages up to this number. */
  toldSeq: number;
  mailedSeq: number | null;
  mailedAt: Instant | null;
}

interface Bounds {
  /** A message counts if it was sent in between. */
  sentAfter: Instant;
  sentBy: Instant;
  /** A later mail holds the next one back, until what it told of is read. */
  mailedBy: Instant;
}

type Overdue = Participant & { lastSeq: number };

export const chatAlertStores = (db: Db) => ({
  chatAlerts: {
    async notePushed(eventId: string, userIds: readonly string[], seq: number): Promise<void> {
      await sql`insert into "chatAlerts" select ${eventId}, unnest(${userIds}::uuid[]), ${seq} order by 2
        on conflict ("eventId", "userId") do update set "toldSeq" = greatest("chatAlerts"."toldSeq", excluded."toldSeq")`.execute(
        db,
      );
    },
    put: (rows: readonly ChatAlertRow[]): Promise<void> =>
      putRows(db, 'chatAlerts', ['eventId', 'userId'], rows),
    /** Those who take part in a hosted event, and have a message there that nothing has told them of. */
    async overdue({ sentAfter, sentBy, mailedBy }: Bounds): Promise<Overdue[]> {
      const { rows } = await sql<Overdue>`
        select "eventId", "userId", "lastSeq"
        from chats join events on id = "eventId" join "chatMembers" member using ("eventId")
          left join "chatAlerts" using ("eventId", "userId")
        where "lastSentAt" > ${sentAfter} and "hostId" is not null and not muted
          and "lastSeq" > greatest("readSeq", "toldSeq")
          and ("mailedAt" is null or "mailedAt" <= ${mailedBy} or "readSeq" >= "mailedSeq")
          and ("hostId" = "userId" or ${attendsAnyDate(sql`member."userId"`)})
          and exists(select from "chatMessages" message
            where message."eventId" = member."eventId" and seq > greatest("readSeq", "toldSeq") and not removed
              and "sentAt" > ${sentAfter} and "sentAt" between "joinedAt" and ${sentBy} and "authorId" <> "userId"
              and not exists(select from blocks
                where ("blockerId", "blockedId") in (("userId", "authorId"), ("authorId", "userId"))))`.execute(
        db,
      );
      return rows;
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof chatAlertStores> {}
}
declare module '../../platform/db/database' {
  interface Database {
    chatAlerts: ChatAlertRow;
  }
}
