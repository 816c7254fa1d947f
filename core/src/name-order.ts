import type { Person } from './schemas/user';

const collator = new Intl.Collator('de');

export const alphabetically = (a: string, b: string): number => collator.compare(a, b);

export const byName = (a: Person, b: Person): number =>
  alphabetically(a.displayName, b.displayName) || alphabetically(a.username, b.username);
