export const weather = /* sql */ `
  create table "weatherSnapshots" (
    "eventKey" text primary key,
    "fetchedAt" timestamptz not null,
    "tempC" double precision not null,
    "precipProb" integer,
    code integer not null
  );
`;
