const table = /* sql */ `
  create table availability (
    "userId" uuid primary key references users on delete cascade,
    "from" timestamptz not null,
    "to" timestamptz not null check ("to" > "from"),
    mood text,
    note text
  );
`;

/**
 * Triggers note the last transaction that changed what friends see of someone. They wait until
 * commit, so that this lock is always the last one taken.
 */
const personChanges = /* sql */ `
  create table "personChanges" (
    "userId" uuid primary key references users on delete cascade,
    "changedBy" xid8 not null
  );
  create index on "personChanges" ("changedBy");

  create function note_person_change() returns trigger language plpgsql as $$
  begin
    insert into "personChanges"
      select id, pg_current_xact_id() from users
      where id = (coalesce(to_jsonb(new), to_jsonb(old)) ->> tg_argv[0])::uuid
      on conflict ("userId") do update set "changedBy" = excluded."changedBy";
    return null;
  end $$;

  create constraint trigger person_changed
    after update of username, "displayName", "avatarId", "deletionRequestedAt", "suspendedAt" on users
    initially deferred for each row execute function note_person_change('id');
  create constraint trigger availability_changed after insert or update or delete on availability
    initially deferred for each row execute function note_person_change('userId');
`;

export const availability = table + personChanges;
