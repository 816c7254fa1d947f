import { ensure } from '@debei/core/collections';
import type { CompiledQuery, RawBuilder } from 'kysely';
import type { Db } from './database';

const names = new Map<string, string>();

/** The name under which a connection keeps a statement's plan, if it was made by `prepared`. */
export const statementName = (text: string): string | undefined => names.get(text);

/**
 * For frequent queries, where writing and planning the SQL costs more than running it. `build` runs
 * once, with markers for its arguments, so it may only hand them on as parameters.
 */
export function prepared<Args extends unknown[], Row>(
  build: (...args: Args) => RawBuilder<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const markers: unknown[] = Array.from({ length: build.length }, () => Symbol());
  let query: CompiledQuery<Row> | undefined;
  return async (db, ...args) => {
    query ??= build(...(markers as Args)).compile(db);
    ensure(names, query.sql, () => `statement ${names.size}`);
    const values = query.parameters.map((value) =>
      markers.includes(value) ? args[markers.indexOf(value)] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters: values })).rows;
  };
}
