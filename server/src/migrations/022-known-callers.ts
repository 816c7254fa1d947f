export const knownCallers = /* sql */ `
  create table "knownCallers" (
    hash text primary key,
    kind text not null,
    "userId" uuid not null references users on delete cascade,
    "sessionId" uuid not null,
    "signedInAt" timestamptz not null,
    "expiresAt" timestamptz not null
  );
  create index on "knownCallers" ("userId");

  -- These named no account, so none could take them along when it was deleted.
  delete from rate_limits where key like 'own-devices:%' or key like 'familiar-networks:%';
`;
