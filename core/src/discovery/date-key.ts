import { compareText } from './listing';

/** Where a date stands in a paged list. */
export interface DateKey {
  rank: number;
  start: number;
  id: string;
}

export const compareKeys = (a: DateKey, b: DateKey): number =>
  a.rank - b.rank || a.start - b.start || compareText(a.id, b.id);
