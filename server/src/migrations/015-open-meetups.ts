const columns = /* sql */ `
  alter table events
    add "wasPublic" boolean not null default false,
    add "showHost" boolean not null default false,
    add "reviewReason" text,
    add paused boolean not null default false,
    add "wholeGroup" boolean not null default false,
    add "leadsToId" uuid references events on delete set null,
    add "leadsToDate" date;
  create index on events ("leadsToId") where "leadsToId" is not null;
  alter table guests add early boolean;

  alter table chats add "openAfter" integer not null default 0;
  create table "chatBookmarks" (
    "eventId" uuid references events on delete cascade,
    "userId" uuid references users on delete cascade,
    "readsAfter" integer,
    "readSeq" integer not null default 0,
    muted boolean not null default false,
    "staysOut" boolean not null default false,
    primary key ("eventId", "userId")
  );
  create index on "chatBookmarks" ("userId");

  create table "formerIds" (
    id uuid primary key,
    "eventId" uuid not null references events on delete cascade
  );
  create index on "formerIds" ("eventId");
`;

/**
 * Strangers go on reading the words that a curator saw, unless the host has only cut from them.
 * What the host wrote for friends alone becomes a message in the friends' part of the chat.
 */
const words = /* sql */ `
  update events copy set description = own.description from events own
  where own.id = copy."originalId" and regexp_split_to_array(coalesce(own.description, ''), '\\W+')
    <@ regexp_split_to_array(' ' || coalesce(copy.description, ''), '\\W+');

  insert into chats ("eventId", "lastSeq", revision, "lastSentAt")
  select "originalId", 0, 0, "createdAt" from events where "originalId" is not null on conflict do nothing;

  with private as (
    select own.id, own."hostId", concat_ws(e'\\n',
      nullif(own.title, copy.title), nullif(own."freeAddress", copy."freeAddress"),
      (select name from places where id = nullif(own."placeId", copy."placeId")),
      nullif(own.description, copy.description), nullif(own.organiser, copy.organiser),
      nullif(own.link, copy.link)) as text
    from events copy join events own on own.id = copy."originalId"),
  counted as (
    update chats set "lastSeq" = "lastSeq" + 1 from private where "eventId" = id and text <> ''
    returning private.*, "lastSeq", "lastSentAt")
  insert into "chatMessages" (id, "eventId", seq, "authorId", "clientId", text, "sentAt", removed)
  select gen_random_uuid(), id, "lastSeq", "hostId", gen_random_uuid(), text, "lastSentAt", false from counted;

  update events own set visibility = 'public', "wasPublic" = true,
    (title, category, description, organiser, link, recommended, "placeId", "freeAddress", town, lat, lng, approximate) =
    (copy.title, copy.category, copy.description, copy.organiser, copy.link, copy.recommended,
      copy."placeId", copy."freeAddress", copy.town, copy.lat, copy.lng, copy.approximate)
  from events copy where own.id = copy."originalId";
`;

/** The friends' messages come first, then a number for the approval's line, then the public ones. */
const chats = /* sql */ `
  create temporary table pair on commit drop as
  select id as copy, "originalId" as own, "lastSeq" + 1 as line
  from events join chats on "eventId" = "originalId";

  insert into "chatBookmarks" ("eventId", "userId", "readsAfter")
  select "eventId", "userId", 0 from (
    select "eventId", "userId" from answers union select "eventId", "userId" from "chatMembers"
    union select "eventId", "userId" from guests where status <> 'removed'
    union select id, "hostId" from events where "hostId" is not null
  ) early where "eventId" in (select own from pair);

  update "chatMessages" set "eventId" = own, seq = seq + line from pair where "eventId" = copy;
  update chats set "openAfter" = line - 1, "lastSeq" = line + coalesce(public."lastSeq", 0),
    revision = chats.revision + 1, "lastSentAt" = greatest(chats."lastSentAt", public."lastSentAt")
  from pair left join chats public on public."eventId" = copy where chats."eventId" = own;
  insert into "pushMarks" ("eventId", "seenSeq") select own, 0 from pair on conflict do nothing;
`;

/** Whoever is on both sides keeps what they have on the friends' side, which is the one they saw. */
const people = /* sql */ `
  update guests set early = true where "eventId" in (select own from pair);
  ${['answers', 'chatMembers', 'reminders', 'guests']
    .map(
      (table) => /* sql */ `
  update "${table}" moved set "eventId" = own ${table === 'chatMembers' ? ', "readSeq" = "readSeq" + line' : ''}
  from pair where "eventId" = copy
    and not exists(select from "${table}" where "eventId" = own and "userId" = moved."userId")
    and not exists(select from guests where "eventId" = own and "userId" = moved."userId" and status = 'removed');`,
    )
    .join('')}
  update links set "eventId" = own from pair where "eventId" = copy;
  update reports set "targetId" = own from pair where "targetId" = copy;
`;

const waitingJobs = /* sql */ `
  do $$ begin
    if to_regclass('graphile_worker._private_jobs') is not null then
      update graphile_worker._private_jobs set payload = replace(payload::text, copy::text, own::text)::json
      from pair where payload::text like '%' || copy || '%';
    end if;
  end $$;
`;

/** A copy that had lost its original is cancelled, and passes to its author. */
const copies = /* sql */ `
  insert into "formerIds" select unnest(array[id, "chatChannelId"]), "originalId" from events
  where "originalId" is not null;
  delete from events where "originalId" is not null;
  update events set "hostId" = "authorId", "wasPublic" = true from publications where "eventId" = id;
  drop table publications;
  alter table events drop "originalId";
`;

/** An approved event and its public copy become one. */
export const openMeetups =
  'set constraints all immediate;' + columns + words + chats + people + waitingJobs + copies;
