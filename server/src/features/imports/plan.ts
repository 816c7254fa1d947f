import { chunksOf } from '@debei/core/collections';
import type { ImportReason } from '@debei/core/import-reasons';
import type { ImportLine } from '@debei/core/schemas/imports';
import type { Write } from '../../platform/write';

/** Takes the share of the work that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** What a file would do, and the means to do it within the transaction that planned it. */
export interface Plan {
  lines: ImportLine[];
  remarks: ImportReason[];
  apply: (tx: Write, onProgress: OnProgress) => Promise<void>;
}

/** Few enough rows to serialise without holding up other requests. */
const BATCH_SIZE = 500;

export const batchesOf = <Item>(items: Item[]): Item[][] => chunksOf(items, BATCH_SIZE);
