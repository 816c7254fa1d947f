import type { Place } from '@debei/core/schemas/place';
import type { Instant, Span } from '@debei/core/time';
import { sql } from 'kysely';
import type { Db } from '../../../platform/db/database';
import { prepared } from '../../../platform/db/prepared';
import { anyOf, onlyRow } from '../../../platform/db/sql';
import { together } from '../../../platform/db/together';
import { eventFromJson } from '../from-json';
import { mayLastUntil } from '../may-last';
import type { EventRow } from '../tables';

const publicEvents = (db: Db) =>
  db.selectFrom('events').where('visibility', '=', 'public').where('paused', '=', false);

interface CatalogueNews {
  version: number;
  /** Of public events and places, which may be gone. Null if the log cannot tell. */
  changedIds: string[] | null;
}

const versionRow = prepared(() => sql<{ version: number }>`select version from catalogue`);

/** Each visitor's request asks. */
const currentVersion = together(100, async (db, askers: readonly unknown[]) => {
  const { version } = onlyRow(await versionRow(db));
  return askers.map(() => version);
});

export const catalogueStores = (db: Db) => ({
  catalogue: {
    version: (): Promise<number> => currentVersion(db, {}),
    /** The log lacks a version that was pruned, or lost in a failover or a restore. */
    async since(version: number): Promise<CatalogueNews> {
      const { rows } = await sql<CatalogueNews>`
        select version, case
          when version >= ${version} and exists(select from "catalogueChanges" where version = ${version})
          then to_json(array(select distinct id from "catalogueChanges" where version > ${version}))
        end as "changedIds" from catalogue`.execute(db);
      return onlyRow(rows);
    },
    async prune(versionsKept: number): Promise<void> {
      await sql`delete from "catalogueChanges" where version <= (
        select distinct version from "catalogueChanges" order by 1 desc offset ${versionsKept} limit 1)`.execute(
        db,
      );
    },
    /** Of the places, and at least of the public events that were not over before `from`. */
    async ids(from: Instant): Promise<string[]> {
      const rows = await publicEvents(db)
        .select('id')
        .where(mayLastUntil(from))
        .unionAll(db.selectFrom('places').select('id'))
        .execute();
      return rows.map(({ id }) => id);
    },
    places: (ids: readonly string[]): Promise<Place[]> =>
      db.selectFrom('places').selectAll().where('id', '=', anyOf(ids)).execute(),
    /** May leave out those that were over before `from`. */
    async events(ids: readonly string[], from: Instant): Promise<EventRow[]> {
      const rows = await publicEvents(db)
        .select(sql<EventRow>`to_json(events)`.as('event'))
        .where('id', '=', anyOf(ids))
        .where(mayLastUntil(from))
        .execute();
      return rows.map(({ event }) => eventFromJson(event));
    },
    /** At least those with a date in the span. */
    eventsAround: ({ from, to }: Span): Promise<EventRow[]> =>
      publicEvents(db).selectAll().where('startAt', '<', to).where(mayLastUntil(from)).execute(),
  },
});

declare module '../../../platform/context' {
  interface Stores extends ReturnType<typeof catalogueStores> {}
}
