const answers = /* sql */ `
drop function note_answer_changes, note_person_change cascade;
drop table "answerChanges", "personChanges";

alter table rsvps rename to answers;
alter table answers drop constraint "rsvps_eventId_userId_occurrenceDate_answer_key",
  add constraint "answeredOnce"
  unique nulls not distinct ("eventId", "occurrenceDate", "userId") include (answer);
drop index "rsvps_userId_eventId_answer_idx";
create index on answers ("userId", "eventId", "occurrenceDate") include (answer);
create index on events ("placeId") where "hostId" is not null;
`;

/**
 * The change log keeps a row for each version of a thing, and a version is the time of its commit.
 * So a process can tell whether its own version is part of this database's history.
 */
const catalogueLog = /* sql */ `
alter table catalogue alter version type bigint, drop "changedBy";
drop table "catalogueChanges";
create table "catalogueChanges" (id uuid, version bigint, primary key (version, id));
insert into "catalogueChanges" select gen_random_uuid(), version from catalogue;

create or replace function note_catalogue_change() returns trigger language plpgsql as $$
declare
  noted text := nullif(current_setting('debei.catalogue_version', true), '');
begin
  if noted is null then
    update catalogue set version = greatest(version + 1, extract(epoch from clock_timestamp()) * 1000)
    returning set_config('debei.catalogue_version', version::text, true) into noted;
  end if;
  insert into "catalogueChanges" values (coalesce(new.id, old.id), noted::bigint) on conflict do nothing;
  return null;
end $$;

create constraint trigger event_published after update on events initially deferred for each row
  when (new.visibility = 'public' and old.visibility <> 'public') execute function note_catalogue_change();
`;

/** The two times by which a member's chats are ordered. */
const chatOrder = /* sql */ `
alter table chats add "lastSentAt" timestamptz;
update chats set "lastSentAt" = (select max("sentAt") from "chatMessages" where "eventId" = chats."eventId");

alter table "chatMembers" add "joinedAt" timestamptz;
update "chatMembers" member set "joinedAt" = coalesce(
  (select min("updatedAt") from answers where ("eventId", "userId") = (member."eventId", member."userId")),
  (select "createdAt" from events where id = member."eventId"));
alter table "chatMembers" alter "joinedAt" set not null;
`;

const processes = /* sql */ `
create table presence (
  "sessionId" uuid primary key references sessions on delete cascade,
  "userId" uuid not null,
  "seenAt" timestamptz not null,
  sockets integer not null
);
create index on presence ("userId");

create table job_workers (id text primary key, seen_at timestamptz not null);
`;

export const plainReads = answers + catalogueLog + chatOrder + processes;
