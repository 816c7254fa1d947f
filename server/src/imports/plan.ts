import { chunksOf } from '@debei/core/collections';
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

export const batchesOf = <Item>(items: Item[]): Item[][] => chunksOf(items, BATCH_SIZE);
