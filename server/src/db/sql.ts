import { sql, type RawBuilder } from 'kysely';
import type { Database, Db } from './database';

/** `.where('id', '=', anyOf(ids))`: one parameter however long the list, and it may be empty. */
export const anyOf = <Value>(values: readonly Value[]): RawBuilder<Value> => sql`any(${values})`;

/** Rows whose "changedBy" is a transaction that the snapshot `mark` could not see yet. */
export const changedSince = (mark: string | null): RawBuilder<boolean> =>
  sql`"changedBy" >= pg_snapshot_xmin(${mark})
    and "changedBy" < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot("changedBy", ${mark})`;

/** Any number of whole rows as one parameter, for `insertInto(table).expression(...)`. */
export const rowsOf = <Table extends keyof Database>(
  table: Table,
  rows: readonly Database[Table][],
): RawBuilder<Database[Table]> =>
  sql`select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;

export async function insertRows<Table extends keyof Database>(
  db: Db,
  table: Table,
  rows: readonly Database[Table][],
): Promise<void> {
  if (rows.length > 0)
    await sql`insert into ${sql.table(table)} ${rowsOf(table, rows)}`.execute(db);
}
