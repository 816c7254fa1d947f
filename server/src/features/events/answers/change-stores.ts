import type { Day } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database';
import { prepared } from '../../../platform/db/prepared';
import { anyOf, insertRows } from '../../../platform/db/sql';
import type { AnswerRow, Participant } from '../tables';

/** The answers that a change to an event can touch: those for all dates, and for single ones from a day on. */
export interface Reach {
  eventId: string;
  from: Day;
  /** Whether it also concerns whoever answered for earlier dates only. */
  concernsAll: boolean;
}

const reachesIn = (json: string) =>
  sql`json_to_recordset(${json}) reach ("eventId" uuid, "from" date, "concernsAll" boolean)`;
const ofEvent = sql`from answers where "eventId" = reach."eventId"`;
const earlier = sql`${ofEvent} and "occurrenceDate" < "from" and not inherited`;

const read = prepared(
  (reaches: string) => sql<AnswerRow>`
    select given.* from ${reachesIn(reaches)}, lateral (
      select * ${ofEvent} and "occurrenceDate" is null
      union all select * ${ofEvent} and "occurrenceDate" >= "from"
      union all select distinct on ("userId") * ${earlier} and "concernsAll"
      union all select theirs.* from guests, lateral (select * ${earlier} and "userId" = guests."userId" limit 1) theirs
        where guests."eventId" = reach."eventId" and not "concernsAll" offset 0) given`,
);

const remove = prepared(
  (reaches: string) => sql`
    delete from answers using ${reachesIn(reaches)}
    where answers."eventId" = reach."eventId" and ("occurrenceDate" is null or "occurrenceDate" >= "from")`,
);

const answersOn = prepared(
  (dates: string) => sql<AnswerRow>`
    select given.* from (
      select distinct * from json_to_recordset(${dates}) dates ("eventId" uuid, "userId" uuid, day date)
    ) reach, lateral (
      select * ${ofEvent} and "userId" = reach."userId" and "occurrenceDate" is null
      union all select * ${ofEvent} and "userId" = reach."userId" and "occurrenceDate" = day offset 0) given`,
);

export const answerChangeStores = (db: Db) => ({
  answersInReach: {
    /** With one earlier answer of each guest, or of all whom it concerns, to tell that they have replied. */
    read: (reaches: readonly Reach[]): Promise<AnswerRow[]> => read(db, JSON.stringify(reaches)),
    /** Answers out of reach stay, and win over new ones for the same date. */
    async replace(reaches: readonly Reach[], answers: readonly AnswerRow[]): Promise<void> {
      await remove(db, JSON.stringify(reaches));
      await insertRows(db, 'answers', answers, { skipTaken: true });
    },
  },
  respondents: {
    /** Each person's answers for that date and for all dates. */
    answersOn: (dates: readonly (Participant & { day: Day | null })[]): Promise<AnswerRow[]> =>
      answersOn(db, JSON.stringify(dates)),
    /** Everyone who has an answer of their own, for whichever date. */
    of: (eventIds: readonly string[]): Promise<Participant[]> =>
      db
        .selectFrom('answers')
        .select(['eventId', 'userId'])
        .distinct()
        .where('eventId', '=', anyOf(eventIds))
        .where('inherited', '=', false)
        .execute(),
  },
});

declare module '../../../platform/context' {
  interface Stores extends ReturnType<typeof answerChangeStores> {}
}
