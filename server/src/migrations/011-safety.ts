export const safety = /* sql */ `
  create table reports (
    id uuid primary key,
    kind text not null,
    "targetId" uuid not null,
    "reporterId" uuid not null references users on delete cascade,
    "subjectId" uuid references users on delete cascade,
    reason text not null,
    note text,
    text text not null,
    state text not null,
    fingerprint text unique,
    "createdAt" timestamptz not null
  );
  create index on reports ("targetId") where state = 'open';
  create index on reports ("reporterId");
  create index on reports ("subjectId");

  create index on users ("suspendedAt") where "suspendedAt" is not null;
`;
