import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';

export const chatMergeStores = (db: Db) => ({
  chatMerges: {
    /** The messages of one locked event's chat follow the other's, and its members come along. */
    async append(keptId: string, goneId: string): Promise<void> {
      await sql`
        with kept as (select coalesce(max("lastSeq"), 0) as seq from chats where "eventId" = ${keptId}),
        messages as (
          update "chatMessages" set "eventId" = ${keptId}, seq = "chatMessages".seq + kept.seq
          from kept where "eventId" = ${goneId}),
        members as (
          update "chatMembers" moved set "eventId" = ${keptId}, "readSeq" = "readSeq" + kept.seq
          from kept where "eventId" = ${goneId}
            and not exists(select from "chatMembers" where "eventId" = ${keptId} and "userId" = moved."userId")),
        counter as (
          insert into chats ("eventId", "lastSeq", revision, "lastSentAt")
          select ${keptId}, "lastSeq", 1, "lastSentAt" from chats where "eventId" = ${goneId}
          on conflict ("eventId") do update set "lastSeq" = chats."lastSeq" + excluded."lastSeq",
            revision = chats.revision + 1, "lastSentAt" = greatest(chats."lastSentAt", excluded."lastSentAt")
          returning "eventId", "lastSeq")
        insert into "pushMarks" ("eventId", "seenSeq") select * from counter
        on conflict ("eventId") do update set "seenSeq" = excluded."seenSeq"`.execute(db);
    },
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof chatMergeStores> {}
}
