/** The first two have no foreign key: an id that is gone tells that a curator deleted the thing. */
export const imports = /* sql */ `
  create table "importedEvents" (
    id uuid primary key,
    source text not null,
    "matchKey" text not null,
    slot timestamptz not null,
    "defaultPlaceId" uuid,
    "values" json not null
  );
  create index on "importedEvents" (source);

  create table "importedPlaces" (id uuid primary key, "values" json not null);

  create table "importRuns" (
    id uuid primary key,
    "curatorId" uuid not null references users on delete cascade,
    options json not null,
    file bytea,
    state text not null,
    percent integer not null,
    report json,
    "createdAt" timestamptz not null
  );
`;
