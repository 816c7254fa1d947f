import DataLoader from 'dataloader';
import type { Stores } from '../context';
/** Requests that arrive together share one query, `most` of them at a time. Nothing is kept. */
export function together<Key, Value>(
  most: number,
  read: (stores: Stores, keys: readonly Key[]) => Promise<Value[]>,
): (stores: Stores, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Stores, DataLoader<Key, Value>>();
  const options = { cache: false, maxBatchSize: most, batchScheduleFn: setImmediate };
  return (stores, key) => {
    const loader =
      loaders.get(stores) ?? new DataLoader((keys: readonly Key[]) => read(stores, keys), options);
    loaders.set(stores, loader);
    return loader.load(key);
  };
}
