import { CompiledQuery, type Compilable } from 'kysely';
import type { Db } from './database';

/**
 * For the queries behind nearly every request, where building the SQL costs as much as sending it.
 * `build` runs once, with markers for its arguments, so it may only hand them on as parameters.
 */
export function compiledOnce<Args extends unknown[], Row>(
  db: Db,
  build: (...args: Args) => Compilable<Row>,
): (...args: Args) => Promise<Row[]> {
  const markers: unknown[] = Array.from({ length: build.length }, () => Symbol());
  let query: CompiledQuery<Row> | undefined;
  return async (...args) => {
    query ??= build(...(markers as Args)).compile();
    const values = query.parameters.map((value) =>
      markers.includes(value) ? args[markers.indexOf(value)] : value,
    );
    return (await db.executeQuery<Row>(CompiledQuery.raw(query.sql, values))).rows;
  };
}
