import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';
import { prepared } from './prepared';

/**
 * Requests that arrive together share one query, `most` of them at a time. `read` gives a value for
 * each key, in their order. Nothing is kept.
 */
export function together<Key, Value>(
  most: number,
  read: (db: Db, keys: readonly Key[]) => Promise<Value[]>,
): (db: Db, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Db, DataLoader<Key, Value>>();
  const options = { cache: false, maxBatchSize: most, batchScheduleFn: setImmediate };
  return (db, key) => {
    const loader =
      loaders.get(db) ?? new DataLoader((keys: readonly Key[]) => read(db, keys), options);
    loaders.set(db, loader);
    return loader.load(key);
  };
}

/** With more, one connection would work while the others idle. */
const LARGE_QUERIES_TOGETHER = 6;

/**
 * For a large query of at most one row, which comes as JSON. It finds its arguments in the table
 * `request`, whose `columns` are given with their types.
 */
export function forEachRequest<Request, Row>(
  columns: RawBuilder<unknown>,
  query: RawBuilder<Row>,
): (db: Db, request: Request) => Promise<Row> {
  const read = prepared(
    (requests: string) => sql<{ row: Row }>`
      select (select to_json(found) from (${query}) found) as row
      from json_to_recordset(${requests}) request (${columns})`,
  );
  return together(LARGE_QUERIES_TOGETHER, async (db, requests) =>
    (await read(db, JSON.stringify(requests))).map(({ row }) => row),
  );
}
