/**
 * Triggers note every change to a public event or a place under a version number. Writers queue
 * for the one row of `catalogue`, so versions are committed in order and a reader misses none.
 * The triggers wait until commit: that lock is then always the last one taken.
 */
const catalogueChanges = /* sql */ `
  create table catalogue (version integer not null, "changedBy" xid8);
  insert into catalogue values (0, null);

  create table "catalogueChanges" (id uuid primary key, version integer not null);
  create index on "catalogueChanges" (version);

  create function note_catalogue_change() returns trigger language plpgsql as $$
  begin
    update catalogue set version = version + 1, "changedBy" = pg_current_xact_id()
      where "changedBy" is distinct from pg_current_xact_id();
    insert into "catalogueChanges" select coalesce(new.id, old.id), version from catalogue
      on conflict (id) do update set version = excluded.version;
    return null;
  end $$;

  create constraint trigger place_changed after insert or update or delete on places
    initially deferred for each row execute function note_catalogue_change();
  create constraint trigger event_listed after insert on events initially deferred
    for each row when (new.visibility = 'public') execute function note_catalogue_change();
  create constraint trigger listed_event_changed after update or delete on events initially deferred
    for each row when (old.visibility = 'public') execute function note_catalogue_change();
`;

/**
 * Answers change too often to queue for one row. Triggers note the transaction instead, and a
 * reader asks for those that its last snapshot could not see, in whatever order they committed.
 */
const answerChanges = /* sql */ `
  create table "answerChanges" (
    "eventId" uuid primary key references events on delete cascade,
    "changedBy" xid8 not null
  );
  create index on "answerChanges" ("changedBy");

  create function note_answer_changes() returns trigger language plpgsql as $$
  begin
    insert into "answerChanges"
      select id, pg_current_xact_id() from events
      where id in (select "eventId" from changed) order by id
      on conflict ("eventId") do update set "changedBy" = excluded."changedBy";
    return null;
  end $$;

  create trigger answers_added after insert on rsvps referencing new table as changed
    execute function note_answer_changes();
  create trigger answers_changed after update on rsvps referencing new table as changed
    execute function note_answer_changes();
  create trigger answers_removed after delete on rsvps referencing old table as changed
    execute function note_answer_changes();
`;

export const catalogue = catalogueChanges + answerChanges;
