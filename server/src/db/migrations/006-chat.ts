export const chat = /* sql */ `
  create table "chatMembers" (
    "eventId" uuid references events on delete cascade,
    "userId" uuid references users on delete cascade,
    muted boolean not null,
    primary key ("eventId", "userId")
  );
  create index on "chatMembers" ("userId");
`;
