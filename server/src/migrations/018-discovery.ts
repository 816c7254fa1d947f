import { centres } from './018-centres';

/** What lies exactly on the centre of a town or locality was put there for want of coordinates. */
export const discovery = /* sql */ `
alter table events add "categoryInferred" boolean not null default false;
alter table places add approximate boolean not null default false;

-- Where friends go is read from these two alone.
create index on answers ("userId") include ("eventId")
  where "occurrenceDate" is null and answer = 'going' and queued is null;
create index on answers ("userId", "occurrenceDate") include ("eventId")
  where "occurrenceDate" is not null;

update places set approximate = true where (lat, lng) in (values ${centres});
update "importedPlaces" set "values" = "values"::jsonb || jsonb_build_object('approximate',
  (("values"->>'lat')::float8, ("values"->>'lng')::float8) in (values ${centres}));
update events set approximate = true
  where not approximate and (lat, lng) in (select lat, lng from places where approximate);
-- A table cannot be altered while its deferred triggers wait.
set constraints all immediate;
`;
