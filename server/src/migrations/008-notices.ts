export const notices = /* sql */ `
  create table devices (
    token text primary key,
    platform text not null,
    "userId" uuid not null references users on delete cascade,
    "sessionId" uuid not null references sessions on delete cascade
  );
  create index on devices ("userId");
  create index on devices ("sessionId");

  create table "pushMarks" (
    "eventId" uuid primary key references events on delete cascade,
    "seenSeq" integer not null
  );

  create table "pushWindows" (
    "eventId" uuid references events on delete cascade,
    "userId" uuid references users on delete cascade,
    "nextAt" timestamptz not null,
    "heldAfter" integer,
    primary key ("eventId", "userId")
  );
  create index on "pushWindows" ("userId");

  create table reminders (
    "eventId" uuid references events on delete cascade,
    "userId" uuid references users on delete cascade,
    "dueAt" timestamptz not null,
    "startAt" timestamptz not null,
    primary key ("eventId", "userId")
  );
  create index on reminders ("userId");
`;
