import type { Answered } from '@debei/core/answers';
import { sql, type RawBuilder } from 'kysely';
import { compiledOnce } from '../db/compiled-once';
import type { Db } from '../db/database';
import { anyOf, changedSince, insertRows } from '../db/sql';
import { friendIdsOfEach, selectFriendIds } from '../friends/stores';
import type { GuestRow } from '../invites/tables';
import type { AnswerNews, RsvpRow } from './tables';

interface EventAnswers {
  eventId: string;
  rsvps: Answered[];
}

const changedEventIds = (mark: string | null) =>
  sql`select "eventId" from "answerChanges" where ${changedSince(mark)}`;
const changedUserIds = (mark: string | null) =>
  sql`select "userId" from "personChanges" where ${changedSince(mark)}`;
/** Unlike `exists`, this keeps to the index even when the planner expects many changes. */
const firstOf = (changes: RawBuilder<unknown>) => sql`(${changes} order by "changedBy" limit 1)`;

/** Whether `rsvps.news` would report a change, for use inside other queries. */
export const hasNews = (mark: string | null): RawBuilder<boolean> =>
  sql`coalesce(${firstOf(changedEventIds(mark))}, ${firstOf(changedUserIds(mark))}) is not null`;

export const answerStores = (db: Db) => {
  const all = db.selectFrom('rsvps').selectAll();
  const readNews = compiledOnce(db, (mark: string | null, userIds: readonly string[]) => {
    const news = sql<AnswerNews>`json_build_object(
      'mark', pg_current_snapshot()::text,
      'changedEventIds', array(${changedEventIds(mark)}),
      'changedUserIds', array(${changedUserIds(mark)}),
      'friends', ${friendIdsOfEach(db, userIds)})`;
    return db.selectNoFrom(news.as('news'));
  });
  return {
    rsvps: {
      add: (rsvps: readonly RsvpRow[]): Promise<void> => insertRows(db, 'rsvps', rsvps),

      /** In a transaction that locked the event: replaces its answers, or one person's. */
      async replace(
        scope: { eventId: string; userId?: string },
        rsvps: readonly RsvpRow[],
      ): Promise<void> {
        await db
          .deleteFrom('rsvps')
          .where((eb) => eb.and(scope))
          .execute();
        await insertRows(db, 'rsvps', rsvps);
      },

      ofEvents: (eventIds: readonly string[]): Promise<RsvpRow[]> =>
        all.where('eventId', '=', anyOf(eventIds)).execute(),

      /** Events with no answers are left out. */
      async byEvent(eventIds: readonly string[]): Promise<EventAnswers[]> {
        const { rows } = await sql<EventAnswers>`
          select "eventId", json_agg(
            json_build_object('userId', "userId", 'occurrenceDate', "occurrenceDate", 'answer', answer)
            order by "userId"
          ) as rsvps
          from rsvps where "eventId" = ${anyOf(eventIds)} group by "eventId"`.execute(db);
        return rows;
      },

      /**
       * Which answers and profiles changed since an earlier `mark`, and some people's friends: in
       * one query, because every list of events needs all three.
       */
      news: async (mark: string | null, userIds: readonly string[]): Promise<AnswerNews> =>
        (await readNews(mark, userIds))[0]?.news as AnswerNews,

      /** At least the invitations of each of these people to the event beside them. */
      invitations: (pairs: readonly Pick<GuestRow, 'eventId' | 'userId'>[]): Promise<GuestRow[]> =>
        db
          .selectFrom('guests')
          .selectAll()
          .where('eventId', '=', anyOf(pairs.map(({ eventId }) => eventId)))
          .where('userId', '=', anyOf(pairs.map(({ userId }) => userId)))
          .where('status', '=', 'invited')
          .execute(),

      /** The events to which a friend said going, for the whole or for any date. */
      async eventIdsOfFriendsGoing(userId: string): Promise<string[]> {
        const { ids } = await db
          .selectFrom('rsvps')
          .select((eb) => eb.fn.agg<string[] | null>('json_agg', ['eventId']).distinct().as('ids'))
          .where('userId', 'in', selectFriendIds(db, userId))
          .where('answer', '=', 'going')
          .executeTakeFirstOrThrow();
        return ids ?? [];
      },

      /** For the given events, or for all. */
      ofUser: (userId: string, eventIds?: readonly string[]): Promise<RsvpRow[]> =>
        (eventIds ? all.where('eventId', '=', anyOf(eventIds)) : all)
          .where('userId', '=', userId)
          .execute(),
    },
  };
};
