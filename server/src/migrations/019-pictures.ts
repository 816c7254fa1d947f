/** An event or place holds what lists need of its picture, so that they join nothing. */
export const pictures = /* sql */ `
create table pictures (
  id uuid primary key,
  "uploaderId" uuid references users on delete set null,
  "isDraft" boolean not null,
  width integer not null,
  height integer not null,
  placeholder text not null,
  "row" bytea not null,
  tile bytea not null,
  screen bytea not null,
  "createdAt" timestamptz not null
);
create index on pictures ("uploaderId");

alter table events add picture jsonb, add free boolean not null default false, add price text,
  add "ticketLink" text, add "doorsMinutes" integer, add "soldOut" boolean not null default false;
create index on events ((picture->>'id')) where picture is not null;

alter table places add picture jsonb, add website text;
create index on places ((picture->>'id')) where picture is not null;

alter table reports add picture jsonb;
create index on reports ((picture->>'id')) where picture is not null;
`;
