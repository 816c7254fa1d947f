const tables = /* sql */ `
  create table "groupLinks" (
    "groupId" uuid primary key references groups on delete cascade,
    token text not null unique
  );
  create table "groupInvitations" (
    "groupId" uuid references groups on delete cascade,
    "userId" uuid references users on delete cascade,
    "createdAt" timestamptz not null,
    primary key ("userId", "groupId")
  );
  create index on "groupInvitations" ("groupId");

  create table "recentInvitations" (
    "inviterId" uuid not null references users on delete cascade,
    "userId" uuid not null references users on delete cascade,
    "eventId" uuid not null,
    "createdAt" timestamptz not null
  );
  create index on "recentInvitations" ("inviterId", "userId");

  create table "passedOver" (
    "userId" uuid references users on delete cascade,
    "personId" uuid references users on delete cascade,
    primary key ("userId", "personId")
  );
  create index on "passedOver" ("personId");

  create table "blockWarnings" (
    "eventId" uuid references events on delete cascade,
    "blockerId" uuid references users on delete cascade,
    "blockedId" uuid references users on delete cascade,
    primary key ("eventId", "blockerId", "blockedId")
  );

  alter table users add "suspendedFor" text;

  alter table answers
    add "openToMeet" boolean not null default false,
    drop constraint "answeredOnce",
    add constraint "answeredOnce" unique nulls not distinct ("eventId", "occurrenceDate", "userId")
      include (answer, companions, queued, "firstDate", "openToMeet");
  create index on answers ("eventId", "userId") where "openToMeet";
`;

/** Someone who is going or maybe and not in the chat has left it. */
const leftChats = /* sql */ `
  insert into "chatBookmarks" ("eventId", "userId", "staysOut")
  select *, true from (
    select "eventId", "userId" from answers where answer <> 'no'
    except select "eventId", "userId" from "chatMembers") absent
  on conflict ("eventId", "userId") do update set "staysOut" = true;
`;

/** Blocks and suspensions that exist already get their full effect. */
const measures = /* sql */ `
  create temporary table apart (one, other) on commit drop as
  select "blockerId", "blockedId" from blocks union select "blockedId", "blockerId" from blocks;

  delete from "groupMembers" using groups, apart
  where id = "groupId" and ("ownerId", "userId") = (one, other);
  ${['answers', 'chatMembers']
    .map(
      (table) => /* sql */ `
  delete from "${table}" using events, apart
  where id = "eventId" and ("hostId", "userId") = (one, other) and ("startAt" > now() or recurrence = 'weekly');`,
    )
    .join('')}

  update links set revoked = true from "linkUses" used, events
  where used.token = links.token and events.id = "eventId" and (
    exists(select from blocks where "blockerId" = "hostId" and "blockedId" = used."userId") or
    exists(select from guests where "eventId" = events.id and "userId" = used."userId" and guests.status = 'removed'));

  update events set paused = true from users where users.id = "hostId" and "suspendedAt" is not null;
  with hidden as (
    update "chatMessages" set removed = true from users
    where users.id = "authorId" and "suspendedAt" is not null and not removed returning "eventId")
  update chats set revision = revision + 1 where "eventId" in (table hidden);
  set constraints all immediate;
`;

export const people = tables + leftChats + measures;
