export const curation = /* sql */ `
  create table publications (
    "eventId" uuid primary key references events on delete cascade,
    "authorId" uuid not null references users on delete cascade
  );
  create index on publications ("authorId");

  create index on events ("startAt") where status = 'cancelled' and visibility = 'public';
`;
