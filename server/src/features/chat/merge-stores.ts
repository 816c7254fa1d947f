import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { isFirstRowOfPerson } from '../events/first-row';

export const chatMergeStores = (db: Db) => ({
  chatMerges: {
    /** The messages of locked events' chats follow the kept one's in turn, and their members come along. */
    async append(keptId: string, goneIds: readonly string[]): Promise<void> {
      await sql`
        with gone as (
          select * from (
            select id as "goneId", sum(coalesce("lastSeq", 0))
              over (order by position rows between unbounded preceding and 1 preceding) as shift
            from unnest(${[keptId, ...goneIds]}::uuid[]) with ordinality merged (id, position)
              left join chats on "eventId" = id) merged
          where "goneId" <> ${keptId}),
        messages as (
          update "chatMessages" set "eventId" = ${keptId}, seq = seq + shift from gone where "eventId" = "goneId"),
        members as (
          update "chatMembers" set "eventId" = ${keptId}, "readSeq" = "readSeq" + shift
          from gone where "eventId" = "goneId" and ${isFirstRowOfPerson('chatMembers', keptId, goneIds)}),
        counter as (
          insert into chats ("eventId", "lastSeq", revision, "lastSentAt")
          select ${keptId}, sum("lastSeq"), 1, max("lastSentAt") from chats
          where "eventId" = any(${goneIds}) having count(*) > 0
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
