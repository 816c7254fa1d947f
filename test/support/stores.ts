import type { Storage, Stores } from '@debei/server/platform/context';

/** Stores for arranging things: each call is a transaction of its own. */
export const writableStores = ({ stores, transaction }: Pick<Storage, 'stores' | 'transaction'>) =>
  mapMethods(
    stores,
    (store, method) =>
      (...args) =>
        transaction((inside) => inside[store][method](...args)),
  );

export const mapMethods = (stores: Stores, replace: (store: string, method: string) => unknown) =>
  Object.fromEntries(
    Object.entries(stores).map(([store, methods]) => [
      store,
      Object.fromEntries(Object.keys(methods).map((method) => [method, replace(store, method)])),
    ]),
  ) as Stores;
