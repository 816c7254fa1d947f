export const chat = /* sql */ `
  create table chats (
    "eventId" uuid primary key references events on delete cascade,
    "lastSeq" integer not null,
    revision integer not null
  );

  create table "chatMembers" (
    "eventId" uuid references events on delete cascade,
    "userId" uuid references users on delete cascade,
    muted boolean not null,
    "readSeq" integer not null,
    primary key ("eventId", "userId")
  );
  create index on "chatMembers" ("userId");

  create table "chatMessages" (
    id uuid primary key,
    "eventId" uuid not null references events on delete cascade,
    seq integer not null,
    "authorId" uuid references users on delete set null,
    "clientId" text not null,
    text text not null,
    "sentAt" timestamptz not null,
    removed boolean not null,
    unique ("eventId", seq),
    constraint "sentOnce" unique ("authorId", "clientId")
  );
`;
