export const calendarFeeds = /* sql */ `
  create table "calendarFeeds" (
    "userId" uuid primary key references users on delete cascade,
    token text unique,
    sequence integer not null,
    served jsonb not null
  );
`;
