/** How the database counts a date's answers, for queries whose `request` has a `viewerId`. */
import type { Day } from '@debei/core/time';
import { sql } from 'kysely';
import { eachOf, type Operand } from '../../../platform/db/sql';
import { friendIdsOf } from '../../friends/stores';

export const FRIENDS_SHOWN = 3;

export const viewerId = sql`request."viewerId"`;

/** Each person's answer for one date, as core's `answersOn` gives it. */
export const answersFor = (eventId: Operand, day: Operand<Day | null>, more = sql``) => sql`(
  select "userId", answer, companions, queued, "openToMeet" ${more}
  from answers where "eventId" = ${eventId} and "occurrenceDate" = ${day}
  union all
  select "userId", answer, companions, queued, "openToMeet" ${more}
  from answers where "eventId" = ${eventId} and "occurrenceDate" is null
    and (${day}::date is null or ("firstDate" > ${day}) is not true and "userId" not in
      (select "userId" from answers where "eventId" = ${eventId} and "occurrenceDate" = ${day})))`;

export const withFriends = sql`with friend as materialized (${friendIdsOf(viewerId)})`;

/** The first of a turnout's `friends` whose accounts are active. */
export const firstFriends = (count: number) => sql`(
  select person.* from (select unnest(friends) order by 1) sorted (shown), lateral (
    select id, username, "displayName", "avatarId" from users
    where id = shown and "deletionRequestedAt" is null and "suspendedAt" is null offset 0) person
  limit ${sql.lit(count)}) person`;

/** A row for each date, under `withFriends`. PostgreSQL works out only the columns that are read. */
export const turnoutsOf = (
  eventIds: Operand<readonly string[]>,
  days: Operand<readonly (Day | null)[]>,
  namesFriends = sql`true`,
) => sql`(
  select going, maybe, no, "openToMeet", "myAnswer", friends, coalesce(cardinality(friends), 0) as "friendsGoingCount",
    coalesce(cardinality(turns), 0) as "waitingCount",
    case when "myTurn" is not null then (select count(*) from unnest(turns) turn where turn <= "myTurn") end as "myWaitingPlace"
  from rows from (${eachOf(eventIds)}, ${eachOf(days, 'date')}) with ordinality wanted (id, day, position),
  lateral (
    select coalesce(sum(1 + companions) filter (where answer = 'going' and queued is null), 0) as going,
      array_agg(queued) filter (where queued is not null) as turns,
      min(queued) filter (where queued is not null and "userId" = ${viewerId}) as "myTurn",
      count(*) filter (where answer = 'maybe') as maybe,
      count(*) filter (where answer = 'no') as no,
      count(*) filter (where "openToMeet") as "openToMeet",
      min(answer) filter (where "userId" = ${viewerId}) as "myAnswer",
      array_agg("userId") filter (where ${namesFriends} and answer = 'going' and queued is null and "userId" in (table friend)) as friends
    from ${answersFor(sql`wanted.id`, sql`wanted.day`)} given
  ) counted
  order by position) turnout`;
