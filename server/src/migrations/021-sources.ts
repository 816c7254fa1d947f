const tables = /* sql */ `
create table sources (
  id uuid primary key,
  name text not null,
  address text,
  "placeId" uuid references places on delete set null,
  category text,
  columns jsonb not null default '{}',
  "utcIsLocal" boolean not null default false,
  "mayUsePictures" boolean not null default false,
  format text,
  version jsonb,
  "entryCount" integer not null default 0,
  failure json,
  "failingSince" timestamptz,
  report json,
  "readAt" timestamptz not null,
  "checkedAt" timestamptz not null,
  "changedAt" timestamptz not null,
  "dueAt" timestamptz,
  "quietUntil" timestamptz
);

create table "openRules" (
  "sourceId" uuid primary key references sources on delete cascade,
  calendar text not null,
  "readAt" timestamptz not null
);

create table doubles (
  id uuid primary key,
  "eventId" uuid not null references events on delete cascade,
  "otherId" uuid not null references events on delete cascade
);
create unique index on doubles (least("eventId", "otherId"), greatest("eventId", "otherId"));
create index on doubles ("eventId");
create index on doubles ("otherId");

create table "venueNames" (key text primary key, "placeId" uuid not null references places on delete cascade);

create table "programmeOffers" (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  name text not null,
  contact text not null,
  address text,
  "fileName" text,
  file bytea,
  state text not null,
  reason text,
  "createdAt" timestamptz not null
);
create index on "programmeOffers" ("userId");

alter table events add withdrawn boolean not null default false;
`;

/** Each name that events were imported under becomes a source, and each of those events its listing. */
const listings = /* sql */ `
insert into sources (id, name, "readAt", "checkedAt", "changedAt")
select gen_random_uuid(), source, at, at, at from (
  select source, coalesce(max("createdAt"), now()) as at
  from "importedEvents" left join events using (id) group by source) named;

alter table "importedEvents"
  add "eventId" uuid, add "sourceId" uuid references sources on delete cascade, add uid text, add location text,
  add state text not null default 'listed', add conflicts text[] not null default '{}',
  add picture jsonb, add fetched jsonb, add "lastsUntil" timestamptz, alter "values" type jsonb;

update "importedEvents" set
  "eventId" = id,
  "sourceId" = (select sources.id from sources where name = source),
  uid = substring("matchKey" from '^uid <(.*)>$'),
  location = "values"->>'freeAddress',
  "lastsUntil" = case when "values"->>'recurrence' = 'weekly'
    then ("values"->>'recurrenceUntil')::date + interval '9 days'
    else coalesce("values"->>'endAt', "values"->>'startAt')::timestamptz + interval '1 day' end,
  "values" = '{"ownDates":[],"free":false,"price":null,"ticketLink":null,"doorsMinutes":null,"soldOut":false}'::jsonb
    || "values" || jsonb_build_object('categoryInferred', "values"->>'category' = 'other');

update events set "categoryInferred" = true
where category = 'other' and id in (select id from "importedEvents" where "values"->>'category' = 'other');
update "importedPlaces" set "values" = '{"website":null}'::jsonb || "values"::jsonb;
set constraints all immediate;

alter table "importedEvents" alter "eventId" set not null, alter "sourceId" set not null, drop source, drop "matchKey";
create index on "importedEvents" ("sourceId", "lastsUntil") include (state);
create index on "importedEvents" ("eventId");
create index on "importedEvents" (id) where conflicts <> '{}';
`;

export const sources = 'set constraints all immediate;' + tables + listings;
