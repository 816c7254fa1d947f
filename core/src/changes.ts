import { groupBy } from './collections';
import type { Change } from './schemas/news';

/** Of changes in their order, each thing's first and last value. What was taken back drops out. */
export const netChanges = (changes: readonly Change[]): Change[] =>
  [...groupBy(changes, ({ label }) => label).values()]
    .map((steps) => steps.reduce((first, { to }) => ({ ...first, to })))
    .filter(({ from, to }) => from !== to);
