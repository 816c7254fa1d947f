const events = /* sql */ `
alter table events
  add "ownDates" jsonb not null default '[]',
  add "dateOptions" jsonb not null default '[]',
  add capacity integer,
  add "maxCompanions" integer not null default 0,
  add "confirmEachDate" boolean not null default false,
  add "askedFor" date,
  add "nudgedAt" timestamptz;
create index on events (id) where "ownDates" <> '[]';
create index on events (id) where "confirmEachDate" and status = 'active';
`;

/** Places are counted from the index alone, as answers are. */
const answers = /* sql */ `
alter table answers
  add "firstDate" date,
  add companions smallint not null default 0,
  add queued integer,
  add inherited boolean not null default false,
  add "byHost" boolean not null default false,
  drop constraint "answeredOnce",
  add constraint "answeredOnce"
    unique nulls not distinct ("eventId", "occurrenceDate", "userId") include (answer, companions, queued);
drop index "answers_userId_eventId_occurrenceDate_answer_idx";
create index on answers ("userId", "eventId", "occurrenceDate") include (answer, "firstDate", inherited);
`;

/** Those who had answered when an event became private were still counted, but no longer saw it. */
const lockedOut = /* sql */ `
insert into guests ("eventId", "userId", status, "createdAt")
select events.id, "userId", 'joined', min("updatedAt")
from events join answers on "eventId" = events.id
where visibility = 'private' and "userId" <> "hostId"
  and (exists(select from friendships where friendships.status = 'accepted'
      and ("requesterId", "addresseeId") in (("hostId", "userId"), ("userId", "hostId")))
    or exists(select from "groupMembers" member
      where (member."groupId", member."userId") = (events."groupId", answers."userId")))
group by events.id, "userId"
on conflict do nothing;
`;

export const plans = events + answers + lockedOut;
