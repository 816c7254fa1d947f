export const wayIn = /* sql */ `
  alter table "signInRequests"
    add "codeHash" text,
    add "askedBy" text,
    add "displayName" text,
    add errand jsonb,
    add "usedBy" text,
    add "sessionId" uuid references sessions on delete cascade;
  update "signInRequests" request set
    errand = jsonb_build_object('inviteToken', "inviteToken"),
    "codeHash" = (select code."codeHash" from "signInCodes" code where "requestId" = request.id and "triesLeft" > 0);
  alter table "signInRequests" drop "inviteToken", alter errand set not null;
  create index on "signInRequests" ("sessionId");
  drop table "signInCodes";

  create table "deletedSessions" (
    "tokenHash" text primary key,
    "deletedAt" timestamptz not null
  );
`;
