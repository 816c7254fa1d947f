import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const generator = xoroshiro128plus(66111);

/** Seeded, so that every developer gets the same Saarland. */
export const between = (least: number, most: number): number =>
  unsafeUniformIntDistribution(least, most, generator);

export function oneOf<Item>(items: readonly Item[]): Item {
  const item = items[between(0, items.length - 1)];
  if (item === undefined) throw new Error('Nothing to choose from');
  return item;
}
