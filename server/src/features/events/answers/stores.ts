import type { Answered } from '@debei/core/answers';
import type { Day, Instant } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database';
import { prepared } from '../../../platform/db/prepared';
import { anyOf, insertRows, onlyRow } from '../../../platform/db/sql';
import { friendIdsOf } from '../../friends/stores';
import { mayLastUntil } from '../may-last';
import type { AnswerRow, Participant } from '../tables';
import { participantsIn } from '../tie-stores';
import { ANSWER_DEFAULTS, newAnswerRow, type NewAnswer } from './new-answer';

const overwritten = ['answer', 'updatedAt', ...Object.keys(ANSWER_DEFAULTS)].map(
  (column) => sql`${sql.id(column)} = ${sql.id('excluded', column)}`,
);

const put = prepared(
  (answers: string) => sql`
    insert into answers select * from json_populate_recordset(null::answers, ${answers})
    on conflict on constraint "answeredOnce"
    do update set ${sql.join(overwritten)}`,
);

const removeRows = prepared(
  (answers: string) => sql`
    delete from answers using json_populate_recordset(null::answers, ${answers}) gone
    where (answers."eventId", answers."userId") = (gone."eventId", gone."userId")
      and answers."occurrenceDate" is not distinct from gone."occurrenceDate"`,
);

const since = prepared(
  (dates: string) => sql<AnswerRow>`
    select given.* from (
      select "eventId" as id, min("occurrenceDate") as day
      from json_to_recordset(${dates}) dates ("eventId" uuid, "occurrenceDate" date) group by 1
    ) wanted, lateral (
      select * from answers where "eventId" = id and "occurrenceDate" is null
      union all select * from answers where "eventId" = id and "occurrenceDate" >= day offset 0) given`,
);

interface FriendsAnswers {
  /** The events to which a friend goes as a whole, and does not just wait for a place. */
  eventIds: string[];
  /** Friends' answers to those series of which a friend answered a single date. */
  bySeries: (Answered & Participant & Pick<AnswerRow, 'queued'>)[];
}

const ofFriends = prepared(
  (userId: string, from: Day) => sql<FriendsAnswers>`
    with friends as (select array(${friendIdsOf(userId)}) as ids)
    select to_json(array(
        select distinct "eventId" from answers
        where "userId" = any((table friends)::uuid[])
          and "occurrenceDate" is null and answer = 'going' and queued is null)) as "eventIds",
      to_json(array(select theirs from (
        select "eventId", "userId", "occurrenceDate", answer, queued from answers
        where "eventId" = any(array(
            select "eventId" from answers
            where "userId" = any((table friends)::uuid[]) and "occurrenceDate" >= ${from}))
          and "userId" = any((table friends)::uuid[])
          and ("occurrenceDate" is null or "occurrenceDate" >= ${from})) theirs)) as "bySeries"`,
);

const openToMeet = prepared(
  (now: Instant) => sql<Answered & Participant & Pick<AnswerRow, 'openToMeet'>>`
    select distinct on ("eventId", "occurrenceDate", case when recurrence = 'weekly' then "userId" end)
      "eventId", "userId", "occurrenceDate", answer, "openToMeet"
    from (select distinct "eventId", "userId" from answers where "openToMeet") open
      join events on id = "eventId" join answers using ("eventId", "userId")
    where ${mayLastUntil(now)} and (recurrence = 'weekly' or "openToMeet")`,
);

const ofPeople = prepared(
  (eventIds: readonly string[], userIds: readonly string[]) => sql<AnswerRow>`
    select * from answers
    where "userId" = any((select ${userIds}::uuid[])::uuid[])
      and "eventId" = any((select ${eventIds}::uuid[])::uuid[])`,
);

export const answerStores = (db: Db) => ({
  answers: {
    /** Adds them, or writes over the same people's answers for the same dates. */
    put: async (answers: readonly NewAnswer[]): Promise<void> =>
      void (await put(db, JSON.stringify(answers.map(newAnswerRow)))),
    /** Those who have an answer for the same date keep it. */
    add: (answers: readonly AnswerRow[]): Promise<void> =>
      insertRows(db, 'answers', answers, { skipTaken: true }),
    removeRows: async (answers: readonly AnswerRow[]): Promise<void> =>
      void (await removeRows(db, JSON.stringify(answers))),
    /** These events' answers for all dates, and for single dates from the one named on. */
    since: (dates: readonly { eventId: string; occurrenceDate: Day }[]): Promise<AnswerRow[]> =>
      since(db, JSON.stringify(dates)),
    /** Null stands for the answer for all dates. */
    async remove(participant: Participant, dates: readonly (Day | null)[]): Promise<void> {
      await db
        .deleteFrom('answers')
        .where((eb) => eb.and(participant))
        .where(sql<boolean>`array_position(${dates}::date[], "occurrenceDate") is not null`)
        .execute();
    },
    async removeAll(participants: readonly Participant[]): Promise<void> {
      await sql`delete from answers where ("eventId", "userId") in
        (select * from ${participantsIn(JSON.stringify(participants))})`.execute(db);
    },
    /** Everyone's, or only these people's. */
    ofEvents(eventIds: readonly string[], userIds?: readonly string[]): Promise<AnswerRow[]> {
      if (userIds) return ofPeople(db, eventIds, userIds);
      return db.selectFrom('answers').selectAll().where('eventId', '=', anyOf(eventIds)).execute();
    },
    /** Enough answers to tell on which coming dates someone would like to meet people. */
    openToMeet: (now: Instant) => openToMeet(db, now),

    /** Without those for single dates before `from`. */
    ofFriends: async (userId: string, from: Day): Promise<FriendsAnswers> =>
      onlyRow(await ofFriends(db, userId, from)),
  },
});

declare module '../../../platform/context' {
  interface Stores extends ReturnType<typeof answerStores> {}
}
