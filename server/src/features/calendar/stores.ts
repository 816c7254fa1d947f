import type { Answered } from '@debei/core/answers';
import type { Instant, Span } from '@debei/core/time';
import type { Ties } from '@debei/core/visibility';
import { sql } from 'kysely';
import type { Db } from '../../platform/db/database';
import { prepared } from '../../platform/db/prepared';
import type { Operand } from '../../platform/db/sql';
import { forEachRequest } from '../../platform/db/together';
import { personJson } from '../accounts/stores';
import type { PersonRow } from '../accounts/tables';
import { eventFromJson } from '../events/from-json';
import { mayLastUntil } from '../events/may-last';
import type { EventFacts, GuestRow, Participant } from '../events/tables';
import { tiesJson } from '../events/tie-stores';
import { friendIdsOf } from '../friends/stores';
import { ownerIsActive } from '../groups/stores';
import type { GroupRow } from '../groups/tables';

/** Of an event's columns, a calendar needs its dates, who sees it, and what a row shows. */
const COLUMNS = [
  ...(['startAt', 'endAt', 'recurrence', 'recurrenceUntil', 'skippedDates', 'ownDates'] as const),
  ...(['dateOptions', 'cancelledAt', 'visibility', 'hostId', 'review', 'paused'] as const),
  ...(['id', 'title', 'allDay', 'status', 'groupId', 'capacity', 'wasPublic'] as const),
  ...(['placeId', 'freeAddress', 'lat', 'lng'] as const),
];
export type CalendarFacts = Pick<EventFacts, (typeof COLUMNS)[number]>;

type Plan = CalendarFacts & { ties: Ties; hostName: string | null };

/** The events that someone answered, is a guest of or hosts, and those open to them as a friend or in a group. */
export interface Involvement {
  /** Those that the catalogue may have. */
  publicIds: string[];
  /** The others, of which they may not see all. */
  plans: Plan[];
  /** Of their answers for dates before the span, only one that says they took part. */
  answers: (Answered & Participant)[];
  invitations: Pick<GuestRow, 'eventId' | 'occurrenceDate'>[];
  groups: Pick<GroupRow, 'id' | 'name' | 'color'>[];
}

const involvementOf = (userId: Operand, from: Operand, to: Operand) => sql<Involvement>`
    with own_group as (
      select id, name, color, ${ownerIsActive} as "isNamed"
      from groups join "groupMembers" on "groupId" = id where "userId" = ${userId}),
    found as (
      select id, visibility = 'public' and "hostId" is null as "isForAll" from events
      where id = any(array(
          select "eventId" from answers where "userId" = ${userId}
          union select "eventId" from guests where "userId" = ${userId}))
        and ("startAt" < ${to} or "ownDates" <> '[]') and ${mayLastUntil(from)}
      union
      select id, false from events
      where ("hostId" = any(${userId}::uuid || array(${friendIdsOf(userId)}))
          or "groupId" = any(array(select id from own_group)))
        and (visibility = 'friends' or "hostId" = ${userId})
        and ("startAt" < ${to} or "ownDates" <> '[]') and ${mayLastUntil(from)}),
    near as (select id from found),
    given as (
      select "eventId", "userId", "occurrenceDate", answer, "firstDate", inherited,
        ("occurrenceDate" < ${from} - interval '9 days') is true and not exists(
          select from events where id = "eventId" and "ownDates" <> '[]'
            and "ownDates" @> jsonb_build_array(jsonb_build_object('occurrenceDate', "occurrenceDate"))) as past
      from answers where "userId" = ${userId} and ("eventId" in (table near)) is true)
    select array(select id from found where "isForAll") as "publicIds",
      array(select plan from (
        select ${sql.join(COLUMNS.map((column) => sql.id(column)))}, ${tiesJson(userId)} as ties,
          (select "displayName" from users where id = "hostId" and "deletionRequestedAt" is null) as "hostName"
        from events where id = any(array(select id from found where not "isForAll"))) plan) as plans,
      to_json(array(
        select given from given where not past
        union all select distinct on ("eventId") given from given where past and answer <> 'no' and not inherited)) as answers,
      to_json(array(
        select json_build_object('eventId', "eventId", 'occurrenceDate', "occurrenceDate") from guests
        where "userId" = ${userId} and status = 'invited' and ("eventId" in (table near)) is true
          and (select "suspendedAt" from users where id = "inviterId") is null)) as invitations,
      to_json(array(select own_group from own_group where "isNamed")) as groups`;

const involvement = forEachRequest<Span & { userId: string }, Involvement>(
  sql`"userId" uuid, "from" timestamptz, "to" timestamptz`,
  involvementOf(sql`request."userId"`, sql`request."from"`, sql`request."to"`),
);

export interface PendingInvitation extends Pick<
  GuestRow,
  'eventId' | 'occurrenceDate' | 'createdAt'
> {
  inviter: PersonRow | null;
}

const invitations = prepared(
  (userId: string, now: Instant) => sql<PendingInvitation>`
    select "eventId", "occurrenceDate", guests."createdAt", ${personJson(sql`"inviterId"`)} as inviter
    from guests join events on id = "eventId"
    where "userId" = ${userId} and guests.status = 'invited' and events.status = 'active' and ${mayLastUntil(now)}
      and not exists(select from answers
        where "eventId" = id and "userId" = ${userId} and "occurrenceDate" is null)`,
);

export const calendarStores = (db: Db) => ({
  calendar: {
    /** At least for the events with a date in the span. */
    async involvement(userId: string, span: Span): Promise<Involvement> {
      const found = await involvement(db, { userId, ...span });
      found.plans.forEach(eventFromJson);
      return found;
    },
    /** At least those that still wait for an answer. */
    invitations: (userId: string, now: Instant): Promise<PendingInvitation[]> =>
      invitations(db, userId, now),
  },
});

declare module '../../platform/context' {
  interface Stores extends ReturnType<typeof calendarStores> {}
}
