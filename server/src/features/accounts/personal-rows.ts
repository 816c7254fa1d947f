import type { Database } from '../../platform/db/database';
import type { Exporter } from '../../platform/feature';

/** For a member's download. Columns are named, so that no secret comes along when a table grows. */
export const personalRows =
  <Table extends keyof Database>(
    table: Table,
    owner: keyof Database[Table] & string,
    columns: (keyof Database[Table])[],
  ): Exporter =>
  async ({ stores }, userId) =>
    (await stores.users.rowsIn(table, owner, userId)).map((row) =>
      Object.fromEntries(columns.map((column) => [column, row[column]])),
    );
