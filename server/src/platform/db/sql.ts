import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database, Db } from './database';

/** `.where('id', '=', anyOf(ids))`: one parameter however long the list, and it may be empty. */
export const anyOf = <Value>(values: readonly Value[]): RawBuilder<Value> => sql`any(${values})`;

/** Any number of whole rows as one parameter, for `insertInto(table).expression(...)`. */
export const rowsOf = <Table extends keyof Database>(
  table: Table,
  rows: readonly Database[Table][],
): RawBuilder<Database[Table]> =>
  sql`select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;

/** With `skipTaken`, a row whose key exists already is left out. */
export async function insertRows<Table extends keyof Database>(
  db: Db,
  table: Table,
  rows: readonly Database[Table][],
  { skipTaken = false } = {},
): Promise<void> {
  if (rows.length === 0) return;
  const onConflict = skipTaken ? sql`on conflict do nothing` : sql``;
  await sql`insert into ${sql.table(table)} ${rowsOf(table, rows)} ${onConflict}`.execute(db);
}

/** Adds whole rows, or writes over those with the same `key`. */
export async function putRows<Table extends keyof Database>(
  db: Db,
  table: Table,
  key: (keyof Database[Table] & string)[],
  rows: readonly Database[Table][],
): Promise<void> {
  if (!rows[0]) return;
  const columns = sql.join(key.map((column) => sql.id(column)));
  const assignments = Object.keys(rows[0])
    .filter((column) => !key.some((part) => part === column))
    .map((column) => sql`${sql.id(column)} = ${sql.id('excluded', column)}`);
  // In one order, or two writes of the same rows could deadlock.
  await sql`insert into ${sql.table(table)} ${rowsOf(table, rows)} order by ${columns}
    on conflict (${columns}) do update set ${sql.join(assignments)}`.execute(db);
}

/** A parameter, or a column of the surrounding query. */
export type Operand<Value = string> = Value | Expression<unknown>;

/**
 * A list as a table, for `prepared` statements. The subquery hides its length from PostgreSQL, which
 * would otherwise plan the statement anew for each short list.
 */
export const eachOf = (
  values: Operand<readonly unknown[]>,
  type: 'uuid' | 'text' | 'date' = 'uuid',
): RawBuilder<unknown> => sql`unnest((select ${values}::${sql.raw(type)}[]))`;

/** For a query that always gives one row. */
export function onlyRow<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Error('The query gave no row');
  return row;
}
