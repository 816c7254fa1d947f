/** Who comes, counted and named by the database. */
import type { Counts } from '@debei/core/answers';
import { LIMITS } from '@debei/core/limits';
import type { Day } from '@debei/core/time';
import type { NamesShown } from '@debei/core/visibility';
import type { Answer, Category } from '@debei/core/vocabulary';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database';
import { forEachRequest } from '../../../platform/db/together';
import { personJson } from '../../accounts/stores';
import type { PersonRow } from '../../accounts/tables';
import { ownerIsActive } from '../../groups/stores';
import type { GroupRow } from '../../groups/tables';
import {
  answersFor,
  firstFriends,
  FRIENDS_SHOWN,
  turnoutsOf,
  viewerId,
  withFriends,
} from './turnout-sql';

export interface AnsweredDate {
  eventId: string;
  /** Null for a single event. */
  day: Day | null;
}

/** One date, as one member sees it. */
export interface Turnout extends Counts {
  myAnswer: Answer | null;
  waitingCount: number;
  myWaitingPlace: number | null;
  openToMeet: number;
  friendsGoingCount: number;
  /** The first few whose accounts are active, if there are any. */
  friendsGoing: Omit<PersonRow, 'suspendedAt'>[] | null;
}

/** A page of the people whom one member may see by name, in the order of `GuestPage`. */
export interface GuestQuery extends AnsweredDate {
  viewerId: string;
  names: NamesShown;
  offset: number;
  limit: number;
}
export type Guest = Omit<PersonRow, 'suspendedAt'> & {
  answer: Answer | null;
  companions: number;
  waitingPlace: number | null;
  byHost: boolean;
  /** Null unless they would like to meet people. */
  interests: Category[] | null;
};

export type Voter = Omit<PersonRow, 'suspendedAt'> & {
  /** By day, and under `all` their answer for the other days. */
  votes: Partial<Record<string, Answer>>;
};

/** All that an event's screen shows beside the event. */
export interface Company {
  description: string | null;
  turnouts: Turnout[];
  guests: Guest[];
  /** In a poll: one page of those whose names the viewer may see, the viewer first. */
  voters?: Voter[] | null;
  host: PersonRow | null;
  inviter: PersonRow | null;
  /** Only for the group's members. */
  group: Pick<GroupRow, 'id' | 'name' | 'color'> | null;
}

/** Without their names, a page's are written and read in half the time. */
type BareTurnout = [
  going: number,
  maybe: number,
  no: number,
  openToMeet: number,
  myAnswer: Turnout['myAnswer'],
  waitingCount: number,
  myWaitingPlace: number | null,
  friendsGoingCount: number,
  friendsGoing: Turnout['friendsGoing'],
];

const bareTurnouts = (...dates: Parameters<typeof turnoutsOf>) => sql`array(
  select json_build_array(going, maybe, no, "openToMeet", "myAnswer", "waitingCount", "myWaitingPlace", "friendsGoingCount",
    case when friends is not null then (select json_agg(person) from ${firstFriends(FRIENDS_SHOWN)}) end)
  from ${turnoutsOf(...dates)})`;

const named = (bare: BareTurnout): Turnout => ({
  going: bare[0],
  maybe: bare[1],
  no: bare[2],
  openToMeet: bare[3],
  myAnswer: bare[4],
  waitingCount: bare[5],
  myWaitingPlace: bare[6],
  friendsGoingCount: bare[7],
  friendsGoing: bare[8],
});

type Days = readonly (Day | null)[];

const turnouts = forEachRequest<
  { viewerId: string; ids: string[]; days: Days },
  { page: BareTurnout[] }
>(
  sql`"viewerId" uuid, ids uuid[], days date[]`,
  sql`${withFriends} select ${bareTurnouts(sql`request.ids`, sql`request.days`)} as page`,
);

type BareCompany = Omit<Company, 'turnouts'> & { counted: BareTurnout[]; countedDays?: Days };
type CompanyRequest = GuestQuery & { days: Days };

const companyRequest = sql`
  "viewerId" uuid, "eventId" uuid, day date, days date[], names text, "offset" int, "limit" int`;
const [eventId, day, names] = [sql`request."eventId"`, sql`request.day`, sql`request.names`];

const guestOrder = sql`distance, section, queued nulls first, "userId"`;

// Sorted before the join, so that nobody past the page is looked up.
const guests = sql<Guest>`
  with given as ${answersFor(eventId, day, sql`, "byHost"`)}
  select id, username, "displayName", "avatarId", answer, companions, "byHost",
    case when "openToMeet" then interests end as interests,
    case when queued is not null then array_position(
      array(select "userId" from given where queued is not null order by queued), id) end as "waitingPlace"
  from (
    select *, case when answer is null then 3 when "userId" = ${viewerId} then 0
      when "userId" in (table friend) then 1 else 2 end as distance,
      case answer when 'going' then 0 when 'maybe' then 1 else 2 end as section
    from (
      select * from given
      where "userId" = ${viewerId} or ${names} = 'all' or (answer <> 'no' and
        (${names} = 'attending' or (${names} = 'friends' and ("userId" in (table friend)
          or ("openToMeet" and (select "openToMeet" from given where "userId" = ${viewerId}))))))
      union all
      select "userId", null, 0, null, false, false from guests
      where ${names} = 'all' and "eventId" = ${eventId} and status <> 'removed'
        and "userId" not in (select "userId" from given)
    ) everyone
    order by ${guestOrder} offset 0
  ) named, lateral (
    select id, username, "displayName", "avatarId", interests from users
    where id = "userId" and "deletionRequestedAt" is null and "suspendedAt" is null offset 0) person
  order by ${guestOrder} offset request."offset" limit request."limit"`;

const voters = sql<Voter>`
  select id, username, "displayName", "avatarId", votes
  from (
    select "userId", json_object_agg(coalesce("occurrenceDate"::text, 'all'), answer) as votes
    from answers
    where "eventId" = ${eventId} and ("userId" = ${viewerId} or ${names} in ('all', 'attending')
      or (${names} = 'friends' and "userId" in (table friend)))
    group by "userId" order by "userId" <> ${viewerId}, "userId" limit ${sql.lit(LIMITS.guestPage)}
  ) voter join users on id = "userId" and "deletionRequestedAt" is null and "suspendedAt" is null
  order by id <> ${viewerId}, id`;

const people = sql`
      description, array(select guest from (${guests}) guest) as guests,
      ${personJson(sql`events."hostId"`)} as host,
      (select ${personJson(sql`"inviterId"`)} from guests
        where "eventId" = events.id and "userId" = ${viewerId} and guests.status = 'invited') as inviter,
      (select json_build_object('id', groups.id, 'name', name, 'color', color)
        from groups join "groupMembers" member on member."groupId" = groups.id
        where groups.id = events."groupId" and "userId" = ${viewerId} and ${ownerIsActive}) as group
    from events where id = ${eventId}`;

const companyOfSingle = forEachRequest<CompanyRequest, BareCompany | null>(
  companyRequest,
  sql`${withFriends}
    select ${bareTurnouts(sql`array[${eventId}]`, sql`request.days`)} as counted,
      ${people}`,
);

const onceForEachDay = sql`(select array_fill(${eventId}, array[cardinality(days)]) from answered)`;

/** Dates that nobody answered singly have one turnout, counted once under null. Only the first date names friends. */
const companyOfDates = forEachRequest<CompanyRequest, BareCompany | null>(
  companyRequest,
  sql`
      ${withFriends}, answered as materialized (
        select array(
          select case
            when exists(select from answers where "eventId" = ${eventId} and "occurrenceDate" = day offset 0)
              or day < (select max("firstDate") from answers where "eventId" = ${eventId} and "occurrenceDate" is null)
            then day end
          from unnest(request.days) with ordinality wanted (day, position)
          group by 1 order by min(position)) as days)
      select (table answered) as "countedDays",
        ${bareTurnouts(onceForEachDay, sql`(table answered)`, sql`position = 1`)} as counted,
        case when "dateOptions" <> '[]' then array(select voter from (${voters}) voter) end as voters,
        ${people}`,
);

export const turnoutStores = (db: Db) => ({
  turnouts: {
    /** In the order of the dates. */
    async of(userId: string, dates: readonly AnsweredDate[]): Promise<Turnout[]> {
      const ids = dates.map((date) => date.eventId);
      const days = dates.map((date) => date.day);
      return (await turnouts(db, { viewerId: userId, ids, days })).page.map(named);
    },
    /** With a turnout for each of `days`. Nothing if the event is gone. */
    async withCompany(query: GuestQuery, days: Days): Promise<Company | null> {
      const company = await (query.day ? companyOfDates : companyOfSingle)(db, { ...query, days });
      if (!company) return null;
      const { counted, countedDays = days } = company;
      const turnoutOn = (each: Day | null): Turnout =>
        named(
          counted[countedDays.indexOf(countedDays.includes(each) ? each : null)] as BareTurnout,
        );
      return Object.assign(company, { turnouts: days.map(turnoutOn) });
    },
  },
});

declare module '../../../platform/context' {
  interface Stores extends ReturnType<typeof turnoutStores> {}
}
