import { Hook } from '../../platform/hooks';

type Pair = { pair: readonly [string, string] };

/** Two people are no longer friends, by an unfriending or a block. Both accounts are locked. */
export const peopleParted = new Hook<Pair>();
/** The first has blocked the second. */
export const personBlocked = new Hook<Pair>();
