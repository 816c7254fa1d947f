import type { ImportLine } from '@debei/core/schemas/imports';
import type { SavedChange } from '../events/changes';

/** Takes the share of the work that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** What a file would do, and the means to do it within the transaction that planned it. */
export interface Plan {
  lines: ImportLine[];
  apply: (onProgress: OnProgress) => Promise<SavedChange[]>;
}

/** Few enough rows to serialise without holding up other requests. */
const BATCH_SIZE = 500;

export const batchesOf = <Item>(items: Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
