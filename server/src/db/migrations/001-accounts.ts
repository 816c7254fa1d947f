export const accounts = /* sql */ `
  create table users (
    id uuid primary key,
    email text unique,
    "passwordHash" text,
    "displayName" text not null,
    username text not null unique,
    "avatarId" uuid,
    interests text[] not null,
    personalise boolean not null,
    "locationMode" text not null,
    "homeTown" text,
    "homeLat" float8,
    "homeLng" float8,
    locale text not null,
    role text not null,
    notifications jsonb not null,
    "setupDone" boolean not null,
    "createdAt" timestamptz not null,
    "suspendedAt" timestamptz,
    "deletionRequestedAt" timestamptz
  );

  create table sessions (
    id uuid primary key,
    "tokenHash" text not null unique,
    "userId" uuid not null references users on delete cascade,
    "createdAt" timestamptz not null
  );
  create index on sessions ("userId");
`;
