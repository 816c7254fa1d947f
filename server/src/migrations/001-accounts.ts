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
  create index on users ("deletionRequestedAt") where "deletionRequestedAt" is not null;

  create table sessions (
    id uuid primary key,
    "tokenHash" text not null unique,
    "userId" uuid not null references users on delete cascade,
    "createdAt" timestamptz not null
  );
  create index on sessions ("userId");

  create table "signInRequests" (
    id uuid primary key,
    "tokenHash" text not null unique,
    email text not null,
    locale text not null,
    "inviteToken" text,
    "expiresAt" timestamptz not null
  );
  create index on "signInRequests" (email);

  create table "signInCodes" (
    email text primary key,
    "requestId" uuid not null unique references "signInRequests" on delete cascade,
    "codeHash" text not null,
    "triesLeft" integer not null
  );

  create table avatars (
    id uuid primary key,
    "userId" uuid not null unique references users on delete cascade,
    image bytea not null
  );
`;
