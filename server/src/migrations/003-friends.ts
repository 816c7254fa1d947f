export const friends = /* sql */ `
  create table friendships (
    id uuid primary key,
    "requesterId" uuid not null references users on delete cascade,
    "addresseeId" uuid not null references users on delete cascade,
    status text not null,
    "createdAt" timestamptz not null,
    check ("requesterId" <> "addresseeId")
  );
  create unique index on friendships
    (least("requesterId", "addresseeId"), greatest("requesterId", "addresseeId"));
  create index on friendships ("requesterId") include ("addresseeId", status);
  create index on friendships ("addresseeId") include ("requesterId", status);

  create table blocks (
    "blockerId" uuid references users on delete cascade,
    "blockedId" uuid references users on delete cascade,
    "createdAt" timestamptz not null,
    primary key ("blockerId", "blockedId")
  );
  create index on blocks ("blockedId");

  create table groups (
    id uuid primary key,
    name text not null,
    "ownerId" uuid not null references users,
    color text not null,
    "createdAt" timestamptz not null
  );
  create index on groups ("ownerId");

  create table "groupMembers" (
    "groupId" uuid references groups on delete cascade,
    "userId" uuid references users on delete cascade,
    "joinedAt" timestamptz not null,
    primary key ("groupId", "userId")
  );
  create index on "groupMembers" ("userId");
`;
