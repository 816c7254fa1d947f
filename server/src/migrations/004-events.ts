export const events = /* sql */ `
  create table places (
    id uuid primary key,
    name text not null,
    type text not null,
    address text not null,
    town text,
    lat float8 not null,
    lng float8 not null,
    note text,
    partner boolean not null
  );

  create table events (
    id uuid primary key,
    title text not null,
    category text not null,
    description text,
    "startAt" timestamptz not null,
    "endAt" timestamptz check ("endAt" > "startAt"),
    "allDay" boolean not null,
    recurrence text not null,
    "recurrenceUntil" date,
    "skippedDates" text[] not null,
    "placeId" uuid references places,
    "freeAddress" text,
    town text,
    lat float8,
    lng float8,
    approximate boolean not null,
    visibility text not null,
    review text,
    "originalId" uuid unique references events on delete set null,
    "hostId" uuid references users on delete set null,
    "groupId" uuid references groups on delete set null,
    status text not null,
    "cancelledAt" timestamptz,
    recommended boolean not null,
    organiser text,
    link text,
    "chatChannelId" uuid not null unique,
    "clientKey" text unique,
    "createdAt" timestamptz not null
  );
  create index on events ("hostId", "startAt") where "hostId" is not null;
  create index on events ("groupId") where "groupId" is not null;
  create index on events ("placeId");
  create index on events ("createdAt") where review = 'pending';

  create table rsvps (
    "eventId" uuid not null references events on delete cascade,
    "userId" uuid not null references users on delete cascade,
    "occurrenceDate" date,
    answer text not null,
    "updatedAt" timestamptz not null,
    unique nulls not distinct ("eventId", "userId", "occurrenceDate") include (answer)
  );
  create index on rsvps ("userId") include ("eventId", answer);

  create table guests (
    "eventId" uuid references events on delete cascade,
    "userId" uuid references users on delete cascade,
    status text not null,
    "inviterId" uuid references users on delete set null,
    "occurrenceDate" date,
    "createdAt" timestamptz not null,
    primary key ("eventId", "userId")
  );
  create index on guests ("userId");
  create index on guests ("inviterId");

  create table links (
    token text primary key,
    "eventId" uuid not null references events on delete cascade,
    "inviterId" uuid not null references users on delete cascade,
    revoked boolean not null,
    "createdAt" timestamptz not null
  );
  create index on links ("eventId");
  create index on links ("inviterId");

  create table "linkUses" (
    token text references links on delete cascade,
    "userId" uuid references users on delete cascade,
    primary key (token, "userId")
  );
  create index on "linkUses" ("userId");
`;
