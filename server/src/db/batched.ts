import DataLoader from 'dataloader';
import type { Stores } from '../stores';

/** Makes one of a thing for each set of stores, when it is first needed. */
export function perStores<Thing>(create: (stores: Stores) => Thing): (stores: Stores) => Thing {
  const things = new WeakMap<Stores, Thing>();
  return (stores) => {
    let thing = things.get(stores);
    if (!thing) things.set(stores, (thing = create(stores)));
    return thing;
  };
}

/**
 * Requests that ask at the same time share one run of `read`, and each gets its whole result.
 * Nothing is kept between runs.
 */
export function batched<Key, Result>(
  read: (stores: Stores, keys: readonly Key[]) => Promise<Result>,
): (stores: Stores, key: Key) => Promise<Result> {
  const loaderOf = perStores(
    (stores) =>
      new DataLoader<Key, Result>(
        (keys) => read(stores, keys).then((result) => keys.map(() => result)),
        { cache: false, batchScheduleFn: setImmediate },
      ),
  );
  return (stores, key) => loaderOf(stores).load(key);
}
