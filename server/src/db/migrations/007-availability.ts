export const availability = /* sql */ `
  create table availability (
    "userId" uuid primary key references users on delete cascade,
    "from" timestamptz not null,
    "to" timestamptz not null check ("to" > "from"),
    mood text,
    note text
  );
`;
