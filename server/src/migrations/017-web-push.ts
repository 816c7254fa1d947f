export const webPush = /* sql */ `
  alter table devices add keys jsonb;

  create table "pushKeys" (
    "publicKey" text not null,
    "privateKey" text not null
  );
  create unique index "pushKeys_one_pair" on "pushKeys" ((true));
`;
